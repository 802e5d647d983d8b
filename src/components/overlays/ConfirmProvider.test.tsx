import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTimers, renderComponent } from '@test/renderComponent';

import { Button } from '../Button';
import { useConfirm } from './ConfirmProvider';
import { Sheet } from './Sheet';

jest.useFakeTimers();

function ConfirmButton({ onAnswer }: { onAnswer: (answer: boolean) => void }) {
  const confirm = useConfirm();
  const options = { title: 'Delete site?', confirmLabel: 'Delete', destructive: true };
  return <Button label="Ask" onPress={() => confirm(options).then(onAnswer)} />;
}

function renderConfirmation() {
  const onAnswer = jest.fn();
  renderComponent(<ConfirmButton onAnswer={onAnswer} />);
  fireEvent.press(screen.getByText('Ask'));
  return onAnswer;
}

it.each([
  ['Delete', true],
  ['Cancel', false],
  ['Close', false],
])('resolves a press on %s to %s', async (name, expected) => {
  const onAnswer = renderConfirmation();

  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTimers(1000);

  expect(onAnswer.mock.calls).toEqual([[expected]]);
  expect(screen.queryByText('Delete site?')).toBeNull();
});

it('does not resolve while the sheet is closing', async () => {
  const onAnswer = renderConfirmation();

  fireEvent.press(screen.getByText('Delete'));
  await advanceTimers(100);

  expect(onAnswer).not.toHaveBeenCalled();
});

it('confirms only the latest of two requests', async () => {
  const onAnswer = renderConfirmation();
  fireEvent.press(screen.getByText('Ask'));

  fireEvent.press(screen.getByText('Delete'));
  await advanceTimers(1000);

  expect(onAnswer.mock.calls).toEqual([[false], [true]]);
});

it('is presented from inside an open sheet', () => {
  renderComponent(
    <Sheet visible title="Edit" onClose={jest.fn()}>
      <ConfirmButton onAnswer={jest.fn()} />
    </Sheet>,
  );

  fireEvent.press(screen.getByText('Ask'));

  expect(within(screen.getByLabelText('Edit')).getByText('Delete site?')).toBeOnTheScreen();
});
