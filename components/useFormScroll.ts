import { useCallback, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

/**
 * Scrolls a form to its sections, which are direct children of the scroll view, and keeps the focused
 * one visible when the keyboard shrinks the viewport. A section that was never measured is at the top.
 */
export function useFormScroll<Section extends string>() {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<Section, number>());
  const focusedSectionRef = useRef<Section>(undefined);
  const [viewportHeight, setViewportHeight] = useState<number>();

  const scrollToSection = useCallback((section: Section) => {
    scrollViewRef.current?.scrollTo({ y: offsetsRef.current.get(section) ?? 0 });
  }, []);

  function handleViewportLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const hasShrunk = layout.height < (viewportHeight ?? 0);
    if (hasShrunk && focusedSectionRef.current) scrollToSection(focusedSectionRef.current);
    setViewportHeight(layout.height);
  }

  return {
    viewportHeight,
    scrollToSection,
    scrollProps: { ref: scrollViewRef, onLayout: handleViewportLayout },
    getSectionProps: (section: Section) => ({
      onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
        offsetsRef.current.set(section, layout.y);
      },
    }),
    getInputProps: (section: Section) => ({
      onFocus: () => {
        focusedSectionRef.current = section;
      },
      onBlur: () => {
        if (focusedSectionRef.current === section) focusedSectionRef.current = undefined;
      },
    }),
  };
}
