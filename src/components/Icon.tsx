import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '@/theme';

import { getTextColor, type TextTone } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** A site's color. Overrides `tone`. */
  color?: string;
}

/** Hidden from screen readers: the adjacent text or the parent control carries the label. */
export function Icon({ name, size = 20, tone = 'default', color }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={color ?? getTextColor(colors, tone)} />
  );
}
