import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { Icon, IconButton, Row, Stack, Text, useAnnouncement } from '@/components';
import { MAX_RADIUS_M, MIN_RADIUS_M, MIN_RELIABLE_RADIUS_M } from '@/domain/site';
import { useLocalization } from '@/locales/LocalizationContext';
import { sizes, spacing, useTheme } from '@/theme';

const STEP_M = 25;
const THUMB_SIZE = 28;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface RadiusSliderProps {
  radiusM: number;
  onChange: (radiusM: number) => void;
}

export function RadiusSlider({ radiusM, onChange }: RadiusSliderProps): ReactElement {
  const { t, formatDistance, device } = useLocalization();
  const { colors } = useTheme();
  const hint =
    radiusM < MIN_RELIABLE_RADIUS_M
      ? t('sites.editor.smallRadiusHint', { distance: formatDistance(MIN_RELIABLE_RADIUS_M) })
      : undefined;
  useAnnouncement(hint);

  function changeRadius(value: number): void {
    onChange(Math.min(Math.max(Math.round(value), MIN_RADIUS_M), MAX_RADIUS_M));
  }

  function stepRadius({ nativeEvent }: AccessibilityActionEvent): void {
    changeRadius(radiusM + (nativeEvent.actionName === 'increment' ? STEP_M : -STEP_M));
  }

  return (
    <Stack gap="xs">
      <Row wrap align="baseline">
        <Text weight="semibold" style={styles.label}>
          {t('sites.editor.radius')}
        </Text>
        <Text tabular weight="semibold">
          {formatDistance(radiusM)}
        </Text>
        {!device.usesMetricSystem && (
          <Text tabular variant="caption" tone="secondary">
            {t('formats.meters', { value: radiusM })}
          </Text>
        )}
      </Row>
      <Row gap="xs" style={styles.controls}>
        <IconButton
          icon="remove"
          label={t('sites.editor.decreaseRadius')}
          disabled={radiusM <= MIN_RADIUS_M}
          onPress={() => changeRadius(radiusM - STEP_M)}
        />
        {/* Screen readers get this wrapper, because the native slider announces a percentage. */}
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t('sites.editor.radius')}
          aria-valuemin={MIN_RADIUS_M}
          aria-valuemax={MAX_RADIUS_M}
          aria-valuenow={radiusM}
          aria-valuetext={formatDistance(radiusM)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={stepRadius}
          style={styles.track}
        >
          <View aria-hidden>
            <Slider
              tapToSeek
              value={radiusM}
              minimumValue={MIN_RADIUS_M}
              maximumValue={MAX_RADIUS_M}
              step={STEP_M}
              onValueChange={changeRadius}
              minimumTrackTintColor={colors.primary}
              maximumTrackTintColor={colors.border}
              thumbTintColor={colors.primary}
              thumbSize={THUMB_SIZE}
              style={styles.slider}
            />
          </View>
        </View>
        <IconButton
          icon="add"
          label={t('sites.editor.increaseRadius')}
          disabled={radiusM >= MAX_RADIUS_M}
          onPress={() => changeRadius(radiusM + STEP_M)}
        />
      </Row>
      {hint ? (
        <Row gap="xs" align="flex-start">
          <Icon name="warning" tone="warning" size={17} />
          <Text variant="caption" tone="warning">
            {hint}
          </Text>
        </Row>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1 },
  controls: { marginHorizontal: -spacing.xs },
  track: { flex: 1 },
  slider: { height: sizes.touchTarget },
});
