export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The phone's language and region settings. */
export interface DeviceLocale {
  /** ISO 639 codes in the user's order of preference. */
  languageCodes: string[];
  regionCode: string | null;
  currencyCode: string | null;
  uses24HourClock: boolean;
  usesMetricSystem: boolean;
  /** 0 for Sunday to 6 for Saturday. */
  firstWeekday: number;
}

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export function resolveLanguage(
  preference: Language | 'system',
  device: Pick<DeviceLocale, 'languageCodes'>,
): Language {
  return preference === 'system' ? (device.languageCodes.find(isLanguage) ?? 'en') : preference;
}
