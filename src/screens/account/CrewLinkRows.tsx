import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge, ListRow } from '@/components';
import { useCrewNotices } from '@/hooks/submissions';
import { useLocalization } from '@/locales/LocalizationContext';

export function SubmissionsRow(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="paper-plane"
      tone="info"
      title={t('submissions.title')}
      onPress={() => navigation.navigate('Submissions')}
    />
  );
}

export function ReviewQueueRow(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const count = useCrewNotices().pendingReviewCount;
  return (
    <ListRow
      icon="file-tray-full"
      tone="warning"
      title={t('review.title')}
      trailing={count > 0 && <Badge tone="warning" label={t('review.pendingCount', { count })} />}
      onPress={() => navigation.navigate('ReviewQueue')}
    />
  );
}
