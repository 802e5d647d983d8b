import { deletePlannedShiftRows, findPlannedShift, upsertPlannedShift } from '@/db/plannedShifts';
import type { PlannedShift } from '@/domain/schedule/plannedShift';
import { listDraftDates, toPlannedShift } from '@/domain/schedule/shiftDraft';

import { assertPro } from '../billing/entitlement';
import { commitChange } from '../commitChange';
import type { AppContext } from '../context';
import {
  findDraftViolation,
  findShiftViolation,
  InvalidPlannedShiftError,
  type ShiftDraftInput,
} from './shiftValidation';

/**
 * Stores a shift and its copies, all or none, and returns them in time order.
 *
 * @throws InvalidPlannedShiftError or ProRequiredError
 */
export function savePlannedShifts(context: AppContext, input: ShiftDraftInput): PlannedShift[] {
  assertPro(context);
  const { id, draft } = input;
  return commitChange(context, (db) => {
    const violation = findDraftViolation(context, input);
    if (violation) throw new InvalidPlannedShiftError(violation);
    const shifts = listDraftDates(draft).map((date) => {
      const shiftId = date === draft.date ? id : context.createId();
      return toPlannedShift(shiftId, { ...draft, date }, context.clock.getUtcOffsetMinutes);
    });
    shifts.forEach((shift) => upsertPlannedShift(db, shift));
    return shifts;
  });
}

/** Deletes shifts and returns those that existed, for `restorePlannedShifts`. */
export function deletePlannedShifts(context: AppContext, ids: string[]): PlannedShift[] {
  return commitChange(context, (db) => {
    const shifts = ids.flatMap((id) => findPlannedShift(db, id) ?? []);
    deletePlannedShiftRows(db, ids);
    return shifts;
  });
}

/**
 * Undoes `deletePlannedShifts`.
 *
 * @throws InvalidPlannedShiftError when a shift's time was taken or its site was deleted since.
 */
export function restorePlannedShifts(context: AppContext, shifts: PlannedShift[]): void {
  commitChange(context, (db) => {
    for (const shift of shifts) {
      const violation = findShiftViolation(context, shift);
      if (violation) throw new InvalidPlannedShiftError(violation);
      upsertPlannedShift(db, shift);
    }
  });
}
