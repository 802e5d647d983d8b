import type { LocalDate } from '../dates';
import type { CalendarShift } from './calendarShift';
import type { DurationViolation } from './plannedShift';

export type ShiftViolation =
  | { code: DurationViolation | 'siteDeleted' | 'alreadyEnded' }
  | { code: 'overlap'; conflictingShift: CalendarShift };

/** A violation by the shift or by one of its copies, which `date` identifies. */
export type DraftViolation = ShiftViolation & { date: LocalDate };
