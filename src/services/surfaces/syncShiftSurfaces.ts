import { SECOND_MS } from '@/domain/dates';
import type { ShiftSnapshot } from '@/ports/shiftSurfaces';
import { withTimeout } from '@/utils/timeout';

import { runBackgroundTask } from '../backgroundTask';
import type { AppContext } from '../context';
import { getShiftSnapshot } from './shiftSnapshot';

/** Keeps an `update` that never settles from blocking a background task or later updates. */
export const SURFACE_TIMEOUT_MS = 3 * SECOND_MS;

/** Passes one snapshot to every surface. Each has its own queue, so none can delay another. */
export async function syncShiftSurfaces(context: AppContext): Promise<void> {
  let snapshot: ShiftSnapshot | undefined;
  await Promise.all(
    context.shiftSurfaces.map((surface) =>
      runBackgroundTask(context, surface.name, () => {
        snapshot ??= getShiftSnapshot(context);
        return withTimeout(surface.update(snapshot), SURFACE_TIMEOUT_MS);
      }),
    ),
  );
}
