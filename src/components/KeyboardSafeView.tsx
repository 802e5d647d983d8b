import type { ReactElement } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * A full-screen view that shrinks above the keyboard. Android needs the padding too, because an
 * edge-to-edge window is not resized. The keyboard may cover the content's bottom safe-area inset.
 */
export function KeyboardSafeView({ style, ...viewProps }: ViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      {...viewProps}
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[{ flex: 1 }, style]}
    />
  );
}
