import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Row } from './Row';
import { Text } from './Text';

const SEPARATOR_WIDTH = spacing.md;

/** Captions separated by dots. An item wraps as a whole, and no dot shows at a line break. */
export function InlineList({ items }: { items: readonly string[] }): ReactElement {
  return (
    <Row wrap gap="none" style={styles.list}>
      {items.map((item, index) => (
        <View key={index} style={styles.item}>
          {index > 0 && (
            <Text aria-hidden variant="caption" tone="secondary" style={styles.separator}>
              ·
            </Text>
          )}
          <Text variant="caption" tone="secondary">
            {item}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // A separator lies in the gap before its item, so the list clips it at the start of a line.
  list: { flexShrink: 1, columnGap: SEPARATOR_WIDTH, overflow: 'hidden' },
  item: { flexShrink: 1 },
  separator: {
    position: 'absolute',
    left: -SEPARATOR_WIDTH,
    width: SEPARATOR_WIDTH,
    textAlign: 'center',
  },
});
