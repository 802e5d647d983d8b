import { type ReactElement, useState } from 'react';

import { Banner, Button, Sheet, useToast } from '@/components';
import type { Backup } from '@/domain/backup/backupSchema';
import { countBackupRecords, hasRecords } from '@/domain/backup/recordCounts';
import { toLocalDate } from '@/domain/dates';
import { useRecordCounts, useRestoreBackup } from '@/hooks/backup';
import { useClock } from '@/hooks/time';
import { getErrorMessage } from '@/locales/errorMessage';
import { useLocalization } from '@/locales/LocalizationContext';
import { useResetNavigation } from '@/navigation/useResetNavigation';

import { RecordCountList } from './RecordCountList';

interface RestoreSheetProps {
  backup: Backup;
  visible: boolean;
  onClose: () => void;
}

export function RestoreSheet({ backup, visible, onClose }: RestoreSheetProps): ReactElement {
  const localization = useLocalization();
  const { t, formatDate, formatTime } = localization;
  const { showToast } = useToast();
  const resetNavigation = useResetNavigation();
  const clock = useClock();
  // Captured at mount, so that the sheet does not show the restored counts while it closes.
  const [storedCounts] = useState(useRecordCounts());
  const isReplacing = hasRecords(storedCounts);
  const restoreBackup = useRestoreBackup();
  const createdAt = {
    at: backup.createdAt,
    offsetMinutes: clock.getUtcOffsetMinutes(backup.createdAt),
  };

  function handleRestored(): void {
    onClose();
    showToast({ message: t('backup.restored') });
  }

  return (
    <Sheet
      visible={visible}
      title={t('backup.confirmTitle')}
      onClose={onClose}
      onClosed={restoreBackup.isSuccess ? resetNavigation : undefined}
      footer={
        <Button
          tone={isReplacing ? 'danger' : 'primary'}
          label={t(isReplacing ? 'backup.confirmReplace' : 'backup.confirm')}
          loading={restoreBackup.isPending}
          onPress={() => restoreBackup.mutate(backup, { onSuccess: handleRestored })}
        />
      }
    >
      {restoreBackup.error && (
        <Banner tone="danger" title={getErrorMessage(restoreBackup.error, localization)} />
      )}
      <RecordCountList
        title={t('backup.savedAt', {
          date: formatDate(toLocalDate(createdAt), 'monthDayYear'),
          time: formatTime(createdAt),
        })}
        counts={countBackupRecords(backup)}
      />
      {isReplacing && (
        <Banner
          tone="warning"
          title={t('backup.replaceTitle')}
          body={
            storedCounts.entries > 0
              ? t('backup.replaceBody', { count: storedCounts.entries })
              : undefined
          }
        />
      )}
    </Sheet>
  );
}
