import type { ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { Button, Card, IconTile, Stack, Text } from '@/components';
import type { PermissionName } from '@/domain/permissions';
import systemTexts from '@/locales/system/en.json';
import { spacing, useTheme } from '@/theme';
import { useCell } from '@dev/useCell';

import { device } from './browserApp';

const QUESTIONS: Record<PermissionName, string> = {
  foregroundLocation: 'Allow Jobsite Timesheet to use your location?',
  backgroundLocation: 'Allow Jobsite Timesheet to use your location all the time?',
  notifications: 'Allow Jobsite Timesheet to send you notifications?',
};

const REASONS: Record<PermissionName, string> = {
  foregroundLocation: systemTexts.NSLocationWhenInUseUsageDescription,
  backgroundLocation: systemTexts.NSLocationAlwaysAndWhenInUseUsageDescription,
  notifications: 'They appear as banners at the top of the screen.',
};

export function FakePermissionDialog(): ReactElement | null {
  const { colors } = useTheme();
  const dialog = useCell(device.permissions.dialog);
  if (!dialog) return null;
  return (
    <Modal transparent aria-label="System dialog" onRequestClose={() => dialog.answer(false)}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <Card hero gap="md">
          <Stack align="center" gap="md">
            <IconTile
              icon={dialog.name === 'notifications' ? 'notifications' : 'navigate'}
              tone="info"
            />
            <Text variant="headline" align="center">
              {QUESTIONS[dialog.name]}
            </Text>
            <Text variant="caption" tone="secondary" align="center">
              {REASONS[dialog.name]}
            </Text>
          </Stack>
          <Button variant="tinted" tone="info" label="Allow" onPress={() => dialog.answer(true)} />
          <Button
            variant="tinted"
            tone="neutral"
            label="Don't allow"
            onPress={() => dialog.answer(false)}
          />
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: spacing.xxl },
});
