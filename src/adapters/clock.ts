import { getCalendars } from 'expo-localization';

import { type GetUtcOffsetMinutes, MINUTE_MS, type Timestamp } from '@/domain/dates';
import { createOffsetLookup } from '@/domain/timeZone';
import type { Clock } from '@/ports/clock';
import { memoize } from '@/utils/memoize';

import { logError } from './logError';
import { cacheSystemSetting } from './systemSettingCache';

/** Every zone in use changes its offset on a quarter hour of UTC. */
const OFFSET_INTERVAL_MS = 15 * MINUTE_MS;

/** Correct only for the zone in which the process started: Hermes never reloads it. */
function getRuntimeOffsetMinutes(at: Timestamp): number {
  return 0 - new Date(at).getTimezoneOffset();
}

function createCachedOffsetLookup(timeZone: string | null): GetUtcOffsetMinutes {
  if (timeZone === null) return getRuntimeOffsetMinutes;
  try {
    const getOffset = memoize(createOffsetLookup(timeZone));
    return (at) => getOffset(Math.floor(at / OFFSET_INTERVAL_MS) * OFFSET_INTERVAL_MS);
  } catch (error) {
    // Hermes rejects some valid IANA names.
    logError(`Intl does not support timeZone ${timeZone}`, error);
    return getRuntimeOffsetMinutes;
  }
}

export function createClock(): Clock {
  const getTimeZone = cacheSystemSetting(() => getCalendars()[0].timeZone);
  const getOffsetLookup = memoize(createCachedOffsetLookup);
  return {
    now: () => Date.now(),
    getUtcOffsetMinutes: (at) => getOffsetLookup(getTimeZone())(at),
  };
}
