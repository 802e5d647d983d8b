import type { DeviceLocale, Language } from '@/domain/locale';

import { createFormatters, type Formatters } from './formatters';
import { createTranslate, type Translate } from './translate';

/** The translator and the formatters. Screens and background tasks use the same object. */
export interface Localization extends Formatters {
  language: Language;
  device: DeviceLocale;
  t: Translate;
}

/** `language` selects the messages; `device` selects the date format, hour cycle and units. */
export function createLocalization(language: Language, device: DeviceLocale): Localization {
  const localeTag = device.regionCode ? `${language}-${device.regionCode}` : language;
  const t = createTranslate(language);
  return { language, device, t, ...createFormatters(localeTag, device, t) };
}
