import type { ReactElement } from 'react';
import { View } from 'react-native';

import { spacing, useTheme } from '@/theme';

/** `inset` adds the side margins of a row, for a parent without padding. */
export function Divider({ inset = false }: { inset?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        height: 1,
        marginHorizontal: inset ? spacing.lg : 0,
        backgroundColor: colors.border,
      }}
    />
  );
}
