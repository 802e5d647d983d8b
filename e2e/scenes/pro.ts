import type { MessageKey } from '@/locales/translate';
import type { FakePurchaseResult } from '@dev/fakes/billing';
import { buildEntry, buildSite } from '@test/builders';

import type { OpenOptions, PreviewApp } from '../previewApp';
import { expirePro, grantPro, pressRow, setStoreState } from '../pro';
import { pressSettingsRow } from '../settings';
import type { Scene, Scenes } from './scene';

const RATED_SITE = buildSite({ name: 'Harbor Lofts', color: '#F59E0B', rateCents: 4250 });
const SITES = [
  buildSite(),
  RATED_SITE,
  buildSite({
    name: 'Willamette River Water Treatment Plant, East Pump Station 14',
    color: '#10B981',
    rateCents: 12500,
  }),
];
const RATED_DATA = { sites: SITES, settings: { defaultRateCents: 3250 } };
const UNRATED_ENTRY = buildEntry('7:00', '15:00');

async function openPaywall(app: PreviewApp, prepareStore?: () => Promise<void>) {
  await app.open();
  await prepareStore?.();
  await pressSettingsRow(app, 'pay.rates.title');
}

function startTrial(app: PreviewApp) {
  return app.pressButton(app.t('billing.startTrial.day', { count: 7 }));
}

function waitForMessage(app: PreviewApp, key: MessageKey) {
  return app.getText(app.t(key)).last().waitFor();
}

function createPurchaseScene(purchaseResult: FakePurchaseResult, expectedKey: MessageKey): Scene {
  return async (app) => {
    await openPaywall(app, () => setStoreState(app, { purchaseResult }));
    await startTrial(app);
    await waitForMessage(app, expectedKey);
  };
}

async function openProScreen(app: PreviewApp, titleKey: MessageKey, data?: OpenOptions) {
  await app.open(data);
  await grantPro(app);
  await pressSettingsRow(app, titleKey);
}

function createEarningsScene(data: OpenOptions): Scene {
  return async (app) => {
    await app.open(data);
    await grantPro(app);
    await app.openTab('payPeriod');
    await waitForMessage(app, 'pay.rates.setRate');
  };
}

export const proScenes: Scenes = {
  async 'paywall-trial'(app) {
    await openPaywall(app);
    await waitForMessage(app, 'billing.annual.name');
  },
  async 'paywall-no-trial'(app) {
    await openPaywall(app, () => setStoreState(app, { isTrialEligible: false }));
    await waitForMessage(app, 'billing.annual.name');
  },
  async 'paywall-loading'(app) {
    await openPaywall(app, () => setStoreState(app, { storeStatus: 'stalled' }));
    await app.page.getByRole('progressbar').waitFor();
  },
  async 'paywall-offline'(app) {
    await openPaywall(app, () => app.setOnline(false));
    await waitForMessage(app, 'billing.offlineTitle');
  },
  async 'paywall-store-error'(app) {
    await openPaywall(app, () => setStoreState(app, { storeStatus: 'unavailable' }));
    await waitForMessage(app, 'billing.pricesFailed');
  },
  async 'paywall-purchasing'(app) {
    await openPaywall(app);
    await waitForMessage(app, 'billing.annual.name');
    await setStoreState(app, { storeStatus: 'stalled' });
    await startTrial(app);
    await app.page.locator('[aria-busy=true]').waitFor();
  },
  'paywall-cancelled': createPurchaseScene('cancelled', 'billing.notices.cancelled.title'),
  'paywall-pending': createPurchaseScene('pending', 'billing.notices.pending.title'),
  'paywall-failed': createPurchaseScene('failed', 'billing.errors.purchase'),
  async 'paywall-nothing-to-restore'(app) {
    await openPaywall(app);
    await app.pressButton(app.t('billing.restore'));
    await waitForMessage(app, 'billing.notices.nothingToRestore.title');
  },
  async 'paywall-restored'(app) {
    await openPaywall(app, () => setStoreState(app, { hasUncachedSubscription: true }));
    await app.pressButton(app.t('billing.restore'));
    await waitForMessage(app, 'pay.rates.emptyTitle');
  },
  async 'paywall-subscribed'(app) {
    await openProScreen(app, 'billing.productName');
    await waitForMessage(app, 'billing.subscribed.headline');
  },
  async 'paywall-terms'(app) {
    await openPaywall(app);
    await app.pressButton(app.t('billing.termsLink'));
    await waitForMessage(app, 'billing.terms.title');
  },
  async 'rates-empty'(app) {
    await openProScreen(app, 'pay.rates.title');
    await waitForMessage(app, 'pay.rates.emptyTitle');
  },
  async 'rates-list'(app) {
    await openProScreen(app, 'pay.rates.title', RATED_DATA);
    await waitForMessage(app, 'pay.rates.defaultRate');
  },
  async 'rates-site-sheet'(app) {
    await openProScreen(app, 'pay.rates.title', RATED_DATA);
    await pressRow(app, RATED_SITE.name);
    await waitForMessage(app, 'pay.rateSheet.scope');
  },
  async 'rates-invalid'(app) {
    await openProScreen(app, 'pay.rates.title');
    await app.pressButton(app.t('pay.rates.setDefault'));
    await app.page.getByLabel(app.t('pay.rateSheet.rate')).fill('1,250');
    await app.pressButton(app.t('pay.rates.save'));
    await app.getText(/1250/).waitFor();
  },
  async 'rates-currency-list'(app) {
    await openProScreen(app, 'pay.rates.title', RATED_DATA);
    await pressRow(app, app.t('pay.currency.title'));
    await waitForMessage(app, 'pay.currency.names.EUR');
  },
  async 'rates-currency-confirm'(app) {
    await openProScreen(app, 'pay.rates.title', RATED_DATA);
    await pressRow(app, app.t('pay.currency.title'));
    await app.page.getByRole('radio', { name: 'JPY' }).click();
    await waitForMessage(app, 'pay.currency.confirm');
  },
  async 'rates-expired'(app) {
    await openProScreen(app, 'pay.rates.title', RATED_DATA);
    await expirePro(app);
    await waitForMessage(app, 'billing.locked.title');
  },
  async 'overtime-off'(app) {
    await openProScreen(app, 'pay.overtime.title');
    await waitForMessage(app, 'pay.overtime.example');
  },
  async 'overtime-thresholds'(app) {
    const settings = { dailyOtHours: 8, weeklyOtHours: 40, defaultRateCents: 3250 };
    await openProScreen(app, 'pay.overtime.title', { settings });
    await waitForMessage(app, 'pay.overtime.example');
  },
  async 'overtime-invalid'(app) {
    await openProScreen(app, 'pay.overtime.title', { settings: { dailyOtHours: 8 } });
    await app.page.getByLabel(app.t('pay.overtime.dailyOtHours.field')).fill('40');
    await app.pressButton(app.t('pay.overtime.save'));
    await app.getText(app.t('pay.numberErrors.outOfRange', { min: 1, max: 24 })).waitFor();
  },
  async 'overtime-workweek'(app) {
    await openProScreen(app, 'pay.overtime.title');
    await pressRow(app, app.t('pay.overtime.workweek'));
    await waitForMessage(app, 'pay.overtime.automatic');
  },
  'earnings-no-rate': createEarningsScene({ entries: [UNRATED_ENTRY] }),
  'earnings-partial-rate': createEarningsScene({
    sites: SITES,
    entries: [UNRATED_ENTRY, buildEntry('2027-01-05 7:00', '17:00', { siteId: RATED_SITE.id })],
  }),
};
