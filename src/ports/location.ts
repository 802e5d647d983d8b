import type { Coordinates } from '@/domain/site';

/** Single position readings. Callers must not store a reading, except as a site's pin. */
export interface Location {
  /** Takes a precise reading. Rejects without permission or when no fix arrives in time. */
  getCurrentPosition(): Promise<Coordinates>;
  /** A recent, possibly coarse position that is quick enough for a background task, or null. */
  getRecentPosition(): Promise<Coordinates | null>;
}
