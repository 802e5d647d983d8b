import type { ReactElement } from 'react';

import { Button, useConfirm, useToast } from '@/components';
import type { SubmissionRecord } from '@/domain/crew/history';
import { getPeriod } from '@/domain/crew/submission';
import { useWithdrawSubmission } from '@/hooks/submissions';
import { useLocalization } from '@/locales/LocalizationContext';

interface WithdrawButtonProps {
  record: SubmissionRecord;
  label: string;
}

export function WithdrawButton({ record, label }: WithdrawButtonProps): ReactElement {
  const { t, formatDateRange } = useLocalization();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const withdraw = useWithdrawSubmission();

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('submissions.withdraw.title', { period: formatDateRange(getPeriod(record)) }),
      message: t('submissions.withdraw.message'),
      confirmLabel: t('submissions.withdraw.action'),
      destructive: true,
    });
    if (!isConfirmed) return;
    withdraw.run(record.id, () => showToast({ message: t('submissions.withdraw.done') }));
  }

  return (
    <Button
      variant="tinted"
      tone="danger"
      icon="arrow-undo"
      label={label}
      loading={withdraw.isPending}
      onPress={confirmWithdrawal}
    />
  );
}
