import { randomUUID } from 'node:crypto';

import initSqlJs from 'sql.js';

import { listEntriesWhere, upsertEntry } from '@/db/entries';
import { upsertSite } from '@/db/sites';
import type { TimeEntry } from '@/domain/entry';
import type { PermissionStatus } from '@/domain/permissions';
import type { Settings } from '@/domain/settings';
import type { Site } from '@/domain/site';
import type { AppDependencies } from '@/ports/dependencies';
import type { DeviceEventHandlers } from '@/ports/deviceEvents';
import { commitChange } from '@/services/commitChange';
import type { AppContext } from '@/services/context';
import { createDeviceEventHandlers } from '@/services/device/deviceEventHandlers';
import { updateSettings } from '@/services/settings';
import { createContextLoader } from '@/services/startup';
import { createFakeDevice, type FakeDevice } from '@dev/fakes/device';
import { createFakeDisk, type FakeDisk } from '@dev/fakes/disk';
import { GRANTED_PERMISSIONS } from '@dev/fakes/permissions';
import { createMemoryStorage } from '@dev/fakes/stateCell';

import { buildSite, parseTime, TEST_TIME_ZONE, US_LOCALE } from './builders';

export interface TestAppOptions {
  /** In the format of `parseTime`. The clock is frozen until a test sets it. */
  time?: string;
  /** Overrides of GRANTED_PERMISSIONS. */
  permissions?: Partial<PermissionStatus>;
  settings?: Partial<Settings>;
  /** By default the process starts in the background. */
  isForeground?: boolean;
  /** Replaces ports of the fake device, on every start of the process. */
  overrideDependencies?(device: FakeDevice): Partial<AppDependencies>;
}

interface AppProcess {
  context: AppContext;
  device: FakeDevice;
  handlers: DeviceEventHandlers;
}

/** The app's services on real SQLite and a fake device, without React. */
export interface TestApp extends AppProcess {
  disk: FakeDisk;
  loggedErrors: { message: string; error: unknown }[];
  setTime(time: string): void;
  addSite(overrides?: Partial<Site>): Site;
  /** Stores `entries` without validation. */
  addEntries(...entries: TimeEntry[]): void;
  listEntries(): TimeEntry[];
  /** Resolves when all device events and background tasks have been processed. */
  waitUntilIdle(): Promise<void>;
  /** Starts a new process on the same data. Replaces `context`, `device` and `handlers`. */
  restart(options?: { isForeground?: boolean }): Promise<void>;
  /** Frees the database's memory. Only code that creates hundreds of apps needs it. */
  close(): void;
}

export async function createTestApp(options: TestAppOptions = {}): Promise<TestApp> {
  const storage = createMemoryStorage();
  const sqlite = new (await initSqlJs()).Database();
  const disk = createFakeDisk(sqlite, storage);
  const baseTime = parseTime(options.time ?? '6:00');
  const loggedErrors: TestApp['loggedErrors'] = [];

  function logError(message: string, error: unknown): void {
    loggedErrors.push({ message, error });
  }

  async function startProcess(
    isForeground: boolean,
    permissions?: PermissionStatus,
  ): Promise<AppProcess> {
    const loadContext = createContextLoader(async () => ({
      ...device,
      db: disk.db,
      storage: disk.storage,
      createId: randomUUID,
      getDeviceLocale: () => US_LOCALE,
      logError,
      ...options.overrideDependencies?.(device),
    }));
    const handlers = createDeviceEventHandlers(loadContext);
    const device: FakeDevice = createFakeDevice({
      storage,
      handlers,
      isForeground,
      logError,
      timeZone: TEST_TIME_ZONE,
      readBaseTime: () => baseTime,
    });
    if (permissions) device.permissions.status.set(permissions);
    return { context: await loadContext(), device, handlers };
  }

  const permissions = { ...GRANTED_PERMISSIONS, ...options.permissions };
  const app: TestApp = {
    ...(await startProcess(options.isForeground ?? false, permissions)),
    disk,
    loggedErrors,
    setTime(time) {
      app.device.clock.setTime(parseTime(time));
      app.device.notifications.deliverDue();
    },
    addSite(overrides) {
      const site = buildSite(overrides);
      commitChange(app.context, (db) => upsertSite(db, site));
      return site;
    },
    addEntries(...entries) {
      commitChange(app.context, (db) => entries.forEach((entry) => upsertEntry(db, entry)));
    },
    listEntries: () => listEntriesWhere(disk.db, undefined),
    async waitUntilIdle() {
      // A task can trigger a device event and an event can trigger a task.
      const queues = [app.context.tasks, app.device.deliveries];
      while (!queues.every((queue) => queue.isIdle())) {
        await Promise.all(queues.map((queue) => queue.waitUntilIdle()));
      }
    },
    async restart({ isForeground = false } = {}) {
      await app.waitUntilIdle();
      Object.assign(app, await startProcess(isForeground));
      await app.waitUntilIdle();
    },
    close: () => sqlite.close(),
  };
  if (options.settings) await updateSettings(app.context, options.settings);
  await app.waitUntilIdle();
  return app;
}
