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

/** Pickers reach back to the year 1, for which runtimes report no usable UTC offset. */
const MIN_EDITABLE_DATE = '2000-01-01';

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
 * Returns a wall time in the zone of `time`. An unchanged wall time keeps its seconds, and a wall
 * time that occurs twice keeps the offset of `time`. The date is clamped to MIN_EDITABLE_DATE.
 */
export function setWallTime(
  time: ZonedTime,
  { date, minuteOfDay }: WallTime,
  getPhoneOffset: GetUtcOffsetMinutes,
): ZonedTime {
  const wallTime = { date: date < MIN_EDITABLE_DATE ? MIN_EDITABLE_DATE : date, minuteOfDay };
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
