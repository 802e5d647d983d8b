import type { components } from '@/api/schema';
import type { Push, PushMessage } from '@/ports/crew';
import { getBackoffDelayMs } from '@/utils/backoff';
import { createEmitter, type Unsubscribe } from '@/utils/emitter';

const TOKEN_REJECTED_CLOSE_CODE = 4401;

type AuthenticateMessage = components['schemas']['AuthenticateMessage'];

export function createWebSocketPush(apiBaseUrl: string): Push {
  const url = `${apiBaseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws`;
  const messages = createEmitter<PushMessage>();

  function register(token: string): Unsubscribe {
    // The token is sent in a message because proxies log URLs.
    const authentication: AuthenticateMessage = { type: 'authenticate', token };
    let socket: WebSocket;
    let retryCount = 0;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function openSocket(): void {
      socket = new WebSocket(url);
      socket.onopen = () => socket.send(JSON.stringify(authentication));
      socket.onmessage = (event) => {
        retryCount = 0;
        messages.emit(JSON.parse(event.data));
      };
      // A failed connection also ends in a close event, so `onerror` is not needed.
      socket.onclose = (event) => {
        if (event.code === TOKEN_REJECTED_CLOSE_CODE) {
          messages.emit({ type: 'tokenRejected' });
          return;
        }
        retryTimer = setTimeout(openSocket, getBackoffDelayMs(retryCount));
        retryCount += 1;
      };
    }

    openSocket();
    return () => {
      clearTimeout(retryTimer);
      socket.onmessage = null;
      socket.onclose = null;
      // Android ignores `close` on a socket that is still connecting.
      socket.onopen = () => socket.close();
      socket.close();
    };
  }

  return { register, onReceive: messages.subscribe };
}
