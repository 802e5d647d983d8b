import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@test/renderComponent';

import { Button } from './Button';

it('calls onPress without the press event', () => {
  const onPress = jest.fn();
  renderComponent(<Button label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }), { nativeEvent: {} });

  expect(onPress.mock.calls).toEqual([[]]);
});

it.each(['loading', 'disabled'])('is disabled while %s', (state) => {
  renderComponent(<Button label="Save" onPress={jest.fn()} {...{ [state]: true }} />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('reports that it is busy while loading', () => {
  renderComponent(<Button loading label="Save" onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});
