import type { ReactElement } from 'react';

import { EmptyState, StackPage } from '@/components';
import { useAccount } from '@/hooks/account';
import { useLocalization } from '@/locales/LocalizationContext';
import type { StackScreenProps } from '@/navigation/routes';

import { DetachedLocksGroup } from './DetachedLocksGroup';
import { SubmissionList } from './SubmissionList';

export function SubmissionsScreen({ navigation }: StackScreenProps<'Submissions'>): ReactElement {
  const { t } = useLocalization();
  const account = useAccount();
  return (
    <StackPage title={t('submissions.title')} onBack={navigation.goBack} scrollable={!account}>
      {account ? (
        <SubmissionList key={account.userId} account={account} />
      ) : (
        <>
          <EmptyState
            icon="person"
            title={t('submissions.signedOut.title')}
            message={t('submissions.signedOut.message')}
            action={{
              label: t('account.signIn.action'),
              onPress: () => navigation.navigate('Account'),
            }}
          />
          <DetachedLocksGroup />
        </>
      )}
    </StackPage>
  );
}
