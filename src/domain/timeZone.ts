import { type GetUtcOffsetMinutes, MINUTE_MS, truncateToMinute } from './dates';

/** Hermes may ignore `hourCycle` and format 1 to 24, or 1 to 12 with a `dayPeriod`. */
function normalizeHour(hour: number, dayPeriod: string | undefined): number {
  if (dayPeriod === undefined) return hour % 24;
  return (hour % 12) + (/^p/i.test(dayPeriod) ? 12 : 0);
}

/**
 * Returns a function that gives the UTC offset of the IANA zone `timeZone` at any instant.
 * It subtracts wall-clock fields because Hermes on iOS formats `timeZoneName` incorrectly.
 *
 * @throws RangeError when the runtime does not know `timeZone`.
 */
export function createOffsetLookup(timeZone: string): GetUtcOffsetMinutes {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  return (at) => {
    const parts = formatter.formatToParts(at);
    const getField = (type: Intl.DateTimeFormatPartTypes): number =>
      Number(parts.find((part) => part.type === type)?.value);
    const wallMs = Date.UTC(
      getField('year'),
      getField('month') - 1,
      getField('day'),
      normalizeHour(getField('hour'), parts.find((part) => part.type === 'dayPeriod')?.value),
      getField('minute'),
    );
    return (wallMs - truncateToMinute(at)) / MINUTE_MS;
  };
}
