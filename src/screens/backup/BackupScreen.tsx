import { type ReactElement, useState } from 'react';

import { Banner, Button, EmptyState, StackPage } from '@/components';
import { hasRecords } from '@/domain/backup/recordCounts';
import { usePickBackup, useRecordCounts, useShareBackup } from '@/hooks/backup';
import { useLocalization } from '@/locales/LocalizationContext';
import type { StackScreenProps } from '@/navigation/routes';

import { InvalidFileSheet } from './InvalidFileSheet';
import { RecordCountList } from './RecordCountList';
import { RestoreSheet } from './RestoreSheet';

export function BackupScreen({ navigation }: StackScreenProps<'Backup'>): ReactElement {
  const { t } = useLocalization();
  const counts = useRecordCounts();
  const shareBackup = useShareBackup();
  const pickBackup = usePickBackup();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sheetProps = { visible: isSheetOpen, onClose: () => setIsSheetOpen(false) };
  // On a new phone, an empty backup could overwrite the old phone's file of the same date.
  const canShare = hasRecords(counts);

  function chooseFile(): void {
    pickBackup.mutate(undefined, { onSettled: () => setIsSheetOpen(true) });
  }

  const footer = (
    <>
      {canShare && (
        <Button
          icon="share-outline"
          label={t('backup.share')}
          loading={shareBackup.isPending}
          onPress={() => shareBackup.mutate()}
        />
      )}
      <Button
        variant={canShare ? 'tinted' : 'filled'}
        icon="folder-open-outline"
        label={t('backup.restore')}
        loading={pickBackup.isPending}
        onPress={chooseFile}
      />
    </>
  );

  return (
    <StackPage title={t('backup.title')} onBack={navigation.goBack} footer={footer}>
      {canShare ? (
        <>
          <Banner
            icon="archive"
            tone="primary"
            title={t('backup.heading')}
            body={t('backup.intro')}
          />
          <RecordCountList
            title={t('backup.onThisPhone')}
            footnote={t('backup.contents')}
            counts={counts}
          />
        </>
      ) : (
        <EmptyState icon="archive" title={t('backup.emptyTitle')} message={t('backup.emptyBody')} />
      )}
      {pickBackup.data && <RestoreSheet {...sheetProps} backup={pickBackup.data} />}
      {pickBackup.error && (
        <InvalidFileSheet {...sheetProps} error={pickBackup.error} onRetry={chooseFile} />
      )}
    </StackPage>
  );
}
