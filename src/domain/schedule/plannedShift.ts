import { z } from 'zod';

import { DAY_MS, MINUTE_MS, type Timestamp } from '../dates';
import { idSchema, timestampSchema } from '../fieldSchemas';
import type { Site } from '../site';

export const MAX_PLANNED_SHIFT_MS = DAY_MS;

export const REMINDER_LEAD_MINUTES = [10, 15, 30, 45, 60, 90, 120, 720] as const;
export type ReminderLeadMinutes = (typeof REMINDER_LEAD_MINUTES)[number];
export const MAX_REMINDER_LEAD_MS = Math.max(...REMINDER_LEAD_MINUTES) * MINUTE_MS;

export type DurationViolation = 'endNotAfterStart' | 'tooLong';

export function findDurationViolation(start: Timestamp, end: Timestamp): DurationViolation | null {
  if (end <= start) return 'endNotAfterStart';
  return end - start > MAX_PLANNED_SHIFT_MS ? 'tooLong' : null;
}

/** Null means no reminder. */
export const reminderLeadSchema = z.literal(REMINDER_LEAD_MINUTES).nullable();

export const plannedShiftSchema = z
  .object({
    id: idSchema,
    siteId: idSchema,
    start: timestampSchema,
    end: timestampSchema,
    remindMinBefore: reminderLeadSchema,
  })
  .refine(({ start, end }) => findDurationViolation(start, end) === null, {
    path: ['end'],
    error: 'end must be after start, by at most 24 hours',
  });

export type PlannedShift = z.infer<typeof plannedShiftSchema>;

export interface PlannedShiftWithSite extends PlannedShift {
  site: Site;
}

export function getReminderTime({
  start,
  remindMinBefore,
}: Pick<PlannedShift, 'start' | 'remindMinBefore'>): Timestamp | null {
  return remindMinBefore === null ? null : start - remindMinBefore * MINUTE_MS;
}
