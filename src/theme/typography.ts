/** Each weight is a family of its own, because Android cannot select a loaded font by weight. */
export const fontFamilies = {
  light: 'Inter_300Light',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  timer: { fontFamily: fontFamilies.light, fontSize: 68, lineHeight: 78, letterSpacing: -2.5 },
  /** Nested in a timer, whose line height it repeats. */
  timerSeconds: { fontFamily: fontFamilies.light, fontSize: 34, lineHeight: 78, letterSpacing: -1 },
  title: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 37, letterSpacing: -0.8 },
  figure: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 21, lineHeight: 27, letterSpacing: -0.5 },
  action: { fontFamily: fontFamilies.semibold, fontSize: 19, lineHeight: 24, letterSpacing: -0.2 },
  headline: {
    fontFamily: fontFamilies.semibold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19, letterSpacing: -0.05 },
  badge: { fontFamily: fontFamilies.semibold, fontSize: 12.5, lineHeight: 16, letterSpacing: 0 },
  tab: { fontFamily: fontFamilies.semibold, fontSize: 11.5, lineHeight: 15, letterSpacing: -0.1 },
} as const;

export type TextVariant = keyof typeof typography;

/** Limits on the system text size. Display sizes are already large and must fit one line. */
export const maxFontScales: Record<TextVariant, number> = {
  timer: 1.1,
  timerSeconds: 1.1,
  title: 1.4,
  figure: 1.4,
  heading: 1.7,
  action: 1.7,
  headline: 2,
  body: 2,
  caption: 2,
  badge: 2,
  tab: 1.2,
};
