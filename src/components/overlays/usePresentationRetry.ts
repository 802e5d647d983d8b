import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

const SHOW_TIMEOUT_MS = 1500;

interface PresentationRetry {
  /** The Modal's `key`. */
  retryCount: number;
  /** The Modal's `onShow`. */
  cancelRetry: () => void;
}

/**
 * Remounts a Modal until it is shown. iOS drops a presentation while a system view such as the share
 * sheet or the file picker is on screen, and React Native neither reports nor repeats it.
 */
export function usePresentationRetry(isPresented: boolean): PresentationRetry {
  const [retryCount, setRetryCount] = useState(0);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const cancelRetry = useCallback(() => clearTimeout(timerRef.current), []);

  // A layout effect, so that the timer exists before `onShow` can arrive.
  useLayoutEffect(() => {
    if (Platform.OS !== 'ios' || !isPresented) return;
    timerRef.current = setTimeout(() => setRetryCount(retryCount + 1), SHOW_TIMEOUT_MS);
    return cancelRetry;
  }, [cancelRetry, isPresented, retryCount]);

  return { retryCount, cancelRetry };
}
