import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useConfirm } from '@/components';
import { useLocalization } from '@/locales/LocalizationContext';

/** Returns a function that asks whether to discard unsaved edits. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  const { t } = useLocalization();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      destructive: true,
    });
}

/**
 * Asks before the screen closes while `isDirty`, whether by its own button, a swipe or Android's
 * back button. Returns a function that closes it without asking, for use after a save or delete.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isSaved = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isSaved.current = true;
    navigation.goBack();
  }, [navigation]);
}
