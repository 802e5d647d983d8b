import type { AppContext } from '../context';
import { syncShiftSurfaces } from '../surfaces/syncShiftSurfaces';

/** Makes everything outside the app match the database. Idempotent, and never rejects. */
export async function syncDeviceState(context: AppContext): Promise<void> {
  await syncShiftSurfaces(context);
}
