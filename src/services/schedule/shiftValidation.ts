import { findPlannedShift, listOverlappingShifts } from '@/db/plannedShifts';
import { findSite } from '@/db/sites';
import { toCalendarShift } from '@/domain/schedule/calendarShift';
import { findDurationViolation, type PlannedShift } from '@/domain/schedule/plannedShift';
import { listDraftDates, type ShiftDraft, toPlannedShift } from '@/domain/schedule/shiftDraft';
import type { DraftViolation, ShiftViolation } from '@/domain/schedule/shiftViolation';
import { AppError } from '@/locales/errorMessage';
import type { Localization } from '@/locales/localization';
import { describePlannedShift } from '@/locales/plannedShiftText';

import type { AppContext } from '../context';

export class InvalidPlannedShiftError extends AppError {
  constructor(readonly violation: ShiftViolation) {
    super(`Planned shift violates the rule ${violation.code}`);
  }

  getUserMessage(localization: Localization): string {
    const title = localization.t(`schedule.violations.${this.violation.code}`);
    return this.violation.code === 'overlap'
      ? `${title}: ${describePlannedShift(this.violation.conflictingShift, localization)}`
      : title;
  }
}

export interface ShiftDraftInput {
  /** The shift that `draft` replaces or creates. Copies get ids of their own. */
  id: string;
  draft: ShiftDraft;
}

/** Checks `shift` against its site and against every stored shift with another id. */
export function findShiftViolation(
  { db, clock }: AppContext,
  { id, siteId, start, end }: PlannedShift,
): ShiftViolation | null {
  if (findSite(db, siteId)?.deletedAt !== null) return { code: 'siteDeleted' };
  const durationViolation = findDurationViolation(start, end);
  if (durationViolation) return { code: durationViolation };
  const conflict = listOverlappingShifts(db, start, end).find((shift) => shift.id !== id);
  return conflict
    ? { code: 'overlap', conflictingShift: toCalendarShift(conflict, clock.getUtcOffsetMinutes) }
    : null;
}

/** Returns the violation with the earliest date. Only a stored shift may lie in the past. */
export function findDraftViolation(
  context: AppContext,
  { id, draft }: ShiftDraftInput,
): DraftViolation | null {
  const { db, clock } = context;
  const isStored = findPlannedShift(db, id) !== null;
  for (const date of listDraftDates(draft)) {
    // Copies are checked under `id` too, because they may take the time that the stored shift frees.
    const shift = toPlannedShift(id, { ...draft, date }, clock.getUtcOffsetMinutes);
    const violation = findShiftViolation(context, shift);
    if (violation) return { ...violation, date };
    const isNew = !isStored || date !== draft.date;
    if (isNew && shift.end <= clock.now()) return { code: 'alreadyEnded', date };
  }
  return null;
}
