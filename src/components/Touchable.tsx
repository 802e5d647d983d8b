import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { opacity, sizes } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, the minimum touch target and pressed feedback. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: opacity.pressed },
});
