import type { Timestamp } from '@/domain/dates';
import { createDeviceEventHandlers } from '@/services/device/deviceEventHandlers';
import { createContextLoader } from '@/services/startup';
import { createPreviewCrewDependencies } from '@dev/crew/previewCrew';
import { createFakeDevice, type FakeDevice } from '@dev/fakes/device';
import { createStoredCell } from '@dev/fakes/stateCell';
import { getDevServerUrl } from '@dev/serverAddress';

import { openBrowserDisk } from './browserDisk';
import { browserFilePicker } from './browserFilePicker';
import { BROWSER_LOCALE } from './browserLocale';

export const pendingDisk = openBrowserDisk();

/** While set, the simulated clock stands still. End-to-end tests set it before the page loads. */
export const clockPausedAt = createStoredCell<Timestamp | null>(
  localStorage,
  'clockPausedAt',
  null,
);

/** End-to-end tests set it to a server of their own. */
const serverUrl = createStoredCell(localStorage, 'serverUrl', getDevServerUrl('127.0.0.1'));

export const loadContext = createContextLoader(async () => {
  const { db, storage } = await pendingDisk;
  return {
    ...device,
    ...createPreviewCrewDependencies(serverUrl.get(), device),
    db,
    storage,
    filePicker: browserFilePicker,
    createId: () => crypto.randomUUID(),
    getDeviceLocale: () => BROWSER_LOCALE,
    logError: console.error,
  };
});

export const device: FakeDevice = createFakeDevice({
  storage: localStorage,
  handlers: createDeviceEventHandlers(loadContext),
  timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  isForeground: true,
  readBaseTime: () => clockPausedAt.get() ?? Date.now(),
  logError: console.error,
});
