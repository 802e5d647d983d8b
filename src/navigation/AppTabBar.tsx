import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, useContext } from 'react';

import { TabBar } from '@/components';
import { useLocalization } from '@/locales/LocalizationContext';

const TABS = [
  { key: 'Today', labelKey: 'today', icon: 'time' },
  { key: 'Sites', labelKey: 'sites', icon: 'location' },
  { key: 'Entries', labelKey: 'entries', icon: 'list' },
  { key: 'PayPeriod', labelKey: 'payPeriod', icon: 'calendar' },
  { key: 'Settings', labelKey: 'settings', icon: 'settings' },
] as const;

export function AppTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useLocalization();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <TabBar<string>
      items={TABS.map(({ key, labelKey, icon }) => ({
        key,
        label: t(`common.tabs.${labelKey}`),
        icon: `${icon}-outline`,
        activeIcon: icon,
      }))}
      activeKey={state.routeNames[state.index] ?? 'Today'}
      onSelect={(key) => navigation.navigate(key, undefined, { merge: true })}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    />
  );
}
