import AsyncStorage from '@react-native-async-storage/async-storage';
import { createLiveActivity, type LiveActivity } from 'expo-widgets';

import { HOUR_MS, MINUTE_MS, type Timestamp } from '@/domain/dates';
import type { AppState } from '@/ports/appState';
import { type ShiftSurface, TODAY_URL } from '@/ports/shiftSurfaces';

import { type LiveActivityProps, toActivityProps } from './iosLayoutProps';
import { LiveActivityLayout } from './LiveActivityLayout';

const ACTIVITY_NAME = 'ShiftActivity';
const STORAGE_KEY = 'liveActivityStartedAt.v1';
/** iOS ends an activity after 8 hours. It is marked stale just before, which hides its timer. */
const STALE_AFTER_MS = 8 * HOUR_MS - 2 * MINUTE_MS;
/** An older activity is replaced while the app is open, which restarts the 8 hours. */
const RENEW_AFTER_MS = HOUR_MS;
const DISABLED_ERROR_CODE = 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED';

async function endActivities(activities: LiveActivity<LiveActivityProps>[]): Promise<void> {
  await Promise.all(activities.map((activity) => activity.end('immediate')));
}

/** The user can disable Live Activities in Settings, so this error is expected. */
function isDisabledError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === DISABLED_ERROR_CODE;
}

export function createShiftActivity(appState: AppState): ShiftSurface {
  const factory = createLiveActivity<LiveActivityProps>(ACTIVITY_NAME, LiveActivityLayout);

  async function startActivity(props: LiveActivityProps, now: Timestamp): Promise<void> {
    try {
      factory.start(props, TODAY_URL, new Date(now + STALE_AFTER_MS));
    } catch (error) {
      if (isDisabledError(error)) return;
      throw error;
    }
    await AsyncStorage.setItem(STORAGE_KEY, String(now));
  }

  return {
    name: 'liveActivity',
    async update(snapshot) {
      const props = toActivityProps(snapshot);
      const activities = factory.getInstances();
      if (props === null) return endActivities(activities);

      const now = snapshot.current.validFrom;
      const startedAt = Number(await AsyncStorage.getItem(STORAGE_KEY));
      const needsStart = activities.length === 0 || now - startedAt >= RENEW_AFTER_MS;
      // iOS starts an activity only in the foreground. Updating and ending work in the background.
      if (needsStart && appState.isForeground()) {
        await Promise.all([startActivity(props, now), endActivities(activities)]);
      } else {
        const staleDate = new Date(startedAt + STALE_AFTER_MS);
        await Promise.all(activities.map((activity) => activity.update(props, staleDate)));
      }
    },
  };
}
