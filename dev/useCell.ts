import { useSyncExternalStore } from 'react';

import type { StateCell } from './fakes/stateCell';

export function useCell<Value>(cell: StateCell<Value>): Value {
  return useSyncExternalStore(cell.subscribe, cell.get);
}
