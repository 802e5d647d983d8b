import type { ApiClient, ApiClientOptions } from '@/api/apiClient';
import type { components } from '@/api/schema';
import type { Unsubscribe } from '@/utils/emitter';

/** `ready` follows every connection, because messages sent while disconnected are not replayed. */
export type PushMessage = components['schemas']['ServerMessage'] | { type: 'tokenRejected' };

/** Tells the app that something changed on the server. Delivery is not guaranteed. */
export interface Push {
  /** Receives the messages of the account that owns `token`, until the result is called. */
  register(token: string): Unsubscribe;
  onReceive(listener: (message: PushMessage) => void): Unsubscribe;
}

/** Encrypted storage for the session token. */
export interface TokenStorage {
  /** Resolves to null when no token is stored, and rejects when the storage cannot be read. */
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface CrewServer {
  createClient(options: ApiClientOptions): ApiClient;
  push: Push;
}

export interface CrewDependencies {
  /** Null in a build without an API address. */
  crewServer: CrewServer | null;
  tokenStorage: TokenStorage;
}
