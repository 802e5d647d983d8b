import type { DeviceLocale } from '@/domain/locale';

const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
}).resolvedOptions();
const { language, region: regionCode = null } = new Intl.Locale(locale).maximize();

/** Browsers expose no currency or measurement system, so the region stands in for the latter. */
export const BROWSER_LOCALE: DeviceLocale = {
  languageCodes: [language],
  regionCode,
  currencyCode: null,
  uses24HourClock: !hour12,
  usesMetricSystem: regionCode !== 'US',
  firstWeekday: regionCode === 'US' ? 0 : 1,
};
