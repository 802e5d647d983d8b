import { type ReactElement, useState } from 'react';

import { Button, Card, ListRow, Sheet } from '@/components';
import { isUndecided, type SubmissionRecord } from '@/domain/crew/history';
import { formatDuration } from '@/domain/duration';
import { useLocalization } from '@/locales/LocalizationContext';

import { DayTotalsGroup } from './DayTotalsGroup';
import { StatusBadge } from './StatusBadge';
import { usePeriodFormatter } from './usePeriodFormatter';
import { WithdrawButton } from './WithdrawButton';

interface SubmissionSheetProps {
  /** Null closes the sheet. */
  record: SubmissionRecord | null;
  onClose: () => void;
  /** Called after the sheet has closed. */
  onOpenPeriod: (record: SubmissionRecord) => void;
}

/** The day totals that were sent in one submission, and what the member can do with it. */
export function SubmissionSheet({
  record: selectedRecord,
  onClose,
  onOpenPeriod,
}: SubmissionSheetProps): ReactElement | null {
  const { t } = useLocalization();
  const formatPeriod = usePeriodFormatter();
  const [opensPeriod, setOpensPeriod] = useState(false);
  // Keeps the last record on screen while the sheet closes.
  const [record, setRecord] = useState(selectedRecord);
  if (selectedRecord && selectedRecord !== record) setRecord(selectedRecord);
  if (!record) return null;

  const footer = (
    <>
      <Button
        variant="tinted"
        icon="calendar"
        label={t('submissions.openPeriod')}
        onPress={() => {
          setOpensPeriod(true);
          onClose();
        }}
      />
      {isUndecided(record) && (
        <WithdrawButton record={record} label={t('submissions.withdraw.submission')} />
      )}
    </>
  );

  return (
    <Sheet
      visible={selectedRecord !== null}
      title={formatPeriod(record)}
      footer={footer}
      onClose={onClose}
      onClosed={() => opensPeriod && onOpenPeriod(record)}
    >
      <Card tone="primary" padding="none">
        <ListRow
          icon="time"
          title={t('common.hours', { hours: formatDuration(record.totalMinutes) })}
          trailing={<StatusBadge status={record.status} />}
        />
      </Card>
      <DayTotalsGroup days={record.days.filter((day) => day.minutes > 0)} />
    </Sheet>
  );
}
