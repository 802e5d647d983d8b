import { findLocationProblem, type LocationProblem } from '@/domain/permissions';
import type { Coordinates } from '@/domain/site';
import { AppError } from '@/locales/errorMessage';
import type { Localization } from '@/locales/localization';

import type { AppContext } from '../context';
import { requestPermissions } from './requests';

export class LocationAccessError extends AppError {
  constructor(readonly problem: LocationProblem) {
    super(`Precise foreground location is unavailable: ${problem}`);
  }

  getUserMessage({ t }: Localization): string {
    return t(`permissions.readingErrors.${this.problem}`);
  }
}

export class PositionUnavailableError extends AppError {
  constructor(cause: unknown) {
    super(`No position fix: ${String(cause)}`, { cause });
  }

  getUserMessage({ t }: Localization): string {
    return t('permissions.readingErrors.noPosition');
  }
}

export class SsidUnavailableError extends AppError {
  constructor() {
    super('No Wi-Fi network is connected, or its SSID is unreadable');
  }

  getUserMessage({ t }: Localization): string {
    return t('permissions.readingErrors.noNetwork');
  }
}

async function requirePreciseLocation(context: AppContext): Promise<void> {
  // With the service off, iOS reports the app's permission as denied and shows no dialog for it.
  const { isLocationServiceOn } = await context.permissions.getStatus();
  if (!isLocationServiceOn) throw new LocationAccessError('locationOff');
  const problem = findLocationProblem(await requestPermissions(context, ['foregroundLocation']));
  if (problem) throw new LocationAccessError(problem);
}

/**
 * Reads the position for a site's pin, requesting foreground location if necessary. An approximate
 * position is refused, because it can be kilometers away from the site.
 *
 * @throws LocationAccessError or PositionUnavailableError
 */
export async function readCurrentPosition(context: AppContext): Promise<Coordinates> {
  await requirePreciseLocation(context);
  return context.location.getCurrentPosition().catch((error: unknown) => {
    throw new PositionUnavailableError(error);
  });
}

/**
 * Reads the connected network's SSID, which both systems reveal only with precise location.
 *
 * @throws LocationAccessError or SsidUnavailableError
 */
export async function readCurrentSsid(context: AppContext): Promise<string> {
  await requirePreciseLocation(context);
  const ssid = await context.network.getWifiSsid();
  if (!ssid) throw new SsidUnavailableError();
  return ssid;
}
