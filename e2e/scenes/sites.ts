import { SITE_COLORS } from '@/domain/site';
import { FRESH_INSTALL_PERMISSIONS } from '@dev/fakes/permissions';
import { buildEntry, buildSite } from '@test/builders';

import type { Scene, Scenes } from './scene';
import type { OpenOptions, PreviewApp } from '../previewApp';
import { pressSettingsRow } from '../settings';
import {
  getField,
  getRow,
  openNewSiteEditor,
  openNewSiteEditorWithout,
  openPermissions,
  openSiteEditor,
  openSitePicker,
  openSites,
  setMinimumRadius,
} from '../sites';

const maple = buildSite({ clientName: 'Northside Builders', wifiSsids: ['Maple-Guest'] });
const harbor = buildSite({
  name: 'Harbor Lofts',
  clientName: 'Bayview Properties',
  color: SITE_COLORS[1],
  lat: 45.57,
});
const cedar = buildSite({ name: 'Cedar Deck', color: SITE_COLORS[2], lat: 45.59 });
const longNameSite = buildSite({
  name: 'Alder Creek Elementary School Gymnasium Seismic Retrofit II',
  clientName: 'Multnomah County Facilities and Property Management',
  color: SITE_COLORS[3],
  detectEnabled: false,
});
const sites = [maple, harbor, cedar, longNameSite];
const entries = [buildEntry('7:00', '15:30', { siteId: harbor.id })];
const manySites = Array.from({ length: 40 }, (_, index) =>
  buildSite({ name: `Lot ${101 + index}`, color: SITE_COLORS[index % SITE_COLORS.length] }),
);

function openMapleEditor(app: PreviewApp) {
  return openSiteEditor(app, maple.name, { sites });
}

function createLocationErrorScene(permissions: OpenOptions['permissions']): Scene {
  return async (app) => {
    await openNewSiteEditor(app, { permissions });
    await app.pressButton(app.t('sites.editor.useLocation'));
    await app.getButton(app.t('permissions.openSettings')).waitFor();
  };
}

const listScenes: Scenes = {
  async 'sites-empty'(app) {
    await openSites(app);
    await app.getText(app.t('sites.list.emptyTitle')).waitFor();
  },
  async 'sites-list'(app) {
    await openSites(app, { hasSampleData: true });
    await app.getText(app.t('sites.status.off')).waitFor();
  },
  async 'sites-no-permission'(app) {
    await openSites(app, { sites, entries, permissions: { backgroundLocation: 'blocked' } });
    await app.getText(app.t('permissions.remindersOff')).waitFor();
  },
  async 'sites-search'(app) {
    await openSites(app, { sites: manySites });
    await getField(app, 'sites.search.label').fill('12');
  },
};

const editorScenes: Scenes = {
  'site-editor-existing': openMapleEditor,
  async 'site-editor-new'(app) {
    await openNewSiteEditor(app);
    await app.getText(app.t('sites.editor.locatedHint')).waitFor();
  },
  async 'site-editor-incomplete'(app) {
    await openNewSiteEditor(app, { permissions: FRESH_INSTALL_PERMISSIONS });
    await app.pressButton(app.t('sites.editor.save'));
    await app.getText(app.t('sites.errors.pinMissing')).waitFor();
  },
  async 'site-editor-small-radius'(app) {
    await openMapleEditor(app);
    await setMinimumRadius(app);
  },
  async 'site-editor-no-map'(app) {
    await openNewSiteEditorWithout(app, 'hasMap');
    await getField(app, 'sites.editor.lat').fill('12 Maple Street');
    await app.getText(app.t('sites.errors.coordinateUnreadable')).waitFor();
  },
  async 'site-editor-no-signal'(app) {
    await openNewSiteEditorWithout(app, 'hasSignal');
    await app.getText(app.t('permissions.readingErrors.noPosition')).waitFor();
  },
  'site-editor-location-off': createLocationErrorScene({ isLocationServiceOn: false }),
  'site-editor-location-denied': createLocationErrorScene({ foregroundLocation: 'blocked' }),
  'site-editor-location-approximate': createLocationErrorScene({ isLocationPrecise: false }),
  async 'site-editor-wifi'(app) {
    await openMapleEditor(app);
    await getRow(app, app.t('sites.wifi.title')).click();
    await app.pressButton(app.t('sites.wifi.addCurrent'));
    await app.getText(app.t('permissions.readingErrors.noNetwork')).waitFor();
  },
  async 'site-editor-client'(app) {
    await openMapleEditor(app);
    await getRow(app, app.t('sites.client.title')).click();
    await app.getText(app.t('sites.client.suggestions')).waitFor();
  },
  async 'site-editor-delete'(app) {
    await openMapleEditor(app);
    await app.pressButton(app.t('sites.editor.delete'));
    await app.getText(app.t('sites.editor.deleteBody')).waitFor();
  },
  async 'site-editor-deleted'(app) {
    await openSites(app, { sites });
    await getRow(app, maple.name).waitFor();
    // A write that emits no change leaves the list stale, which is the only way to this state.
    await app.page.evaluate(async () => {
      const { db } = await window.previewControls.loadContext();
      db.run('UPDATE sites SET deleted_at = 1');
    });
    await getRow(app, maple.name).click();
    await app.getText(app.t('sites.editor.missingTitle')).waitFor();
  },
  async 'site-editor-disk-full'(app) {
    await openMapleEditor(app);
    await app.setDiskFull(true);
    await app.pressButton(app.t('sites.editor.save'));
    await app.getText(app.t('errors.storageWriteFailed')).waitFor();
  },
};

const pickerScenes: Scenes = {
  async 'site-picker-inside'(app) {
    await app.open({ sites, entries });
    await openSitePicker(app);
    await app.moveTo(maple);
    await app.page.getByRole('radio', { name: app.t('sites.picker.inside') }).waitFor();
  },
  async 'site-picker-search'(app) {
    await app.open({ sites: [...sites, ...manySites], entries });
    await openSitePicker(app);
  },
  async 'site-picker-new-site'(app) {
    await app.open({ sites });
    await openSitePicker(app);
    await app.pressButton(app.t('sites.picker.create'));
    await getField(app, 'sites.editor.name').waitFor();
  },
};

const permissionScenes: Scenes = {
  async 'permissions-loading'(app) {
    // Without a site, no screen has read the status yet.
    await app.open();
    await app.page.evaluate(() => {
      window.previewControls.device.permissions.getStatus = () => new Promise(() => {});
    });
    await pressSettingsRow(app, 'permissions.title');
    await app.page.getByRole('progressbar').waitFor();
  },
  async 'permissions-error'(app) {
    await app.open();
    await app.page.evaluate(() => {
      const { permissions } = window.previewControls.device;
      permissions.getStatus = () => Promise.reject(new Error('Status is unavailable'));
    });
    await pressSettingsRow(app, 'permissions.title');
    await app.getButton(app.t('common.retry')).waitFor();
  },
  async 'permissions-explainer'(app) {
    await openPermissions(app, { sites, permissions: FRESH_INSTALL_PERMISSIONS });
    await app.pressButton(app.t('permissions.problems.locationNotAlways.summary'));
    await app.getText(app.t('permissions.explainer.disclosure')).waitFor();
  },
  async 'permissions-problems'(app) {
    await openPermissions(app, { sites, permissions: FRESH_INSTALL_PERMISSIONS });
  },
  async 'permissions-no-sites'(app) {
    await openPermissions(app);
  },
  async 'permissions-ready'(app) {
    await openPermissions(app, { sites });
  },
  async 'permissions-events'(app) {
    await openPermissions(app, { sites, permissions: { notifications: 'blocked' } });
    await app.moveTo(maple);
    await app.advanceMinutes(245);
    await app.moveTo(harbor);
    await app.getText(app.t('permissions.tips.delayBody')).scrollIntoViewIfNeeded();
  },
};

export const sitesScenes: Scenes = {
  ...listScenes,
  ...editorScenes,
  ...pickerScenes,
  ...permissionScenes,
};
