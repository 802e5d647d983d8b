import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { LOCAL_QUERY_KEY } from '@/contexts/QueryProvider';
import {
  listPermissionProblems,
  type PermissionProblem,
  type PermissionStatus,
} from '@/domain/permissions';
import type { Coordinates } from '@/domain/site';
import { readCurrentPosition, readCurrentSsid } from '@/services/permissions/readings';
import { fixPermissionProblem, requestPermissions } from '@/services/permissions/requests';

import { useAppContext } from './appContext';
import { type ServiceMutation, useServiceMutation } from './localData';

export { LocationAccessError } from '@/services/permissions/readings';

/** Refetches after each system dialog and on return from the system settings. */
export function usePermissionStatus(): UseQueryResult<PermissionStatus> {
  const { permissions } = useAppContext();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'permissions'],
    queryFn: () => permissions.getStatus(),
    // The manual clock must keep working when the status cannot be read.
    throwOnError: false,
  });
}

/** Empty until the status has been read. */
export function usePermissionProblems(): PermissionProblem[] {
  const status = usePermissionStatus().data;
  return status ? listPermissionProblems(status) : [];
}

export function useRequestPermissions(): ServiceMutation<void, PermissionStatus> {
  return useServiceMutation((context) => requestPermissions(context));
}

export function useFixPermissionProblem(): ServiceMutation<PermissionProblem> {
  return useServiceMutation(fixPermissionProblem);
}

export function useOpenAppSettings(): ServiceMutation {
  return useServiceMutation(({ permissions }) => permissions.openAppSettings());
}

export function useReadCurrentPosition(): ServiceMutation<void, Coordinates> {
  return useServiceMutation(readCurrentPosition, { showsErrorInline: true });
}

export function useReadCurrentSsid(): ServiceMutation<void, string> {
  return useServiceMutation(readCurrentSsid, { showsErrorInline: true });
}
