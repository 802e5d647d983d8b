import type { Timestamp } from './dates';
import type { PastRates } from './settings';

export const SITE_COLORS = [
  '#3B82F6',
  '#F59E0B',
  '#10B981',
  '#A855F7',
  '#EC4899',
  '#06B6D4',
  '#F97316',
  '#64748B',
] as const;
export type SiteColor = (typeof SITE_COLORS)[number];

export const MAX_NAME_LENGTH = 60;
export const MIN_RADIUS_M = 50;
/** Below this radius, ordinary positioning error causes missed and false events. */
export const MIN_RELIABLE_RADIUS_M = 100;
export const DEFAULT_RADIUS_M = 150;
export const MAX_RADIUS_M = 1000;

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Site extends Coordinates {
  id: string;
  name: string;
  color: SiteColor;
  radiusM: number;
  detectEnabled: boolean;
  wifiSsids: string[];
  clientName: string | null;
  /** Overrides the default hourly rate. */
  rateCents: number | null;
  pastRates: PastRates;
  /** A deleted site keeps its row, so that past entries keep their name, client and rate. */
  deletedAt: Timestamp | null;
  createdAt: Timestamp;
}

export type WithSite<Item> = Item & { site: Site | null };

export type DetectionStatus = 'active' | 'noPermission' | 'off';

export function getDetectionStatus(site: Site, hasPermissions: boolean): DetectionStatus {
  if (!site.detectEnabled) return 'off';
  return hasPermissions ? 'active' : 'noPermission';
}

/** Returns the first of the colors that `sites` use least. */
export function chooseSiteColor(sites: Site[]): SiteColor {
  const countUses = (color: SiteColor): number =>
    sites.filter((site) => site.color === color).length;
  return SITE_COLORS.reduce((best, color) => (countUses(color) < countUses(best) ? color : best));
}
