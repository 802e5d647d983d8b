import { NavigationContext } from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';

/**
 * A native modal covers every view of the root, and iOS presents a Modal only from the topmost view
 * controller. Each page and sheet therefore has outlets, and an overlay renders in the topmost one.
 */
export interface OutletRegistry {
  activeId: string | undefined;
  /** Returns the function that unregisters `id`. */
  registerOutlet: (id: string) => () => void;
}

export function useOutletRegistry(): OutletRegistry {
  const [ids, setIds] = useState<string[]>([]);
  const registerOutlet = useCallback((id: string) => {
    setIds((current) => [...current, id]);
    return () => setIds((current) => current.filter((otherId) => otherId !== id));
  }, []);
  const activeId = ids.at(-1);
  return useMemo(() => ({ activeId, registerOutlet }), [activeId, registerOutlet]);
}

/** Unlike `useIsFocused`, this also works outside a navigator, where it returns true. */
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribeToFocus = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}

/** Registers an outlet while its screen has focus, and returns whether it is the topmost one. */
export function useIsActiveOutlet(registry: OutletRegistry | undefined): boolean {
  const id = useId();
  const isFocused = useIsScreenFocused();
  const registerOutlet = registry?.registerOutlet;
  useEffect(() => (isFocused ? registerOutlet?.(id) : undefined), [id, isFocused, registerOutlet]);
  return registry?.activeId === id;
}
