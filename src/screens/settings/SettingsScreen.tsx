import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { TabPage, Text } from '@/components';
import { useLocalization } from '@/locales/LocalizationContext';

import { DataSection } from './DataSection';
import { HoursSection } from './HoursSection';
import { PaySection } from './PaySection';
import { PhoneSection } from './PhoneSection';
import { CrewSettingsSection } from '../account/CrewSettingsSection';
import { RemindersOffCard } from '../permissions/RemindersOffCard';

export function SettingsScreen(): ReactElement {
  const { t } = useLocalization();
  return (
    <TabPage title={t('common.tabs.settings')}>
      <RemindersOffCard />
      <HoursSection />
      <PaySection />
      <CrewSettingsSection />
      <PhoneSection />
      <DataSection />
      <Text variant="caption" tone="secondary" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </TabPage>
  );
}
