import {
  createCrew,
  createEmail,
  createUser,
  deactivatePlan,
  getRow,
  openFromSettings,
  openSignedIn,
  type TestUser,
} from '../crew';
import type { PreviewApp } from '../previewApp';
import type { Scenes } from './scene';

async function openAccount(app: PreviewApp, user?: TestUser) {
  await (user ? openSignedIn(app, user) : app.open());
  await openFromSettings(app, 'account');
}

async function requestCode(app: PreviewApp) {
  await app.page.getByRole('textbox').fill(createEmail());
  await app.pressButton(app.t('account.signIn.sendCode'));
}

async function enterJoinCode(app: PreviewApp, code: string) {
  await openAccount(app, await createUser('Ana Rivera'));
  await app.pressButton(app.t('account.join.promptAction'));
  await app.page.getByRole('textbox').fill(code);
  await app.pressButton(app.t('account.join.action'));
}

export const accountScenes: Scenes = {
  async 'account-email'(app) {
    await openAccount(app);
    await app.getText(app.t('account.signIn.title')).waitFor();
  },
  async 'account-offline'(app) {
    await openAccount(app);
    await app.setOnline(false);
    await requestCode(app);
    await app.getButton(app.t('common.retry')).waitFor();
  },
  async 'account-code'(app) {
    await openAccount(app);
    await requestCode(app);
    await app.page.getByLabel(app.t('account.code.label')).fill('4829');
  },
  async 'account-name'(app) {
    await openAccount(app, await createUser());
    await app.getText(app.t('account.name.title')).waitFor();
  },
  async 'account-no-organization'(app) {
    await openAccount(app, await createUser('Ana Rivera'));
    await app.getText(app.t('account.join.promptTitle')).waitFor();
  },
  async 'account-reviewer'(app) {
    await openAccount(app, (await createCrew()).reviewer);
    await app.getText(app.t('account.organization.reviewer')).waitFor();
  },
  async 'account-inactive-plan'(app) {
    const crew = await createCrew(
      'Greater Willamette Valley Restoration and Roofing Company',
      'María Guadalupe Fernández de la Cruz Villanueva',
    );
    await deactivatePlan(crew);
    await openAccount(app, crew.member);
    await app.getText(app.t('account.organization.inactiveTitle')).waitFor();
  },
  async 'account-rename'(app) {
    await openAccount(app, await createUser('Ana Rivera'));
    await app.pressButton(app.t('account.name.change'));
    await app.getButton(app.t('common.save')).waitFor();
  },
  async 'account-delete'(app) {
    await openSignedIn(app, (await createCrew()).reviewer);
    await app.openTab('settings');
    await app.pressButton(app.t('account.delete.action'));
    await app.getText(app.t('account.delete.title')).waitFor();
  },
  async 'account-expired'(app) {
    const user = await createUser('Ana Rivera');
    await openSignedIn(app, user);
    await user.api.signOut();
    await getRow(app, `^${app.t('account.signIn.expiredTitle')}`).click();
    await app.getButton(app.t('account.signIn.sendCode')).waitFor();
  },
  async 'account-unavailable'(app) {
    await app.open();
    await app.page.evaluate(async () => {
      (await window.previewControls.loadContext()).crewServer = null;
    });
    await openFromSettings(app, 'account');
    await app.getText(app.t('account.unavailable.title')).waitFor();
  },
  async 'join-not-found'(app) {
    await enterJoinCode(app, 'K7QM-0000');
    await app.page.getByRole('alert').waitFor();
  },
  async 'join-success'(app) {
    await enterJoinCode(app, (await createCrew()).joinCode);
    await app.getText(app.t('account.join.joinedMessage')).waitFor();
  },
};
