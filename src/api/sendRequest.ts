import { SECOND_MS } from '@/domain/dates';

import { ApiError, type ApiFailure } from './apiFailure';
import type { components } from './schema';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

type ErrorResponse = components['schemas']['ErrorResponse'];

interface FetchResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

function classifyFailure({ status, headers }: Response, body: unknown): ApiFailure {
  // A proxy's 401 or 403 must neither sign the user out nor cancel a submission.
  if (!isErrorResponse(body)) return { kind: 'unreachable' };
  if (status === 401) return { kind: 'unauthenticated' };
  if (status === 429 || status >= 500) {
    const retryAfterMs = (Number(headers.get('Retry-After')) || 0) * SECOND_MS;
    return { kind: 'temporary', message: body.message, retryAfterMs };
  }
  return { kind: 'refused', message: body.message, code: body.code };
}

/**
 * Runs one openapi-fetch call and returns its parsed body.
 *
 * @throws ApiError
 */
export async function sendRequest<Data>(
  startRequest: (signal: AbortSignal) => Promise<FetchResult<Data>>,
): Promise<Data> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  // A race, because on Android Expo's `response.text()` never settles after an abort.
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new ApiError({ kind: 'timeout' }));
      controller.abort();
    }, REQUEST_TIMEOUT_MS);
  });
  try {
    const { data, error, response } = await Promise.race([
      startRequest(controller.signal),
      timeout,
    ]);
    if (!response.ok) throw new ApiError(classifyFailure(response, error));
    return data as Data;
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError({ kind: 'unreachable' }, error);
  } finally {
    clearTimeout(timer);
  }
}
