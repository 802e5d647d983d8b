import { type GetUtcOffsetMinutes, MINUTE_MS, truncateToMinute } from './dates';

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
      getField('hour'),
      getField('minute'),
    );
    return (wallMs - truncateToMinute(at)) / MINUTE_MS;
  };
}
