import { z } from 'zod';

import { countDays } from './dates';
import { type DeviceLocale, LANGUAGES } from './locale';
import { MAX_CUSTOM_PERIOD_DAYS, type PayPeriodRule, PERIOD_TYPES } from './payPeriod';
import { ROUNDING_INCREMENTS, ROUNDING_MODES } from './rounding';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;

export const MAX_RATE_CENTS = 1_000_000_000;
export const MAX_OT_MULTIPLIER = 10;
export const MAX_BUSINESS_NAME_LENGTH = 80;
export const MAX_BUSINESS_CONTACT_LENGTH = 400;
/** Keeps the stored settings under the 2 MB that Android can read from one AsyncStorage row. */
export const MAX_LOGO_URI_LENGTH = 1_400_000;

export const rateCentsSchema = z.int().positive().max(MAX_RATE_CENTS);

/** Oldest first. Each rate applied until the day before `replacedOn`. */
export const pastRatesSchema = z
  .array(z.object({ rateCents: rateCentsSchema.nullable(), replacedOn: z.iso.date() }))
  .refine(
    (rates) => rates.every((rate, index) => rate.replacedOn > (rates[index - 1]?.replacedOn ?? '')),
    'replacedOn must increase with each past rate',
  );

export type PastRates = z.infer<typeof pastRatesSchema>;

/** The dates are kept under another `periodType`, and apply again when it returns to `custom`. */
function hasValidCustomPeriod({ periodType, periodStart, periodEnd }: PayPeriodRule): boolean {
  if (!periodStart || !periodEnd) return periodType !== 'custom';
  const dayCount = countDays({ start: periodStart, end: periodEnd });
  return dayCount >= 1 && dayCount <= MAX_CUSTOM_PERIOD_DAYS;
}

export const settingsSchema = z
  .object({
    roundingMinutes: z.literal(ROUNDING_INCREMENTS),
    roundingMode: z.enum(ROUNDING_MODES),
    periodType: z.enum(PERIOD_TYPES),
    periodAnchor: z.iso.date(),
    periodStart: z.iso.date().nullable(),
    periodEnd: z.iso.date().nullable(),
    dailyOtHours: z.number().positive().max(24).nullable(),
    weeklyOtHours: z.number().positive().max(168).nullable(),
    otMultiplier: z.number().min(1).max(MAX_OT_MULTIPLIER),
    /** 0 for Sunday to 6 for Saturday. Null derives the day from the pay period. */
    workweekStartDay: z.int().min(0).max(6).nullable(),
    defaultRateCents: rateCentsSchema.nullable(),
    pastDefaultRates: pastRatesSchema,
    currency: z.string().regex(/^[A-Z]{3}$/),
    businessName: z.string().max(MAX_BUSINESS_NAME_LENGTH).nullable(),
    businessContact: z.string().max(MAX_BUSINESS_CONTACT_LENGTH).nullable(),
    /** A data URI, because iOS cannot print local files and a backup has to contain the image. */
    logoUri: z
      .string()
      .max(MAX_LOGO_URI_LENGTH)
      .regex(/^data:image\/(png|jpeg);base64,[A-Za-z0-9+/=]+$/)
      .nullable(),
    appearance: z.enum(APPEARANCES),
    language: z.enum(LANGUAGE_PREFERENCES),
  })
  .refine(hasValidCustomPeriod, {
    path: ['periodEnd'],
    error: `A custom period must span 1 to ${MAX_CUSTOM_PERIOD_DAYS} days`,
  });

export type Settings = z.infer<typeof settingsSchema>;

export function createDefaultSettings(device: DeviceLocale): Settings {
  return {
    roundingMinutes: 0,
    roundingMode: 'nearest',
    periodType: 'weekly',
    // A Monday and the first of a month, so that it suits every period type.
    periodAnchor: '2024-01-01',
    periodStart: null,
    periodEnd: null,
    dailyOtHours: null,
    weeklyOtHours: null,
    otMultiplier: 1.5,
    workweekStartDay: null,
    defaultRateCents: null,
    pastDefaultRates: [],
    currency: device.currencyCode ?? 'USD',
    businessName: null,
    businessContact: null,
    logoUri: null,
    appearance: 'system',
    language: 'system',
  };
}
