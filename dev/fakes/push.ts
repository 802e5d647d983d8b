import type { Push, PushMessage } from '@/ports/crew';
import { createEmitter } from '@/utils/emitter';

import { createMemoryCell, type StateCell } from './stateCell';

export interface FakePush extends Push {
  registeredToken: StateCell<string | null>;
  deliverMessage(message: PushMessage): void;
}

export function createFakePush(): FakePush {
  const messages = createEmitter<PushMessage>();
  const registeredToken = createMemoryCell<string | null>(null);
  return {
    registeredToken,
    register(token) {
      registeredToken.set(token);
      return () => registeredToken.set(null);
    },
    onReceive: messages.subscribe,
    deliverMessage: messages.emit,
  };
}
