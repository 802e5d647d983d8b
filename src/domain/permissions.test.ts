import { GRANTED_PERMISSIONS } from '@dev/fakes/permissions';

import { listPermissionProblems, type PermissionStatus } from './permissions';

describe('listPermissionProblems', () => {
  it.each<[Partial<PermissionStatus>, string[]]>([
    [{}, []],
    [{ isLocationServiceOn: false }, ['locationOff']],
    [{ foregroundLocation: 'blocked' }, ['locationNotAlways']],
    [{ backgroundLocation: 'requestable' }, ['locationNotAlways']],
    [{ isLocationPrecise: false }, ['locationApproximate']],
    [{ isLocationPrecise: false, foregroundLocation: 'requestable' }, ['locationNotAlways']],
    [{ notifications: 'blocked', isLocationServiceOn: false }, ['locationOff', 'notificationsOff']],
  ])('maps %j to %j', (overrides, expected) => {
    expect(listPermissionProblems({ ...GRANTED_PERMISSIONS, ...overrides })).toEqual(expected);
  });
});
