import { type ReactElement, useState } from 'react';

import { Button, FormTextField, useToast } from '@/components';
import { signInCodeSchema } from '@/domain/crew/forms';
import { SECOND_MS } from '@/domain/dates';
import { useResendSignInCode, useSignIn } from '@/hooks/account';
import { useSingleFieldForm } from '@/hooks/singleFieldForm';
import { useClock, useNow } from '@/hooks/time';
import { useLocalization } from '@/locales/LocalizationContext';

import { CODE_INPUT_STYLE, FormStep } from './FormStep';

/** Gives the first email time to arrive, because a new code invalidates the previous one. */
const RESEND_DELAY_MS = 30 * SECOND_MS;

function ResendButton({ email, onSent }: { email: string; onSent: () => void }): ReactElement {
  const { t } = useLocalization();
  const { showToast } = useToast();
  const clock = useClock();
  const resend = useResendSignInCode();
  const [sentAt, setSentAt] = useState(() => clock.now());
  const seconds = Math.floor((sentAt + RESEND_DELAY_MS - useNow(SECOND_MS)) / SECOND_MS);

  function resendCode(): void {
    resend.run(email, () => {
      setSentAt(clock.now());
      showToast({ message: t('account.code.resent') });
      onSent();
    });
  }

  return (
    <Button
      variant="plain"
      label={seconds > 0 ? t('account.code.resendIn', { seconds }) : t('account.code.resend')}
      disabled={seconds > 0}
      loading={resend.isPending}
      onPress={resendCode}
    />
  );
}

interface CodeStepProps {
  title: string;
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ title, email, onChangeEmail }: CodeStepProps): ReactElement {
  const { t } = useLocalization();
  const form = useSingleFieldForm({
    schema: signInCodeSchema,
    mutation: useSignIn(email),
    submitLabel: t('account.signIn.action'),
  });

  function submitWhenComplete(text: string): void {
    form.fieldProps.onChangeText?.(text);
    if (signInCodeSchema.safeParse(text).success) form.submitAction.onPress();
  }

  return (
    <FormStep
      title={title}
      icon="mail"
      heading={t('account.code.title')}
      message={t('account.code.message', { email })}
      submitAction={form.submitAction}
      onBack={onChangeEmail}
      secondaryActions={
        <>
          <ResendButton email={email} onSent={() => form.resetValue('')} />
          <Button variant="plain" label={t('account.code.changeEmail')} onPress={onChangeEmail} />
        </>
      }
    >
      <FormTextField
        {...form.fieldProps}
        autoFocus
        label={t('account.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        inputStyle={CODE_INPUT_STYLE}
        onChangeText={submitWhenComplete}
      />
    </FormStep>
  );
}
