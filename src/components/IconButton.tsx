import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { opacity, radius, sizes } from '@/theme';

import { IconTile, type IconTileProps } from './IconTile';
import { Touchable } from './Touchable';

export interface IconButtonProps extends Pick<IconTileProps, 'icon' | 'tone' | 'variant'> {
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  disabled = false,
  ...tileProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled]}
    >
      <IconTile {...tileProps} size={tileProps.variant === 'filled' ? sizes.touchTarget : 40} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.button },
  disabled: { opacity: opacity.disabled },
});
