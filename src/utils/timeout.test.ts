import { withTimeout } from './timeout';

jest.useFakeTimers();

test('passes the result through and leaves no timer', async () => {
  expect(await withTimeout(Promise.resolve(7), 1000)).toBe(7);
  expect(jest.getTimerCount()).toBe(0);
});

test('passes a rejection through', async () => {
  await expect(withTimeout(Promise.reject(new Error('No fix')), 1000)).rejects.toThrow('No fix');
});

test('rejects after timeoutMs', async () => {
  const result = withTimeout(new Promise(() => {}), 1000);

  jest.advanceTimersByTime(1000);

  await expect(result).rejects.toThrow('Timed out after 1000 ms');
});
