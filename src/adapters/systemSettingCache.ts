import { SECOND_MS, type Timestamp } from '@/domain/dates';

/** Shorter than the time that a user needs to change a system setting and return to the app. */
const CACHE_TTL_MS = SECOND_MS;

/**
 * Caches a synchronous native read of a system setting. The cache expires by age because
 * expo-localization reports changes only to React hooks, and background tasks have none.
 */
export function cacheSystemSetting<Value>(readValue: () => Value): () => Value {
  let cache: { value: Value; readAt: Timestamp } | null = null;
  return () => {
    const now = Date.now();
    if (cache === null || Math.abs(now - cache.readAt) >= CACHE_TTL_MS) {
      cache = { value: readValue(), readAt: now };
    }
    return cache.value;
  };
}
