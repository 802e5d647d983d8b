import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type Spacing } from '@/theme';

export interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  flex?: boolean;
}

/** A column with equal gaps. */
export function Stack({
  gap = 'md',
  align,
  justify,
  flex = false,
  style,
  ...viewProps
}: StackProps): ReactElement {
  return (
    <View
      {...viewProps}
      // Flattened, or in a browser the inline `gap` overrides a `rowGap` or `columnGap` in `style`.
      style={StyleSheet.flatten([
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        flex && { flex: 1 },
        style,
      ])}
    />
  );
}
