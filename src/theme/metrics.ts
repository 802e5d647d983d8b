export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof spacing;

export const radius = { chip: 12, button: 16, card: 20, hero: 28, pill: 999 } as const;

export const sizes = { touchTarget: 48, row: 52, button: 52, largeButton: 64 } as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

export const TRANSITION_MS = 200;
