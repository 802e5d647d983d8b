import { useQuery } from '@tanstack/react-query';

import type { Account } from '@/domain/crew/account';
import {
  fetchLogoUri,
  joinOrganization,
  leaveOrganization,
  pickAndUploadLogo,
  removeLogo,
  shareJoinCode,
} from '@/services/crew/organization';

import { useAppContext } from './appContext';
import { type ServiceMutation, useServiceMutation } from './localData';
import { getServerQueryKey, type ServerAction, useServerAction } from './serverData';

export function useJoinOrganization(): ServiceMutation<string> {
  return useServiceMutation(joinOrganization, { showsErrorInline: true });
}

export function useLeaveOrganization(): ServerAction {
  return useServerAction(leaveOrganization);
}

/** Returns null when the organization has no logo, or until it has loaded. */
export function useLogoUri(account: Account): string | null {
  const context = useAppContext();
  const { data } = useQuery({
    queryKey: getServerQueryKey(account, ['logo', account.logoVersion]),
    queryFn: () => fetchLogoUri(context, account),
    enabled: account.logoVersion !== null,
    staleTime: Infinity,
  });
  return data ?? null;
}

/** The result is false when the user cancels the picker. */
export function useUploadLogo(): ServerAction<void, boolean> {
  return useServerAction(pickAndUploadLogo);
}

export function useRemoveLogo(): ServerAction {
  return useServerAction(removeLogo);
}

export function useShareJoinCode(): ServiceMutation<{ orgName: string; joinCode: string }> {
  return useServiceMutation(shareJoinCode);
}
