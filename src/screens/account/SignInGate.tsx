import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { EmptyState, StackPage } from '@/components';
import type { Account } from '@/domain/crew/account';
import { useAccount, useIsCrewAvailable } from '@/hooks/account';
import { useLocalization } from '@/locales/LocalizationContext';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { NameStep } from './NameStep';

function SignInSteps({ title }: { title: string }): ReactElement {
  const [email, setEmail] = useState<string | null>(null);
  const [isCodeSent, setIsCodeSent] = useState(false);
  if (email && isCodeSent) {
    return <CodeStep title={title} email={email} onChangeEmail={() => setIsCodeSent(false)} />;
  }
  return (
    <EmailStep
      title={title}
      previousEmail={email}
      onCodeSent={(recipient) => {
        setEmail(recipient);
        setIsCodeSent(true);
      }}
    />
  );
}

interface SignInGateProps {
  title: string;
  children: (account: Account) => ReactElement;
}

/** Shows the sign-in and name steps until there is a named account to render `children` for. */
export function SignInGate({ title, children }: SignInGateProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const account = useAccount();
  const isCrewAvailable = useIsCrewAvailable();
  if (!isCrewAvailable) {
    return (
      <StackPage title={title} onBack={navigation.goBack}>
        <EmptyState
          icon="cloud-offline"
          tone="neutral"
          title={t('account.unavailable.title')}
          message={t('account.unavailable.message')}
        />
      </StackPage>
    );
  }
  if (!account) return <SignInSteps title={title} />;
  return account.displayName ? children(account) : <NameStep title={title} />;
}
