import type { ReactElement } from 'react';

import { Button } from '@/components';
import { displayNameSchema } from '@/domain/crew/forms';
import { useSetDisplayName, useSignOut } from '@/hooks/account';
import { useSingleFieldForm } from '@/hooks/singleFieldForm';
import { useLocalization } from '@/locales/LocalizationContext';

import { FormStep } from './FormStep';
import { NameField } from './NameField';

export function NameStep({ title }: { title: string }): ReactElement {
  const { t } = useLocalization();
  const signOut = useSignOut();
  const form = useSingleFieldForm({
    schema: displayNameSchema,
    mutation: useSetDisplayName(),
    submitLabel: t('account.name.continue'),
  });
  return (
    <FormStep
      title={title}
      icon="person"
      heading={t('account.name.title')}
      message={t('account.name.message')}
      submitAction={form.submitAction}
      secondaryActions={
        <Button
          variant="plain"
          tone="neutral"
          label={t('account.signOut.action')}
          onPress={signOut.run}
        />
      }
    >
      <NameField form={form} />
    </FormStep>
  );
}
