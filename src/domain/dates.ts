import { UTCDate } from '@date-fns/utc';
import { addDays as addDaysToDate } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A calendar date as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

/** Calendar dates from `start` to `end`, both inclusive. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

/** An instant with the UTC offset, in minutes east of Greenwich, in which it is displayed. */
export interface ZonedTime {
  at: Timestamp;
  offsetMinutes: number;
}

/** What a wall clock and a calendar show, without a time zone. */
export interface WallTime {
  date: LocalDate;
  minuteOfDay: number;
}

export type GetUtcOffsetMinutes = (at: Timestamp) => number;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns midnight UTC of `date`, so that date-fns arithmetic ignores the process's time zone. */
export function parseLocalDate(date: LocalDate): UTCDate {
  return new UTCDate(Date.parse(date));
}

/** The inverse of `parseLocalDate`. */
export function serializeLocalDate(date: Date): LocalDate {
  return date.toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return serializeLocalDate(addDaysToDate(parseLocalDate(date), dayCount));
}

/** Returns `to` minus `from` in days. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(to), parseLocalDate(from));
}

export function countDays(range: DateRange): number {
  return countDaysBetween(range.start, range.end) + 1;
}

export function listDates(range: DateRange): LocalDate[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.start, index));
}

export function isDateInRange(date: LocalDate, range: DateRange): boolean {
  return range.start <= date && date <= range.end;
}

export function isSameYear(first: LocalDate, second: LocalDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return parseLocalDate(date).getDay();
}

export function truncateToMinute(at: Timestamp): Timestamp {
  return Math.floor(at / MINUTE_MS) * MINUTE_MS;
}

export function toLocalDate({ at, offsetMinutes }: ZonedTime): LocalDate {
  return serializeLocalDate(new Date(at + offsetMinutes * MINUTE_MS));
}

export function toWallTime(time: ZonedTime): WallTime {
  const shifted = new Date(time.at + time.offsetMinutes * MINUTE_MS);
  return {
    date: toLocalDate(time),
    minuteOfDay: shifted.getUTCHours() * 60 + shifted.getUTCMinutes(),
  };
}

/**
 * Returns the instant at which a zone's clocks show `wallTime`. A time that occurs twice resolves
 * to its first occurrence, and a time skipped by daylight saving moves forward by the gap.
 */
export function resolveWallTime(wallTime: WallTime, getOffset: GetUtcOffsetMinutes): ZonedTime {
  const wallMs = Date.parse(wallTime.date) + wallTime.minuteOfDay * MINUTE_MS;
  const offsetBefore = getOffset(wallMs - DAY_MS);
  const offsetAfter = getOffset(wallMs + DAY_MS);
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getOffset(wallMs - offset * MINUTE_MS) === offset,
  );
  const at = wallMs - (validOffset ?? offsetBefore) * MINUTE_MS;
  return { at, offsetMinutes: getOffset(at) };
}
