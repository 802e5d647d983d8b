import { buildEntry, buildRunningEntry } from '@test/builders';
import { grantPro } from '@test/pro';
import { createTestApp, type TestApp } from '@test/testApp';

import { createBackup } from './backup/backup';
import { isPro } from './billing/entitlement';
import { deleteLocalData, IncompleteDeletionError } from './deleteLocalData';

describe('deleteLocalData', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await createTestApp({ time: '12:00', settings: { roundingMinutes: 15 } });
    await grantPro(app);
    const firstSite = app.addSite({ name: 'Maple Remodel' });
    const secondSite = app.addSite({ name: 'Harbor Lofts', lat: 45.6 });
    app.addEntries(
      buildEntry('7:00', '9:00'),
      buildRunningEntry('10:00', { siteId: firstSite.id }),
    );
    await app.waitUntilIdle();
    app.setTime('12:30');
    app.device.geofencing.moveTo(secondSite);
    await app.waitUntilIdle();
    app.setTime('12:45');

    await deleteLocalData(app.context);
    await app.waitUntilIdle();
  });

  it('leaves the records and settings of a fresh install', async () => {
    const freshApp = await createTestApp({ time: '12:45' });

    expect(createBackup(app.context)).toEqual(createBackup(freshApp.context));
  });

  it('leaves no deleted text in the database file', () => {
    expect(Buffer.from(app.disk.exportDatabase()).includes('Maple Remodel')).toBe(false);
  });

  it('stops monitoring regions', () => {
    expect(app.device.geofencing.regions.get()).toEqual([]);
  });

  it('removes scheduled and presented notifications', () => {
    const { scheduled, presented } = app.device.notifications;

    expect([...scheduled.get(), ...presented.get()]).toEqual([]);
  });

  it('clears the shift from the widgets', () => {
    expect(app.device.shiftSurfaces[0].snapshot.get()?.current.shift).toBeNull();
  });

  it('keeps the Pro entitlement', () => {
    expect(isPro(app.context)).toBe(true);
  });
});

it('reports an incomplete deletion when a later store fails', async () => {
  const app = await createTestApp();
  jest.spyOn(app.context.settings, 'update').mockRejectedValue(new Error('disk is full'));

  await expect(deleteLocalData(app.context)).rejects.toThrow(IncompleteDeletionError);
});
