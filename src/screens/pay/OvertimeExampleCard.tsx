import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Row, Stack, Text } from '@/components';
import { formatDuration } from '@/domain/duration';
import { calculatePay, toPayRule } from '@/domain/earnings';
import { buildOvertimeExample, type OvertimeExample } from '@/domain/overtimeExample';
import { getExampleRate } from '@/domain/rates';
import type { Settings } from '@/domain/settings';
import { useLocalization } from '@/locales/LocalizationContext';
import { useTheme } from '@/theme';

import { PayFigures } from './PayFigures';

const BAR_HEIGHT_PER_MINUTE = 0.1;

interface DayColumnProps {
  day: OvertimeExample['days'][number];
  barColors: { regular: string; overtime: string };
}

function DayColumn({ day, barColors }: DayColumnProps): ReactElement {
  const { t, formatDate, formatMinutes } = useLocalization();
  const segments = [
    { minutes: day.overtimeMinutes, color: barColors.overtime },
    { minutes: day.regularMinutes, color: barColors.regular },
  ].filter((segment) => segment.minutes > 0);
  const label = t('pay.overtime.exampleDay', {
    day: formatDate(day.date, 'weekdayLong'),
    regular: formatDuration(day.regularMinutes),
    overtime: formatDuration(day.overtimeMinutes),
  });
  return (
    <Stack flex accessible role="img" aria-label={label} gap="xs" align="center">
      <Text variant="tab" tone={day.overtimeMinutes > 0 ? 'warning' : 'secondary'}>
        {formatMinutes(day.minutes)}
      </Text>
      <View style={[styles.bar, { height: day.minutes * BAR_HEIGHT_PER_MINUTE }]}>
        {segments.map(({ minutes, color }) => (
          <View key={color} style={{ flex: minutes, backgroundColor: color }} />
        ))}
      </View>
      <Text variant="tab" tone="secondary">
        {formatDate(day.date, 'weekday')}
      </Text>
    </Stack>
  );
}

/** Shows what the overtime rules in `settings` make of an example workweek. */
export function OvertimeExampleCard({ settings }: { settings: Settings }): ReactElement {
  const { t, formatMoney } = useLocalization();
  const { colors } = useTheme();
  const barColors = { regular: colors.primary, overtime: colors.warning };
  const { days, ...split } = buildOvertimeExample(toPayRule(settings));
  const pay = calculatePay(split, getExampleRate(settings), settings.otMultiplier);
  return (
    <Card tone="primary">
      <Row wrap justify="space-between">
        <Text role="heading" variant="headline">
          {t('pay.overtime.example')}
        </Text>
        <Text variant="caption" tone="secondary">
          {t('pay.overtime.exampleRate', { rate: formatMoney(pay.rateCents, settings.currency) })}
        </Text>
      </Row>
      <Row align="flex-end">
        {days.map((day) => (
          <DayColumn key={day.date} day={day} barColors={barColors} />
        ))}
      </Row>
      <Divider />
      <PayFigures {...split} amountCents={pay.amountCents} legendColors={barColors} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { width: '80%', gap: 2, borderRadius: 8, overflow: 'hidden' },
});
