import type { ReactElement } from 'react';
import { type AccessibilityRole, Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { type SheetContentProps, SheetPanel } from './SheetPanel';
import { usePresentationRetry } from './usePresentationRetry';
import { ParentSheetContext, useSheetPresentation } from './useSheetPresentation';

export interface SheetProps extends SheetContentProps {
  visible: boolean;
  /** Called once the sheet has left the screen. Navigate or open a system dialog from here. */
  onClosed?: () => void;
}

/** A sheet without a confirmation outlet. The confirmation itself is built on it. */
export function SheetModal({ visible, onClosed, ...contentProps }: SheetProps): ReactElement {
  const { isOpen, isPresented, contextValue, finishDismissal } = useSheetPresentation(
    visible,
    onClosed,
  );
  const { retryCount, cancelRetry } = usePresentationRetry(isPresented);
  return (
    <Modal
      key={retryCount}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      // react-native-web clears `role` on a Modal beneath another, leaving `aria-modal` invalid.
      accessibilityRole={'dialog' as AccessibilityRole}
      aria-label={contentProps.title}
      visible={isPresented}
      onRequestClose={() => contentProps.onClose()}
      onShow={cancelRetry}
      onDismiss={finishDismissal}
    >
      <ParentSheetContext value={contextValue}>
        {/* On Android a Modal is a separate window, outside the app's gesture root. */}
        <GestureHandlerRootView>
          <SheetPanel {...contentProps} isOpen={isOpen} />
        </GestureHandlerRootView>
      </ParentSheetContext>
    </Modal>
  );
}
