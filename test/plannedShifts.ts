import { randomUUID } from 'node:crypto';

import type { PlannedShift } from '@/domain/schedule/plannedShift';

import { buildEntry } from './builders';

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
