import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useLocalization } from '@/locales/LocalizationContext';
import { radius, sizes, spacing, TRANSITION_MS, useTheme } from '@/theme';

import { IconButton } from '../IconButton';
import { KeyboardSafeView } from '../KeyboardSafeView';
import { ScrollArea } from '../ScrollArea';
import { TapShield } from '../TapShield';
import { Text } from '../Text';
import { ToastOutlet } from './ToastOutlet';

const CLOSE_DRAG_DISTANCE = 80;
const CLOSE_DRAG_VELOCITY = 800;
// Reanimated skips timing animations when Reduce Motion is on.
const TIMING = { duration: TRANSITION_MS };

export interface SheetContentProps {
  title: string;
  /** Requests closing: the close button, the backdrop, a drag down or Android's back button. */
  onClose: () => void;
  /** Pinned below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetPanel({
  title,
  onClose,
  footer,
  children,
  isOpen,
}: SheetContentProps & { isOpen: boolean }): ReactElement {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  // Grows to fit a toast and never shrinks, so that rows do not move when the toast expires.
  const [topGapHeight, setTopGapHeight] = useState<number>(spacing.xl);

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, TIMING));
  }, [isOpen, progress]);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DRAG_DISTANCE || velocityY > CLOSE_DRAG_VELOCITY) {
        scheduleOnRN(onClose);
      }
      // Always reset, because `onClose` may keep the sheet open to protect unsaved input.
      dragOffset.set(withTiming(0, TIMING));
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * panelHeight.get() + dragOffset.get() }],
  }));
  const surfaceStyle = {
    paddingBottom: insets.bottom,
    borderColor: colors.border,
    backgroundColor: colors.background,
  };

  return (
    <View style={styles.container}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}
      >
        {/* Not a Pressable, which would take the initial focus. The close button is accessible. */}
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
          style={styles.container}
        />
      </Animated.View>
      <KeyboardSafeView style={styles.keyboardView}>
        <View
          onLayout={({ nativeEvent }) => setTopGapHeight(Math.round(nativeEvent.layout.height))}
          style={[styles.topGap, { marginTop: insets.top, minHeight: topGapHeight }]}
        >
          {isOpen && <ToastOutlet />}
        </View>
        <Animated.View
          onAccessibilityEscape={onClose}
          onLayout={({ nativeEvent }) => panelHeight.set(nativeEvent.layout.height)}
          style={[styles.panel, surfaceStyle, slideStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={[styles.handle, { backgroundColor: colors.secondaryText }]} />
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
            </View>
          </GestureDetector>
          <View style={styles.closeButton}>
            <IconButton icon="close" tone="neutral" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollArea alwaysBounceVertical={false} contentStyle={styles.content}>
            {children}
          </ScrollArea>
          {footer ? <View style={styles.content}>{footer}</View> : null}
        </Animated.View>
      </KeyboardSafeView>
      {/* While closing, an overlay absorbs a second tap that would repeat the sheet's action. */}
      {isOpen ? <TapShield /> : <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  keyboardView: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  topGap: { pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
  },
  header: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: radius.pill, opacity: 0.35 },
  title: { marginLeft: spacing.xs, marginRight: sizes.touchTarget },
  closeButton: { position: 'absolute', top: spacing.lg, right: spacing.md },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
