import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, ListRow, useConfirm, useToast } from '@/components';
import { useDeleteLocalData } from '@/hooks/backup';
import { useLocalization } from '@/locales/LocalizationContext';
import { useResetNavigation } from '@/navigation/useResetNavigation';

export function DataSection(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const resetNavigation = useResetNavigation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const deleteLocalData = useDeleteLocalData();

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.deleteData.title'),
      message: t('settings.deleteData.message'),
      confirmLabel: t('settings.deleteData.confirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    deleteLocalData.mutate(undefined, {
      onSuccess() {
        resetNavigation();
        showToast({ message: t('settings.deleteData.done') });
      },
    });
  }

  return (
    <ListGroup title={t('settings.sections.data')}>
      <ListRow
        icon="archive"
        tone="info"
        title={t('backup.title')}
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        icon="lock-closed"
        tone="success"
        title={t('settings.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon="trash"
        tone="danger"
        titleTone="danger"
        title={t('settings.deleteData.action')}
        chevron={false}
        disabled={deleteLocalData.isPending}
        onPress={requestDeletion}
      />
    </ListGroup>
  );
}
