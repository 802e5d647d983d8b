import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { applyOpacity, filledGradients, radius, TRANSITION_MS, useTheme } from '@/theme';

import { playHaptic } from '../haptics';
import { ListRowContent, type RowLabelProps } from './ListRowContent';
import { PressableRow } from './PressableRow';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

export interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, for a gloved hand. A native Switch in it would be a nested control. */
export function SwitchRow({
  value,
  onValueChange,
  disabled,
  ...labelProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const trackColor = value ? filledGradients.success[0] : applyOpacity(colors.secondaryText, 0.55);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: TRANSITION_MS }) }],
  }));

  function toggleValue(): void {
    void playHaptic('selection');
    onValueChange(!value);
  }

  return (
    <PressableRow role="switch" aria-checked={value} disabled={disabled} onPress={toggleValue}>
      <ListRowContent
        {...labelProps}
        accessory={
          <View style={[styles.track, { backgroundColor: trackColor }]}>
            <Animated.View
              style={[styles.thumb, { backgroundColor: colors.onFilled }, thumbStyle]}
            />
          </View>
        }
      />
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.pill },
});
