import type { ReactElement } from 'react';

import { ErrorState, ListGroup, ListRow, Skeleton, StackPage, useToast } from '@/components';
import { useOpenAppSettings, usePermissionStatus } from '@/hooks/permissions';
import { useSendTestReminder } from '@/hooks/prompts';
import { useLocalization } from '@/locales/LocalizationContext';
import type { StackScreenProps } from '@/navigation/routes';

import { PermissionChecklist } from './PermissionChecklist';
import { ReadinessBanner } from './ReadinessBanner';
import { RecentEventList } from './RecentEventList';

/** Together as high as the banner and the checklist. */
const STATUS_SKELETON = { count: 4, height: 78 };

const TIPS = [
  { key: 'forceQuit', icon: 'phone-portrait' },
  { key: 'battery', icon: 'battery-half' },
  { key: 'delay', icon: 'time' },
] as const;

export function PermissionsScreen({ navigation }: StackScreenProps<'Permissions'>): ReactElement {
  const { t } = useLocalization();
  const { showToast } = useToast();
  const { data: status, error, isPending, refetch } = usePermissionStatus();
  const sendTestReminder = useSendTestReminder();
  const openAppSettings = useOpenAppSettings();

  function sendTest(): void {
    if (status?.notifications !== 'granted') {
      showToast({ tone: 'danger', message: t('permissions.test.notificationsOff') });
      return;
    }
    sendTestReminder.mutate(undefined, {
      onSuccess: () => showToast({ message: t('permissions.test.sent') }),
    });
  }

  return (
    <StackPage title={t('permissions.title')} onBack={navigation.goBack}>
      {isPending && <Skeleton {...STATUS_SKELETON} />}
      {error && <ErrorState message={t('permissions.statusUnavailable')} onRetry={refetch} />}
      {status && !error && (
        <>
          <ReadinessBanner status={status} />
          <PermissionChecklist status={status} />
        </>
      )}
      <ListGroup>
        <ListRow
          icon="paper-plane"
          title={t('permissions.test.send')}
          chevron={false}
          onPress={sendTest}
        />
        {/* Always offered: after "Allow Once", iOS ignores a request without reporting it. */}
        <ListRow
          icon="settings"
          tone="neutral"
          title={t('permissions.openSettings')}
          onPress={openAppSettings.mutate}
        />
      </ListGroup>
      <RecentEventList />
      <ListGroup title={t('permissions.tips.title')}>
        {TIPS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            tone="info"
            title={t(`permissions.tips.${key}Title`)}
            subtitle={t(`permissions.tips.${key}Body`)}
          />
        ))}
      </ListGroup>
    </StackPage>
  );
}
