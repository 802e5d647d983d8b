import { z } from 'zod';

import {
  addDays,
  type GetUtcOffsetMinutes,
  getWeekday,
  listDates,
  type LocalDate,
  resolveWallTime,
  toWallTime,
  type ZonedTime,
} from '../dates';
import { type PlannedShift, reminderLeadSchema } from './plannedShift';

const MINUTES_PER_DAY = 24 * 60;
const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

/** A new start that lengthens a shift beyond this has most likely moved past the end. */
const MAX_INFERRED_MINUTES = 16 * 60;

const minuteOfDaySchema = z.int().min(0).lt(MINUTES_PER_DAY);

/** The editor's fields. Times are wall-clock times, so a copy keeps them across daylight saving. */
export const shiftDraftSchema = z.object({
  siteId: z.string().min(1),
  date: z.iso.date(),
  startMinute: minuteOfDaySchema,
  /** On the next day when it is less than `startMinute`. */
  endMinute: minuteOfDaySchema,
  /** The weekdays, 0 for Sunday, that get a copy of the shift in the six days after `date`. */
  copyWeekdays: z.array(z.int().min(0).max(6)),
  remindMinBefore: reminderLeadSchema,
});

export type ShiftDraft = z.infer<typeof shiftDraftSchema>;

export interface ShiftTimes {
  start: ZonedTime;
  end: ZonedTime;
}

export function wrapMinuteOfDay(minutes: number): number {
  return (minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

export function toShiftDraft(shift: PlannedShift, getOffset: GetUtcOffsetMinutes): ShiftDraft {
  const start = toWallTime({ at: shift.start, offsetMinutes: getOffset(shift.start) });
  const end = toWallTime({ at: shift.end, offsetMinutes: getOffset(shift.end) });
  return {
    siteId: shift.siteId,
    date: start.date,
    startMinute: start.minuteOfDay,
    endMinute: end.minuteOfDay,
    copyWeekdays: [],
    remindMinBefore: shift.remindMinBefore,
  };
}

export function isOvernight({ startMinute, endMinute }: ShiftDraft): boolean {
  return endMinute < startMinute;
}

export function resolveShiftTimes(draft: ShiftDraft, getOffset: GetUtcOffsetMinutes): ShiftTimes {
  const endDate = isOvernight(draft) ? addDays(draft.date, 1) : draft.date;
  return {
    start: resolveWallTime({ date: draft.date, minuteOfDay: draft.startMinute }, getOffset),
    end: resolveWallTime({ date: endDate, minuteOfDay: draft.endMinute }, getOffset),
  };
}

/** Returns the shift on `draft.date`, without its copies. */
export function toPlannedShift(
  id: string,
  draft: ShiftDraft,
  getOffset: GetUtcOffsetMinutes,
): PlannedShift {
  const { siteId, remindMinBefore } = draft;
  const { start, end } = resolveShiftTimes(draft, getOffset);
  return { id, siteId, remindMinBefore, start: start.at, end: end.at };
}

/** Sets the start. A start that passes the end moves the end too, keeping the duration. */
export function changeStartMinute(draft: ShiftDraft, startMinute: number): ShiftDraft {
  const previousDuration = wrapMinuteOfDay(draft.endMinute - draft.startMinute);
  const duration = wrapMinuteOfDay(draft.endMinute - startMinute);
  const keepsEnd = duration > 0 && duration <= Math.max(previousDuration, MAX_INFERRED_MINUTES);
  const endMinute = keepsEnd ? draft.endMinute : wrapMinuteOfDay(startMinute + previousDuration);
  return { ...draft, startMinute, endMinute };
}

/** Lists the dates that a shift on `date` can be copied to. */
export function listCopyableDates(date: LocalDate): LocalDate[] {
  return listDates({ start: addDays(date, 1), end: addDays(date, 6) });
}

/** Lists the date of the shift and those of its copies, in order. */
export function listDraftDates({ date, copyWeekdays }: ShiftDraft): LocalDate[] {
  const isSelected = (copyDate: LocalDate): boolean => copyWeekdays.includes(getWeekday(copyDate));
  return [date, ...listCopyableDates(date).filter(isSelected)];
}

/** Lists the weekdays after `date` through Friday. After a weekend date, all five. */
export function listRemainingWorkdays(date: LocalDate): number[] {
  return MONDAY_TO_FRIDAY.slice(MONDAY_TO_FRIDAY.indexOf(getWeekday(date)) + 1);
}

export function setCopyWeekdays(
  draft: ShiftDraft,
  weekdays: number[],
  isSelected: boolean,
): ShiftDraft {
  const otherWeekdays = draft.copyWeekdays.filter((weekday) => !weekdays.includes(weekday));
  return { ...draft, copyWeekdays: isSelected ? [...otherWeekdays, ...weekdays] : otherWeekdays };
}
