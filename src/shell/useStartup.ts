import { useCallback, useEffect, useState } from 'react';

import type { AppContext, LoadAppContext } from '@/services/context';

type StartupResult = { context: AppContext } | { error: unknown };

interface Startup {
  /** Null until the first attempt has ended. */
  result: StartupResult | null;
  retry: () => void;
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
  return { result, retry: startApp };
}
