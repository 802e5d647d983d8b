import type { SurfaceShift } from '@/ports/shiftSurfaces';
import type { Theme, Tone } from '@/theme';

type HexColor = `#${string}`;

/** The colors of Today's hero card, as opaque `#RRGGBB` values that both systems' widgets accept. */
export type SurfacePalette = Record<
  'gradientStart' | 'gradientEnd' | 'text' | 'secondaryText' | 'site' | 'status' | 'statusTint',
  HexColor
>;

export function getStatusTone(shift: SurfaceShift | null): Tone {
  if (shift === null) return 'neutral';
  return shift.isOnBreak ? 'warning' : 'success';
}

export function getSurfacePalette(shift: SurfaceShift | null, theme: Theme): SurfacePalette {
  const { colors } = theme;
  const site = shift?.siteColor ?? colors.primary;
  const status = colors[getStatusTone(shift)];
  const [gradientStart, gradientEnd] = theme.getCardGradient(shift?.isOnBreak ? status : site);
  const palette: Record<keyof SurfacePalette, string> = {
    gradientStart,
    gradientEnd,
    text: colors.text,
    secondaryText: colors.secondaryText,
    site,
    status,
    statusTint: theme.getTint(status),
  };
  return palette as SurfacePalette;
}
