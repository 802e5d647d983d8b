import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, ListRow, Stack } from '@/components';
import type { SubmissionRecord } from '@/domain/crew/history';
import { formatDuration } from '@/domain/duration';
import { useDismissRecord } from '@/hooks/submissions';
import { useLocalization } from '@/locales/LocalizationContext';
import { spacing } from '@/theme';

import { CommentBox } from './CommentBox';
import { StatusBadge } from './StatusBadge';
import { usePeriodFormatter } from './usePeriodFormatter';

interface SubmissionCardProps {
  record: SubmissionRecord;
  onShowDetails: () => void;
  onOpenPeriod: () => void;
}

export function SubmissionCard({
  record,
  onShowDetails,
  onOpenPeriod,
}: SubmissionCardProps): ReactElement {
  const { t } = useLocalization();
  const dismissRecord = useDismissRecord();
  const formatPeriod = usePeriodFormatter();
  const periodLabel = formatPeriod(record);
  const hasFailed = record.status === 'failed';
  const comment = record.comment ?? (hasFailed ? t('submissions.lostMessage') : null);
  const details = [
    t('common.hours', { hours: formatDuration(record.totalMinutes) }),
    record.isAdditional && t('submissions.additional'),
    record.formerOrgName,
  ];
  return (
    <Card padding="none" gap="none" style={styles.card}>
      <ListRow
        title={periodLabel}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={<StatusBadge status={record.status} />}
        onPress={hasFailed ? undefined : onShowDetails}
      />
      {comment ? (
        <Stack gap="sm" style={styles.feedback}>
          <CommentBox comment={comment} />
          {record.needsFix && (
            <Button
              variant="tinted"
              size="small"
              label={t(hasFailed ? 'submissions.openPeriod' : 'submissions.fixPeriod')}
              onPress={onOpenPeriod}
            />
          )}
          {hasFailed && (
            <Button
              variant="plain"
              tone="neutral"
              label={t('submissions.dismiss')}
              onPress={() => dismissRecord.mutate(record)}
            />
          )}
        </Stack>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md, paddingVertical: spacing.xs, overflow: 'hidden' },
  feedback: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
