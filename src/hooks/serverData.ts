import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useToast } from '@/components';
import type { Account } from '@/domain/crew/account';
import type { Page } from '@/domain/crew/submission';
import { getErrorMessage } from '@/locales/errorMessage';
import { useLocalization } from '@/locales/LocalizationContext';
import type { AppContext } from '@/services/context';
import { isRetryableError } from '@/services/crew/callApi';

import { useAppContext } from './appContext';
import { useServiceMutation } from './localData';

/** Scopes `key` to an account and its organization, so that no other can read the cached data. */
export function getServerQueryKey({ userId, orgId }: Account, key: QueryKey): QueryKey {
  return ['server', userId, orgId, ...key];
}

function useRefetchOnServerChange(refetch: () => unknown, isEnabled: boolean): void {
  const { serverChanges } = useAppContext();
  useEffect(
    () => (isEnabled ? serverChanges.subscribe(() => refetch()) : undefined),
    [serverChanges, refetch, isEnabled],
  );
}

/** Fetches on mount, and again on each push message, foreground and reconnection. */
export function useServerQuery<Data>(
  account: Account,
  key: QueryKey,
  fetchData: (context: AppContext) => Promise<Data>,
): UseQueryResult<Data> {
  const context = useAppContext();
  const query = useQuery({
    queryKey: getServerQueryKey(account, key),
    queryFn: () => fetchData(context),
    refetchOnWindowFocus: false,
  });
  useRefetchOnServerChange(query.refetch, true);
  return query;
}

export type PagedQuery<PageData> = UseInfiniteQueryResult<InfiniteData<PageData>>;

/** `useServerQuery` for a list that the server returns in pages. */
export function usePagedServerQuery<PageData extends Page<unknown>>(
  account: Account,
  key: QueryKey,
  fetchPage: (context: AppContext, account: Account, cursor: string | null) => Promise<PageData>,
  {
    isEnabled = true,
    firstCursor = null,
  }: { isEnabled?: boolean; firstCursor?: string | null } = {},
): PagedQuery<PageData> {
  const context = useAppContext();
  const query = useInfiniteQuery({
    queryKey: getServerQueryKey(account, [...key, firstCursor]),
    queryFn: ({ pageParam }) => fetchPage(context, account, pageParam),
    initialPageParam: firstCursor,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isEnabled,
    refetchOnWindowFocus: false,
  });
  useRefetchOnServerChange(query.refetch, isEnabled);
  return query;
}

export interface ManualRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** `refreshing` is true only for a refresh that the user started, not for background refetches. */
export function useManualRefresh(refetch: () => Promise<unknown>): ManualRefresh {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void refetch().finally(() => setRefreshing(false));
    },
  };
}

export interface ServerAction<Input = void, Result = void> {
  run(input: Input, onSuccess?: (result: Result) => void): void;
  isPending: boolean;
}

/**
 * A request that a button starts. A failure shows a toast, with Retry when that can help.
 * `onSuccess` runs even when the result has unmounted the caller.
 */
export function useServerAction<Input = void, Result = void>(
  send: (context: AppContext, input: Input) => Promise<Result>,
): ServerAction<Input, Result> {
  const localization = useLocalization();
  const { showToast } = useToast();
  const { mutateAsync, isPending } = useServiceMutation(send, { showsErrorInline: true });

  function run(input: Input, onSuccess?: (result: Result) => void): void {
    mutateAsync(input).then(onSuccess, (error: unknown) => {
      const retry = { label: localization.t('common.retry'), onPress: () => run(input, onSuccess) };
      showToast({
        message: getErrorMessage(error, localization),
        tone: 'danger',
        action: isRetryableError(error) ? retry : undefined,
      });
    });
  }

  return { run, isPending };
}
