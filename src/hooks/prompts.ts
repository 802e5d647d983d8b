import { useEffect, useEffectEvent, useMemo } from 'react';

import { type DateRange, SECOND_MS } from '@/domain/dates';
import type { Confirmation, PromptSelection } from '@/domain/detection/answers';
import { derivePrompts } from '@/domain/detection/derivePrompts';
import type { RecentEvent } from '@/domain/detection/detectionEvent';
import type { Prompt, UnrecordedVisit } from '@/domain/detection/prompt';
import type { ConfirmOutcome, Notice, OutdatedOutcome, SavedOutcome } from '@/domain/shiftOutcome';
import { listRecentEvents } from '@/services/detection/presence';
import { confirmPrompt, dismissPrompt } from '@/services/detection/promptActions';
import { loadDetectionInput } from '@/services/detection/prompts';
import {
  addUnrecordedVisit,
  dismissUnrecordedVisit,
  listUnrecordedVisits,
} from '@/services/detection/unrecordedVisits';
import { sendTestReminder } from '@/services/device/messageNotification';
import { subscribeToNotices } from '@/services/device/notices';

import { useAppContext } from './appContext';
import { type ServiceMutation, useLocalQuery, useServiceMutation } from './localData';
import type { MutationOptions } from './shifts';
import { useNow } from './time';

const PROMPT_REFRESH_INTERVAL_MS = 10 * SECOND_MS;

type ConfirmMutation = ServiceMutation<Confirmation, ConfirmOutcome>;
type DismissMutation = ServiceMutation<PromptSelection, SavedOutcome | OutdatedOutcome>;

/** Prompts also appear and expire as time passes. Deriving them again runs no query. */
export function usePrompts(): Prompt[] {
  const input = useLocalQuery(['detectionInput'], loadDetectionInput);
  const now = Math.max(useNow(PROMPT_REFRESH_INTERVAL_MS), input.now);
  return useMemo(() => derivePrompts({ ...input, now }), [input, now]);
}

export function useConfirmPrompt(options?: MutationOptions): ConfirmMutation {
  return useServiceMutation(confirmPrompt, options);
}

export function useDismissPrompt(): DismissMutation {
  return useServiceMutation(dismissPrompt);
}

export function useUnrecordedVisits(range: DateRange): UnrecordedVisit[] {
  return useLocalQuery(['unrecordedVisits', range], (context) =>
    listUnrecordedVisits(context, range),
  );
}

export function useAddUnrecordedVisit(options?: MutationOptions): ConfirmMutation {
  return useServiceMutation(addUnrecordedVisit, options);
}

export function useDismissUnrecordedVisit(): DismissMutation {
  return useServiceMutation(dismissUnrecordedVisit);
}

export function useRecentEvents(): RecentEvent[] {
  return useLocalQuery(['recentEvents'], listRecentEvents);
}

export function useSendTestReminder(): ServiceMutation {
  return useServiceMutation(sendTestReminder);
}

/** Each notice goes to one subscriber only, so use this hook in one place. */
export function useNotices(listener: (notice: Notice) => void): void {
  const context = useAppContext();
  const onNotice = useEffectEvent(listener);
  useEffect(() => subscribeToNotices(context, (notice) => onNotice(notice)), [context]);
}
