import { listEntriesInDateRange } from '@/db/entries';
import { getLiveTotalMinutes } from '@/domain/countedTime';
import type { ShiftSnapshot } from '@/ports/shiftSurfaces';

import type { AppContext } from '../context';
import { getToday } from '../time';

export function getShiftSnapshot({ db, clock, settings }: AppContext): ShiftSnapshot {
  const today = getToday(clock);
  const entries = listEntriesInDateRange(db, { start: today, end: today });
  return { todayMinutes: getLiveTotalMinutes(entries, settings.get(), clock.now()) };
}
