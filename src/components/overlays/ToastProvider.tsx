import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOutletRegistry } from './outlets';
import type { ToastOptions, ToastProps } from './Toast';
import { ToastOutlet, ToastStateContext } from './ToastOutlet';

const SHORT_TIMEOUT_MS = 4000;
/** For errors and actions: long enough to take off a glove and reach Undo. */
const LONG_TIMEOUT_MS = 10_000;

export interface ToastApi {
  /** Replaces the current toast. The default tone is `success`. */
  showToast: (options: ToastOptions) => void;
  /** Dismisses the current toast if it is an error without an action. */
  dismissErrorToast: () => void;
}

const ToastApiContext = createContext<ToastApi | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const registry = useOutletRegistry();
  const [toast, setToast] = useState<ToastProps | null>(null);
  const state = useMemo(() => ({ registry, toast }), [registry, toast]);
  const api = useMemo<ToastApi>(
    () => ({
      showToast: (options) => {
        setToast({ ...options, onDismiss: () => setToast(null) });
        AccessibilityInfo.announceForAccessibility(options.message);
      },
      dismissErrorToast: () =>
        setToast((current) => (current?.tone === 'danger' && !current.action ? null : current)),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const timeoutMs = toast.action || toast.tone === 'danger' ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const timer = setTimeout(toast.onDismiss, timeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastApiContext value={api}>
      <ToastStateContext value={state}>
        {children}
        <ToastOutlet isFallback edge="top" inset={insets.top} />
      </ToastStateContext>
    </ToastApiContext>
  );
}

/** The returned object keeps its identity across renders. */
export function useToast(): ToastApi {
  const api = useContext(ToastApiContext);
  if (!api) throw new Error('useToast was called outside ToastProvider');
  return api;
}
