import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Avatar, ListRow } from '@/components';
import type { ReviewSubmission } from '@/domain/crew/review';
import { formatDuration } from '@/domain/duration';
import { useLocalization } from '@/locales/LocalizationContext';

import { StatusBadge } from '../submissions/StatusBadge';
import { usePeriodFormatter } from '../submissions/usePeriodFormatter';

export function ReviewRow({ submission }: { submission: ReviewSubmission }): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const formatPeriod = usePeriodFormatter();
  const periodLabel = formatPeriod(submission);
  const name = submission.memberName;
  const duration = formatDuration(submission.totalMinutes);
  const isPending = submission.status === 'pending';
  const details = [
    periodLabel,
    !isPending && duration,
    submission.isAdditional && t('submissions.additional'),
  ];
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={details.filter(Boolean).join(' · ')}
      figure={isPending ? duration : undefined}
      trailing={!isPending && <StatusBadge status={submission.status} />}
      onPress={() => navigation.navigate('SubmissionDetail', { submissionId: submission.id })}
    />
  );
}
