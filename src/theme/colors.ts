/** The meaning of a color. `neutral` is the secondary text color. */
export const TONES = ['primary', 'info', 'success', 'warning', 'danger', 'neutral'] as const;
export type Tone = (typeof TONES)[number];

export type Gradient = readonly [string, string];

export const lightColors = {
  background: '#F4F5FA',
  card: '#FFFFFF',
  fill: '#ECEEF5',
  border: '#E5E7EF',
  fieldBorder: '#C3C8D6',
  text: '#111827',
  secondaryText: '#5B6472',
  primary: '#4F46E5',
  info: '#0B62CC',
  success: '#137638',
  warning: '#A84B08',
  danger: '#C81E1E',
  neutral: '#5B6472',
  /** Text and icons on `filledGradients`. */
  onFilled: '#FFFFFF',
  backdrop: '#0B0C1073',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  background: '#0B0C10',
  card: '#1A1C23',
  fill: '#262933',
  border: '#2A2D37',
  fieldBorder: '#474C5B',
  text: '#F5F6FA',
  secondaryText: '#A1A8B6',
  primary: '#A5A0FF',
  info: '#6CB2FF',
  success: '#4ADE80',
  warning: '#FBBF24',
  danger: '#FF8A80',
  neutral: '#A1A8B6',
  onFilled: '#FFFFFF',
  backdrop: '#000000A6',
};

/** Top and bottom colors of filled controls, the same in both themes. */
export const filledGradients: Record<Tone, Gradient> = {
  primary: ['#5B54EA', '#4338CA'],
  info: ['#1670DC', '#0A55B0'],
  success: ['#16873F', '#116B33'],
  warning: ['#B85409', '#92400E'],
  danger: ['#DC2626', '#B91C1C'],
  neutral: ['#5B6472', '#434B58'],
};

function toHexByte(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** Adds an alpha channel to a `#RRGGBB` color. `opacity` is 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return `${color}${toHexByte(opacity * 255)}`;
}

/** Returns the opaque result of `color` at `opacity` over `base`. Both are `#RRGGBB`. */
export function blendColors(color: string, base: string, opacity: number): string {
  const channels = [1, 3, 5].map((index) => {
    const colorChannel = parseInt(color.slice(index, index + 2), 16);
    const baseChannel = parseInt(base.slice(index, index + 2), 16);
    return toHexByte(colorChannel * opacity + baseChannel * (1 - opacity));
  });
  return `#${channels.join('')}`;
}
