import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { filledGradients, type Tone, useTheme } from '@/theme';

import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';

export interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** A site's color. Overrides `tone` unless the tile is filled. */
  color?: string;
  variant?: 'filled' | 'tinted' | 'plain';
  size?: number;
  round?: boolean;
}

export function IconTile({
  icon,
  tone = 'primary',
  color,
  variant = 'tinted',
  size = 32,
  round = false,
}: IconTileProps): ReactElement {
  const { colors, getTint, getFilledShadow } = useTheme();
  const accentColor = color ?? colors[tone];
  const borderRadius = size * (round ? 0.5 : 0.32);
  const isFilled = variant === 'filled';

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius },
        variant === 'tinted' && { backgroundColor: getTint(accentColor) },
        isFilled && { boxShadow: getFilledShadow(tone) },
      ]}
    >
      {isFilled && <GradientFill colors={filledGradients[tone]} borderRadius={borderRadius} />}
      <Icon
        name={icon}
        size={Math.round(size * 0.54)}
        color={isFilled ? colors.onFilled : accentColor}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
