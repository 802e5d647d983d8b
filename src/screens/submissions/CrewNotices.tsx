import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, IconButton, type IconName, ListRow, Row, Stack } from '@/components';
import { getPeriod } from '@/domain/crew/submission';
import { useDismissExpiredSession } from '@/hooks/account';
import { useCrewNotices, useDismissRecord, useIsQueueStalled } from '@/hooks/submissions';
import { useLocalization } from '@/locales/LocalizationContext';
import { spacing, type Tone } from '@/theme';

interface NoticeCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  route: 'Account' | 'Submissions' | 'ReviewQueue';
  onDismiss?: () => void;
}

function NoticeCard({ route, onDismiss, ...rowProps }: NoticeCardProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <Card tone={rowProps.tone} padding="none" style={styles.card}>
      <Row gap="none" style={onDismiss && styles.dismissibleRow}>
        <Stack flex>
          <ListRow {...rowProps} chevron={!onDismiss} onPress={() => navigation.navigate(route)} />
        </Stack>
        {onDismiss && (
          <IconButton
            icon="close"
            variant="plain"
            tone="neutral"
            label={t('submissions.notices.dismissLabel', { title: rowProps.title })}
            onPress={onDismiss}
          />
        )}
      </Row>
    </Card>
  );
}

/** Today's links to crew matters that need the user. Renders nothing when there are none. */
export function CrewNotices(): ReactElement {
  const { t, formatDateRange } = useLocalization();
  const { recordsToFix, waitingCount, pendingReviewCount, hasSessionExpired } = useCrewNotices();
  const isQueueStalled = useIsQueueStalled();
  const dismissRecord = useDismissRecord();
  const dismissExpiredSession = useDismissExpiredSession();
  const waitingMessage = t('submissions.notices.waiting', { count: waitingCount });
  return (
    <>
      {hasSessionExpired && (
        <NoticeCard
          icon="person"
          tone="warning"
          title={t('account.signIn.expiredTitle')}
          subtitle={waitingCount > 0 ? waitingMessage : t('account.signIn.expiredMessage')}
          route="Account"
          onDismiss={dismissExpiredSession.mutate}
        />
      )}
      {recordsToFix.map((record) => (
        <NoticeCard
          key={record.id}
          icon="alert-circle"
          tone="danger"
          title={t(`submissions.notices.${record.status === 'failed' ? 'failed' : 'rejected'}`, {
            period: formatDateRange(getPeriod(record)),
          })}
          subtitle={t('submissions.notices.fixHint')}
          route="Submissions"
          onDismiss={() => dismissRecord.mutate(record)}
        />
      ))}
      {waitingCount > 0 && isQueueStalled && !hasSessionExpired && (
        <NoticeCard
          icon="cloud-offline"
          tone="neutral"
          title={waitingMessage}
          subtitle={t('submissions.status.waiting')}
          route="Submissions"
        />
      )}
      {pendingReviewCount > 0 && (
        <NoticeCard
          icon="file-tray-full"
          tone="warning"
          title={t('submissions.notices.review', { count: pendingReviewCount })}
          subtitle={t('submissions.notices.reviewHint')}
          route="ReviewQueue"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  dismissibleRow: { paddingRight: spacing.xs },
});
