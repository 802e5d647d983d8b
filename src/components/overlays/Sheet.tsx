import type { ReactElement } from 'react';

import { ConfirmOutlet } from './ConfirmOutlet';
import { SheetModal, type SheetProps } from './SheetModal';

/**
 * A bottom sheet. Keep it mounted and toggle `visible`. To stack a second sheet on it, render that
 * sheet among its children. A sibling sheet may be opened in the update that closes this one.
 */
export function Sheet({ children, ...sheetProps }: SheetProps): ReactElement {
  return (
    <SheetModal {...sheetProps}>
      {children}
      <ConfirmOutlet />
    </SheetModal>
  );
}
