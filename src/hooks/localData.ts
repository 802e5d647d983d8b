import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';

import { useToast } from '@/components';
import { LOCAL_QUERY_KEY } from '@/contexts/QueryProvider';
import { AppError, getErrorMessage } from '@/locales/errorMessage';
import { useLocalization } from '@/locales/LocalizationContext';
import type { AppContext } from '@/services/context';

import { useAppContext } from './appContext';

/**
 * Reads local data through a service. The read is synchronous, so there is no loading state. It
 * repeats after every committed change and on foreground. `key` must hold each input of `read`.
 */
export function useLocalQuery<Data>(key: QueryKey, read: (context: AppContext) => Data): Data {
  const context = useAppContext();
  // The wrapper object lets `Data` include undefined, which React Query reserves.
  const readData = (): { value: Data } => ({ value: read(context) });
  const queryKey = [LOCAL_QUERY_KEY, ...key];
  return useQuery({ queryKey, queryFn: readData, initialData: readData }).data.value;
}

export type ServiceMutation<Input = void, Result = void> = UseMutationResult<Result, Error, Input>;

/** Calls a service that writes. A failure shows a toast, unless the screen shows `error` inline. */
export function useServiceMutation<Input = void, Result = void>(
  write: (context: AppContext, input: Input) => Result | Promise<Result>,
  { showsErrorInline = false }: { showsErrorInline?: boolean } = {},
): ServiceMutation<Input, Result> {
  const context = useAppContext();
  const localization = useLocalization();
  const { showToast, dismissErrorToast } = useToast();
  return useMutation({
    mutationFn: async (input: Input) => write(context, input),
    onMutate: dismissErrorToast,
    onError(error) {
      if (!(error instanceof AppError)) context.logError('Mutation failed', error);
      if (!showsErrorInline) {
        showToast({ message: getErrorMessage(error, localization), tone: 'danger' });
      }
    },
  });
}
