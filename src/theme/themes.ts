import {
  applyOpacity,
  blendColors,
  type Colors,
  darkColors,
  filledGradients,
  type Gradient,
  lightColors,
  type Tone,
} from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string };
  /** The background for content in `color`. It is opaque, so contrast is the same on any parent. */
  getTint(color: string): string;
  getCardGradient(color: string): Gradient;
  /** The `boxShadow` of a filled control. */
  getFilledShadow(tone: Tone): string;
}

function createTheme(colors: Colors, isDark: boolean): Theme {
  return {
    isDark,
    colors,
    shadows: {
      card: '0 2px 8px rgba(17, 24, 39, 0.05)',
      floating: `0 8px 24px rgba(0, 0, 0, ${isDark ? 0.5 : 0.2})`,
    },
    getTint: (color) => blendColors(color, colors.card, 0.12),
    // Above 14%, danger text in the light theme has a contrast below 4.5:1.
    getCardGradient: (color) => [blendColors(color, colors.card, 0.14), colors.card],
    getFilledShadow: (tone) => `0 6px 14px ${applyOpacity(filledGradients[tone][0], 0.26)}`,
  };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);
