import { FRESH_INSTALL_PERMISSIONS } from '@dev/fakes/permissions';
import { mockPermissionDialogs } from '@test/permissionDialogs';
import { createTestApp } from '@test/testApp';

import { fixPermissionProblem, requestPermissions } from './requests';

describe('requestPermissions', () => {
  it('requests foreground location, background location and notifications in that order', async () => {
    const app = await createTestApp({ permissions: FRESH_INSTALL_PERMISSIONS });
    const dialogNames = mockPermissionDialogs(app);

    await requestPermissions(app.context);

    expect(dialogNames).toEqual(['foregroundLocation', 'backgroundLocation', 'notifications']);
  });

  it('skips the background request after foreground location is denied', async () => {
    const app = await createTestApp({ permissions: FRESH_INSTALL_PERMISSIONS });
    const request = jest.spyOn(app.context.permissions, 'request');
    mockPermissionDialogs(app, ['foregroundLocation']);

    await requestPermissions(app.context);

    expect(request.mock.calls.flat()).toEqual(['foregroundLocation', 'notifications']);
  });

  it('registers regions without a foreground event', async () => {
    const app = await createTestApp({ permissions: FRESH_INSTALL_PERMISSIONS, isForeground: true });
    const site = app.addSite();
    await app.waitUntilIdle();
    mockPermissionDialogs(app);

    await requestPermissions(app.context);
    await app.waitUntilIdle();

    expect(app.device.geofencing.regions.get()).toMatchObject([{ lat: site.lat, lng: site.lng }]);
  });
});

describe('fixPermissionProblem', () => {
  it('shows only the dialog of the problem while it is requestable', async () => {
    const app = await createTestApp({ permissions: FRESH_INSTALL_PERMISSIONS });
    const dialogNames = mockPermissionDialogs(app, ['notifications']);

    await fixPermissionProblem(app.context, 'notificationsOff');

    expect(dialogNames).toEqual(['notifications']);
    expect(app.device.permissions.isSettingsOpen.get()).toBe(false);
  });

  it.each([
    ['notificationsOff', 'openAppSettings', { notifications: 'blocked' }],
    ['locationNotAlways', 'openAppSettings', { backgroundLocation: 'blocked' }],
    [
      'locationNotAlways',
      'openAppSettings',
      { foregroundLocation: 'blocked', backgroundLocation: 'requestable' },
    ],
    ['locationApproximate', 'openAppSettings', { isLocationPrecise: false }],
    ['locationOff', 'openLocationSettings', { isLocationServiceOn: false }],
  ] as const)('resolves %s through %s for %j', async (problem, methodName, permissions) => {
    const app = await createTestApp({ permissions });
    const openSettings = jest.spyOn(app.context.permissions, methodName);

    await fixPermissionProblem(app.context, problem);

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
