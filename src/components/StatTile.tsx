import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { InlineList } from './InlineList';
import { Row } from './Row';
import { Text } from './Text';

/** The most characters that fit a half-width tile at the figure size on a 320-point screen. */
const MAX_FIGURE_LENGTH = 6;

export interface StatTileProps {
  icon: IconName;
  label: string;
  value: string;
  caption?: string | string[];
  tone?: Tone;
  onPress?: () => void;
  testID?: string;
}

/** A labeled figure. Put two in `Columns`. */
export function StatTile({
  icon,
  label,
  value,
  caption,
  tone = 'primary',
  onPress,
  testID,
}: StatTileProps): ReactElement {
  return (
    <Card
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={[label, value, caption].flat().filter(Boolean).join(', ')}
      tone={tone}
      gap="none"
      onPress={onPress}
      testID={testID}
      style={styles.tile}
    >
      <Row style={styles.label}>
        <Icon name={icon} tone={tone} size={15} />
        <Text variant="caption" weight="semibold" tone={tone}>
          {label}
        </Text>
      </Row>
      <Text
        variant="figure"
        style={value.length > MAX_FIGURE_LENGTH && styles.longValue}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      {caption ? <InlineList items={[caption].flat()} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  label: { gap: 6, marginBottom: spacing.xs },
  longValue: { fontSize: 20 },
});
