import { getDistance } from 'geolib';

import type { Coordinates } from '../site';

export interface Region extends Coordinates {
  id: string;
  radiusM: number;
}

/** The lower of the two systems' limits. */
export const MAX_REGION_COUNT = 20;
export const REFRESH_REGION_ID = 'refresh';

/** An upper bound for the error of a position from Wi-Fi or cell towers. */
const POSITION_ERROR_M = 500;

function getDistanceToEdgeM(position: Coordinates, region: Region): number {
  return getDistance(position, region) - region.radiusM;
}

/** Whether the regions are too far apart for a phone to be reported inside both. */
export function areDistant(first: Region, second: Region): boolean {
  return getDistanceToEdgeM(first, second) - first.radiusM > POSITION_ERROR_M;
}

/**
 * Returns a region that the phone must leave before it reaches any of `unmonitoredSites`. The
 * system writes regions to disk, so it is centered on a site, and `position` sets only a coarse
 * lower bound of the radius: a region that the phone is outside of would never report an exit.
 */
function createRefreshRegion(
  center: Region,
  unmonitoredSites: Region[],
  position: Coordinates,
): Region {
  const clearanceM = Math.min(...unmonitoredSites.map((site) => getDistanceToEdgeM(center, site)));
  const minRadiusM =
    (Math.ceil(getDistance(center, position) / POSITION_ERROR_M) + 1) * POSITION_ERROR_M;
  const radiusM = Math.max(clearanceM - POSITION_ERROR_M, minRadiusM);
  return { ...center, id: REFRESH_REGION_ID, radiusM };
}

/**
 * Selects the regions to monitor when `sites` exceed the limit: those of `requiredSiteIds`, in that
 * order of priority, then the nearest to `position`, then the refresh region.
 */
export function selectNearestRegions(
  sites: Region[],
  position: Coordinates,
  requiredSiteIds: string[],
): Region[] {
  const sitesByDistance = sites
    .map((site) => ({ site, distanceM: getDistanceToEdgeM(position, site) }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .map(({ site }) => site);
  const [nearestSite] = sitesByDistance;
  if (!nearestSite) return [];

  const requiredSites = requiredSiteIds.flatMap((id) => sites.filter((site) => site.id === id));
  const rankedSites = [...new Set([...requiredSites, ...sitesByDistance])];
  const siteLimit = MAX_REGION_COUNT - 1;
  return [
    ...rankedSites.slice(0, siteLimit),
    createRefreshRegion(nearestSite, rankedSites.slice(siteLimit), position),
  ];
}

export function isSameRegionSet(first: Region[], second: Region[]): boolean {
  const serializeRegions = (regions: Region[]): string =>
    regions
      .map(({ id, lat, lng, radiusM }) => [id, lat, lng, radiusM].join())
      .sort()
      .join();
  return serializeRegions(first) === serializeRegions(second);
}
