import { listShiftsStartingBetween, listShiftsStartingFrom } from '@/db/plannedShifts';
import {
  addDays,
  type DateRange,
  type LocalDate,
  resolveWallTime,
  type Timestamp,
} from '@/domain/dates';
import { type CalendarShift, toCalendarShift } from '@/domain/schedule/calendarShift';
import type { Clock } from '@/ports/clock';

import { isPro } from '../billing/entitlement';
import type { AppContext } from '../context';

const UPCOMING_SHIFT_COUNT = 7;

export function getDayStart(clock: Clock, date: LocalDate): Timestamp {
  return resolveWallTime({ date, minuteOfDay: 0 }, clock.getUtcOffsetMinutes).at;
}

/** Lists the shifts that start on a date in `range`, in time order. */
export function listCalendarShifts({ db, clock }: AppContext, range: DateRange): CalendarShift[] {
  const from = getDayStart(clock, range.start);
  const to = getDayStart(clock, addDays(range.end, 1));
  return listShiftsStartingBetween(db, from, to).map((shift) =>
    toCalendarShift(shift, clock.getUtcOffsetMinutes),
  );
}

/** Lists the first shifts after `date` that have not started yet. */
export function listUpcomingShifts({ db, clock }: AppContext, date: LocalDate): CalendarShift[] {
  const from = Math.max(clock.now(), getDayStart(clock, addDays(date, 1)));
  return listShiftsStartingFrom(db, from, UPCOMING_SHIFT_COUNT).map((shift) =>
    toCalendarShift(shift, clock.getUtcOffsetMinutes),
  );
}

/** Finds the first shift that has not started yet. Returns null without Pro. */
export function findNextShift(context: AppContext): CalendarShift | null {
  if (!isPro(context)) return null;
  const { db, clock } = context;
  const [shift] = listShiftsStartingFrom(db, clock.now(), 1);
  return shift ? toCalendarShift(shift, clock.getUtcOffsetMinutes) : null;
}
