import { FRESH_INSTALL_PERMISSIONS } from '@dev/fakes/permissions';
import { buildSite } from '@test/builders';

import { expect, test } from './fixtures';
import { answerSystemDialog, getField, openSitePicker } from './sites';

test('a first site created in the picker is selected and followed by the explainer', async ({
  app,
}) => {
  await app.open({
    sites: [buildSite({ detectEnabled: false })],
    permissions: FRESH_INSTALL_PERMISSIONS,
  });
  await openSitePicker(app);

  await app.pressButton('New site here');
  await getField(app, 'sites.editor.name').fill('Cedar Deck');
  await app.pressButton('Save site');
  await answerSystemDialog(app, 'use your location?');

  await app.pressButton('Not now');
  await expect(app.getButton('Cedar Deck, change jobsite')).toBeVisible();
});

test('a failed position reading names the cause and keeps the typed name', async ({ app }) => {
  await app.open({ sites: [buildSite()], permissions: { isLocationServiceOn: false } });
  await openSitePicker(app);

  await app.pressButton('New site here');
  await getField(app, 'sites.editor.name').fill('Cedar Deck');
  await app.pressButton('Save site');

  await expect(app.getText(/Your phone's location is off/)).toBeVisible();
  await expect(getField(app, 'sites.editor.name')).toHaveValue('Cedar Deck');
});
