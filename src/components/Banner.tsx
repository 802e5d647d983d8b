import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { Button, type ButtonAction } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const ICON_SIZE = 22;
/** An action with a longer label goes below the text instead of beside it. */
const MAX_INLINE_LABEL_LENGTH = 6;

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle',
  info: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

export interface BannerProps {
  title: string;
  body?: string;
  tone?: Tone;
  /** Has screen readers speak the banner when it appears. True by default for `danger`. */
  announced?: boolean;
  icon?: IconName;
  action?: ButtonAction;
  children?: ReactNode;
}

export function Banner({
  title,
  body,
  tone = 'info',
  announced = tone === 'danger',
  icon = DEFAULT_ICONS[tone],
  action,
  children,
}: BannerProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isError = tone === 'danger';
  const isActionInline = action && action.label.length * fontScale <= MAX_INLINE_LABEL_LENGTH;
  useAnnouncement(announced ? [title, body].filter(Boolean).join('. ') : undefined);

  return (
    <Card tone={tone}>
      <Row gap="md" align={isActionInline ? 'center' : 'flex-start'}>
        <Icon name={icon} tone={tone} size={ICON_SIZE} />
        <Stack flex gap="none" accessible role={isError ? 'alert' : undefined}>
          <Text weight="semibold" tone={isError ? 'danger' : 'default'}>
            {title}
          </Text>
          {body ? (
            <Text variant="caption" tone={isError ? 'default' : 'secondary'}>
              {body}
            </Text>
          ) : null}
        </Stack>
        {isActionInline && (
          <Button
            {...action}
            variant="tinted"
            size="small"
            tone={tone}
            style={styles.inlineAction}
          />
        )}
      </Row>
      {action && !isActionInline && (
        <Button {...action} variant="plain" labelAlign="left" style={styles.stackedAction} />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  inlineAction: { paddingHorizontal: spacing.lg },
  stackedAction: {
    alignSelf: 'flex-start',
    maxWidth: '96%',
    marginLeft: ICON_SIZE,
    marginVertical: -spacing.md,
  },
});
