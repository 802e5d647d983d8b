import { getSiteRegionsChecksum, listSiteRegions } from '@/db/detectableSites';
import { findRunningEntry } from '@/db/entries';
import { SECOND_MS } from '@/domain/dates';
import {
  isSameRegionSet,
  MAX_REGION_COUNT,
  REFRESH_REGION_ID,
  type Region,
  selectNearestRegions,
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

/** The sites whose exit must not be missed, however far away the phone seems to be. */
function listRequiredSiteIds(context: AppContext): string[] {
  const runningSiteId = findRunningEntry(context.db)?.siteId;
  return [...(runningSiteId ? [runningSiteId] : []), ...listInsideSiteIds(context)];
}

/** Whether a selection from more sites than the limit has become wrong without a site changing. */
function isSelectionStale(context: AppContext, registeredRegions: Region[]): boolean {
  const regionIds = registeredRegions.map((region) => region.id);
  if (!regionIds.includes(REFRESH_REGION_ID)) return false;
  return (
    context.deviceSync.isPositionStale ||
    listRequiredSiteIds(context).some((siteId) => !regionIds.includes(siteId))
  );
}

async function selectRegions(context: AppContext, registeredRegions: Region[]): Promise<Region[]> {
  const sites = listSiteRegions(context.db);
  const [firstSite] = sites;
  if (!firstSite || sites.length <= MAX_REGION_COUNT) return sites;

  const previousCenter = registeredRegions.find((region) => region.id === REFRESH_REGION_ID);
  const position = (await readPosition(context)) ?? previousCenter ?? firstSite;
  return selectNearestRegions(sites, position, listRequiredSiteIds(context));
}

/** Registers the regions only when necessary, because each registration replays them all. */
export async function syncGeofences(context: AppContext): Promise<void> {
  const { db, clock, geofencing, permissions, deviceSync } = context;
  const canMonitor = canMonitorRegions(await permissions.getStatus());
  if (!canMonitor) deviceSync.isRegistrationDue = true;
  const mustRegister = canMonitor && deviceSync.isRegistrationDue;
  const registeredRegions = await geofencing.listRegions();
  const sitesChecksum = getSiteRegionsChecksum(db);
  const haveSitesChanged = sitesChecksum !== deviceSync.sitesChecksum;
  if (!mustRegister && !haveSitesChanged && !isSelectionStale(context, registeredRegions)) return;

  const regions = await selectRegions(context, registeredRegions);
  const hasSetChanged = !isSameRegionSet(regions, registeredRegions);
  if (canMonitor) {
    if (mustRegister) deviceSync.resumedAt = clock.now();
    if (hasSetChanged || (mustRegister && regions.length > 0)) await geofencing.setRegions(regions);
    if (mustRegister) deviceSync.isRegistrationDue = false;
  } else if (hasSetChanged && registeredRegions.length > 0) {
    // A correct set stays, since iOS resumes it when location returns. A wrong one can only go.
    await geofencing.setRegions([]);
  }
  deviceSync.sitesChecksum = sitesChecksum;
}
