import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SECOND_MS } from '@/domain/dates';
import { spacing } from '@/theme';
import { useCell } from '@dev/useCell';

import { device } from './browserApp';
import { FakeNotificationCard } from './FakeNotificationCard';
import { STATUS_BAR_HEIGHT } from './FakeStatusBar';

const BANNER_DURATION_MS = 15 * SECOND_MS;

/** Shows the latest notification for a while. Afterwards it is still in the dev panel. */
export function FakeNotificationBanner(): ReactElement | null {
  const history = useCell(device.notifications.history);
  const presented = useCell(device.notifications.presented);
  const [hiddenCount, setHiddenCount] = useState(history.length);

  useEffect(() => {
    const timer = setInterval(device.notifications.deliverDue, SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  useEffect(() => {
    const timer = setTimeout(() => setHiddenCount(history.length), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [history.length]);

  const request = presented.find(({ id }) => id === history.at(-1)?.id);
  if (!request || hiddenCount === history.length) return null;
  return (
    <View style={styles.banner}>
      <FakeNotificationCard request={request} onClose={() => setHiddenCount(history.length)} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', top: STATUS_BAR_HEIGHT, left: spacing.sm, right: spacing.sm },
});
