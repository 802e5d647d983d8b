import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps, Row } from '@/components';
import { useIsPro } from '@/hooks/pro';
import { useIsNarrowWindow } from '@/hooks/windowSize';
import { useLocalization } from '@/locales/LocalizationContext';
import { sizes, spacing } from '@/theme';

export interface ShiftButtonsProps {
  isOnBreak: boolean;
  /** Leaves the room and the filled button to a prompt. */
  isCompact: boolean;
  onClockOut: () => void;
  onStartBreak: () => void;
  onEndBreak: () => void;
  /** Without it, there is no "Switch site" button. */
  onSwitchSite?: () => void;
  /** Without it, there is no "I finished earlier" button. */
  onClockOutEarlier?: () => void;
}

export function ShiftButtons({
  isOnBreak,
  isCompact,
  onClockOut,
  onStartBreak,
  onEndBreak,
  onSwitchSite,
  onClockOutEarlier,
}: ShiftButtonsProps): ReactElement {
  const { t } = useLocalization();
  const isPro = useIsPro();
  const isNarrow = useIsNarrowWindow();

  const clockOut: ButtonProps = {
    label: t(isCompact ? 'today.running.clockOutNow' : 'today.running.clockOut'),
    tone: 'danger',
    icon: isCompact ? undefined : 'stop',
    onPress: onClockOut,
  };
  const startBreak: ButtonProps = {
    label: t('today.running.startBreak'),
    'aria-label': t(isPro ? 'today.running.startBreak' : 'today.running.startBreakLocked'),
    tone: 'warning',
    icon: isPro ? 'cafe' : 'lock-closed',
    onPress: onStartBreak,
  };
  const endBreak: ButtonProps = {
    label: t('today.running.endBreak'),
    tone: 'success',
    icon: 'play',
    onPress: onEndBreak,
  };

  const buttons = [isOnBreak ? endBreak : startBreak, clockOut];
  if (onSwitchSite) {
    buttons.push({
      label: t('today.running.switchSite'),
      icon: 'swap-horizontal',
      onPress: onSwitchSite,
    });
  }
  const mainButton = isOnBreak ? endBreak : clockOut;
  const tintedButtons = isCompact ? buttons : buttons.filter((button) => button !== mainButton);

  return (
    <>
      {!isCompact && <Button {...mainButton} size="large" />}
      {onClockOutEarlier && (
        <Button
          variant="tinted"
          tone="danger"
          icon="time"
          label={t('today.running.clockOutEarlier')}
          onPress={onClockOutEarlier}
        />
      )}
      <Row wrap gap="md">
        {tintedButtons.map((button) => (
          <Button
            key={button.label}
            {...button}
            icon={isNarrow && button.icon !== 'lock-closed' ? undefined : button.icon}
            variant="tinted"
            size="small"
            style={styles.tintedButton}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // Two to a row while their labels fit on one line, and otherwise one.
  tintedButton: {
    flexGrow: 1,
    minWidth: '42%',
    maxWidth: '100%',
    minHeight: sizes.button,
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
});
