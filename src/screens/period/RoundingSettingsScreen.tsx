import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ListGroup,
  RadioRow,
  SectionHeading,
  SegmentedControl,
  StackPage,
  Text,
} from '@/components';
import { formatDecimalHours, formatDuration } from '@/domain/duration';
import { getRoundingBounds, ROUNDING_INCREMENTS, ROUNDING_MODES } from '@/domain/rounding';
import { useSettings, useUpdateSettings } from '@/hooks/settings';
import { useLocalization } from '@/locales/LocalizationContext';
import type { StackScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { DurationTiles } from '../entries/DurationTiles';

/** 7:52, which every increment changes. */
const EXAMPLE_WORKED_MINUTES = 472;
const FULL_DAY_MINUTES = 480;

export function RoundingSettingsScreen({
  navigation,
}: StackScreenProps<'RoundingSettings'>): ReactElement {
  const { t } = useLocalization();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const isRounding = settings.roundingMinutes > 0;
  const { min, max } = getRoundingBounds(FULL_DAY_MINUTES, settings);

  return (
    <StackPage title={t('entries.rounding.title')} onBack={navigation.goBack}>
      <View>
        <SectionHeading title={t('entries.rounding.example')} />
        <DurationTiles workedMinutes={EXAMPLE_WORKED_MINUTES} />
      </View>
      <Text aria-live="polite" variant="caption" tone="secondary" style={styles.caption}>
        {isRounding
          ? t('entries.rounding.exampleRange', {
              min: formatDuration(min),
              max: formatDuration(max),
              rounded: formatDuration(FULL_DAY_MINUTES),
            })
          : t('entries.rounding.exampleExact')}
      </Text>
      <ListGroup title={t('entries.rounding.increment')}>
        {ROUNDING_INCREMENTS.map((minutes) => (
          <RadioRow
            key={minutes}
            title={
              minutes === 0 ? t('entries.rounding.off') : t('entries.rounding.minutes', { minutes })
            }
            trailing={
              minutes > 0 && (
                <Text tabular variant="caption" tone="secondary">
                  {t('formats.hours', { hours: formatDecimalHours(minutes) })}
                </Text>
              )
            }
            selected={minutes === settings.roundingMinutes}
            onSelect={() => updateSettings.mutate({ roundingMinutes: minutes })}
          />
        ))}
      </ListGroup>
      {isRounding && (
        <View>
          <SectionHeading title={t('entries.rounding.mode')} />
          <SegmentedControl
            label={t('entries.rounding.mode')}
            options={ROUNDING_MODES.map((mode) => ({
              value: mode,
              label: t(`entries.rounding.modes.${mode}`),
            }))}
            value={settings.roundingMode}
            onChange={(roundingMode) => updateSettings.mutate({ roundingMode })}
          />
        </View>
      )}
      <Text variant="caption" tone="secondary" style={styles.caption}>
        {t('entries.rounding.footnote')}
      </Text>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: spacing.xs },
});
