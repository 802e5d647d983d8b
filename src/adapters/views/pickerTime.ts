import { DAY_MS, type LocalDate, MINUTE_MS, toWallTime, type WallTime } from '@/domain/dates';

/**
 * The native pickers edit an instant, and the app edits a wall time. Showing them in UTC maps one
 * to the other without daylight saving gaps and without the zone of `Date`, which can be stale.
 */
export const PICKER_TIME_ZONE = 'UTC';

export function toPickerDate({ date, minuteOfDay }: WallTime): Date {
  return new Date(Date.parse(date) + minuteOfDay * MINUTE_MS);
}

export function fromPickerDate(date: Date): WallTime {
  return toWallTime({ at: date.getTime(), offsetMinutes: 0 });
}

/** Returns the last minute of `maximumDate`, so that every time of that date can be picked. */
export function toPickerMaximum(maximumDate: LocalDate | undefined): Date | undefined {
  return maximumDate ? new Date(Date.parse(maximumDate) + DAY_MS - MINUTE_MS) : undefined;
}
