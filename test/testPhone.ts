import './nativeModules/mockLibraries';

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Action } from 'expo-quick-actions';
import { AppRegistry, AppState, Platform } from 'react-native';
import initSqlJs from 'sql.js';

import { defineBackgroundTasks } from '@/adapters/backgroundTasks';
import { createStoreBilling } from '@/adapters/billing/storeBilling';
import { openDatabase } from '@/adapters/database';
import { GEOFENCING_TASK_NAME } from '@/adapters/geofencing';
import { NOTIFICATION_TASK_NAME } from '@/adapters/notificationEvents';
import { createPhoneDependencies } from '@/adapters/phoneDependencies';
import { listEntriesWhere } from '@/db/entries';
import { upsertSite } from '@/db/sites';
import type { Site } from '@/domain/site';
import { commitChange } from '@/services/commitChange';
import type { AppContext, LoadAppContext } from '@/services/context';
import { createDeviceEventHandlers } from '@/services/device/deviceEventHandlers';
import { startBreak } from '@/services/shifts/breaks';
import { createContextLoader } from '@/services/startup';
import { createFakeBilling } from '@dev/fakes/billing';
import { createFakeDisk } from '@dev/fakes/disk';
import { createMemoryStorage } from '@dev/fakes/stateCell';

import { buildSite, parseTime } from './builders';
import { presentDueNotifications, serializeNotification } from './nativeModules/notifications';
import {
  addListener,
  createProcessState,
  emitEvent,
  resetSystem,
  system,
} from './nativeModules/system';

export { system };
export const PLATFORMS = ['ios', 'android'] as const;
export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

/** `eventType` and `state`, as both of expo-location's geofencing task consumers number them. */
const REGION_EVENT_CODES = { enter: [1, 1], exit: [2, 2], unknown: [2, 0] };

function runTask(taskName: string, data: unknown) {
  if (!system.registeredTasks.has(taskName)) throw new Error(`Task ${taskName} is not registered`);
  return emitEvent(taskName, { data, error: null, executionInfo: { eventId: '1', taskName } });
}

export function findNotification(title: string) {
  return [...system.presentedNotifications.values()].find(({ content }) => content.title === title);
}

function mockReactNative(platform: (typeof PLATFORMS)[number]) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => addListener('appStateDidChange', listener as never));
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => void addListener(name, getTask()));
}

/** The real adapters and services on SQLite and mocked native libraries, open at 6:00. */
export async function createTestPhone(platform: (typeof PLATFORMS)[number]) {
  resetSystem();
  mockReactNative(platform);
  await AsyncStorage.clear();
  const disk = createFakeDisk(new (await initSqlJs()).Database(), createMemoryStorage());
  jest.useFakeTimers({ now: parseTime('6:00') });
  const loggedErrors: unknown[] = [];
  jest.spyOn(console, 'error').mockImplementation((...args) => loggedErrors.push(args));
  const billing = createFakeBilling(createMemoryStorage(), {
    clock: { now: () => Date.now(), getUtcOffsetMinutes: () => 0 },
    network: { isOnline: async () => true },
  });
  jest.mocked(openDatabase).mockReturnValue(disk.db);
  jest.mocked(createStoreBilling).mockReturnValue(billing);
  let loadContext: LoadAppContext | null = null;

  /** Runs what index.ts runs, without React. Does nothing if the process is running. */
  function startProcess() {
    if (loadContext) return;
    Object.assign(AppState, { currentState: system.appState });
    loadContext = createContextLoader(createPhoneDependencies);
    defineBackgroundTasks(createDeviceEventHandlers(loadContext));
  }

  const phone = {
    disk,
    loggedErrors,
    context: null as unknown as AppContext,
    listEntries: () => listEntriesWhere(disk.db, undefined),
    setTime(time: string) {
      jest.setSystemTime(parseTime(time));
      presentDueNotifications();
    },
    /** The mocks use no timers, so all pending work finishes before the next macrotask. */
    async waitUntilIdle() {
      phone.context = await loadContext!();
      await jest.advanceTimersByTimeAsync(0);
    },
    async addSite(overrides?: Partial<Site>) {
      const site = buildSite(overrides);
      commitChange(phone.context, (db) => upsertSite(db, site));
      await phone.waitUntilIdle();
      return site;
    },
    /** Subscribes to Pro first, because breaks require it. */
    async startBreak() {
      billing.activateSubscription();
      await phone.waitUntilIdle();
      startBreak(phone.context);
      await phone.waitUntilIdle();
    },
    async setAppState(state: 'active' | 'inactive' | 'background' | 'killed') {
      system.appState = state === 'killed' ? 'background' : state;
      emitEvent('appStateDidChange', system.appState);
      startProcess();
      await phone.waitUntilIdle();
      if (state !== 'killed') return;
      system.process = createProcessState();
      loadContext = null;
    },
    /** Resolves when the task ends, which is when the system may suspend the process. */
    async deliverRegionEvent(site: Site, kind: keyof typeof REGION_EVENT_CODES) {
      const [eventType, state] = REGION_EVENT_CODES[kind];
      const regions = system.registeredTasks.get(GEOFENCING_TASK_NAME)?.regions;
      const region = regions?.find(({ identifier }) => identifier === site.id);
      startProcess();
      await runTask(GEOFENCING_TASK_NAME, { eventType, region: { ...region, state } });
    },
    /** Delivers the tap through every path that the library uses in the current app state. */
    async tapNotification(title: string, buttonTitle?: string) {
      const notification = findNotification(title);
      if (!notification) throw new Error(`No presented notification has the title "${title}"`);
      const actions = system.categories.get(notification.content.categoryIdentifier ?? '');
      const action = actions?.find((item) => item.buttonTitle === buttonTitle);
      if (buttonTitle && !action) throw new Error(`"${title}" has no button "${buttonTitle}"`);
      const response = {
        actionIdentifier: action?.identifier ?? 'expo.modules.notifications.actions.DEFAULT',
        notification: serializeNotification(notification),
      };
      system.process.lastNotificationResponse = response;
      emitEvent('onDidReceiveNotificationResponse', response);
      if (action?.options?.opensAppToForeground ?? true) return phone.setAppState('active');
      if (system.appState === 'active') return phone.waitUntilIdle();
      if (platform === 'ios') return;
      startProcess();
      await runTask(NOTIFICATION_TASK_NAME, response);
    },
    /** An action that starts the process arrives both as `initial` and as an event. */
    async tapQuickAction(action: Action) {
      if (!loadContext) system.process.initialQuickAction = action;
      const pendingActivation = phone.setAppState('active');
      emitEvent('onQuickAction', action);
      await pendingActivation;
    },
    async runHeadlessTask(name: string, data: unknown) {
      startProcess();
      await emitEvent(name, data);
    },
  };
  await phone.setAppState('active');
  return phone;
}
