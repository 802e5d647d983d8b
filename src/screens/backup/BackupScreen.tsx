import { type ReactElement, useState } from 'react';

import { Banner, Button, EmptyState, StackPage } from '@/components';
import { usePickBackup, useRecordCounts, useShareBackup } from '@/hooks/backup';
import { getErrorMessage } from '@/locales/errorMessage';
import { useLocalization } from '@/locales/LocalizationContext';
import type { StackScreenProps } from '@/navigation/routes';

import { RecordCountList } from './RecordCountList';
import { RestoreSheet } from './RestoreSheet';

export function BackupScreen({ navigation }: StackScreenProps<'Backup'>): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const counts = useRecordCounts();
  const shareBackup = useShareBackup();
  const pickBackup = usePickBackup();
  const [isRestoreOpen, setIsRestoreOpen] = useState(false);

  const footer = (
    <>
      {pickBackup.error && (
        <Banner
          tone="danger"
          title={t('backup.refusedTitle')}
          body={getErrorMessage(pickBackup.error, localization)}
        />
      )}
      <Button
        variant="filled"
        icon="share-outline"
        label={t('backup.share')}
        loading={shareBackup.isPending}
        onPress={() => shareBackup.mutate()}
      />
      <Button
        variant="tinted"
        icon="folder-open-outline"
        label={t('backup.restore')}
        loading={pickBackup.isPending}
        onPress={() =>
          pickBackup.mutate(undefined, { onSuccess: (backup) => setIsRestoreOpen(backup !== null) })
        }
      />
    </>
  );

  return (
    <StackPage title={t('backup.title')} onBack={navigation.goBack} footer={footer}>
      <EmptyState icon="archive" title={t('backup.heading')} message={t('backup.intro')} />
      <RecordCountList
        title={t('backup.onThisPhone')}
        footnote={t('backup.contents')}
        counts={counts}
      />
      {pickBackup.data && (
        <RestoreSheet
          backup={pickBackup.data}
          visible={isRestoreOpen}
          onClose={() => setIsRestoreOpen(false)}
        />
      )}
    </StackPage>
  );
}
