import { createTaskQueue } from './taskQueue';

describe('createTaskQueue', () => {
  it('runs tasks with the same key in order', async () => {
    const queue = createTaskQueue();
    const results: string[] = [];

    void queue.enqueue('key', async () => {
      await new Promise(setImmediate);
      results.push('first');
    });
    await queue.enqueue('key', async () => results.push('second'));

    expect(results).toEqual(['first', 'second']);
  });

  it('runs the next task after a rejection', async () => {
    const queue = createTaskQueue();
    queue.enqueue('key', () => Promise.reject(new Error('failure'))).catch(() => {});

    expect(await queue.enqueue('key', async () => 'result')).toBe('result');
  });

  it('does not block a task behind a pending task with another key', async () => {
    const queue = createTaskQueue();
    void queue.enqueue('pending', () => new Promise(() => {}));

    expect(await queue.enqueue('other', async () => 'result')).toBe('result');
  });
});
