import { createTestApp } from '@test/testApp';

import { createContextLoader } from './startup';

async function createLoader() {
  const { context: dependencies } = await createTestApp();
  const createDependencies = jest.fn(async () => dependencies);
  return { dependencies, createDependencies, loadContext: createContextLoader(createDependencies) };
}

describe('createContextLoader', () => {
  it('returns one context to concurrent callers', async () => {
    const { loadContext } = await createLoader();

    const [firstContext, secondContext] = await Promise.all([loadContext(), loadContext()]);

    expect(secondContext).toBe(firstContext);
  });

  it('retries after createDependencies rejects', async () => {
    const { createDependencies, loadContext } = await createLoader();
    createDependencies.mockRejectedValueOnce(new Error('unable to open database file'));
    await expect(loadContext()).rejects.toThrow('unable to open database file');

    await expect(loadContext()).resolves.toHaveProperty('settings');
  });

  it('loads the stored settings on the retry after a storage read rejects', async () => {
    const { dependencies, loadContext } = await createLoader();
    await dependencies.settings.update((settings) => ({ ...settings, language: 'es' }));
    jest.spyOn(dependencies.storage, 'getItem').mockRejectedValueOnce(new Error('read failed'));
    await expect(loadContext()).rejects.toThrow('read failed');

    const context = await loadContext();

    expect(context.settings.get().language).toBe('es');
  });
});
