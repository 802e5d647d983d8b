import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { radius, spacing, useTheme } from '@/theme';

export function CommentBox({ comment }: { comment: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.box, { backgroundColor: colors.fill }]}>
      <Text selectable>{comment}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: spacing.md, borderRadius: radius.chip },
});
