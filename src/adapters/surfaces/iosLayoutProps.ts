import type { SurfaceContent, SurfaceDuration } from '@/ports/shiftSurfaces';

/**
 * A `SurfaceDuration` for the widget extension. Props are stored as a property list, which cannot
 * hold null, so an absent value is an absent key.
 */
export interface DurationProps {
  label: string;
  /** Absent while the duration grows, so that the props stay equal from minute to minute. */
  text?: string;
  timerStart?: number;
}

export type StatusSymbol = 'clock.fill' | 'cup.and.saucer.fill' | 'moon.fill';

export function toDurationProps({ label, text, timerStart }: SurfaceDuration): DurationProps {
  return timerStart === null ? { label, text } : { label, timerStart };
}

export function getStatusSymbol({ shift }: SurfaceContent): StatusSymbol {
  if (shift === null) return 'moon.fill';
  return shift.isOnBreak ? 'cup.and.saucer.fill' : 'clock.fill';
}
