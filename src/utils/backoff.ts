const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/**
 * Returns an exponential delay for the retry after `retryCount` earlier ones. Up to half of it is
 * removed at random, so that phones do not all retry together after a server restart.
 */
export function getBackoffDelayMs(retryCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
  return delayMs * (1 - Math.random() / 2);
}
