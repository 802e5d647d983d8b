import { type ReactElement, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import { fontFamilies, maxFontScales, radius, sizes, spacing, typography, useTheme } from '@/theme';

import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { FieldError } from './FieldError';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  /** Shows the error border, for fields that share one FieldError. True by default with `error`. */
  invalid?: boolean;
  /** A unit or symbol inside the field. */
  prefix?: string;
  suffix?: string;
  ref?: Ref<TextInput>;
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
}

export function TextField({
  label,
  hint,
  error,
  invalid = Boolean(error),
  prefix,
  suffix,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isReadOnly = inputProps.readOnly || inputProps.editable === false;
  const accentColor = invalid ? colors.danger : colors.primary;
  const boxStyle = {
    backgroundColor: isReadOnly ? colors.fill : colors.card,
    borderColor: isFocused || invalid ? accentColor : colors.fieldBorder,
    boxShadow: isFocused ? `0 0 0 1px ${accentColor}` : undefined,
  };

  return (
    <Stack gap="xs" style={style}>
      <Text variant="caption" weight="medium" tone="secondary">
        {label}
      </Text>
      <Row style={[styles.box, boxStyle]}>
        {prefix ? <Text tone="secondary">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={maxFontScales.body}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
            inputStyle,
          ]}
        />
        {suffix ? <Text tone="secondary">{suffix}</Text> : null}
      </Row>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: spacing.md, borderWidth: 1, borderRadius: radius.chip },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: typography.headline.fontSize,
    // The enclosing box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, maxHeight: 176, textAlignVertical: 'top' },
});
