import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { ListRowContent, type RowLabelProps } from './ListRowContent';
import { PressableRow } from './PressableRow';

export interface ListRowProps extends RowLabelProps {
  /** Secondary text at the right, such as a setting's current value. */
  value?: string;
  /** An emphasized number at the right, such as a duration. */
  figure?: string;
  /** A badge or another node. It may hold controls only when the row has no `onPress`. */
  trailing?: ReactNode;
  /** True by default when the row has `onPress`. */
  chevron?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  /** Replaces the text of a pressable row for screen readers. */
  'aria-label'?: string;
  testID?: string;
}

export function ListRow({
  value,
  figure,
  trailing,
  onPress,
  chevron = Boolean(onPress),
  disabled,
  'aria-label': ariaLabel,
  testID,
  ...labelProps
}: ListRowProps): ReactElement {
  const detail = Boolean(value || figure || trailing) && (
    <>
      {trailing}
      {value ? (
        <Text variant="caption" tone="secondary">
          {value}
        </Text>
      ) : null}
      {figure ? (
        <Text tabular variant="headline">
          {figure}
        </Text>
      ) : null}
    </>
  );
  const accessory = chevron && (
    <View style={styles.chevron}>
      <Icon name="chevron-forward" tone="secondary" size={18} />
    </View>
  );
  const content = <ListRowContent {...labelProps} detail={detail} accessory={accessory} />;

  if (!onPress) return <View testID={testID}>{content}</View>;
  return (
    <PressableRow
      aria-label={ariaLabel}
      disabled={disabled}
      onPress={() => onPress()}
      testID={testID}
    >
      {content}
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  chevron: { marginHorizontal: -spacing.xs },
});
