import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { usePermissionProblems } from '@/hooks/permissions';
import { useIsDetectionInUse } from '@/hooks/sites';
import { useLocalization } from '@/locales/LocalizationContext';

/** Renders nothing when reminders can work or no site has them on. */
export function RemindersOffCard(): ReactElement | null {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const [problem] = usePermissionProblems();
  const isDetectionInUse = useIsDetectionInUse();
  if (!problem || !isDetectionInUse) return null;

  return (
    <Banner
      tone="warning"
      title={t('permissions.remindersOff')}
      body={t(`permissions.problems.${problem}.summary`)}
      action={{ label: t('permissions.fix'), onPress: () => navigation.navigate('Permissions') }}
    />
  );
}
