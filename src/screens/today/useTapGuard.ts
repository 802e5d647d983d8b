import { useEffect, useRef, useState } from 'react';

import { DOUBLE_TAP_MS } from '@/components';

export type GuardTap = <Args extends unknown[]>(
  action: (...args: Args) => void,
) => (...args: Args) => void;

interface TapGuard {
  /** Wraps an action so that it is ignored for `DOUBLE_TAP_MS` after any wrapped action. */
  guardTap: GuardTap;
  /** The number of accepted taps. */
  tapCount: number;
}

/** Catches a second tap that arrives before the screen has rendered the result of the first. */
export function useTapGuard(): TapGuard {
  const isLockedRef = useRef(false);
  const [tapCount, setTapCount] = useState(0);

  useEffect(() => {
    const timer = setTimeout(() => (isLockedRef.current = false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tapCount]);

  const guardTap: GuardTap =
    (action) =>
    (...args) => {
      if (isLockedRef.current) return;
      isLockedRef.current = true;
      setTapCount((count) => count + 1);
      action(...args);
    };

  return { guardTap, tapCount };
}
