import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { HeroRings } from './HeroRings';
import type { IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  /** Secondary actions, below `action`. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Stack gap="lg" justify="center" style={styles.container}>
      <HeroRings icon={icon} tone={tone} size={160} />
      <Stack gap="sm" role={tone === 'danger' ? 'alert' : undefined}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} />}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
});
