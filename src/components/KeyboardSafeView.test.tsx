import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { KeyboardSafeView } from './KeyboardSafeView';

const VIEW_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;
const INSETS = { top: 0, left: 0, right: 0, bottom: 34 };
const EXPECTED_PADDING = KEYBOARD_HEIGHT - INSETS.bottom;

function emitKeyboardEvent(name: string) {
  const endCoordinates = { screenY: VIEW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  act(() => DeviceEventEmitter.emit(name, { endCoordinates, duration: 0 }));
}

function renderView() {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <KeyboardSafeView testID="view" />
    </SafeAreaInsetsContext>,
  );
  const view = screen.getByTestId('view');
  fireEvent(view, 'layout', { nativeEvent: { layout: { y: 0, height: VIEW_HEIGHT } } });
  return view;
}

it.each(['keyboardWillShow', 'keyboardDidShow'])('shrinks on %s', (eventName) => {
  const view = renderView();
  emitKeyboardEvent('keyboardDidHide');

  emitKeyboardEvent(eventName);

  expect(view).toHaveStyle({ paddingBottom: EXPECTED_PADDING });
});

it.each(['keyboardWillHide', 'keyboardDidHide'])('regains its height on %s', (eventName) => {
  const view = renderView();
  emitKeyboardEvent('keyboardDidShow');

  emitKeyboardEvent(eventName);

  expect(view).toHaveStyle({ paddingBottom: 0 });
});

it('shrinks above a keyboard that the previous page opened', () => {
  renderView();
  emitKeyboardEvent('keyboardDidShow');
  screen.unmount();

  expect(renderView()).toHaveStyle({ paddingBottom: EXPECTED_PADDING });
});
