import type { DeviceLocale, Language } from '@/domain/locale';

import { createFormatters, type Formatters } from './formatters';
import { createTranslate, type Translate } from './translate';

/** Everything that turns values into text. Screens and background tasks use the same object. */
export interface Localization extends Formatters {
  language: Language;
  device: DeviceLocale;
  t: Translate;
}

/** Words follow `language`; the order of dates, the clock and the units follow the phone. */
export function createLocalization(language: Language, device: DeviceLocale): Localization {
  const localeTag = device.regionCode ? `${language}-${device.regionCode}` : language;
  const t = createTranslate(language);
  return { language, device, t, ...createFormatters(localeTag, device, t) };
}
