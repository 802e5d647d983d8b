import type { ShiftSnapshot, ShiftSurface } from '@/ports/shiftSurfaces';

import { createMemoryCell, type StateCell } from './stateCell';

export interface FakeShiftSurface extends ShiftSurface {
  snapshot: StateCell<ShiftSnapshot | null>;
}

export function createFakeShiftSurface(): FakeShiftSurface {
  const snapshot = createMemoryCell<ShiftSnapshot | null>(null);
  return { name: 'fakeSurface', snapshot, update: async (value) => snapshot.set(value) };
}
