import { SECOND_MS } from '@/domain/dates';
import type { ShiftSnapshot } from '@/ports/shiftSurfaces';
import { withTimeout } from '@/utils/timeout';

import { runBackgroundTask } from '../backgroundTask';
import type { AppContext } from '../context';
import { getShiftSnapshot } from './shiftSnapshot';

/** Keeps a surface that never answers from holding a background task or its own later updates. */
export const SURFACE_TIMEOUT_MS = 3 * SECOND_MS;

/** Gives one snapshot to every surface. Each has its own queue, so none can delay another. */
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
