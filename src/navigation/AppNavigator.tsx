import {
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useTheme } from '@/theme';

import { getStateFromPath } from './deepLinks';
import type { StackParamList } from './routes';
import { StackNavigator } from './StackNavigator';

const LINKING: LinkingOptions<StackParamList> = {
  prefixes: ['jobsitetimesheet://'],
  getStateFromPath,
};

export function AppNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const theme: Theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...colors, notification: colors.danger },
  };
  return (
    <NavigationContainer theme={theme} linking={LINKING} documentTitle={{ enabled: false }}>
      <StackNavigator />
    </NavigationContainer>
  );
}
