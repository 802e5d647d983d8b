import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../dates';

/** Shorter gaps and shorter visits are positioning noise. */
export const JITTER_MS = 3 * MINUTE_MS;

/** A shorter visit may be slow traffic past the site, so it never extends a visit there. */
export const MIN_STOP_MS = 5 * MINUTE_MS;

/** A shorter visit raises no visit prompt, and a shorter absence raises no absence prompt. */
export const MIN_VISIT_MS = 10 * MINUTE_MS;

/** A return to a site after this long starts a new visit. */
export const MAX_ABSENCE_MS = 120 * MINUTE_MS;

/** How long "inside" is trusted without an exit. Longer than a shift and shorter than a day. */
export const PRESENCE_TTL_MS = 16 * HOUR_MS;

export const PROMPT_TTL_MS = 12 * HOUR_MS;

/** After this long, a running entry is more likely forgotten than still being worked. */
export const LONG_SHIFT_MS = 12 * HOUR_MS;

/** The length that a time picker suggests when no usable exit was recorded. */
export const DEFAULT_SHIFT_MS = 8 * HOUR_MS;

/** An event this soon after the app opens or regains permission replays an earlier change. */
export const REPLAY_WINDOW_MS = 10 * SECOND_MS;

/** How long after the next site's enter event the previous site's exit event may still arrive. */
export const MAX_DELIVERY_DELAY_MS = 10 * MINUTE_MS;

export const EVENT_RETENTION_MS = 45 * DAY_MS;
