export const fontFamilies = {
  regular: 'WorkSans_400Regular',
  medium: 'WorkSans_500Medium',
  semiBold: 'WorkSans_600SemiBold',
  bold: 'WorkSans_700Bold',
} as const;
export type FontWeight = keyof typeof fontFamilies;

export const textVariants = {
  metric: { fontSize: 36, lineHeight: 40, fontFamily: fontFamilies.bold, letterSpacing: -0.6 },
  title: { fontSize: 28, lineHeight: 34, fontFamily: fontFamilies.bold, letterSpacing: -0.5 },
  heading: { fontSize: 20, lineHeight: 26, fontFamily: fontFamilies.semiBold, letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.regular },
  secondary: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontFamily: fontFamilies.semiBold,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;
export type TextVariant = keyof typeof textVariants;

/** Large styles scale less than body text, as the platforms' own title styles do. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  metric: 1.3,
  title: 1.35,
  heading: 1.65,
};
