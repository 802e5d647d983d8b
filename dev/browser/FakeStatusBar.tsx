import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Icon, Row, Text, Touchable } from '@/components';
import { MINUTE_MS } from '@/domain/dates';
import { useNow } from '@/hooks/time';
import { useLocalization } from '@/locales/LocalizationContext';
import { toZonedTime } from '@/services/time';
import { spacing, useTheme } from '@/theme';
import { useCell } from '@dev/useCell';

import { device } from './browserApp';
import { PreviewPanel } from './panel/PreviewPanel';

export const STATUS_BAR_HEIGHT = 36;

/** Shows the simulated time, and holds the dev panel's handle so that it covers no content. */
export function FakeStatusBar(): ReactElement {
  const { colors } = useTheme();
  const { formatTime } = useLocalization();
  const now = useNow(MINUTE_MS);
  const isOnline = useCell(device.network.online);
  const wifiSsid = useCell(device.network.wifiSsid);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  return (
    <Row style={[styles.bar, { backgroundColor: colors.background }]}>
      <Row flex>
        <Text variant="caption" weight="semibold">
          {formatTime(toZonedTime(device.clock, now))}
        </Text>
      </Row>
      <Touchable
        style={styles.handle}
        aria-label="Open dev panel"
        onPress={() => setIsPanelOpen(true)}
      >
        <Badge label="Dev" icon="construct" tone="neutral" />
      </Touchable>
      <Row flex gap="xs" justify="flex-end">
        <Icon name={isOnline ? 'cellular' : 'airplane'} size={16} tone="default" />
        {wifiSsid !== null && <Icon name="wifi" size={16} tone="default" />}
        <Icon name="battery-full" size={20} tone="default" />
      </Row>
      <PreviewPanel visible={isPanelOpen} onClose={() => setIsPanelOpen(false)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    height: STATUS_BAR_HEIGHT,
    paddingHorizontal: spacing.xl,
  },
  handle: { minHeight: STATUS_BAR_HEIGHT, justifyContent: 'center' },
});
