import type { GetUtcOffsetMinutes, Timestamp } from '@/domain/dates';

export interface Clock {
  now(): Timestamp;
  /** The offset of the phone's current time zone at a given instant. */
  getUtcOffsetMinutes: GetUtcOffsetMinutes;
}
