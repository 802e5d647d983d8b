import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { opacity, useTheme } from '@/theme';

/** A row highlights when it is pressed, where other controls fade. */
export function PressableRow(props: Omit<PressableProps, 'style'>): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        pressed && { backgroundColor: colors.fill },
        props.disabled && { opacity: opacity.disabled },
      ]}
    />
  );
}
