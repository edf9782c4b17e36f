export const FONT_FAMILIES = {
  regular: 'Oxanium_400Regular',
  medium: 'Oxanium_500Medium',
  semibold: 'Oxanium_600SemiBold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  title: { fontSize: 22, lineHeight: 28, weight: 'semibold' },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  label: { fontSize: 15, lineHeight: 20, weight: 'medium' },
  detail: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  caption: { fontSize: 11, lineHeight: 14, weight: 'regular' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
