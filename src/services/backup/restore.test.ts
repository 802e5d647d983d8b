import { MAX_BACKUP_BYTES } from '@/domain/backup/backupSchema';
import { buildBackup, buildPickedFile } from '@test/backup';
import { buildEntry, buildSite } from '@test/builders';
import { createTestApp } from '@test/testApp';

import { StorageWriteError } from '../commitChange';
import { pickBackup, restoreBackup, SettingsNotRestoredError } from './restore';

describe('pickBackup', () => {
  it('returns null when the picker is cancelled', async () => {
    const app = await createTestApp();

    expect(await pickBackup(app.context)).toBeNull();
  });

  it('rejects an oversized file without reading it', async () => {
    const app = await createTestApp();
    const readText = jest.fn();
    app.device.filePicker.file.set(
      buildPickedFile('', { sizeBytes: MAX_BACKUP_BYTES + 1, readText }),
    );

    await expect(pickBackup(app.context)).rejects.toMatchObject({ problem: { code: 'tooLarge' } });
    expect(readText).not.toHaveBeenCalled();
  });

  it('rejects a file that cannot be decoded', async () => {
    const app = await createTestApp();
    const readText = jest.fn().mockRejectedValue(new Error('Invalid UTF-8'));
    app.device.filePicker.file.set(buildPickedFile('', { readText }));

    await expect(pickBackup(app.context)).rejects.toMatchObject({
      problem: { code: 'unreadable' },
    });
  });
});

describe('restoreBackup', () => {
  const existingEntry = buildEntry('7:00', '9:00');
  const restoredEntry = buildEntry('8:00', '12:00');

  it('replaces the existing entries', async () => {
    const app = await createTestApp({ time: '18:00' });
    app.addEntries(existingEntry);

    await restoreBackup(app.context, buildBackup({ entries: [restoredEntry] }));

    expect(app.listEntries()).toEqual([restoredEntry]);
  });

  it('rolls back when an insert fails after the delete', async () => {
    const app = await createTestApp({ time: '18:00' });
    app.addEntries(existingEntry);
    const backup = buildBackup({ entries: [restoredEntry, restoredEntry] });

    await expect(restoreBackup(app.context, backup)).rejects.toThrow(StorageWriteError);
    expect(app.listEntries()).toEqual([existingEntry]);
  });

  it('reports a failed settings write separately from a failed restore', async () => {
    const app = await createTestApp();
    jest.spyOn(app.disk.storage, 'setItem').mockRejectedValue(new Error('disk is full'));

    await expect(restoreBackup(app.context, buildBackup())).rejects.toThrow(
      SettingsNotRestoredError,
    );
  });

  it('monitors the restored sites instead of the previous ones', async () => {
    const app = await createTestApp();
    app.addSite();
    const restoredSite = buildSite();

    await restoreBackup(app.context, buildBackup({ sites: [restoredSite] }));
    await app.waitUntilIdle();

    expect(app.device.geofencing.regions.get()).toMatchObject([{ id: restoredSite.id }]);
  });
});
