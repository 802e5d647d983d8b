import type { Localization } from '@/locales/localization';
import { getLocalization } from '@/services/localization';

import { useLocalQuery } from './localData';

/** The source of LocalizationContext. Screens call `useLocalization`. */
export function useCurrentLocalization(): Localization {
  return useLocalQuery(['localization'], getLocalization);
}
