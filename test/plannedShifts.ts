import { randomUUID } from 'node:crypto';

import type { PlannedShift } from '@/domain/schedule/plannedShift';
import type { ShiftDraft } from '@/domain/schedule/shiftDraft';

import { buildEntry, TEST_DATE } from './builders';

/** Builds a shift with a 30-minute reminder. `start` and `end` are as for `buildEntry`. */
export function buildPlannedShift(
  siteId: string,
  start: string,
  end: string,
  overrides: Partial<PlannedShift> = {},
): PlannedShift {
  const times = buildEntry(start, end);
  return {
    id: randomUUID(),
    siteId,
    start: times.start,
    end: times.end,
    remindMinBefore: 30,
    ...overrides,
  };
}

/** Builds a draft for TEST_DATE, 7:00 to 15:00, at the site with the id maple. */
export function buildShiftDraft(overrides: Partial<ShiftDraft> = {}): ShiftDraft {
  return {
    siteId: 'maple',
    date: TEST_DATE,
    startMinute: 7 * 60,
    endMinute: 15 * 60,
    copyWeekdays: [],
    remindMinBefore: 30,
    ...overrides,
  };
}
