import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Icon, type IconName, Row, Stack, Text } from '@/components';
import type { SubmissionRecord } from '@/domain/crew/history';
import type { DateRange } from '@/domain/dates';
import { formatDuration } from '@/domain/duration';
import {
  useDetachedItem,
  useDetachedLocks,
  usePeriodRecord,
  useSubmissionDraft,
} from '@/hooks/submissions';
import { useLocalization } from '@/locales/LocalizationContext';
import { sizes, spacing, type Tone } from '@/theme';

import { useStatusAppearance } from './StatusBadge';

interface StatusLinkProps {
  label: string;
  tone: Tone;
  icon: IconName;
  detail: string | null;
  route?: 'Submissions' | 'Account';
}

function StatusLink({
  label,
  tone,
  icon,
  detail,
  route = 'Submissions',
}: StatusLinkProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card tone={tone} padding="sm" style={styles.card} onPress={() => navigation.navigate(route)}>
      <Row aria-live="polite" style={styles.row}>
        <Icon name={icon} tone={tone} size={18} />
        <Stack flex>
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            <Text weight="semibold" tone={tone}>
              {label}
            </Text>
            {detail ? ` · ${detail}` : null}
          </Text>
        </Stack>
        <Icon name="chevron-forward" tone="secondary" size={18} />
      </Row>
    </Card>
  );
}

function RecordStatusLink({
  record,
  range,
}: {
  record: SubmissionRecord;
  range: DateRange;
}): ReactElement {
  const { t } = useLocalization();
  const appearance = useStatusAppearance(record.status);
  const unsubmittedMinutes = useSubmissionDraft(range).totalMinutes;
  const remainder =
    unsubmittedMinutes > 0
      ? t('submissions.period.unsubmitted', { hours: formatDuration(unsubmittedMinutes) })
      : null;
  return <StatusLink {...appearance} detail={record.needsFix ? record.comment : remainder} />;
}

/** A link that shows the status of `range`. Renders nothing when it has no submission. */
export function PeriodSubmissionStatus({ range }: { range: DateRange }): ReactElement | null {
  const { t } = useLocalization();
  const record = usePeriodRecord(range);
  const detachedLocks = useDetachedLocks(range);
  const detachedItem = useDetachedItem(range);
  if (record) return <RecordStatusLink record={record} range={range} />;
  if (detachedItem) {
    return (
      <StatusLink
        icon="alert-circle"
        tone="warning"
        route="Account"
        label={t('submissions.status.failed')}
        detail={t('submissions.detached.unsentHint', { email: detachedItem.email })}
      />
    );
  }
  if (detachedLocks.length === 0) return null;
  return (
    <StatusLink
      icon="lock-closed"
      tone="neutral"
      label={t('submissions.detached.badge')}
      detail={t('submissions.detached.hint')}
    />
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', minHeight: sizes.touchTarget },
  row: { paddingHorizontal: spacing.sm },
});
