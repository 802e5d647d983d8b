import type { OpenOptions, PreviewApp } from './previewApp';
import { grantPro } from './pro';

export async function openStatistics(app: PreviewApp, options: OpenOptions = {}) {
  await app.open(options);
  await grantPro(app);
  await app.pressButton(app.t('statistics.title'));
  await app.page.getByRole('radiogroup', { name: app.t('statistics.range.label') }).waitFor();
}

export function selectYear(app: PreviewApp) {
  return app.page.getByRole('radio', { name: app.t('statistics.range.year') }).click();
}

export function getHoursChart(app: PreviewApp) {
  return app.page.getByRole('slider', { name: app.t('statistics.hours.title') });
}
