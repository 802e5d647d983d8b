import { buildEntry } from '@test/builders';
import { expirePro, grantPro } from '@test/pro';
import { createTestApp, type TestApp } from '@test/testApp';

import { ProRequiredError } from '../billing/entitlement';
import { commitChange, StorageWriteError } from '../commitChange';
import { listPricedEntries } from './pricedEntries';
import { changeCurrency, changeDefaultRate, changeSiteRate, writeSiteRate } from './rates';

/** One site with an entry yesterday and an entry today. */
async function createRatedApp(defaultRateCents: number | null, rateCents: number | null = null) {
  const app = await createTestApp({ time: '2027-01-05 18:00', settings: { defaultRateCents } });
  await grantPro(app);
  const { id: siteId } = app.addSite({ rateCents });
  app.addEntries(
    buildEntry('2027-01-04 7:00', '15:00', { siteId }),
    buildEntry('2027-01-05 7:00', '15:00', { siteId }),
  );
  return { app, siteId };
}

function listAppliedRates(app: TestApp) {
  const entries = listPricedEntries(app.context, { start: '2027-01-01', end: '2027-01-31' });
  return entries.map((entry) => entry.pay?.rateCents ?? null);
}

describe('changeDefaultRate', () => {
  it('keeps the previous rate on earlier entries with scope fromToday', async () => {
    const { app } = await createRatedApp(3000);
    await changeDefaultRate(app.context, { rateCents: 3500, scope: 'fromToday' });
    expect(listAppliedRates(app)).toEqual([3000, 3500]);
  });

  it('applies the previous rate to an earlier entry that is added after the change', async () => {
    const { app } = await createRatedApp(3000);
    await changeDefaultRate(app.context, { rateCents: 3500, scope: 'fromToday' });
    app.addEntries(buildEntry('2027-01-02 7:00', '8:00'));
    expect(listAppliedRates(app)).toEqual([3000, 3000, 3500]);
  });

  it('keeps the original rate on earlier entries after two changes on one date', async () => {
    const { app } = await createRatedApp(3000);
    await changeDefaultRate(app.context, { rateCents: 35000, scope: 'fromToday' });
    await changeDefaultRate(app.context, { rateCents: 3500, scope: 'fromToday' });
    expect(listAppliedRates(app)).toEqual([3000, 3500]);
  });

  it('keeps each earlier rate across successive changes', async () => {
    const { app } = await createRatedApp(3000);
    await changeDefaultRate(app.context, { rateCents: 3500, scope: 'fromToday' });
    app.setTime('2027-01-06 6:00');
    await changeDefaultRate(app.context, { rateCents: 4000, scope: 'fromToday' });
    expect(listAppliedRates(app)).toEqual([3000, 3500]);
  });

  it('replaces past rates with scope allEntries', async () => {
    const { app } = await createRatedApp(3000);
    await changeDefaultRate(app.context, { rateCents: 3500, scope: 'fromToday' });
    await changeDefaultRate(app.context, { rateCents: 4000, scope: 'allEntries' });
    expect(listAppliedRates(app)).toEqual([4000, 4000]);
  });

  it('applies a first rate to earlier entries', async () => {
    const { app } = await createRatedApp(null);
    await changeDefaultRate(app.context, { rateCents: 3000, scope: 'fromToday' });
    expect(listAppliedRates(app)).toEqual([3000, 3000]);
  });

  it.each(['fromToday', 'allEntries'] as const)(
    'does not affect a site with its own rate with scope %s',
    async (scope) => {
      const { app, siteId } = await createRatedApp(3000, 5000);
      changeSiteRate(app.context, { siteId, rateCents: 5500, scope: 'fromToday' });
      app.setTime('2027-01-06 6:00');
      await changeDefaultRate(app.context, { rateCents: 3500, scope });
      expect(listAppliedRates(app)).toEqual([5000, 5500]);
    },
  );

  it('requires Pro', async () => {
    const { app } = await createRatedApp(3000);
    await expirePro(app);
    await expect(
      changeDefaultRate(app.context, { rateCents: 1, scope: 'fromToday' }),
    ).rejects.toThrow(ProRequiredError);
  });
});

describe('changeSiteRate', () => {
  it("keeps the default rate on entries before a site's first override", async () => {
    const { app, siteId } = await createRatedApp(3000);
    changeSiteRate(app.context, { siteId, rateCents: 5000, scope: 'fromToday' });
    expect(listAppliedRates(app)).toEqual([3000, 5000]);
  });

  it('keeps a removed override on earlier entries', async () => {
    const { app, siteId } = await createRatedApp(3000, 5000);
    changeSiteRate(app.context, { siteId, rateCents: null, scope: 'fromToday' });
    expect(listAppliedRates(app)).toEqual([5000, 3000]);
  });

  it('applies an unchanged rate to earlier entries with scope allEntries', async () => {
    const { app, siteId } = await createRatedApp(3000);
    changeSiteRate(app.context, { siteId, rateCents: 5000, scope: 'fromToday' });
    changeSiteRate(app.context, { siteId, rateCents: 5000, scope: 'allEntries' });
    expect(listAppliedRates(app)).toEqual([5000, 5000]);
  });

  it("applies a site's previous rate to an earlier entry that moves to the site", async () => {
    const { app } = await createRatedApp(3000);
    const { id: siteId } = app.addSite({ rateCents: 5000 });
    changeSiteRate(app.context, { siteId, rateCents: 5500, scope: 'fromToday' });
    app.addEntries(...app.listEntries().map((entry) => ({ ...entry, siteId })));
    expect(listAppliedRates(app)).toEqual([5000, 5500]);
  });

  it('requires Pro', async () => {
    const { app, siteId } = await createRatedApp(3000);
    await expirePro(app);
    expect(() => changeSiteRate(app.context, { siteId, rateCents: 1, scope: 'fromToday' })).toThrow(
      ProRequiredError,
    );
  });
});

describe('writeSiteRate', () => {
  it('rolls back with the enclosing transaction', async () => {
    const { app, siteId } = await createRatedApp(3000);

    expect(() =>
      commitChange(app.context, () => {
        writeSiteRate(app.context, siteId, { rateCents: 5000, scope: 'fromToday' });
        throw new Error('A later write failed');
      }),
    ).toThrow(StorageWriteError);

    expect(listAppliedRates(app)).toEqual([3000, 3000]);
  });
});

describe('changeCurrency', () => {
  async function createAppWithThreeRates() {
    const { app, siteId } = await createRatedApp(3250, 400);
    changeSiteRate(app.context, { siteId, rateCents: 4000, scope: 'fromToday' });
    app.addEntries(buildEntry('2027-01-05 16:00', '17:00'));
    return app;
  }

  it.each([
    ['EUR', [400, 4000, 3250]],
    ['JPY', [4, 40, 33]],
    ['KWD', [4000, 40000, 32500]],
  ])('keeps the face value of past, site and default rates in %s', async (currency, expected) => {
    const app = await createAppWithThreeRates();
    await changeCurrency(app.context, currency);
    expect(listAppliedRates(app)).toEqual(expected);
  });

  it('restores the settings when the database write fails', async () => {
    const app = await createAppWithThreeRates();
    await app.waitUntilIdle();
    jest.spyOn(app.context.db, 'transaction').mockImplementation(() => {
      throw new Error('disk I/O error');
    });

    await expect(changeCurrency(app.context, 'JPY')).rejects.toThrow(StorageWriteError);

    expect(app.context.settings.get().currency).toBe('USD');
    expect(listAppliedRates(app)).toEqual([400, 4000, 3250]);
  });
});
