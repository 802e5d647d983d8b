import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { Keyboard, Platform } from 'react-native';

import { TRANSITION_MS } from '@/theme';

import { enqueueSheet, registerClosingSheet } from './sheetQueue';

/**
 * Ends a dismissal for which Modal sends no `onDismiss` event, as on Android. iOS sends it for every
 * Modal that it presented, and the timeout must not precede it while the main thread is busy.
 */
const DISMISS_TIMEOUT_MS = Platform.OS === 'ios' ? 600 : 120;

interface ParentSheet {
  /** 0 for a sheet that is not nested in another. */
  depth: number;
  isOpen: boolean;
  /** Keeps the parent presented until the returned function is called. */
  registerChild: () => () => void;
}

export const ParentSheetContext = createContext<ParentSheet | null>(null);

interface SheetPresentation {
  /** False from the start of the exit animation. */
  isOpen: boolean;
  /** Whether the Modal is on screen, which includes the exit animation. */
  isPresented: boolean;
  contextValue: ParentSheet;
  finishDismissal: () => void;
}

/** Orders Modals as iOS requires: one opens after others have closed, and closes after its children. */
export function useSheetPresentation(visible: boolean, onClosed?: () => void): SheetPresentation {
  const parent = useContext(ParentSheetContext);
  const [phase, setPhase] = useState<'initial' | 'presented' | 'dismissing' | 'closed'>('initial');
  const [childCount, setChildCount] = useState(0);
  const isOpen = visible && (parent?.isOpen ?? true);
  const depth = parent ? parent.depth + 1 : 0;
  const hasModal = phase === 'presented' || phase === 'dismissing';
  const isClosing = hasModal && !isOpen;
  const registerWithParent = parent?.registerChild;

  const notifyClosed = useEffectEvent(() => onClosed?.());
  const finishDismissal = useCallback(() => {
    setPhase((current) => (current === 'dismissing' ? 'closed' : current));
  }, []);
  const registerChild = useCallback(() => {
    setChildCount((count) => count + 1);
    return () => setChildCount((count) => count - 1);
  }, []);

  // A layout effect, so that it precedes the effect of a sheet that opens in the same commit.
  useLayoutEffect(() => (isClosing ? registerClosingSheet() : undefined), [isClosing]);
  useEffect(() => (hasModal ? registerWithParent?.() : undefined), [hasModal, registerWithParent]);

  useEffect(() => {
    if (!isOpen) return;
    return enqueueSheet(depth, () => {
      // The keyboard of a field behind the sheet would cover it.
      Keyboard.dismiss();
      setPhase('presented');
    });
  }, [depth, isOpen]);

  useEffect(() => {
    if (!isClosing || childCount > 0) return;
    const timer =
      phase === 'presented'
        ? setTimeout(() => setPhase('dismissing'), TRANSITION_MS)
        : setTimeout(finishDismissal, DISMISS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [childCount, finishDismissal, isClosing, phase]);

  useEffect(() => {
    if (phase === 'closed') notifyClosed();
  }, [phase]);

  const contextValue = useMemo(
    () => ({ depth, isOpen, registerChild }),
    [depth, isOpen, registerChild],
  );
  return { isOpen, isPresented: phase === 'presented', contextValue, finishDismissal };
}
