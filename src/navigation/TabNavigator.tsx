import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { EntriesScreen } from '@/screens/entries/EntriesScreen';
import { PayPeriodScreen } from '@/screens/period/PayPeriodScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SitesScreen } from '@/screens/sites/SitesScreen';
import { TodayScreen } from '@/screens/today/TodayScreen';

import { AppTabBar } from './AppTabBar';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <AppTabBar {...props} />}
    >
      {/* Always mounted, because it shows the results of notification and quick actions. */}
      <Tab.Screen name="Today" component={TodayScreen} options={{ lazy: false }} />
      <Tab.Screen name="Sites" component={SitesScreen} />
      <Tab.Screen name="Entries" component={EntriesScreen} />
      <Tab.Screen name="PayPeriod" component={PayPeriodScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
