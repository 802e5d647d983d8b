import { screen } from '@testing-library/react-native';

import { advanceTimers, renderComponent } from '@test/renderComponent';

import { Sheet } from './Sheet';

jest.useFakeTimers();

it('opens a sibling only after the previous sheet has closed', async () => {
  const buildSheets = (visibleTitle: string) => (
    <>
      {['Second', 'First'].map((title) => (
        <Sheet key={title} title={title} visible={title === visibleTitle} onClose={jest.fn()} />
      ))}
    </>
  );
  renderComponent(buildSheets('First'));

  screen.rerender(buildSheets('Second'));
  expect(screen.queryByText('Second')).toBeNull();
  await advanceTimers(500);

  expect(screen.queryByText('First')).toBeNull();
  expect(screen.getByText('Second')).toBeOnTheScreen();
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
  await advanceTimers(1000);

  expect(onClosed.mock.calls).toEqual([['child'], ['parent']]);
});
