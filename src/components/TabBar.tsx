import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity, radius, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Android's BlurView is only translucent by default, so the bar is opaque there.
const SURFACE_OPACITY = Platform.OS === 'android' ? 1 : 0.88;

export interface TabBarItem<Key extends string = string> {
  key: Key;
  label: string;
  icon: IconName;
  activeIcon: IconName;
}

export interface TabBarProps<Key extends string> {
  items: readonly TabBarItem<Key>[];
  activeKey: Key;
  onSelect: (key: Key) => void;
  onLayout?: ViewProps['onLayout'];
}

export function TabBar<Key extends string>({
  items,
  activeKey,
  onSelect,
  onLayout,
}: TabBarProps<Key>): ReactElement {
  const { colors, isDark, getTint } = useTheme();
  const insets = useSafeAreaInsets();
  const surfaceStyle = {
    paddingBottom: Math.max(insets.bottom, spacing.sm),
    borderTopColor: colors.border,
    backgroundColor: applyOpacity(colors.card, SURFACE_OPACITY),
  };

  return (
    <View onLayout={onLayout} style={styles.bar}>
      <BlurView intensity={80} tint={isDark ? 'dark' : 'light'} style={StyleSheet.absoluteFill} />
      <View role="tablist" style={[styles.tabs, surfaceStyle]}>
        {items.map(({ key, label, icon, activeIcon }) => {
          const isActive = key === activeKey;
          const tone = isActive ? 'primary' : 'secondary';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              onPress={() => onSelect(key)}
              style={styles.tab}
            >
              <View
                collapsable={false}
                style={[styles.icon, isActive && { backgroundColor: getTint(colors.primary) }]}
              >
                <Icon name={isActive ? activeIcon : icon} size={23} tone={tone} />
              </View>
              <Text variant="tab" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  icon: {
    width: 48,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
  },
});
