import type { components } from './schema';

export type ErrorCode = components['schemas']['ErrorCode'];

export type ApiFailure =
  | { kind: 'timeout' }
  /** No connection, or a response that is not the API's, such as a captive portal's page. */
  | { kind: 'unreachable' }
  | { kind: 'unauthenticated' }
  /** A 429 or 5xx: the same request can succeed later. */
  | { kind: 'temporary'; message: string; retryAfterMs: number }
  /** Any other 4xx: repeating the request does not help. */
  | { kind: 'refused'; message: string; code: ErrorCode };

/** The only error that an `ApiClient` throws. A failure's `message` is ready to show to users. */
export class ApiError extends Error {
  constructor(
    readonly failure: ApiFailure,
    cause?: unknown,
  ) {
    super(`API request failed: ${JSON.stringify(failure)}`, { cause });
  }
}
