import {
  addDays,
  type GetUtcOffsetMinutes,
  resolveWallTime,
  type Timestamp,
  toWallTime,
  truncateToMinute,
  type WallTime,
  type ZonedTime,
} from './dates';

/**
 * Returns the zone in which `time` is edited: the phone's zone if `time` has that zone's offset,
 * and otherwise the fixed offset that `time` was recorded with.
 */
function selectZone(time: ZonedTime, getPhoneOffset: GetUtcOffsetMinutes): GetUtcOffsetMinutes {
  return getPhoneOffset(time.at) === time.offsetMinutes ? getPhoneOffset : () => time.offsetMinutes;
}

/** Returns the instant `at` in the zone of `time`. */
export function setInstant(
  time: ZonedTime,
  at: Timestamp,
  getPhoneOffset: GetUtcOffsetMinutes,
): ZonedTime {
  return { at, offsetMinutes: selectZone(time, getPhoneOffset)(at) };
}

/**
 * Returns `wallTime` in the zone of `time`. An unchanged wall time keeps its seconds, and a wall
 * time that occurs twice keeps the offset of `time`.
 */
export function setWallTime(
  time: ZonedTime,
  wallTime: WallTime,
  getPhoneOffset: GetUtcOffsetMinutes,
): ZonedTime {
  const getOffset = selectZone(time, getPhoneOffset);
  const sameOffsetTime = resolveWallTime(wallTime, () => time.offsetMinutes);
  if (sameOffsetTime.at === truncateToMinute(time.at)) return time;
  return getOffset(sameOffsetTime.at) === time.offsetMinutes
    ? sameOffsetTime
    : resolveWallTime(wallTime, getOffset);
}

/** Returns the same time of day `dayCount` days later, across daylight saving too. */
export function addCalendarDays(
  time: ZonedTime,
  dayCount: number,
  getPhoneOffset: GetUtcOffsetMinutes,
): ZonedTime {
  const { date, minuteOfDay } = toWallTime(time);
  return setWallTime(time, { date: addDays(date, dayCount), minuteOfDay }, getPhoneOffset);
}
