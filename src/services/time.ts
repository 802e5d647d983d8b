import { type LocalDate, type Timestamp, toLocalDate, type ZonedTime } from '@/domain/dates';
import type { Clock } from '@/ports/clock';

/** Pairs `at` with the offset that the phone's time zone has at that instant. */
export function toZonedTime(clock: Clock, at: Timestamp): ZonedTime {
  return { at, offsetMinutes: clock.getUtcOffsetMinutes(at) };
}

export function getToday(clock: Clock): LocalDate {
  return toLocalDate(toZonedTime(clock, clock.now()));
}
