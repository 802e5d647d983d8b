import { createContext, type ReactElement, useContext } from 'react';

import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';
import { type OutletRegistry, useIsActiveOutlet } from './outlets';

export const ConfirmStateContext = createContext<{
  registry: OutletRegistry;
  sheetProps: ConfirmSheetProps | null;
} | null>(null);

export function ConfirmOutlet(): ReactElement | null {
  const state = useContext(ConfirmStateContext);
  const isActive = useIsActiveOutlet(state?.registry);
  return isActive && state?.sheetProps ? <ConfirmSheet {...state.sheetProps} /> : null;
}
