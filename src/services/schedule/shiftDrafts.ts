import { findPlannedShift, findPrecedingShift } from '@/db/plannedShifts';
import { findSite } from '@/db/sites';
import { addDays, type LocalDate } from '@/domain/dates';
import {
  isOvernight,
  resolveShiftTimes,
  type ShiftDraft,
  toShiftDraft,
  wrapMinuteOfDay,
} from '@/domain/schedule/shiftDraft';
import type { DraftViolation } from '@/domain/schedule/shiftViolation';
import type { Site } from '@/domain/site';

import type { AppContext } from '../context';
import { listSiteOptions } from '../sites/siteQueries';
import { getToday } from '../time';
import { getDayStart } from './scheduleQueries';
import { findDraftViolation, type ShiftDraftInput } from './shiftValidation';

const FIRST_SHIFT_DEFAULTS: Omit<ShiftDraft, 'siteId' | 'date'> = {
  startMinute: 7 * 60,
  endMinute: 15 * 60 + 30,
  copyWeekdays: [],
  remindMinBefore: 30,
};

const FOLLOWING_SHIFT_MINUTES = 2 * 60;

export interface ShiftDraftPreview {
  site: Site | null;
  violation: DraftViolation | null;
}

/** Repeats the preceding shift on `date`, or follows it if it is on `date` itself. */
function suggestDraft(context: AppContext, date: LocalDate): ShiftDraft | null {
  const { db, clock } = context;
  const precedingShift = findPrecedingShift(db, getDayStart(clock, addDays(date, 1)));
  if (!precedingShift) {
    const [siteOption] = listSiteOptions(context);
    return siteOption ? { ...FIRST_SHIFT_DEFAULTS, siteId: siteOption.site.id, date } : null;
  }
  const draft = toShiftDraft(precedingShift, clock.getUtcOffsetMinutes);
  if (draft.date !== date) return { ...draft, date };
  if (isOvernight(draft)) return { ...draft, ...FIRST_SHIFT_DEFAULTS };
  const endMinute = wrapMinuteOfDay(draft.endMinute + FOLLOWING_SHIFT_MINUTES);
  return { ...draft, startMinute: draft.endMinute, endMinute };
}

/**
 * Returns the initial values of a new shift on `date`, or tomorrow if that shift would already have
 * ended. Returns null when there is no site.
 */
export function createShiftDraft(context: AppContext, date?: LocalDate): ShiftDraft | null {
  const { clock } = context;
  const today = getToday(clock);
  const draft = suggestDraft(context, date ?? today);
  if (!draft) return null;
  const hasEnded = resolveShiftTimes(draft, clock.getUtcOffsetMinutes).end.at <= clock.now();
  return hasEnded ? suggestDraft(context, addDays(today, 1)) : draft;
}

/** Returns null when the shift or its site is deleted. */
export function getShiftDraft({ db, clock }: AppContext, id: string): ShiftDraft | null {
  const shift = findPlannedShift(db, id);
  return shift && toShiftDraft(shift, clock.getUtcOffsetMinutes);
}

export function previewShiftDraft(context: AppContext, input: ShiftDraftInput): ShiftDraftPreview {
  return {
    site: findSite(context.db, input.draft.siteId),
    violation: findDraftViolation(context, input),
  };
}
