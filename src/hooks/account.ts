import { type Account, isCrewMember } from '@/domain/crew/account';
import {
  deleteAccount,
  requestSignInCode,
  setDisplayName,
  signIn,
  signOut,
} from '@/services/crew/account';
import { dismissExpiredSession } from '@/services/crew/notices';
import { getAccount } from '@/services/crew/session';

import { useAppContext } from './appContext';
import { type ServiceMutation, useLocalQuery, useServiceMutation } from './localData';
import { type ServerAction, useServerAction } from './serverData';

/** False in a build without an API address. */
export function useIsCrewAvailable(): boolean {
  return useAppContext().crewServer !== null;
}

export function useAccount(): Account | null {
  return useLocalQuery(['account'], getAccount);
}

export function useIsCrewMember(): boolean {
  return isCrewMember(useAccount());
}

/** Returns the address of a session that ended without the user signing out. */
export function useExpiredEmail(): string | null {
  return useLocalQuery(['expiredEmail'], (context) => context.accountStore.get().expiredEmail);
}

export function useDismissExpiredSession(): ServiceMutation {
  return useServiceMutation(dismissExpiredSession);
}

export function useRequestSignInCode(): ServiceMutation<string> {
  return useServiceMutation(requestSignInCode, { showsErrorInline: true });
}

export function useResendSignInCode(): ServerAction<string> {
  return useServerAction(requestSignInCode);
}

/** The mutation takes the code that was sent to `email`. */
export function useSignIn(email: string): ServiceMutation<string> {
  return useServiceMutation((context, code: string) => signIn(context, { email, code }), {
    showsErrorInline: true,
  });
}

export function useSetDisplayName(): ServiceMutation<string> {
  return useServiceMutation(setDisplayName, { showsErrorInline: true });
}

export function useSignOut(): ServerAction {
  return useServerAction(signOut);
}

export function useDeleteAccount(): ServerAction {
  return useServerAction(deleteAccount);
}
