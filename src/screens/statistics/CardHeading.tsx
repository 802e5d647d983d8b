import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components';

interface CardHeadingProps {
  title: string;
  /** The card's main number, and the word that says what it is. */
  summary?: { figure: string; caption: string };
}

export function CardHeading({ title, summary }: CardHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="caption" tone="secondary">
        {title}
      </Text>
      {summary && (
        <Row accessible wrap align="baseline" style={styles.summary}>
          <Text variant="figure">{summary.figure}</Text>
          <Text variant="caption" tone="secondary">
            {summary.caption}
          </Text>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexShrink: 1 },
  summary: { rowGap: 0 },
});
