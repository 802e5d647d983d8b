import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ColorDot, playHaptic, Row, Touchable } from '@/components';
import { SITE_COLORS, type SiteColor } from '@/domain/site';
import { useLocalization } from '@/locales/LocalizationContext';
import { radius, spacing } from '@/theme';

import type { SiteFormProps } from './siteForm';

const COLOR_NAMES = {
  '#3B82F6': 'blue',
  '#F59E0B': 'amber',
  '#10B981': 'green',
  '#A855F7': 'purple',
  '#EC4899': 'pink',
  '#06B6D4': 'cyan',
  '#F97316': 'orange',
  '#64748B': 'gray',
} as const satisfies Record<SiteColor, string>;

/** Narrower than other controls, so that one row holds every color on most phones. */
const MIN_SWATCH_WIDTH = 44;

/** Moves the outer dots inward within their touch targets, into line with the field above. */
const MAX_DOT_OFFSET = 9;

function getDotOffset(index: number): number {
  return MAX_DOT_OFFSET * (1 - (2 * index) / (SITE_COLORS.length - 1));
}

export function ColorField({ form }: SiteFormProps): ReactElement {
  const { t } = useLocalization();
  const { field } = useController({ control: form.control, name: 'color' });
  const rowWidth = useWindowDimensions().width - 2 * spacing.lg;
  const rowCount = rowWidth >= SITE_COLORS.length * MIN_SWATCH_WIDTH ? 1 : 2;

  function selectColor(color: SiteColor): void {
    void playHaptic('selection');
    field.onChange(color);
  }

  return (
    <Row wrap gap="none" role="radiogroup" aria-label={t('sites.editor.color')} style={styles.row}>
      {SITE_COLORS.map((color, index) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={t(`sites.colors.${COLOR_NAMES[color]}`)}
          aria-checked={color === field.value}
          onPress={() => selectColor(color)}
          style={[styles.swatch, { width: `${(100 * rowCount) / SITE_COLORS.length}%` }]}
        >
          <View
            style={[
              styles.ring,
              rowCount === 1 && { left: getDotOffset(index) },
              color === field.value && { borderColor: color },
            ]}
          >
            <ColorDot color={color} size={26} />
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Extends into the padding of the card.
  row: { marginHorizontal: -spacing.lg, marginBottom: -spacing.sm },
  swatch: { minWidth: MIN_SWATCH_WIDTH, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.pill, borderColor: 'transparent' },
});
