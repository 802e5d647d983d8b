import { createWebSocketPush } from './webSocketPush';

class FakeWebSocket {
  static instances: FakeWebSocket[] = [];
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  send = jest.fn();
  close = jest.fn(() => this.onclose?.({ code: 1000 }));

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }
}

const getSocket = () => FakeWebSocket.instances.at(-1)!;

function registerPush() {
  const push = createWebSocketPush('https://api.example.com/');
  const listener = jest.fn();
  push.onReceive(listener);
  return { listener, unregister: push.register('secret') };
}

/** Drops the connection and returns the time until the next one. */
function measureReconnectDelay() {
  const closedAt = Date.now();
  getSocket().onclose?.({ code: 1006 });
  jest.runOnlyPendingTimers();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('createWebSocketPush', () => {
  it('sends the token in the first message and not in the URL', () => {
    registerPush();

    getSocket().onopen?.();

    expect(getSocket().url).toBe('wss://api.example.com/ws');
    expect(getSocket().send).toHaveBeenCalledWith('{"type":"authenticate","token":"secret"}');
  });

  it('emits parsed messages', () => {
    const { listener } = registerPush();

    getSocket().onmessage?.({ data: '{"type":"accountChanged"}' });

    expect(listener).toHaveBeenCalledWith({ type: 'accountChanged' });
  });

  it('doubles the reconnection delay up to one minute', () => {
    registerPush();

    const delays = Array.from({ length: 8 }, measureReconnectDelay);

    expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
  });

  it('resets the delay after a successful connection', () => {
    registerPush();
    measureReconnectDelay();

    getSocket().onmessage?.({ data: '{"type":"ready"}' });

    expect(measureReconnectDelay()).toBe(1000);
  });

  it('reports a rejected token and does not reconnect', () => {
    const { listener } = registerPush();

    getSocket().onclose?.({ code: 4401 });
    jest.runAllTimers();

    expect(listener).toHaveBeenCalledWith({ type: 'tokenRejected' });
    expect(FakeWebSocket.instances).toHaveLength(1);
  });

  it.each([true, false])('stops after unregistering, with isConnected %s', (isConnected) => {
    const { unregister } = registerPush();
    if (!isConnected) getSocket().onclose?.({ code: 1006 });

    unregister();
    jest.runAllTimers();

    expect(getSocket().close).toHaveBeenCalled();
    expect(FakeWebSocket.instances).toHaveLength(1);
  });
});
