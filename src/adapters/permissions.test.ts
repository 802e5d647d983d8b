import { createTestPhone, system } from '@test/testPhone';

const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };

test.each([
  ['ios', 'full', true],
  ['ios', 'reduced', false],
  ['android', 'fine', true],
  ['android', 'coarse', false],
] as const)(
  'on %s, accuracy %s has isLocationPrecise %s',
  async (platform, accuracy, isLocationPrecise) => {
    const { permissions } = (await createTestPhone(platform)).context;
    system.permissions.foreground[platform] = { accuracy };

    expect(await permissions.getStatus()).toMatchObject({ isLocationPrecise });
  },
);

test.each([
  ['undetermined', true, 'requestable'],
  ['denied', true, 'requestable'],
  ['denied', false, 'blocked'],
])('status %s with canAskAgain %s is %s', async (status, canAskAgain, expectedState) => {
  const { permissions } = (await createTestPhone('android')).context;
  system.permissions.background = { status, granted: false, canAskAgain };

  expect((await permissions.getStatus()).backgroundLocation).toBe(expectedState);
});

describe('notifications on Android', () => {
  test('are blocked when the reminder channel is disabled', async () => {
    const { permissions } = (await createTestPhone('android')).context;
    const { AndroidImportance } = jest.requireActual('expo-notifications');
    system.channels.get('reminders')!.importance = AndroidImportance.NONE;

    expect((await permissions.getStatus()).notifications).toBe('blocked');
  });

  test('are blocked when they are disabled although the permission is granted', async () => {
    const { permissions } = (await createTestPhone('android')).context;
    system.permissions.notifications = { status: 'denied', granted: true, canAskAgain: true };

    expect((await permissions.getStatus()).notifications).toBe('blocked');
  });
});

describe('background location after a refusal and a restart', () => {
  async function refuseAndRestart(platform: 'ios' | 'android') {
    const phone = await createTestPhone(platform);
    system.permissions.background = UNDETERMINED;
    await phone.context.permissions.request('backgroundLocation');
    await phone.setAppState('killed');
    await phone.setAppState('active');
    return phone.context.permissions;
  }

  test.each([
    ['ios', 'blocked'],
    ['android', 'requestable'],
  ] as const)('on %s is %s', async (platform, expectedState) => {
    const permissions = await refuseAndRestart(platform);

    expect((await permissions.getStatus()).backgroundLocation).toBe(expectedState);
  });

  test('on iOS is requestable after a new foreground request', async () => {
    const permissions = await refuseAndRestart('ios');

    await permissions.request('foregroundLocation');

    expect((await permissions.getStatus()).backgroundLocation).toBe('requestable');
  });
});
