import { resolveLanguage } from '@/domain/locale';
import { createLocalization, type Localization } from '@/locales/localization';

import type { AppContext } from './context';

// Intl formatters are slow to construct, and React needs a stable object.
const localizationsByKey = new Map<string, Localization>();

/** Returns the same object until the language setting or the phone's locale changes. */
export function getLocalization(context: AppContext): Localization {
  const device = context.getDeviceLocale();
  const language = resolveLanguage(context.settings.get().language, device);
  const key = JSON.stringify([language, device]);
  const localization = localizationsByKey.get(key) ?? createLocalization(language, device);
  localizationsByKey.set(key, localization);
  return localization;
}
