import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import type { AppContext } from '@/services/context';

/** The first key segment of every query that reads this phone's data. */
export const LOCAL_QUERY_KEY = 'local';

function createQueryClient(): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      // Local queries must not pause offline, and a failed request should show its Retry at once.
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  // Without a cache after unmount, a form can never open with stale values.
  client.setQueryDefaults([LOCAL_QUERY_KEY], {
    staleTime: Infinity,
    gcTime: 0,
    refetchOnWindowFocus: 'always',
    throwOnError: true,
  });
  return client;
}

interface QueryProviderProps {
  context: AppContext;
  children: ReactNode;
}

export function QueryProvider({ context, children }: QueryProviderProps): ReactElement {
  const [client] = useState(createQueryClient);

  useEffect(
    () =>
      context.changes.subscribe(
        () => void client.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] }),
      ),
    [context, client],
  );
  useEffect(
    () => context.appState.onChange((isForeground) => focusManager.setFocused(isForeground)),
    [context],
  );

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
