import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState, StackPage } from '@/components';
import { canReview, type CrewMember, isCrewMember } from '@/domain/crew/account';
import { useAccount } from '@/hooks/account';
import { useLocalization } from '@/locales/LocalizationContext';

interface ReviewerGateProps {
  children: (reviewer: CrewMember) => ReactElement;
}

/** Replaces a review screen as soon as the session, the role or the plan ends. */
export function ReviewerGate({ children }: ReviewerGateProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const account = useAccount();
  if (isCrewMember(account) && canReview(account)) return children(account);
  const isPlanInactive = account?.role === 'reviewer' && account.planStatus === 'inactive';
  return (
    <StackPage title={t('review.title')} onBack={navigation.goBack}>
      <EmptyState
        icon="lock-closed"
        tone="neutral"
        title={t(isPlanInactive ? 'account.organization.inactiveTitle' : 'review.forbidden.title')}
        message={t(
          isPlanInactive ? 'account.organization.inactiveMessage' : 'review.forbidden.message',
        )}
        action={{
          label: t(account ? 'review.forbidden.action' : 'account.signIn.action'),
          variant: 'tinted',
          onPress: () => navigation.navigate('Account'),
        }}
      />
    </StackPage>
  );
}
