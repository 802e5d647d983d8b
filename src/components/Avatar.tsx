import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, type Tone, useTheme } from '@/theme';

import { Text } from './Text';

const AVATAR_TONES = ['info', 'success', 'warning', 'primary'] as const;

function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

function selectTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary';
}

/** A person's initials, in a tone that is stable for the name. Show the name beside it. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const { colors, getTint } = useTheme();
  const tone = selectTone(name);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: getTint(colors[tone]) }]}
    >
      <Text
        tone={tone}
        weight="semibold"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
