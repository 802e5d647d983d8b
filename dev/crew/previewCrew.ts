import { createWebSocketPush } from '@/adapters/crew/webSocketPush';
import { createHttpClient } from '@/api/httpClient';
import type { CrewDependencies } from '@/ports/crew';
import type { Unsubscribe } from '@/utils/emitter';

import type { FakeDevice } from '../fakes/device';

/** Connects the browser preview to a real server, through the fake device's network switch. */
export function createPreviewCrewDependencies(
  apiBaseUrl: string,
  { network, push, tokenStorage }: FakeDevice,
): CrewDependencies {
  const webSocketPush = createWebSocketPush(apiBaseUrl);
  // The server's messages and the dev panel's test messages reach the app by the same listener.
  webSocketPush.onReceive(push.deliverMessage);

  function assertOnline(): void {
    if (!network.online.get()) throw new TypeError('The fake network is offline');
  }

  async function fetchWhileOnline(request: Request): Promise<Response> {
    assertOnline();
    const response = await fetch(request);
    assertOnline();
    return response;
  }

  function registerWhileOnline(token: string): Unsubscribe {
    let closeSocket = network.online.get() ? webSocketPush.register(token) : null;
    const unsubscribe = network.online.subscribe((isOnline) => {
      closeSocket?.();
      closeSocket = isOnline ? webSocketPush.register(token) : null;
    });
    return () => {
      unsubscribe();
      closeSocket?.();
    };
  }

  return {
    tokenStorage,
    crewServer: {
      createClient: (options) =>
        createHttpClient({ baseUrl: apiBaseUrl, fetch: fetchWhileOnline }, options),
      push: { register: registerWhileOnline, onReceive: push.onReceive },
    },
  };
}
