import { filledGradients, TONES } from './colors';
import { darkTheme, lightTheme } from './themes';

const MIN_CONTRAST = 4.5;

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function findLowContrastBackgrounds(textColor: string, backgrounds: readonly string[]) {
  return backgrounds.filter((background) => {
    const ratio = (calculateLuminance(textColor) + 0.05) / (calculateLuminance(background) + 0.05);
    return !(Math.max(ratio, 1 / ratio) >= MIN_CONTRAST);
  });
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors, getTint, getCardGradient }) => {
  const surfaces = [
    colors.background,
    colors.card,
    colors.fill,
    ...TONES.flatMap((tone) => [getTint(colors[tone]), getCardGradient(colors[tone])[0]]),
  ];

  it.each(['text', 'secondaryText', ...TONES] as const)(
    'keeps %s legible on every surface',
    (token) => {
      expect(findLowContrastBackgrounds(colors[token], surfaces)).toEqual([]);
    },
  );

  it.each(TONES)('keeps the label of a filled %s button legible', (tone) => {
    expect(findLowContrastBackgrounds(colors.onFilled, filledGradients[tone])).toEqual([]);
  });
});
