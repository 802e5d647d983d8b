import { applyChosenTimes, type Confirmation } from '@/domain/detection/answers';
import type { Prompt } from '@/domain/detection/prompt';
import type { ConfirmOutcome } from '@/domain/shiftOutcome';
import type { Site } from '@/domain/site';
import type { useConfirmPrompt, useDismissPrompt } from '@/hooks/prompts';
import { useClockLocalization } from '@/hooks/today';

import { describePrompt, getConfirmLabel, listTimeFields, PROMPT_STYLES } from './promptContent';
import type { TimeRequest } from './TimeEditorSheet';
import { useOutcomeToast } from './useOutcomeToast';

export interface PromptActions {
  confirmPrompt: (confirmation: Confirmation) => void;
  dismissPrompt: (prompt: Prompt) => void;
  /** Opens the time editor, whose button confirms `prompt` with the edited times. */
  editTimes: (prompt: Prompt) => void;
}

interface PromptMutations {
  confirmation: ReturnType<typeof useConfirmPrompt>;
  /** The same mutation with `showsErrorInline`, for the time editor. */
  editedConfirmation: ReturnType<typeof useConfirmPrompt>;
  dismissal: ReturnType<typeof useDismissPrompt>;
}

/** The answers to a prompt, each with the sheet and the toast that follow it. */
export function usePromptActions(
  { confirmation, editedConfirmation, dismissal }: PromptMutations,
  runningSite: Site | null,
  requestTime: (request: TimeRequest) => void,
): PromptActions {
  const localization = useClockLocalization();
  const showOutcome = useOutcomeToast();

  function presentOutcome(outcome: ConfirmOutcome): void {
    if (outcome.status === 'needsTime') editTimes(outcome.prompt);
    else showOutcome(outcome);
  }

  function editTimes(prompt: Prompt): void {
    const { t } = localization;
    const promptId = prompt.id;
    const { title, caption } = describePrompt(prompt, runningSite, localization);
    const isTimeKnown = prompt.unknownTimes.length === 0;
    requestTime({
      title: isTimeKnown ? t('today.prompts.changeTime') : title,
      message: isTimeKnown ? undefined : caption,
      tone: PROMPT_STYLES[prompt.kind].tone,
      fields: listTimeFields(prompt, t),
      getSubmitLabel: (times) =>
        getConfirmLabel(applyChosenTimes(prompt, { promptId, times }), runningSite, localization),
      onSubmit: async (times) =>
        presentOutcome(await editedConfirmation.mutateAsync({ promptId, times })),
    });
  }

  return {
    confirmPrompt: (input) => confirmation.mutate(input, { onSuccess: presentOutcome }),
    dismissPrompt: ({ id }) => dismissal.mutate({ promptId: id }, { onSuccess: showOutcome }),
    editTimes,
  };
}
