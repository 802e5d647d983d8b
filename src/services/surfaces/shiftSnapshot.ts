import { findRunningEntry, listEntriesInDateRange } from '@/db/entries';
import { findSite } from '@/db/sites';
import { selectCountedEntries } from '@/domain/countedTime';
import { addDays, resolveWallTime, toLocalDate } from '@/domain/dates';
import type { ShiftSnapshot } from '@/ports/shiftSurfaces';

import type { AppContext } from '../context';
import { getLocalization } from '../localization';
import { toZonedTime } from '../time';
import { createShiftSnapshot, type SurfaceData } from './surfaceContent';

export function getShiftSnapshot(context: AppContext): ShiftSnapshot {
  const { db, clock, settings } = context;
  const now = toZonedTime(clock, clock.now());
  const today = toLocalDate(now);
  const tomorrow = addDays(today, 1);
  const midnight = resolveWallTime({ date: tomorrow, minuteOfDay: 0 }, clock.getUtcOffsetMinutes);

  // Tomorrow can already have entries after travel to the west.
  const entries = listEntriesInDateRange(db, { start: today, end: tomorrow });
  const runningEntry = findRunningEntry(db);
  const data: SurfaceData = {
    countedEntries: selectCountedEntries(entries, settings.get()),
    runningEntry: runningEntry && { ...runningEntry, site: findSite(db, runningEntry.siteId) },
  };
  return createShiftSnapshot(data, { now, midnight }, getLocalization(context));
}
