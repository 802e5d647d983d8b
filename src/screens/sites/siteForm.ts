import type { UseFormReturn } from 'react-hook-form';

import { MAX_NAME_LENGTH } from '@/domain/site';
import {
  MAX_SSID_COUNT,
  MAX_SSID_LENGTH,
  type SiteFormErrorCode,
  type SiteFormValues,
  type SiteInput,
} from '@/domain/siteForm';
import { useLocalization } from '@/locales/LocalizationContext';

/** The props of each part of the Site Editor. */
export interface SiteFormProps {
  form: UseFormReturn<SiteFormValues, unknown, SiteInput>;
}

const LIMITS = {
  maxNameLength: MAX_NAME_LENGTH,
  maxSsidLength: MAX_SSID_LENGTH,
  maxSsidCount: MAX_SSID_COUNT,
};

/** Returns a function that translates a message of the site schemas, which zod types as a string. */
export function useFormatSiteError(): (message: string) => string {
  const { t } = useLocalization();
  return (message) => t(`sites.errors.${message as SiteFormErrorCode}`, LIMITS);
}
