import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity, spacing, useTheme } from '@/theme';

import { GradientFill } from '../GradientFill';
import { KeyboardSafeView } from '../KeyboardSafeView';
import { ConfirmOutlet } from '../overlays/ConfirmOutlet';
import { ToastOutlet } from '../overlays/ToastOutlet';
import { ScrollArea } from '../ScrollArea';
import { useBottomInset, usePageListProps } from './usePageListProps';

export interface PageContentProps {
  children: ReactNode;
  /** When false, the content has no padding: give its list the props of `usePageListProps`. */
  scrollable?: boolean;
  /** Pinned below the content, above the tab bar or the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh on a scrollable page. */
  onRefresh?: () => void;
  refreshing?: boolean;
  testID?: string;
}

export function PageFrame({
  header,
  children,
  scrollable = true,
  footer,
  onRefresh,
  refreshing = false,
  testID,
}: PageContentProps & { header: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const hasFooter = Boolean(footer);
  const { contentContainerStyle } = usePageListProps({ hasFooter });
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={onRefresh}
      tintColor={colors.secondaryText}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );

  return (
    <KeyboardSafeView
      testID={testID}
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        backgroundColor: colors.background,
      }}
    >
      {header}
      <View style={styles.body}>
        {scrollable ? (
          <ScrollArea
            refreshControl={refreshControl}
            contentStyle={[contentContainerStyle, styles.content]}
          >
            {children}
          </ScrollArea>
        ) : (
          children
        )}
        {hasFooter && (
          <View style={styles.fade}>
            <GradientFill
              colors={[applyOpacity(colors.background, 0), colors.background]}
              borderRadius={0}
            />
          </View>
        )}
        <ToastOutlet edge="bottom" inset={hasFooter ? 0 : bottomInset} />
      </View>
      {hasFooter && <View style={[styles.footer, { marginBottom: bottomInset }]}>{footer}</View>}
      <ConfirmOutlet />
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { gap: spacing.md },
  // As high as the content's bottom padding, so it covers nothing at the end of the scroll.
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: spacing.lg,
    pointerEvents: 'none',
  },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
