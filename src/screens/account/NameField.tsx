import type { ReactElement } from 'react';

import { FormTextField } from '@/components';
import type { SingleFieldForm } from '@/hooks/singleFieldForm';
import { useLocalization } from '@/locales/LocalizationContext';

export function NameField({ form, hint }: { form: SingleFieldForm; hint?: string }): ReactElement {
  const { t } = useLocalization();
  return (
    <FormTextField
      {...form.fieldProps}
      autoFocus
      label={t('account.name.label')}
      hint={hint}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
