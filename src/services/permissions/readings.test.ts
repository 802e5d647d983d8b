import { INITIAL_POSITION } from '@dev/fakes/location';
import { FRESH_INSTALL_PERMISSIONS } from '@dev/fakes/permissions';
import { mockPermissionDialogs } from '@test/permissionDialogs';
import { createTestApp } from '@test/testApp';

import {
  PositionUnavailableError,
  readCurrentPosition,
  readCurrentSsid,
  SsidUnavailableError,
} from './readings';

describe.each([
  ['readCurrentPosition', readCurrentPosition],
  ['readCurrentSsid', readCurrentSsid],
])('location access of %s', (_name, read) => {
  it.each([
    ['locationOff', { ...FRESH_INSTALL_PERMISSIONS, isLocationServiceOn: false }],
    ['locationDenied', { foregroundLocation: 'blocked' }],
    ['locationApproximate', { isLocationPrecise: false }],
  ] as const)('rejects with %s and shows no dialog', async (problem, permissions) => {
    const app = await createTestApp({ permissions });
    const dialogNames = mockPermissionDialogs(app);

    await expect(read(app.context)).rejects.toMatchObject({ problem });
    expect(dialogNames).toEqual([]);
  });

  it('rejects when the dialog is denied', async () => {
    const app = await createTestApp({ permissions: FRESH_INSTALL_PERMISSIONS });
    mockPermissionDialogs(app, ['foregroundLocation']);

    await expect(read(app.context)).rejects.toMatchObject({ problem: 'locationDenied' });
  });
});

describe('readCurrentPosition', () => {
  it('requests foreground location only', async () => {
    const app = await createTestApp({ permissions: FRESH_INSTALL_PERMISSIONS });
    const dialogNames = mockPermissionDialogs(app);

    expect(await readCurrentPosition(app.context)).toEqual(INITIAL_POSITION);
    expect(dialogNames).toEqual(['foregroundLocation']);
  });

  it('rejects with PositionUnavailableError on a timeout', async () => {
    const app = await createTestApp();
    jest.spyOn(app.context.location, 'getCurrentPosition').mockRejectedValue(new Error('Timeout'));

    await expect(readCurrentPosition(app.context)).rejects.toThrow(PositionUnavailableError);
  });
});

describe('readCurrentSsid', () => {
  it('returns the SSID of the connected network', async () => {
    const app = await createTestApp();
    app.device.network.wifiSsid.set('Maple-Guest');

    expect(await readCurrentSsid(app.context)).toBe('Maple-Guest');
  });

  it('rejects without a Wi-Fi connection', async () => {
    const app = await createTestApp();

    await expect(readCurrentSsid(app.context)).rejects.toThrow(SsidUnavailableError);
  });
});
