import * as ExpoLocation from 'expo-location';

import { MINUTE_MS, SECOND_MS } from '@/domain/dates';
import type { Coordinates } from '@/domain/site';
import type { Location } from '@/ports/location';
import { withTimeout } from '@/utils/timeout';

const PRECISE_FIX_TIMEOUT_MS = 20 * SECOND_MS;
/** Well below the 10-second limit of an iOS background task. */
const COARSE_FIX_TIMEOUT_MS = 4 * SECOND_MS;
const MAX_RECENT_AGE_MS = 5 * MINUTE_MS;

function toCoordinates({ coords }: ExpoLocation.LocationObject): Coordinates {
  return { lat: coords.latitude, lng: coords.longitude };
}

async function readRecentFix(): Promise<ExpoLocation.LocationObject> {
  const cachedFix = await ExpoLocation.getLastKnownPositionAsync({ maxAge: MAX_RECENT_AGE_MS });
  return (
    cachedFix ??
    ExpoLocation.getCurrentPositionAsync({
      accuracy: ExpoLocation.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
  );
}

export const location: Location = {
  async getCurrentPosition() {
    const fix = ExpoLocation.getCurrentPositionAsync({ accuracy: ExpoLocation.Accuracy.High });
    return toCoordinates(await withTimeout(fix, PRECISE_FIX_TIMEOUT_MS));
  },
  // A missing permission, a disabled provider and a timeout all mean that no position is known.
  getRecentPosition: () =>
    withTimeout(readRecentFix(), COARSE_FIX_TIMEOUT_MS).then(toCoordinates, () => null),
};
