import {
  countDaysBetween,
  type GetUtcOffsetMinutes,
  HOUR_MS,
  type Timestamp,
  toLocalDate,
  truncateToMinute,
  type ZonedTime,
} from './dates';
import { DEFAULT_SHIFT_MS, LONG_SHIFT_MS } from './detection/constants';
import { clipBreaks } from './entry';
import type { EntryDraft } from './entryDraft';
import { MAX_ENTRY_MS } from './entryValidation';
import { addCalendarDays, setInstant } from './timeEditing';

/** Above this, an end before the start is more likely an AM/PM error than an overnight shift. */
const MAX_INFERRED_OVERNIGHT_MS = 16 * HOUR_MS;

export interface TimeContext {
  now: Timestamp;
  getOffset: GetUtcOffsetMinutes;
}

export function hasValidDuration(start: ZonedTime, end: ZonedTime): boolean {
  return end.at > start.at && end.at - start.at <= MAX_ENTRY_MS;
}

function inferEndDate(
  start: ZonedTime,
  end: ZonedTime,
  { now, getOffset }: TimeContext,
): ZonedTime {
  if (hasValidDuration(start, end)) return end;
  const isBeforeStart = end.at <= start.at;
  const movedEnd = addCalendarDays(end, isBeforeStart ? 1 : -1, getOffset);
  const isPlausible =
    movedEnd.at > start.at &&
    movedEnd.at <= now &&
    movedEnd.at - start.at <= MAX_INFERRED_OVERNIGHT_MS;
  return isPlausible ? movedEnd : end;
}

/**
 * Applies a new time of day to the end. Its date moves by one day when that turns an impossible
 * duration into a plausible one, so 22:00 to 6:00 needs no change of date.
 */
export function changeEndTime(draft: EntryDraft, end: ZonedTime, context: TimeContext): EntryDraft {
  return { ...draft, end: inferEndDate(draft.start, end, context) };
}

/**
 * Applies a new date to the start, and moves the end and the breaks by the same number of days.
 * They stay when the new date by itself corrects an invalid duration.
 */
export function changeStartDate(
  draft: EntryDraft,
  start: ZonedTime,
  context: TimeContext,
): EntryDraft {
  const dayCount = countDaysBetween(toLocalDate(draft.start), toLocalDate(start));
  if (dayCount === 0 || !draft.end) return { ...draft, start };
  if (!hasValidDuration(draft.start, draft.end) && hasValidDuration(start, draft.end)) {
    return { ...draft, start };
  }

  const { getOffset } = context;
  const moveInstant = (at: Timestamp): Timestamp =>
    addCalendarDays(setInstant(draft.start, at, getOffset), dayCount, getOffset).at;
  return {
    ...draft,
    start,
    end: inferEndDate(start, addCalendarDays(draft.end, dayCount, getOffset), context),
    breaks: draft.breaks.map((item) => ({
      ...item,
      start: moveInstant(item.start),
      end: item.end === null ? null : moveInstant(item.end),
    })),
  };
}

/**
 * Gives the draft of a running entry an initial end: now, or, once LONG_SHIFT_MS have passed, the
 * end of a default shift that includes every break. An open break ends with the entry.
 */
export function addDraftEnd(draft: EntryDraft, { now, getOffset }: TimeContext): EntryDraft {
  const start = truncateToMinute(draft.start.at);
  const breakTimes = draft.breaks.map((item) => item.end ?? item.start);
  const end = truncateToMinute(
    now - start <= LONG_SHIFT_MS ? now : Math.max(start + DEFAULT_SHIFT_MS, ...breakTimes),
  );
  return {
    ...draft,
    end: setInstant(draft.start, end, getOffset),
    breaks: clipBreaks(draft.breaks, start, end),
  };
}
