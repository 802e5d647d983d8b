import type { Localization } from './localization';

/**
 * A failure that the user can act on. `message` is for developers, and `getUserMessage` is the text
 * to show. Declare one subclass per rule, beside the service that enforces the rule.
 */
export abstract class AppError extends Error {
  abstract getUserMessage(localization: Localization): string;
}

export function getErrorMessage(error: unknown, localization: Localization): string {
  return error instanceof AppError
    ? error.getUserMessage(localization)
    : localization.t('errors.unexpected');
}
