import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Card } from '../Card';
import { Divider } from '../Divider';
import { Text } from '../Text';
import { SectionHeading } from './SectionHeading';

export interface ListGroupProps {
  title?: string;
  /** Shown at the right of the title. */
  value?: string;
  /** An explanation below the card. */
  footnote?: string;
  /** Each direct child is one row. A fragment counts as one child; an array does not. */
  children: ReactNode;
}

export function ListGroup({ title, value, footnote, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title ? <SectionHeading title={title} value={value} /> : null}
      <Card padding="none" gap="none" style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote ? (
        <Text variant="caption" tone="secondary" style={styles.footnote}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  footnote: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
