import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

interface PageListProps {
  contentContainerStyle: ViewStyle;
  keyboardShouldPersistTaps: 'handled';
  tabIndex: 0;
}

/** Returns the height of the tab bar, or of the home bar on a screen without tabs. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) ?? insets.bottom;
}

/** Returns the props for a FlatList or SectionList in a page with `scrollable={false}`. */
export function usePageListProps({ hasFooter = false } = {}): PageListProps {
  const bottomInset = useBottomInset();
  return {
    contentContainerStyle: {
      flexGrow: 1,
      paddingTop: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.lg + (hasFooter ? 0 : bottomInset),
    },
    keyboardShouldPersistTaps: 'handled',
    tabIndex: 0,
  };
}
