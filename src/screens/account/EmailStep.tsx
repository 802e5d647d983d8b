import type { ReactElement } from 'react';

import { FormTextField } from '@/components';
import { emailSchema } from '@/domain/crew/forms';
import { useExpiredEmail, useRequestSignInCode } from '@/hooks/account';
import { useSingleFieldForm } from '@/hooks/singleFieldForm';
import { useLocalization } from '@/locales/LocalizationContext';

import { FormStep } from './FormStep';

interface EmailStepProps {
  title: string;
  previousEmail: string | null;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ title, previousEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useLocalization();
  const expiredEmail = useExpiredEmail();
  const form = useSingleFieldForm({
    schema: emailSchema,
    mutation: useRequestSignInCode(),
    submitLabel: t('account.signIn.sendCode'),
    initialValue: previousEmail ?? expiredEmail ?? '',
    onSuccess: onCodeSent,
  });
  return (
    <FormStep
      title={title}
      icon="people"
      heading={t(expiredEmail ? 'account.signIn.expiredTitle' : 'account.signIn.title')}
      message={t(expiredEmail ? 'account.signIn.expiredMessage' : 'account.signIn.message')}
      footnote={t('account.signIn.footnote')}
      submitAction={form.submitAction}
    >
      <FormTextField
        {...form.fieldProps}
        label={t('account.signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
    </FormStep>
  );
}
