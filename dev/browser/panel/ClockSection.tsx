import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row, SectionHeading, Stack } from '@/components';
import { MINUTE_MS } from '@/domain/dates';
import { useNow, useToday } from '@/hooks/time';
import { useLocalization } from '@/locales/LocalizationContext';
import { toZonedTime } from '@/services/time';

import { device } from '../browserApp';
import { previewControls } from '../previewControls';

const STEP_MINUTES = [1, 5, 30, 60, 8 * 60, 24 * 60];

export function ClockSection(): ReactElement {
  const { formatDate, formatMinutes, formatTime } = useLocalization();
  const date = formatDate(useToday(), 'short');
  const time = formatTime(toZonedTime(device.clock, useNow(MINUTE_MS)));
  return (
    <Stack gap="sm">
      <SectionHeading title="Move the clock forward" value={`${date}, ${time}`} />
      <Row wrap gap="sm">
        {STEP_MINUTES.map((minutes) => (
          <Button
            key={minutes}
            variant="tinted"
            size="small"
            style={styles.step}
            label={`+${formatMinutes(minutes)}`}
            onPress={() => void previewControls.advanceClock(minutes * MINUTE_MS)}
          />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, flexBasis: '30%' },
});
