import type { LocationRegion } from 'expo-location';
import type {
  NotificationAction,
  NotificationChannelInput,
  NotificationHandler,
  NotificationRequestInput,
} from 'expo-notifications';
import type { Action } from 'expo-quick-actions';

export interface NativeNotification extends NotificationRequestInput {
  identifier: string;
  presentedAt?: number;
}

export interface NativeActivity {
  props: Record<string, unknown>;
  url: string;
  staleDate: Date;
}

type Listener = (payload: unknown) => unknown;

/** What native modules hold in memory, and lose when the process ends. */
export function createProcessState() {
  return {
    /** Task executors and event listeners, by task or event name. */
    listeners: new Map<string, Listener>(),
    lastNotificationResponse: null as unknown,
    notificationHandler: null as NotificationHandler | null,
    initialQuickAction: undefined as Action | undefined,
  };
}

function createSystemState() {
  return {
    process: createProcessState(),
    appState: 'background',
    timeZone: 'America/Los_Angeles',
    regionCode: 'US',
    permissions: {
      foreground: { status: 'granted', granted: true, canAskAgain: true } as Record<
        string,
        unknown
      >,
      background: { status: 'granted', granted: true, canAskAgain: true },
      notifications: { status: 'granted', granted: true, canAskAgain: true },
    },
    registeredTasks: new Map<string, { regions?: LocationRegion[] }>(),
    channels: new Map<string, NotificationChannelInput>(),
    categories: new Map<string, NotificationAction[]>(),
    scheduledNotifications: new Map<string, NativeNotification>(),
    presentedNotifications: new Map<string, NativeNotification>(),
    quickActions: [] as Action[],
    areActivitiesEnabled: true,
    activities: [] as NativeActivity[],
    widgetTimelines: [] as { date: Date; props: Record<string, unknown> }[][],
    androidWidgetTrees: null as Record<'light' | 'dark', unknown> | null,
  };
}

/** The operating system's state behind the mocked libraries. */
export const system = createSystemState();

export function resetSystem() {
  Object.assign(system, createSystemState());
}

export function addListener(name: string, listener: Listener) {
  system.process.listeners.set(name, listener);
  return { remove: () => void system.process.listeners.delete(name) };
}

export function emitEvent(name: string, payload: unknown) {
  return system.process.listeners.get(name)?.(payload);
}
