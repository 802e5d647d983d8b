import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/locales/LocalizationContext';
import { darkColors, radius, spacing, ThemeProvider, useTheme } from '@/theme';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TapShield } from '../TapShield';
import { Text } from '../Text';

const ICONS = {
  success: 'checkmark-circle',
  danger: 'alert-circle',
  info: 'information-circle',
} as const;

export interface ToastOptions {
  message: string;
  tone?: keyof typeof ICONS;
  action?: { label: string; onPress: () => void };
}

export interface ToastProps extends ToastOptions {
  onDismiss: () => void;
}

/** Dark in both themes, which sets it apart from the cards beneath it. */
export function Toast({ message, tone = 'success', action, onDismiss }: ToastProps): ReactElement {
  const { t } = useLocalization();
  const { shadows } = useTheme();

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <ThemeProvider appearance="dark">
      <View style={[styles.toast, { boxShadow: shadows.floating }]}>
        <Icon name={ICONS[tone]} tone={tone} size={22} />
        <Text role={tone === 'danger' ? 'alert' : 'status'} weight="medium" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button variant="plain" label={action.label} onPress={runAction} style={styles.action} />
        )}
        <IconButton
          icon="close"
          variant="plain"
          tone="neutral"
          label={t('components.dismissMessage')}
          onPress={onDismiss}
        />
        <TapShield key={message} />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderColor: darkColors.fieldBorder,
    borderRadius: radius.button,
    backgroundColor: darkColors.fill,
  },
  message: { flex: 1, paddingVertical: spacing.sm, paddingLeft: spacing.sm },
  action: { maxWidth: '40%', paddingHorizontal: spacing.sm },
});
