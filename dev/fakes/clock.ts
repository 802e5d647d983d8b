import type { Timestamp } from '@/domain/dates';
import { createOffsetLookup } from '@/domain/timeZone';
import type { Clock } from '@/ports/clock';

import { createStoredCell, type SyncStorage } from './stateCell';

export interface FakeClock extends Clock {
  setTime(at: Timestamp): void;
  advance(durationMs: number): void;
  setTimeZone(timeZone: string): void;
}

/** A clock at a stored distance from `readBaseTime`: the real time, or a constant in tests. */
export function createFakeClock(
  storage: SyncStorage,
  readBaseTime: () => Timestamp,
  initialTimeZone: string,
): FakeClock {
  const skewMs = createStoredCell(storage, 'clockSkewMs', 0);
  let getOffset = createOffsetLookup(initialTimeZone);
  return {
    now: () => readBaseTime() + skewMs.get(),
    getUtcOffsetMinutes: (at) => getOffset(at),
    setTime: (at) => skewMs.set(at - readBaseTime()),
    advance: (durationMs) => skewMs.set(skewMs.get() + durationMs),
    setTimeZone(timeZone) {
      getOffset = createOffsetLookup(timeZone);
    },
  };
}
