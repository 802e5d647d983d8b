import { playHaptic, useToast } from '@/components';
import type { Notice } from '@/domain/shiftOutcome';
import { useUndo } from '@/hooks/shifts';
import { useLocalization } from '@/locales/LocalizationContext';

/** An outcome that needs no further input from the user. */
export type FinalOutcome = Extract<Notice, { message: string }>;

/** Returns a function that reports an outcome with a haptic and a toast, with Undo if it saved. */
export function useOutcomeToast(): (outcome: FinalOutcome) => void {
  const { t } = useLocalization();
  const { showToast } = useToast();
  const undo = useUndo();

  function reportUndone(): void {
    void playHaptic('impact');
    showToast({ message: t('today.undone'), tone: 'info' });
  }

  return (outcome) => {
    const { message, status } = outcome;
    if (status !== 'saved') {
      void playHaptic('warning');
      showToast({ message, tone: status === 'failed' ? 'danger' : 'info' });
      return;
    }
    const undoChange = (): void => undo.mutate(outcome.undo, { onSuccess: reportUndone });
    void playHaptic('success');
    showToast({ message, action: { label: t('common.undo'), onPress: undoChange } });
  };
}
