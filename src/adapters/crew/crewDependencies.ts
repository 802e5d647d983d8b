import Constants from 'expo-constants';

import { createHttpClient } from '@/api/httpClient';
import type { CrewDependencies, CrewServer } from '@/ports/crew';

import { secureTokenStorage } from './secureTokenStorage';
import { createWebSocketPush } from './webSocketPush';

function getConfiguredApiBaseUrl(): string | null {
  const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl;
  return typeof apiBaseUrl === 'string' ? apiBaseUrl : null;
}

function createCrewServer(baseUrl: string): CrewServer {
  return {
    createClient: (options) => createHttpClient({ baseUrl }, options),
    push: createWebSocketPush(baseUrl),
  };
}

export function createCrewDependencies(
  apiBaseUrl: string | null = getConfiguredApiBaseUrl(),
): CrewDependencies {
  return {
    crewServer: apiBaseUrl ? createCrewServer(apiBaseUrl) : null,
    tokenStorage: secureTokenStorage,
  };
}
