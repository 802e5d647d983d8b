import { listSitesWithNetworks } from '@/db/detectableSites';
import { getPresence, listPresences } from '@/db/sitePresence';
import { isInside } from '@/domain/detection/presence';
import type { Site } from '@/domain/site';

import type { AppContext } from '../context';
import { getReadingTime, recordReading } from './presence';

/** A phone's keyboard changes letter case and apostrophes in a name that is typed by hand. */
function normalizeSsid(ssid: string): string {
  return ssid.trim().toLowerCase().replace(/[‘’]/g, "'");
}

/** When several sites list `ssid`, those that the phone is known to be at explain the network. */
function listMatchingSites({ db, clock }: AppContext, ssid: string): Site[] {
  const sites = listSitesWithNetworks(db).filter((site) =>
    site.wifiSsids.map(normalizeSsid).includes(normalizeSsid(ssid)),
  );
  const insideSites = sites.filter((site) => isInside(getPresence(db, site.id), clock.now()));
  const joinedSites = sites.filter((site) => getPresence(db, site.id).wifiJoinedAt !== null);
  return [insideSites, joinedSites].find((matches) => matches.length > 0) ?? sites;
}

/** Compares the connected network with the sites' lists. Only a live change has a known time. */
export async function checkWifi(
  context: AppContext,
  { isLiveChange }: { isLiveChange: boolean },
): Promise<void> {
  const ssid = await context.network.getWifiSsid();
  const now = context.clock.now();
  const time = isLiveChange ? getReadingTime(context, now) : { at: now, isTimeKnown: false };
  const matchingSites = ssid === null ? [] : listMatchingSites(context, ssid);

  for (const { siteId, wifiJoinedAt } of listPresences(context.db)) {
    if (wifiJoinedAt === null || matchingSites.some(({ id }) => id === siteId)) continue;
    recordReading(context, siteId, 'offWifi', time);
  }
  for (const site of matchingSites) recordReading(context, site.id, 'onWifi', time);
}
