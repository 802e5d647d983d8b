import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, Card, Stack } from '@/components';
import { formatCoordinates } from '@/domain/siteCoordinates';
import { useNativeViews } from '@/hooks/appContext';
import { useIsShortWindow } from '@/hooks/windowSize';
import { useLocalization } from '@/locales/LocalizationContext';
import { radius, spacing, useTheme } from '@/theme';

import { CoordinateFields } from './CoordinateFields';
import { RadiusSlider } from './RadiusSlider';
import type { SiteFormProps } from './siteForm';
import { usePinField } from './usePinField';
import { ReadingError } from '../permissions/ReadingError';

const MAP_HEIGHT = 216;
const SHORT_MAP_HEIGHT = 176;

export function LocationCard({ form }: SiteFormProps): ReactElement {
  const { t } = useLocalization();
  const { colors, shadows } = useTheme();
  const { SiteMap } = useNativeViews();
  const isShort = useIsShortWindow();
  const pin = usePinField({ form });
  const color = useWatch({ control: form.control, name: 'color' });
  const { field: radiusField } = useController({ control: form.control, name: 'radiusM' });
  const locationButtonProps = {
    variant: 'tinted',
    size: 'small',
    icon: 'navigate',
    label: t('sites.editor.useLocation'),
    loading: pin.reading.isPending,
    onPress: pin.moveToCurrentPosition,
  } as const;

  return (
    <Card padding="none" gap="none">
      {SiteMap && (
        <View style={[styles.map, { height: isShort ? SHORT_MAP_HEIGHT : MAP_HEIGHT }]}>
          <SiteMap
            pin={pin.coordinates}
            radiusM={radiusField.value}
            color={color}
            accessibilityLabel={t('sites.editor.map')}
            onPinChange={(coordinates) => pin.setTexts(formatCoordinates(coordinates))}
          />
          <View style={styles.mapHint}>
            {pin.reading.isSuccess && (
              <Badge tone="success" icon="checkmark-circle" label={t('sites.editor.locatedHint')} />
            )}
            {!pin.coordinates && (
              <Badge
                tone={pin.isRejected ? 'danger' : 'primary'}
                label={t('sites.editor.tapMapHint')}
              />
            )}
          </View>
          <Button
            {...locationButtonProps}
            style={[styles.mapButton, { backgroundColor: colors.card, boxShadow: shadows.card }]}
          />
        </View>
      )}
      <Stack style={styles.fields}>
        {!SiteMap && <Button {...locationButtonProps} />}
        <ReadingError error={pin.reading.error} />
        <RadiusSlider radiusM={radiusField.value} onChange={radiusField.onChange} />
        <CoordinateFields {...pin} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  mapHint: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    pointerEvents: 'none',
  },
  mapButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm, maxWidth: '90%' },
  fields: { padding: spacing.lg },
});
