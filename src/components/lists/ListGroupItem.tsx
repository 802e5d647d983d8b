import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '@/theme';

import { Divider } from '../Divider';

export interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Wraps one row of a virtualized list, so that consecutive rows look like a ListGroup. */
export function ListGroupItem({ isFirst, isLast, children }: ListGroupItemProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.item,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.card },
      ]}
    >
      {!isFirst && <Divider inset />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
