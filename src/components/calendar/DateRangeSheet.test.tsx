import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@test/renderComponent';

import { DateRangeSheet, type DateRangeSheetProps } from './DateRangeSheet';

jest.useFakeTimers();

function buildSheet(props: Partial<DateRangeSheetProps> = {}) {
  return (
    <DateRangeSheet
      visible
      title="Dates"
      today="2027-01-08"
      value={null}
      onSelect={jest.fn()}
      onClose={jest.fn()}
      {...props}
    />
  );
}

function pressButtons(...labels: string[]) {
  labels.forEach((label) => fireEvent.press(screen.getByLabelText(label)));
}

it.each([
  ['in order', ['Monday, January 4', 'Sunday, January 10'], '2027-01-10'],
  ['in reverse order', ['Sunday, January 10', 'Monday, January 4'], '2027-01-10'],
  ['of one day', ['Monday, January 4'], '2027-01-04'],
  ['across months', ['Monday, January 4', 'Next month', 'Monday, February 15'], '2027-02-15'],
])('selects a range %s', (_description, labels, expectedEnd) => {
  const onSelect = jest.fn();
  renderComponent(buildSheet({ onSelect }));

  pressButtons(...labels, 'Use these dates');

  expect(onSelect).toHaveBeenCalledWith({ start: '2027-01-04', end: expectedEnd });
});

it('disables the dates after maxDate', () => {
  renderComponent(buildSheet({ maxDate: '2027-01-08' }));

  expect(screen.getByLabelText('Today, Friday, January 8')).toBeEnabled();
  expect(screen.getByLabelText('Saturday, January 9')).toBeDisabled();
});

it('rejects a range longer than maxDayCount', () => {
  renderComponent(buildSheet({ maxDayCount: 6 }));

  pressButtons('Monday, January 4', 'Sunday, January 10');

  expect(screen.getByText('Choose up to 6 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Use these dates')).toBeDisabled();
});

it('discards an unapplied selection when it is reopened', () => {
  renderComponent(buildSheet());
  pressButtons('Monday, January 4');

  screen.rerender(buildSheet({ visible: false }));
  screen.rerender(buildSheet());

  expect(screen.getByText('Tap the first day')).toBeOnTheScreen();
});

it('names the month in the language of the app', () => {
  renderComponent(buildSheet(), 'es');

  expect(screen.getByText('enero de 2027')).toBeOnTheScreen();
});
