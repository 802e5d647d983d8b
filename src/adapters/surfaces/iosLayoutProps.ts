import {
  type ShiftSnapshot,
  type SurfaceContent,
  type SurfaceDuration,
  TODAY_URL,
} from '@/ports/shiftSurfaces';
import { darkTheme, lightTheme } from '@/theme/themes';

import { getSurfacePalette, type SurfacePalette } from './surfacePalette';

/**
 * A `SurfaceDuration` for the widget extension. Props are stored as a property list, which cannot
 * hold null, so an absent value is an absent key.
 */
interface DurationProps {
  label: string;
  /** Absent while `timerStart` is set, so that the props stay equal from minute to minute. */
  text?: string;
  timerStart?: number;
}

type StatusSymbol = 'clock.fill' | 'cup.and.saucer.fill' | 'moon.fill';

export interface IosWidgetProps {
  url: string;
  palettes: { light: SurfacePalette; dark: SurfacePalette };
  duration: DurationProps;
  statusSymbol: StatusSymbol;
  statusText: string;
  detailText: string;
  siteName?: string;
}

export interface LiveActivityProps {
  /** Always the dark palette: the Dynamic Island is black, and the banner matches it. */
  palette: SurfacePalette;
  duration: DurationProps;
  siteName: string;
  statusSymbol: StatusSymbol;
  statusText: string;
  detailText: string;
  timerExpiredText: string;
}

function toDurationProps({ label, text, timerStart }: SurfaceDuration): DurationProps {
  return timerStart === null ? { label, text } : { label, timerStart };
}

function getStatusSymbol({ shift }: SurfaceContent): StatusSymbol {
  if (shift === null) return 'moon.fill';
  return shift.isOnBreak ? 'cup.and.saucer.fill' : 'clock.fill';
}

export function toWidgetProps(content: SurfaceContent): IosWidgetProps {
  const { shift, statusText, detailText } = content;
  return {
    url: TODAY_URL,
    palettes: {
      light: getSurfacePalette(shift, lightTheme),
      dark: getSurfacePalette(shift, darkTheme),
    },
    duration: toDurationProps(content.primaryDuration),
    statusSymbol: getStatusSymbol(content),
    statusText,
    detailText,
    ...(shift && { siteName: shift.siteName }),
  };
}

export function toActivityProps({ current, labels }: ShiftSnapshot): LiveActivityProps | null {
  const { shift, statusText, detailText } = current;
  if (shift === null) return null;
  return {
    palette: getSurfacePalette(shift, darkTheme),
    duration: toDurationProps(shift.duration),
    siteName: shift.siteName,
    statusSymbol: getStatusSymbol(current),
    statusText,
    detailText,
    timerExpiredText: labels.timerExpired,
  };
}
