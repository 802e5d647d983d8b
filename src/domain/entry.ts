import { sumBy } from '@/utils/collections';

import {
  type LocalDate,
  MINUTE_MS,
  type Timestamp,
  toLocalDate,
  truncateToMinute,
  type ZonedTime,
} from './dates';

export const ENTRY_SOURCES = ['manual', 'geofence', 'wifi', 'prompt'] as const;
export type EntrySource = (typeof ENTRY_SOURCES)[number];

export const ENTRY_STATUSES = [
  'running',
  'unconfirmed',
  'confirmed',
  'submitted',
  'approved',
] as const;
export type EntryStatus = (typeof ENTRY_STATUSES)[number];

export const MAX_NOTE_LENGTH = 1000;

export interface Break {
  id: string;
  start: Timestamp;
  /** Null while the break is in progress. */
  end: Timestamp | null;
  unpaid: boolean;
}

export interface TimeEntry {
  id: string;
  siteId: string | null;
  start: Timestamp;
  /** Null while the entry is running. */
  end: Timestamp | null;
  /** The UTC offset at `start`, in minutes east of Greenwich. */
  tzOffsetMin: number;
  endTzOffsetMin: number | null;
  /** The local date of `start`. The whole entry counts toward this date. */
  date: LocalDate;
  source: EntrySource;
  status: EntryStatus;
  note: string | null;
  /** In order of `start`. */
  breaks: Break[];
  submissionId: string | null;
  /** The rounded minutes that were submitted. Later rounding changes do not affect them. */
  submittedMinutes: number | null;
  updatedAt: Timestamp;
}

export interface FinishedEntry extends TimeEntry {
  end: Timestamp;
  endTzOffsetMin: number;
}

export function isFinished(entry: TimeEntry): entry is FinishedEntry {
  return entry.end !== null;
}

export function isLocked(entry: TimeEntry): boolean {
  return entry.status === 'submitted' || entry.status === 'approved';
}

export function getStartTime(entry: TimeEntry): ZonedTime {
  return { at: entry.start, offsetMinutes: entry.tzOffsetMin };
}

export function getEndTime(entry: FinishedEntry): ZonedTime {
  return { at: entry.end, offsetMinutes: entry.endTzOffsetMin };
}

/** Returns the three fields that change together when an entry's start changes. */
export function toStartFields(start: ZonedTime): Pick<TimeEntry, 'start' | 'tzOffsetMin' | 'date'> {
  return { start: start.at, tzOffsetMin: start.offsetMinutes, date: toLocalDate(start) };
}

export function createRunningEntry(
  fields: Pick<TimeEntry, 'id' | 'siteId' | 'source' | 'updatedAt'>,
  start: ZonedTime,
): TimeEntry {
  return {
    ...fields,
    ...toStartFields(start),
    end: null,
    endTzOffsetMin: null,
    status: 'running',
    note: null,
    breaks: [],
    submissionId: null,
    submittedMinutes: null,
  };
}

/** Truncates `breaks` to whole minutes and to `start` and `end`, and drops the empty ones. */
export function clipBreaks(breaks: Break[], start: Timestamp, end: Timestamp): Break[] {
  return breaks
    .map((item) => ({
      ...item,
      start: Math.max(truncateToMinute(item.start), start),
      end: Math.min(truncateToMinute(item.end ?? end), end),
    }))
    .filter((item) => item.end > item.start);
}

/**
 * Returns `entry` confirmed and ended at `endTime`, with its breaks clipped to it.
 * Times are truncated to whole minutes so that printed times always add up.
 */
export function finishEntry(entry: TimeEntry, endTime: ZonedTime): FinishedEntry {
  const start = truncateToMinute(entry.start);
  const end = truncateToMinute(endTime.at);
  return {
    ...entry,
    start,
    end,
    endTzOffsetMin: endTime.offsetMinutes,
    status: 'confirmed',
    breaks: clipBreaks(entry.breaks, start, end),
  };
}

/** Returns the elapsed time minus unpaid breaks. A running entry is measured up to `now`. */
export function getWorkedMs(entry: TimeEntry, now: Timestamp): number {
  const end = entry.end ?? now;
  const unpaidMs = sumBy(
    entry.breaks.filter((item) => item.unpaid),
    (item) => Math.max(0, Math.min(item.end ?? end, end) - Math.max(item.start, entry.start)),
  );
  return Math.max(0, end - entry.start - unpaidMs);
}

export function getWorkedMinutes(entry: FinishedEntry): number {
  return getWorkedMs(entry, entry.end) / MINUTE_MS;
}

export function getUnpaidBreakMinutes(entry: FinishedEntry): number {
  return (entry.end - entry.start) / MINUTE_MS - getWorkedMinutes(entry);
}
