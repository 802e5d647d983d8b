import { useState } from 'react';

import { type DateRange, type LocalDate, MINUTE_MS } from '@/domain/dates';
import type { CalendarShift } from '@/domain/schedule/calendarShift';
import type { PlannedShift } from '@/domain/schedule/plannedShift';
import {
  findNextShift,
  listCalendarShifts,
  listUpcomingShifts,
} from '@/services/schedule/scheduleQueries';
import {
  deletePlannedShifts,
  restorePlannedShifts,
  savePlannedShifts,
} from '@/services/schedule/shiftChanges';
import {
  createShiftDraft,
  getShiftDraft,
  previewShiftDraft,
  type ShiftDraftPreview,
} from '@/services/schedule/shiftDrafts';
import type { ShiftDraftInput } from '@/services/schedule/shiftValidation';

import { useAppContext } from './appContext';
import { type ServiceMutation, useLocalQuery, useServiceMutation } from './localData';
import { useNow } from './time';

export type { ShiftDraftInput };

export function useCalendarShifts(range: DateRange): CalendarShift[] {
  return useLocalQuery(['calendarShifts', range], (context) => listCalendarShifts(context, range));
}

export function useUpcomingShifts(date: LocalDate): CalendarShift[] {
  const now = useNow(MINUTE_MS);
  return useLocalQuery(['upcomingShifts', date, now], (context) =>
    listUpcomingShifts(context, date),
  );
}

export function useNextShift(): CalendarShift | null {
  return useLocalQuery(['nextShift', useNow(MINUTE_MS)], findNextShift);
}

/** Returns the editor's values at mount, or null if the shift is deleted or there is no site. */
export function useInitialShiftDraft(id?: string, date?: LocalDate): ShiftDraftInput | null {
  const context = useAppContext();
  const [input] = useState(() => {
    const draft = id ? getShiftDraft(context, id) : createShiftDraft(context, date);
    return draft && { id: id ?? context.createId(), draft };
  });
  return input;
}

export function useShiftDraftPreview(input: ShiftDraftInput): ShiftDraftPreview {
  const now = useNow(MINUTE_MS);
  return useLocalQuery(['shiftDraftPreview', input, now], (context) =>
    previewShiftDraft(context, input),
  );
}

export function useSavePlannedShifts(): ServiceMutation<ShiftDraftInput, PlannedShift[]> {
  return useServiceMutation(savePlannedShifts);
}

export function useDeletePlannedShifts(): ServiceMutation<string[], PlannedShift[]> {
  return useServiceMutation(deletePlannedShifts);
}

export function useRestorePlannedShifts(): ServiceMutation<PlannedShift[]> {
  return useServiceMutation(restorePlannedShifts);
}
