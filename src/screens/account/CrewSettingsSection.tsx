import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components';
import { canReview } from '@/domain/crew/account';
import { useAccount, useIsCrewAvailable } from '@/hooks/account';
import { useLocalization } from '@/locales/LocalizationContext';

import { DeleteAccountRow } from './AccountActionRows';
import { ReviewQueueRow, SubmissionsRow } from './CrewLinkRows';

export function CrewSettingsSection(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const account = useAccount();
  const signedOutLabel = t(
    useIsCrewAvailable() ? 'account.signedOut' : 'account.unavailable.label',
  );
  return (
    <ListGroup title={t('account.sectionTitle')}>
      <ListRow
        icon="person"
        title={t('account.title')}
        value={account ? account.displayName || account.email : signedOutLabel}
        onPress={() => navigation.navigate('Account')}
      />
      {account && <SubmissionsRow />}
      {canReview(account) && <ReviewQueueRow />}
      {account && <DeleteAccountRow email={account.email} />}
    </ListGroup>
  );
}
