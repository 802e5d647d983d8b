import { US_LOCALE } from '@test/builders';
import { createTestApp } from '@test/testApp';

import { StorageWriteError } from './commitChange';
import { updateSettings } from './settings';

describe('settings', () => {
  it('persists an update across a restart', async () => {
    const app = await createTestApp();

    await updateSettings(app.context, { roundingMinutes: 15 });
    await app.restart();

    expect(app.context.settings.get().roundingMinutes).toBe(15);
  });

  it('applies both of two concurrent updates', async () => {
    const { context } = await createTestApp();

    await Promise.all([
      updateSettings(context, { roundingMinutes: 15 }),
      updateSettings(context, { roundingMode: 'up' }),
    ]);

    expect(context.settings.get()).toMatchObject({ roundingMinutes: 15, roundingMode: 'up' });
  });

  it('keeps the previous value when the write fails', async () => {
    const { context, disk } = await createTestApp();
    disk.isFull.set(true);

    await expect(updateSettings(context, { roundingMinutes: 15 })).rejects.toThrow(
      StorageWriteError,
    );
    expect(context.settings.get().roundingMinutes).toBe(0);
  });

  it('keeps the initial currency when the region of the device changes', async () => {
    let currencyCode = 'CAD';
    const app = await createTestApp({
      overrideDependencies: () => ({ getDeviceLocale: () => ({ ...US_LOCALE, currencyCode }) }),
    });

    currencyCode = 'MXN';
    await app.restart();

    expect(app.context.settings.get().currency).toBe('CAD');
  });
});
