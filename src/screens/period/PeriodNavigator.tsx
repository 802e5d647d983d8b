import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, playHaptic, Row, Text, Touchable } from '@/components';
import { type DateRange, isDateInRange } from '@/domain/dates';
import { getNextPayPeriod, getPayPeriod, getPreviousPayPeriod } from '@/domain/payPeriod';
import { useSettings } from '@/hooks/settings';
import { useToday } from '@/hooks/time';
import { preventLineBreaks } from '@/locales/formatters';
import { useLocalization } from '@/locales/LocalizationContext';
import { spacing } from '@/theme';

interface PeriodNavigatorProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function PeriodNavigator({ range, onChange }: PeriodNavigatorProps): ReactElement {
  const { t, formatDateRange } = useLocalization();
  const settings = useSettings();
  const today = useToday();

  function selectPeriod(period: DateRange): void {
    void playHaptic('selection');
    onChange(period);
  }

  const dates = (
    <Text weight="semibold" align="center">
      {preventLineBreaks(formatDateRange(range, 'monthDayYear'))}
    </Text>
  );
  return (
    <Card padding="xs">
      <Row gap="none">
        <IconButton
          icon="chevron-back"
          label={t('period.sheet.previous')}
          onPress={() => selectPeriod(getPreviousPayPeriod(settings, range))}
        />
        <View aria-live="polite" style={styles.dates}>
          {isDateInRange(today, range) ? (
            dates
          ) : (
            <Touchable
              onPress={() => selectPeriod(getPayPeriod(settings, today))}
              style={styles.button}
            >
              {dates}
              <Text variant="caption" weight="semibold" tone="primary" align="center">
                {t('period.sheet.backToCurrent')}
              </Text>
            </Touchable>
          )}
        </View>
        <IconButton
          icon="chevron-forward"
          label={t('period.sheet.next')}
          onPress={() => selectPeriod(getNextPayPeriod(settings, range))}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  dates: { flex: 1 },
  button: { justifyContent: 'center', paddingVertical: spacing.xs },
});
