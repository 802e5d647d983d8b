import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius, sizes, spacing, type Tone } from '@/theme';

import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Row } from '../Row';
import { Text, type TextTone } from '../Text';

/** When the title would get less than this width, the detail wraps to a line of its own. */
const MIN_TITLE_WIDTH = 104;
/** A title of up to this length is narrower than `MIN_TITLE_WIDTH` and takes only its own width. */
const SHORT_TITLE_LENGTH = 12;

export interface RowLabelProps {
  title: string;
  subtitle?: string;
  titleTone?: TextTone;
  icon?: IconName;
  /** The tone of the icon's tile. */
  tone?: Tone;
  /** A site's color for the icon's tile. Overrides `tone`. */
  iconColor?: string;
  stripeColor?: string;
  leading?: ReactNode;
}

interface ListRowContentProps extends RowLabelProps {
  /** Follows the title, and wraps below it when the row is too narrow. */
  detail?: ReactNode;
  /** Stays at the right edge. */
  accessory?: ReactNode;
}

export function ListRowContent({
  title,
  subtitle,
  titleTone,
  icon,
  tone,
  iconColor,
  stripeColor,
  leading,
  detail,
  accessory,
}: ListRowContentProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const textLength = Math.max(title.length, subtitle?.length ?? 0);
  const flexBasis = textLength <= SHORT_TITLE_LENGTH ? 'auto' : MIN_TITLE_WIDTH * fontScale;

  return (
    <Row gap="md" style={styles.row}>
      {stripeColor ? <View style={[styles.stripe, { backgroundColor: stripeColor }]} /> : null}
      {leading}
      {icon && <IconTile icon={icon} tone={tone} color={iconColor} />}
      <Row flex wrap gap="none" style={styles.body}>
        <View style={[styles.labels, { flexBasis }]}>
          <Text weight={subtitle ? 'semibold' : 'medium'} tone={titleTone}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="secondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {detail ? (
          <Row wrap style={styles.detail}>
            {detail}
          </Row>
        ) : null}
      </Row>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.row, paddingHorizontal: spacing.lg },
  stripe: { alignSelf: 'stretch', width: 4, marginVertical: spacing.md, borderRadius: radius.pill },
  body: { columnGap: spacing.sm, paddingVertical: spacing.sm },
  labels: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  detail: { flexShrink: 1, rowGap: 0 },
});
