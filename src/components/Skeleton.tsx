import { type ReactElement, useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useLocalization } from '@/locales/LocalizationContext';
import { radius, useTheme } from '@/theme';

import { Stack } from './Stack';

const PULSE_MS = 800;

export interface SkeletonProps {
  /** The height of the content that will replace each block. */
  height: number;
  width?: DimensionValue;
  count?: number;
  borderRadius?: number;
}

export function Skeleton({
  height,
  width,
  count = 1,
  borderRadius = radius.card,
}: SkeletonProps): ReactElement {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true));
  }, [opacity]);

  return (
    <Stack accessible role="progressbar" aria-label={t('components.loading')} style={{ width }}>
      {Array.from({ length: count }, (_, index) => (
        <Animated.View
          key={index}
          style={[{ height, borderRadius, backgroundColor: colors.border }, pulseStyle]}
        />
      ))}
    </Stack>
  );
}
