import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { DeviceLocale } from '@/domain/locale';

export function readDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ regionCode, currencyCode, measurementSystem }] = locales;
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
    // Some Android vendors report their own region names, which would make Intl throw.
    regionCode: regionCode !== null && /^([a-z]{2}|\d{3})$/i.test(regionCode) ? regionCode : null,
    currencyCode,
    uses24HourClock: uses24hourClock ?? false,
    usesMetricSystem: measurementSystem !== 'us',
    firstWeekday: (firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
  };
}
