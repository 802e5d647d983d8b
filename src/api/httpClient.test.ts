import { createHttpClient } from './httpClient';
import { REQUEST_TIMEOUT_MS } from './sendRequest';

function createClient(respond: () => Promise<Response>, token: string | null = 'secret') {
  const fetch = jest.fn((_request: Request) => respond());
  const client = createHttpClient(
    { baseUrl: 'http://127.0.0.1', fetch },
    { token, language: 'es' },
  );
  return { client, getRequest: () => fetch.mock.calls[0]![0] };
}

const respondEmpty = async () => new Response(null, { status: 204 });

afterEach(() => jest.useRealTimers());

describe('createHttpClient', () => {
  it('sends the bearer token and the language', async () => {
    const { client, getRequest } = createClient(respondEmpty);

    await client.signOut();

    expect(getRequest().headers.get('Authorization')).toBe('Bearer secret');
    expect(getRequest().headers.get('Accept-Language')).toBe('es');
  });

  it('omits the Authorization header without a token', async () => {
    const { client, getRequest } = createClient(respondEmpty, null);

    await client.requestCode('ana@example.com');

    expect(getRequest().headers.has('Authorization')).toBe(false);
  });

  it('uploads a logo as a named multipart file', async () => {
    const { client, getRequest } = createClient(async () => Response.json({ logoVersion: '1' }));

    await client.uploadLogo(new Blob(['image bytes'], { type: 'image/png' }));

    expect(getRequest().headers.get('Content-Type')).toMatch(/^multipart\/form-data; boundary=/);
    expect(await getRequest().text()).toMatch(/name="file"; filename="logo".*image bytes/s);
  });

  it.each([
    [401, { kind: 'unauthenticated' }],
    [403, { kind: 'refused', code: 'error_code', message: 'Reason' }],
    [409, { kind: 'refused', code: 'error_code', message: 'Reason' }],
    [429, { kind: 'temporary', message: 'Reason', retryAfterMs: 7000 }],
    [503, { kind: 'temporary', message: 'Reason', retryAfterMs: 7000 }],
  ])('classifies status %i', async (status, failure) => {
    const body = { code: 'error_code', message: 'Reason', detail: null };
    const headers = { 'Retry-After': '7' };
    const { client } = createClient(async () => Response.json(body, { status, headers }));

    await expect(client.getAccount()).rejects.toMatchObject({ failure });
  });

  it.each([200, 401, 403, 502])('treats HTML with status %i as unreachable', async (status) => {
    const { client } = createClient(async () => new Response('<html>Log in</html>', { status }));

    await expect(client.deleteAccount()).rejects.toMatchObject({
      failure: { kind: 'unreachable' },
    });
  });

  it('treats a network error as unreachable', async () => {
    const { client } = createClient(() => Promise.reject(new TypeError('Network request failed')));

    await expect(client.getAccount()).rejects.toMatchObject({ failure: { kind: 'unreachable' } });
  });

  it.each([
    ['headers', () => new Promise<Response>(() => {})],
    ['body', async () => new Response(new ReadableStream())],
  ])('times out and aborts while waiting for the %s', async (_part, respond) => {
    jest.useFakeTimers();
    const { client, getRequest } = createClient(respond);
    const result = client.getAccount().catch((error: unknown) => error);

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
    expect(getRequest().signal.aborted).toBe(false);
    await jest.advanceTimersByTimeAsync(1);

    expect(await result).toMatchObject({ failure: { kind: 'timeout' } });
    expect(getRequest().signal.aborted).toBe(true);
  });
});
