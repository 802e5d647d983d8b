import { SAMPLE_SITES } from '@dev/sampleData';
import { buildPlannedShift } from '@test/plannedShifts';

import type { OpenOptions, PreviewApp } from './previewApp';
import { grantPro, pressRow } from './pro';

const { maple, harbor, cedar } = SAMPLE_SITES;

const SCHEDULE_SITES = [maple, harbor, cedar];
export const WEDNESDAY_SHIFT = buildPlannedShift(harbor.id, '2027-01-13 7:00', '15:30');

export async function openSchedule(app: PreviewApp, options: OpenOptions = {}) {
  await app.open({ sites: SCHEDULE_SITES, ...options });
  await grantPro(app);
  await pressRow(app, app.t('schedule.title'));
  await app.page.getByRole('heading', { name: app.t('schedule.title') }).waitFor();
}

/** Opens the editor on Monday, January 11, with copies through Friday. */
export async function draftWorkweek(app: PreviewApp) {
  await app.pressButton(/January 11|11 de enero/);
  await app.pressButton(app.t('schedule.plan'));
  await app.page.getByRole('switch', { name: app.t('schedule.editor.throughFriday') }).click();
}

export async function openPlannedShift(app: PreviewApp, siteName: string) {
  await app
    .getButton(new RegExp(`^${siteName},`))
    .first()
    .click();
  await app.getButton(app.t('schedule.editor.delete')).waitFor();
}
