import type { Timestamp } from '@/domain/dates';
import type {
  EndShiftOutcome,
  NeedsEndTimeOutcome,
  SavedOutcome,
  UndoToken,
} from '@/domain/shiftOutcome';
import { endBreak, startBreak } from '@/services/shifts/breaks';
import {
  changeShiftSite,
  correctStart,
  discardShift,
  type EndChoice,
  endShift,
  type SiteChoice,
  startShift,
  switchSite,
} from '@/services/shifts/clockActions';
import { undoShiftChange } from '@/services/shifts/undo';

import { type ServiceMutation, useServiceMutation } from './localData';

export type MutationOptions = Parameters<typeof useServiceMutation>[1];

export function useStartShift(): ServiceMutation<SiteChoice, SavedOutcome> {
  return useServiceMutation(startShift);
}

export function useEndShift(
  options?: MutationOptions,
): ServiceMutation<EndChoice, EndShiftOutcome> {
  return useServiceMutation<EndChoice, EndShiftOutcome>(endShift, options);
}

export function useSwitchSite(
  options?: MutationOptions,
): ServiceMutation<SiteChoice & EndChoice, SavedOutcome | NeedsEndTimeOutcome> {
  return useServiceMutation(switchSite, options);
}

export function useCorrectStart(
  options?: MutationOptions,
): ServiceMutation<{ start: Timestamp }, SavedOutcome> {
  return useServiceMutation(correctStart, options);
}

export function useChangeShiftSite(): ServiceMutation<SiteChoice, SavedOutcome> {
  return useServiceMutation(changeShiftSite);
}

export function useDiscardShift(): ServiceMutation<void, SavedOutcome> {
  return useServiceMutation(discardShift);
}

export function useStartBreak(): ServiceMutation<void, SavedOutcome> {
  return useServiceMutation(startBreak);
}

export function useEndBreak(): ServiceMutation<void, SavedOutcome> {
  return useServiceMutation(endBreak);
}

export function useUndo(): ServiceMutation<UndoToken> {
  return useServiceMutation(undoShiftChange);
}
