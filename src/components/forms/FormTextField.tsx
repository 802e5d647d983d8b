import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import type { TextInput } from 'react-native';

import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'defaultValue'
> {
  control: Control<Values, unknown, Output>;
  /** The path of a string value. */
  name: FieldPath<Values>;
  /** Turns the resolver's message, such as an error code, into text. By default it is shown as is. */
  formatError?: (message: string) => string;
}

/** A TextField bound to react-hook-form, which focuses it when it is the first invalid field. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  formatError = (message) => message,
  error,
  ref,
  onChangeText,
  onBlur,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref: formRef, ...field },
    fieldState,
  } = useController({ control, name });
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(formRef, () => inputRef.current, []);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  const message = fieldState.error?.message;

  return (
    <TextField
      {...fieldProps}
      ref={inputRef}
      value={field.value ?? ''}
      error={error ?? (message && formatError(message))}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        field.onBlur();
        onBlur?.(event);
      }}
    />
  );
}
