/**
 * View props that remove a subtree from the accessibility tree. `inert` also removes it from a
 * browser's tab order; the native renderers ignore that prop.
 */
export function getInertProps(isInert: boolean) {
  return { 'aria-hidden': isInert, inert: isInert };
}
