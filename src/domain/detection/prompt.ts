import { type LocalDate, MINUTE_MS, type Timestamp } from '../dates';
import type { Site } from '../site';

/** What confirming a prompt writes. A prompt has only the fields that apply to its kind. */
export interface PromptTimes {
  /** The end of the running entry. */
  shiftEnd?: Timestamp;
  /** The start of a new entry at the prompt's site. */
  start?: Timestamp;
  /** The end of the new entry. Without it, the new entry is running. */
  end?: Timestamp;
}

export type PromptTimeField = keyof PromptTimes;

interface BasePrompt<Kind extends string, Times extends PromptTimes> {
  /** See `formatPromptId`. */
  id: string;
  kind: Kind;
  site: Site;
  /** When the phone arrived or left. */
  raisedAt: Timestamp;
  times: Times;
  /** The fields of `times` that hold only a suggestion, which the user must accept or correct. */
  unknownTimes: PromptTimeField[];
}

/** The phone is at `site` and no entry is running. */
export type ArrivalPrompt = BasePrompt<'arrival', { start: Timestamp }>;

/** A finished visit without an entry. It has `shiftEnd` if it follows the running entry's visit. */
export type VisitPrompt = BasePrompt<
  'visit',
  { shiftEnd?: Timestamp; start: Timestamp; end: Timestamp }
>;

/** The phone left `site`, the site of the running entry. */
export type DeparturePrompt = BasePrompt<'departure', { shiftEnd: Timestamp }>;

/** The phone left the running entry's site and is now at `site`, which may be the same one. */
export type SwitchPrompt = BasePrompt<'switch', { shiftEnd: Timestamp; start: Timestamp }> & {
  /** Whether the running entry may end at `start` instead of `shiftEnd`. */
  canCountDrive: boolean;
};

/** The phone was away from `shiftEnd` to `start`. Confirming splits the running entry there. */
export type AbsencePrompt = BasePrompt<'absence', { shiftEnd: Timestamp; start: Timestamp }>;

export type Prompt = ArrivalPrompt | VisitPrompt | DeparturePrompt | SwitchPrompt | AbsencePrompt;

/** A visit prompt, expired or not, with the date that its entry would count toward. */
export type UnrecordedVisit = VisitPrompt & { date: LocalDate };

export type OutdatedReason = 'recorded' | 'changed' | 'expired' | 'withdrawn';

/**
 * Returns `kind:eventId@version`. The version encodes `times`, so that a tap on an old card or
 * notification cannot record times other than those that it showed.
 */
export function formatPromptId(kind: Prompt['kind'], eventId: string, times: PromptTimes): string {
  const version = [times.shiftEnd, times.start, times.end]
    .map((at) => (at === undefined ? '' : Math.floor(at / MINUTE_MS)))
    .join('-');
  return `${kind}:${eventId}@${version}`;
}

/** Returns the id of the event that raised a prompt, or null if `id` is not a prompt id. */
export function parsePromptEventId(id: string): string | null {
  return /^(?:arrival|visit|departure|switch|absence):(.+)@/.exec(id)?.[1] ?? null;
}
