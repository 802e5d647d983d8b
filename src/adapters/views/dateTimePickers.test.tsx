import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderComponent } from '@test/renderComponent';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

/** 2:30 on this date does not exist in US time zones, but it is a valid wall time. */
const PICKED_DATE = new Date('2027-03-14T02:30:00Z');
const EXPECTED_WALL_TIME = { date: '2027-03-14', minuteOfDay: 150 };

function createProps() {
  return {
    mode: 'time' as const,
    title: 'Start',
    initialValue: { date: '2027-03-14', minuteOfDay: 420 },
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

jest.useFakeTimers();

describe('IosDateTimePicker', () => {
  function emitValueChange() {
    const picker = screen.UNSAFE_getAllByProps({ displayIOS: 'spinner' }).at(-1)!;
    act(() =>
      picker.props.onChange({ nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 } }),
    );
  }

  test('confirms the picked wall time on Done', async () => {
    const props = createProps();
    renderComponent(<IosDateTimePicker {...props} />);

    emitValueChange();
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    await waitFor(() => expect(props.onConfirm).toHaveBeenCalledWith(EXPECTED_WALL_TIME));
  });

  test('discards the picked time when the sheet is closed', async () => {
    const props = createProps();
    renderComponent(<IosDateTimePicker {...props} />);

    emitValueChange();
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    await waitFor(() => expect(props.onCancel).toHaveBeenCalled());
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});

describe('AndroidDateTimePicker', () => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
  const dismiss = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);

  beforeEach(() => jest.clearAllMocks());

  function confirmDialog(date: Date) {
    const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
    act(() => open.mock.lastCall?.[0].onValueChange?.(event, date));
  }

  test('opens the dialog on initialValue in UTC', () => {
    renderComponent(<AndroidDateTimePicker {...createProps()} />);

    expect(open.mock.calls.flat()).toMatchObject([
      { mode: 'time', timeZoneName: 'UTC', value: new Date('2027-03-14T07:00:00Z') },
    ]);
  });

  test('confirms the picked wall time', () => {
    const props = createProps();
    renderComponent(<AndroidDateTimePicker {...props} />);

    confirmDialog(PICKED_DATE);

    expect(props.onConfirm.mock.calls).toEqual([[EXPECTED_WALL_TIME]]);
  });

  test('cancels when the dialog is dismissed', () => {
    const props = createProps();
    renderComponent(<AndroidDateTimePicker {...props} />);

    act(() => open.mock.lastCall?.[0].onDismiss?.());

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });

  test('dismisses an open dialog when it is unmounted', () => {
    renderComponent(<AndroidDateTimePicker {...createProps()} />);

    screen.unmount();

    expect(dismiss).toHaveBeenCalledWith('time');
  });
});
