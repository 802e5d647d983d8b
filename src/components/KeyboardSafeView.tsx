import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the screen position of the keyboard's top edge, or undefined while it is hidden. */
function useKeyboardTop(): number | undefined {
  const [top, setTop] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined,
  );

  useEffect(() => {
    // Only iOS sends the `Will` events, with which the layout follows the keyboard's animation.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', (event) => {
        Keyboard.scheduleLayoutAnimation(event);
        setTop(event.endCoordinates.screenY);
      }),
      Keyboard.addListener('keyboardDidShow', (event) => setTop(event.endCoordinates.screenY)),
      Keyboard.addListener('keyboardWillHide', () => setTop(undefined)),
      Keyboard.addListener('keyboardDidHide', () => setTop(undefined)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return top;
}

/**
 * A full-screen view that shrinks above the keyboard. Android needs the padding too, because an
 * edge-to-edge window is not resized. The keyboard may cover the content's bottom safe-area inset.
 * KeyboardAvoidingView would miss a keyboard that stays open from one step of a form to the next.
 */
export function KeyboardSafeView({
  style,
  ...viewProps
}: Omit<ViewProps, 'onLayout'>): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardTop = useKeyboardTop();
  const [viewBottom, setViewBottom] = useState(0);
  // With Prefer Cross-Fade Transitions on, iOS reports 0 for a keyboard that is off screen.
  const paddingBottom = keyboardTop ? Math.max(viewBottom - insets.bottom - keyboardTop, 0) : 0;
  return (
    <View
      {...viewProps}
      onLayout={({ nativeEvent: { layout } }) => setViewBottom(layout.y + layout.height)}
      style={[{ flex: 1 }, style, { paddingBottom }]}
    />
  );
}
