import { brandingFormSchema } from '@/domain/documents/branding';
import { AppError } from '@/locales/errorMessage';
import type { Localization } from '@/locales/localization';

import type { AppContext } from '../context';

export class InvalidLogoError extends AppError {
  constructor(cause: unknown) {
    super(`The picked image is unreadable or too large: ${String(cause)}`, { cause });
  }

  getUserMessage({ t }: Localization): string {
    return t('branding.invalidLogo');
  }
}

/**
 * Returns the picked image as a data URI, or null when the user cancels.
 *
 * @throws InvalidLogoError
 */
export async function pickLogo({ filePicker }: AppContext): Promise<string | null> {
  try {
    const image = await filePicker.pickImage();
    const logoUri = image && `data:${image.mimeType};base64,${image.base64}`;
    return brandingFormSchema.shape.logoUri.parse(logoUri);
  } catch (error) {
    throw new InvalidLogoError(error);
  }
}
