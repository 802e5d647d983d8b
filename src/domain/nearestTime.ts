import { type GetUtcOffsetMinutes, HOUR_MS, type Timestamp, type ZonedTime } from './dates';
import { addCalendarDays } from './timeEditing';

/** Well under 12 hours, so that mixing up AM and PM never changes the date. */
const MAX_MIDNIGHT_CROSSING_MS = 8 * HOUR_MS;

/**
 * Returns the instant that a time picker's result means. The picker keeps the date of `previous`,
 * so a correction across midnight, such as from 00:10 to 23:50, must move to the adjacent date.
 */
export function resolveNearestTime(
  picked: ZonedTime,
  previous: Timestamp,
  getOffset: GetUtcOffsetMinutes,
): ZonedTime {
  const adjacentTimes = [-1, 1].map((dayCount) => addCalendarDays(picked, dayCount, getOffset));
  return (
    adjacentTimes.find(({ at }) => Math.abs(at - previous) <= MAX_MIDNIGHT_CROSSING_MS) ?? picked
  );
}
