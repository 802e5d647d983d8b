import type { TimeEntry } from '@/domain/entry';
import type { Language } from '@/domain/locale';
import type { Site } from '@/domain/site';
import { createLocalization } from '@/locales/localization';
import type { ShiftSnapshot } from '@/ports/shiftSurfaces';
import { createShiftSnapshot } from '@/services/surfaces/surfaceContent';

import {
  buildBreak,
  buildEntry,
  buildRunningEntry,
  buildSite,
  parseZonedTime,
  US_LOCALE,
} from './builders';

type ShiftState = 'offTheClock' | 'working' | 'onBreak' | 'overnight';

/** Builds a snapshot of each state at 10:26, on a day with 45 minutes already recorded. */
export function buildSnapshots(
  language: Language = 'en',
  site: Site = buildSite(),
): Record<ShiftState, ShiftSnapshot> {
  function buildSnapshot(entry: TimeEntry | null): ShiftSnapshot {
    return createShiftSnapshot(
      {
        countedEntries: [{ ...buildEntry('6:00', '6:45'), minutes: 45 }],
        runningEntry: entry && { ...entry, site },
      },
      { now: parseZonedTime('10:26'), midnight: parseZonedTime('2027-01-05 0:00') },
      createLocalization(language, US_LOCALE),
    );
  }

  const breaks = [buildBreak('10:00', '10:00', { end: null })];
  return {
    offTheClock: buildSnapshot(null),
    working: buildSnapshot(buildRunningEntry('7:02')),
    onBreak: buildSnapshot(buildRunningEntry('7:02', { breaks })),
    overnight: buildSnapshot(buildRunningEntry('2027-01-03 22:00')),
  };
}
