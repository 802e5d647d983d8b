import type { ReactElement } from 'react';

import { Button, Columns, playHaptic, useConfirm, useToast } from '@/components';
import { type ReviewDetail, sumOverlappingMinutes } from '@/domain/crew/review';
import { formatDuration } from '@/domain/duration';
import { useApproveSubmission } from '@/hooks/review';
import { useLocalization } from '@/locales/LocalizationContext';

interface DecisionButtonsProps {
  submission: ReviewDetail;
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
  const confirm = useConfirm();
  const approve = useApproveSubmission();
  const hours = formatDuration(submission.totalMinutes);
  const overlappingMinutes = sumOverlappingMinutes(submission);

  function confirmOverlap(): Promise<boolean> {
    const approvedHours = formatDuration(overlappingMinutes);
    return confirm({
      title: t('review.overlap.confirmTitle'),
      message: t('review.overlap.confirmMessage', { hours, approvedHours }),
      confirmLabel: t('review.overlap.confirm', { hours }),
    });
  }

  async function approveSubmission(): Promise<void> {
    if (overlappingMinutes > 0 && !(await confirmOverlap())) return;
    approve.run(submission.id, () => {
      void playHaptic('success');
      showToast({ message: t('review.approve.done', { hours, name: submission.memberName }) });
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
