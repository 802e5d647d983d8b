import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, spacing, type Tone, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors, getTint } = useTheme();
  // The outer row stops a column parent from stretching the badge.
  return (
    <Row style={styles.container}>
      <Row gap="xs" style={[styles.badge, { backgroundColor: getTint(colors[tone]) }]}>
        {icon && <Icon name={icon} tone={tone} size={13} />}
        <Text variant="badge" tone={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  badge: {
    flexShrink: 1,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
});
