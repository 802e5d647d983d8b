import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { AppContext, LoadAppContext } from '@/services/context';

type StartupResult = { context: AppContext } | { error: unknown };

interface Startup {
  /** Null until the first attempt has ended. */
  result: StartupResult | null;
  retryStartup: () => void;
}

export function useStartup(loadContext: LoadAppContext): Startup {
  const [result, setResult] = useState<StartupResult | null>(null);
  const startApp = useCallback(() => {
    loadContext().then(
      (context) => setResult({ context }),
      (error: unknown) => setResult({ error }),
    );
  }, [loadContext]);
  useEffect(startApp, [startApp]);

  // A region event can start the process before the first unlock, when iOS keeps its files encrypted.
  const hasFailed = result !== null && 'error' in result;
  useEffect(() => {
    if (!hasFailed) return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') startApp();
    });
    return () => subscription.remove();
  }, [hasFailed, startApp]);

  return { result, retryStartup: startApp };
}
