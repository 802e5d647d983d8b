import { listEntriesWhere, upsertEntry } from '@/db/entries';
import { upsertPlannedShift } from '@/db/plannedShifts';
import { upsertSite } from '@/db/sites';
import { SECOND_MS, type Timestamp } from '@/domain/dates';
import type { TimeEntry } from '@/domain/entry';
import type { PermissionStatus } from '@/domain/permissions';
import type { PlannedShift } from '@/domain/schedule/plannedShift';
import type { Settings } from '@/domain/settings';
import type { Coordinates, Site } from '@/domain/site';
import { commitChange } from '@/services/commitChange';
import { updateSettings } from '@/services/settings';
import { loadSampleData } from '@dev/sampleData';

import { device, loadContext, pendingDisk } from './browserApp';

/** Far outside the largest site radius around any sample site. */
const REMOTE_POSITION: Coordinates = { lat: 45.4, lng: -122.9 };

/** Longer than the window after opening the app in which an event's time counts as unknown. */
const MIN_TRAVEL_MS = 11 * SECOND_MS;

let lastForegroundAt = device.clock.now();
void loadContext().then(
  () => (lastForegroundAt = device.clock.now()),
  () => undefined, // The recovery screen reports a failed start.
);

/** Simulates leaving the app and returning to it. */
function reopenApp(): void {
  device.appState.setForeground(false);
  device.appState.setForeground(true);
  lastForegroundAt = device.clock.now();
}

async function waitUntilIdle(): Promise<void> {
  await device.deliveries.waitUntilIdle();
  await (await pendingDisk).flush();
}

async function setTime(at: Timestamp): Promise<void> {
  device.clock.setTime(at);
  device.notifications.deliverDue();
  // Screens re-read the clock on a change, as they would have during the skipped time.
  (await loadContext()).changes.emit();
}

async function moveTo(position: Coordinates): Promise<void> {
  await setTime(Math.max(device.clock.now(), lastForegroundAt + MIN_TRAVEL_MS));
  device.geofencing.moveTo(position);
  await waitUntilIdle();
}

export interface SeedData {
  sites?: Site[];
  entries?: TimeEntry[];
  plannedShifts?: PlannedShift[];
  settings?: Partial<Settings>;
}

async function seedData({
  sites = [],
  entries = [],
  plannedShifts = [],
  settings = {},
}: SeedData): Promise<void> {
  const context = await loadContext();
  commitChange(context, (db) => {
    sites.forEach((site) => upsertSite(db, site));
    entries.forEach((entry) => upsertEntry(db, entry));
    plannedShifts.forEach((shift) => upsertPlannedShift(db, shift));
  });
  await updateSettings(context, settings);
}

/** What the dev panel can do. End-to-end tests reach it as `window.previewControls`. */
export const previewControls = {
  device,
  loadContext,
  reopenApp,
  waitUntilIdle,
  setTime,
  moveTo,
  seedData,
  leaveSites: () => moveTo(REMOTE_POSITION),
  advanceClock: (durationMs: number) => setTime(device.clock.now() + durationMs),
  loadSampleData: async () => loadSampleData(await loadContext()),
  listEntries: async () => listEntriesWhere((await loadContext()).db, undefined),
  setDiskFull: async (isFull: boolean) => (await pendingDisk).isFull.set(isFull),
  /** Changes permissions as a visit to system settings does. */
  setPermissions(changes: Partial<PermissionStatus>): void {
    device.permissions.update(changes);
    reopenApp();
  },
};

declare global {
  interface Window {
    previewControls: typeof previewControls;
  }
}

window.previewControls = previewControls;
