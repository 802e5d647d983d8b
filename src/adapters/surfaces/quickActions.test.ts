import { endShift } from '@/services/shifts/clockActions';
import { parseTime } from '@test/builders';
import { createTestPhone, PLATFORMS, system, type TestPhone } from '@test/testPhone';

function getAction(title: string) {
  return system.quickActions.find((action) => action.title === title)!;
}

describe.each(PLATFORMS)('on %s', (platform) => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await createTestPhone(platform);
  });

  afterEach(() => expect(phone.loggedErrors).toEqual([]));

  test.each(['background', 'killed'] as const)(
    'clocks in and out when the app is %s',
    async (state) => {
      await phone.setAppState(state);
      phone.setTime('7:00');
      await phone.tapQuickAction(getAction('Clock In'));
      await phone.setAppState(state);
      phone.setTime('15:00');
      await phone.tapQuickAction(getAction('Clock Out'));

      expect(phone.listEntries()).toMatchObject([
        { start: parseTime('7:00'), end: parseTime('15:00') },
      ]);
    },
  );

  test('the duplicate delivery of a cold start does not replace its result', async () => {
    await phone.setAppState('killed');

    await phone.tapQuickAction(getAction('Clock In'));

    expect(phone.context.notices.pending?.notice.status).toBe('saved');
  });

  test('a replayed launch action records nothing', async () => {
    const launchAction = getAction('Clock In');
    await phone.tapQuickAction(launchAction);
    phone.setTime('15:00');
    endShift(phone.context);
    await phone.setAppState('killed');

    await phone.tapQuickAction(launchAction);

    expect(phone.listEntries()).toHaveLength(1);
  });

  test('an action that the app did not publish records nothing', async () => {
    await phone.tapQuickAction({ id: 'clockIn', title: 'Clock In', params: null });

    expect(phone.listEntries()).toEqual([]);
  });

  test('an action works after an earlier one was refused', async () => {
    await phone.tapQuickAction(getAction('Clock In'));
    await phone.tapQuickAction(getAction('Clock Out'));
    phone.setTime('8:00');

    await phone.tapQuickAction(getAction('Clock Out'));

    expect(phone.listEntries()).toMatchObject([{ end: parseTime('8:00') }]);
  });
});

test('on ios, only the action that applies is offered', async () => {
  const phone = await createTestPhone('ios');
  expect(system.quickActions).toMatchObject([{ title: 'Clock In' }]);

  await phone.tapQuickAction(getAction('Clock In'));
  expect(system.quickActions).toMatchObject([{ title: 'Clock Out', subtitle: 'No site' }]);
});
