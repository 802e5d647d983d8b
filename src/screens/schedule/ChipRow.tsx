import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Text } from '@/components';
import { spacing } from '@/theme';

import { DateTimeChip, type DateTimeChipProps } from '../entries/DateTimeChip';

interface ChipRowProps extends DateTimeChipProps {
  /** Shown between the label and the chip. */
  children?: ReactNode;
}

/** A ListGroup row with one date or time chip. */
export function ChipRow({ children, ...chipProps }: ChipRowProps): ReactElement {
  return (
    <Row wrap justify="flex-end" style={styles.row}>
      <Text weight="medium" style={styles.label}>
        {chipProps.label}
      </Text>
      {children}
      <DateTimeChip {...chipProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  label: { flexGrow: 1, paddingVertical: spacing.xs },
});
