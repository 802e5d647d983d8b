import { findRunningEntry } from '@/db/entries';
import { listActiveSites } from '@/db/sites';
import { SECOND_MS } from '@/domain/dates';
import { isDetectable } from '@/domain/detection/detectionEvent';
import {
  isSameRegionSet,
  MAX_REGION_COUNT,
  REFRESH_REGION_ID,
  type Region,
  selectNearestRegions,
  toRegion,
} from '@/domain/detection/regions';
import { canMonitorRegions } from '@/domain/permissions';
import type { Coordinates } from '@/domain/site';
import { withTimeout } from '@/utils/timeout';

import type { AppContext } from '../context';
import { listInsideSiteIds } from '../detection/presence';

const POSITION_TIMEOUT_MS = 5 * SECOND_MS;

async function readPosition({ location, deviceSync }: AppContext): Promise<Coordinates | null> {
  if (!deviceSync.isPositionStale) return location.getRecentPosition();
  deviceSync.isPositionStale = false;
  // A cached position may still lie in the refresh region that the phone has just left.
  return withTimeout(location.getCurrentPosition(), POSITION_TIMEOUT_MS).catch(() =>
    location.getRecentPosition(),
  );
}

async function selectRegions(context: AppContext, registeredRegions: Region[]): Promise<Region[]> {
  const sites = listActiveSites(context.db).filter(isDetectable);
  const [firstSite] = sites;
  if (!firstSite || sites.length <= MAX_REGION_COUNT) return sites.map(toRegion);

  const previousCenter = registeredRegions.find((region) => region.id === REFRESH_REGION_ID);
  const position = (await readPosition(context)) ?? previousCenter ?? firstSite;
  const runningSiteId = findRunningEntry(context.db)?.siteId;
  const requiredSiteIds = [
    ...(runningSiteId ? [runningSiteId] : []),
    ...listInsideSiteIds(context),
  ];
  return selectNearestRegions(sites, position, requiredSiteIds);
}

/** Registers the regions only when that is necessary, because each registration replays them all. */
export async function syncGeofences(context: AppContext): Promise<void> {
  const { geofencing, permissions, deviceSync } = context;
  const canMonitor = canMonitorRegions(await permissions.getStatus());
  const registeredRegions = await geofencing.listRegions();
  const regions = await selectRegions(context, registeredRegions);
  const hasChanged = !isSameRegionSet(regions, registeredRegions);

  if (!canMonitor) {
    deviceSync.isRegistrationDue = true;
    // A correct set stays, since iOS resumes it when location returns. A wrong one can only go.
    if (hasChanged && registeredRegions.length > 0) await geofencing.setRegions([]);
  } else if (hasChanged || (deviceSync.isRegistrationDue && regions.length > 0)) {
    await geofencing.setRegions(regions);
    deviceSync.isRegistrationDue = false;
  }
}
