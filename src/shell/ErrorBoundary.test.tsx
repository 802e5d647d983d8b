import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

/** Renders without providers, because the boundary is above them in the app. */
function renderFailingChild() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const readText = jest.fn((): string => {
    throw new Error('no such table: entries');
  });
  const Child = () => <Text>{readText()}</Text>;
  render(<Child />, { wrapper: ErrorBoundary });
  return readText;
}

afterEach(() => jest.mocked(console.error).mockRestore());

test('shows the recovery screen with the error of a failed render', () => {
  renderFailingChild();

  expect(screen.getByText('Details: Error: no such table: entries')).toBeOnTheScreen();
});

test('renders its children again on Retry', () => {
  renderFailingChild().mockReturnValue('Today');

  fireEvent.press(screen.getByRole('button'));

  expect(screen.getByText('Today')).toBeOnTheScreen();
});
