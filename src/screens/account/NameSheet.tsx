import type { ReactElement } from 'react';

import { Button, Sheet, useToast } from '@/components';
import { displayNameSchema } from '@/domain/crew/forms';
import { useSetDisplayName } from '@/hooks/account';
import { useDiscardGuard } from '@/hooks/discardGuard';
import { useSingleFieldForm } from '@/hooks/singleFieldForm';
import { useLocalization } from '@/locales/LocalizationContext';

import { NameField } from './NameField';

interface NameSheetProps {
  visible: boolean;
  displayName: string;
  onClose: () => void;
}

/** Closing the sheet keeps the typed name. Leaving the screen with it unsaved asks first. */
export function NameSheet({ visible, displayName, onClose }: NameSheetProps): ReactElement {
  const { t } = useLocalization();
  const { showToast } = useToast();
  const form = useSingleFieldForm({
    schema: displayNameSchema,
    mutation: useSetDisplayName(),
    submitLabel: t('common.save'),
    initialValue: displayName,
    onSuccess(savedName) {
      form.resetValue(savedName);
      onClose();
      showToast({ message: t('account.name.saved') });
    },
  });
  useDiscardGuard(form.isDirty);
  return (
    <Sheet
      visible={visible}
      title={t('account.name.change')}
      onClose={onClose}
      footer={<Button {...form.submitAction} />}
    >
      <NameField form={form} hint={t('account.name.message')} />
    </Sheet>
  );
}
