import { z } from 'zod';

import {
  MAX_BUSINESS_CONTACT_LENGTH,
  MAX_BUSINESS_NAME_LENGTH,
  type Settings,
  settingsSchema,
} from '../settings';

export type Branding = Pick<Settings, 'businessName' | 'businessContact' | 'logoUri'>;

function createOptionalTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return z
    .string()
    .trim()
    .max(maxLength)
    .transform((text) => text || null);
}

export const brandingFormSchema = z.object({
  businessName: createOptionalTextSchema(MAX_BUSINESS_NAME_LENGTH),
  businessContact: createOptionalTextSchema(MAX_BUSINESS_CONTACT_LENGTH),
  logoUri: settingsSchema.shape.logoUri,
});

export type BrandingFormValues = z.input<typeof brandingFormSchema>;

export function toBrandingFormValues(branding: Branding): BrandingFormValues {
  return {
    businessName: branding.businessName ?? '',
    businessContact: branding.businessContact ?? '',
    logoUri: branding.logoUri,
  };
}
