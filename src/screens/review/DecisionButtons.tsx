import type { ReactElement } from 'react';

import { Button, Columns, playHaptic, useToast } from '@/components';
import { getMemberLabel, type ReviewSubmission } from '@/domain/crew/review';
import { formatDuration } from '@/domain/duration';
import { useApproveSubmission } from '@/hooks/review';
import { useLocalization } from '@/locales/LocalizationContext';

interface DecisionButtonsProps {
  submission: ReviewSubmission;
  onApproved: () => void;
  onStartRejection: () => void;
}

export function DecisionButtons({
  submission,
  onApproved,
  onStartRejection,
}: DecisionButtonsProps): ReactElement {
  const { t } = useLocalization();
  const { showToast } = useToast();
  const approve = useApproveSubmission();

  function approveSubmission(): void {
    approve.run(submission.id, () => {
      const hours = formatDuration(submission.totalMinutes);
      void playHaptic('success');
      showToast({ message: t('review.approve.done', { hours, name: getMemberLabel(submission) }) });
      onApproved();
    });
  }

  return (
    <Columns>
      <Button
        size="large"
        variant="tinted"
        tone="danger"
        label={t('review.reject.action')}
        disabled={approve.isPending}
        onPress={onStartRejection}
      />
      <Button
        size="large"
        tone="success"
        icon="checkmark"
        label={t('review.approve.action')}
        loading={approve.isPending}
        onPress={approveSubmission}
      />
    </Columns>
  );
}
