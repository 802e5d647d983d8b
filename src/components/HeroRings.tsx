import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, radius, type Tone, useTheme } from '@/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';

const RING_SCALES = [1, 0.74, 0.5];

export interface HeroRingsProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** The app's illustration: an icon inside concentric rings. */
export function HeroRings({ icon, tone = 'primary', size = 184 }: HeroRingsProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = applyOpacity(colors[tone], 0.08);
  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      {RING_SCALES.map((scale) => (
        <View
          key={scale}
          style={[styles.ring, { width: size * scale, height: size * scale, backgroundColor }]}
        />
      ))}
      <IconTile round variant="filled" icon={icon} tone={tone} size={Math.round(size / 3)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: radius.pill },
});
