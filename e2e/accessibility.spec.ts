import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { allScenes } from './scenes';

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

for (const [sceneName, showScene] of Object.entries(allScenes)) {
  test(`${sceneName} has no serious accessibility violation`, async ({ app, page }) => {
    await showScene(app);

    expect(await listSeriousViolations(page)).toEqual([]);
  });
}
