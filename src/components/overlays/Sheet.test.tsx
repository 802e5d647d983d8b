import { act, screen } from '@testing-library/react-native';
import { Keyboard, Modal } from 'react-native';

import { advanceTimers, renderComponent } from '@test/renderComponent';

import { Sheet } from './Sheet';

jest.useFakeTimers();

function buildSiblings(...visibleTitles: string[]) {
  return (
    <>
      {['Third', 'Second', 'First'].map((title) => (
        <Sheet
          key={title}
          title={title}
          visible={visibleTitles.includes(title)}
          onClose={jest.fn()}
        />
      ))}
    </>
  );
}

function listPresentedTitles() {
  return ['First', 'Second', 'Third'].filter((title) => screen.queryByText(title));
}

it('opens a sibling only after iOS has dismissed the previous sheet', async () => {
  renderComponent(buildSiblings('First'));

  screen.rerender(buildSiblings('Second'));
  await advanceTimers(500);
  expect(listPresentedTitles()).toEqual([]);
  act(() => screen.UNSAFE_getAllByType(Modal).at(-1)!.props.onDismiss());

  expect(listPresentedTitles()).toEqual(['Second']);
});

it('presents open siblings one at a time, in order of opening', async () => {
  renderComponent(buildSiblings('First'));
  screen.rerender(buildSiblings('First', 'Second'));
  screen.rerender(buildSiblings('First', 'Second', 'Third'));
  expect(listPresentedTitles()).toEqual(['First']);

  screen.rerender(buildSiblings('Second', 'Third'));
  await advanceTimers(1000);

  expect(listPresentedTitles()).toEqual(['Second']);
});

it('skips a sibling that was closed while it was queued', async () => {
  renderComponent(buildSiblings('First'));
  screen.rerender(buildSiblings('First', 'Second'));

  screen.rerender(buildSiblings('Third'));
  await advanceTimers(1000);

  expect(listPresentedTitles()).toEqual(['Third']);
});

it.each([
  ['is mounted again when iOS drops its presentation', false],
  ['stays mounted after iOS has presented it', true],
])('%s', async (_name, isShown) => {
  renderComponent(<Sheet visible title="First" onClose={jest.fn()} />);
  const { instance, props } = screen.UNSAFE_getByType(Modal);

  if (isShown) props.onShow();
  await advanceTimers(2000);

  expect(screen.UNSAFE_getByType(Modal).instance === instance).toBe(isShown);
});

it('dismisses the keyboard when it opens', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  renderComponent(buildSiblings('First'));

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('closes a nested sheet before its parent', async () => {
  const onClosed = jest.fn();
  const buildSheets = (visible: boolean) => (
    <Sheet title="Parent" visible={visible} onClose={jest.fn()} onClosed={() => onClosed('parent')}>
      <Sheet title="Child" visible onClose={jest.fn()} onClosed={() => onClosed('child')} />
    </Sheet>
  );
  renderComponent(buildSheets(true));

  screen.rerender(buildSheets(false));
  await advanceTimers(2000);

  expect(onClosed.mock.calls).toEqual([['child'], ['parent']]);
});
