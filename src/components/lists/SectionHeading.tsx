import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, useTheme } from '@/theme';

import { Row } from '../Row';
import { Text } from '../Text';

export interface SectionHeadingProps {
  title: string;
  /** Shown at the right, such as the section's total. */
  value?: string;
  /** For a SectionList header: adds the gap above it and an opaque background. */
  inList?: boolean;
}

export function SectionHeading({
  title,
  value,
  inList = false,
}: SectionHeadingProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      style={[
        styles.heading,
        inList && { paddingTop: spacing.lg, backgroundColor: colors.background },
      ]}
    >
      <Text
        role="heading"
        variant="caption"
        weight="semibold"
        tone="secondary"
        style={styles.title}
      >
        {title}
      </Text>
      {value ? (
        <Text tabular variant="caption" weight="semibold" tone="secondary">
          {value}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  title: { flex: 1 },
});
