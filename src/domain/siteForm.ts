import { z } from 'zod';

import type { RateChange } from './rates';
import {
  DEFAULT_RADIUS_M,
  MAX_NAME_LENGTH,
  MAX_RADIUS_M,
  MIN_RADIUS_M,
  type Site,
  SITE_COLORS,
  type SiteColor,
} from './site';
import {
  type Axis,
  type CoordinateErrorCode,
  formatCoordinates,
  parseCoordinateFields,
} from './siteCoordinates';
import { normalizeName } from './siteNames';

/** The limit of IEEE 802.11. */
export const MAX_SSID_LENGTH = 32;
export const MAX_SSID_COUNT = 10;

/** The messages of the schemas in this module. */
export type SiteFormErrorCode =
  | CoordinateErrorCode
  | 'nameMissing'
  | 'nameTooLong'
  | 'pinMissing'
  | 'ssidMissing'
  | 'ssidTooLong'
  | 'ssidDuplicate'
  | 'ssidLimit';

/** The fields of a site that the user edits. */
export interface SiteInput extends Omit<
  Site,
  'id' | 'rateCents' | 'pastRates' | 'createdAt' | 'deletedAt'
> {
  /** Null keeps the stored rate. */
  rateChange: RateChange | null;
}

const optionalNameSchema = z.string().overwrite(normalizeName).max(MAX_NAME_LENGTH, 'nameTooLong');

export const siteNameFormSchema = z.object({ name: optionalNameSchema.min(1, 'nameMissing') });

export const wifiSsidsSchema = z
  .array(z.string().trim().min(1, 'ssidMissing').max(MAX_SSID_LENGTH, 'ssidTooLong'))
  .max(MAX_SSID_COUNT, 'ssidLimit')
  .refine((ssids) => new Set(ssids).size === ssids.length, 'ssidDuplicate');

export function isPinEmpty(texts: Record<Axis, string>): boolean {
  return `${texts.lat}${texts.lng}`.trim() === '';
}

const pinSchema = z.object({ lat: z.string(), lng: z.string() }).transform((texts, context) => {
  const { coordinates, errors } = parseCoordinateFields(texts);
  if (coordinates) return coordinates;
  context.addIssue({ code: 'custom', message: isPinEmpty(texts) ? 'pinMissing' : errors[0]?.code });
  return z.NEVER;
});

export const siteFormSchema = siteNameFormSchema
  .extend({
    color: z.enum(SITE_COLORS),
    pin: pinSchema,
    radiusM: z.int().min(MIN_RADIUS_M).max(MAX_RADIUS_M),
    detectEnabled: z.boolean(),
    wifiSsids: wifiSsidsSchema,
    clientName: optionalNameSchema.transform((name) => name || null),
    rateChange: z.custom<RateChange | null>(),
  })
  .transform(({ pin, ...fields }): SiteInput => ({ ...fields, ...pin }));

export type SiteFormValues = z.input<typeof siteFormSchema>;

export function createSiteFormValues(color: SiteColor): SiteFormValues {
  return {
    name: '',
    color,
    pin: { lat: '', lng: '' },
    radiusM: DEFAULT_RADIUS_M,
    detectEnabled: true,
    wifiSsids: [],
    clientName: '',
    rateChange: null,
  };
}

export function toSiteFormValues(site: Site): SiteFormValues {
  return {
    name: site.name,
    color: site.color,
    pin: formatCoordinates(site),
    radiusM: site.radiusM,
    detectEnabled: site.detectEnabled,
    wifiSsids: site.wifiSsids,
    clientName: site.clientName ?? '',
    rateChange: null,
  };
}
