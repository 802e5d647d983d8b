import { type GetUtcOffsetMinutes, type LocalDate, MINUTE_MS, toLocalDate } from '../dates';
import type { PlannedShiftWithSite } from './plannedShift';
import type { ShiftTimes } from './shiftDraft';

/** A planned shift as it is displayed in one time zone. */
export interface CalendarShift extends PlannedShiftWithSite {
  /** The local date of `start`. */
  date: LocalDate;
  times: ShiftTimes;
  minutes: number;
}

export function toCalendarShift(
  shift: PlannedShiftWithSite,
  getOffset: GetUtcOffsetMinutes,
): CalendarShift {
  const start = { at: shift.start, offsetMinutes: getOffset(shift.start) };
  const end = { at: shift.end, offsetMinutes: getOffset(shift.end) };
  return {
    ...shift,
    date: toLocalDate(start),
    times: { start, end },
    minutes: Math.round((shift.end - shift.start) / MINUTE_MS),
  };
}
