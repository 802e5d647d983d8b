import { calculateShiftCents } from '@/domain/earnings';
import { buildBreak, buildEntry, buildRunningEntry, parseTime } from '@test/builders';
import { expirePro, grantPro } from '@test/pro';
import { createTestApp } from '@test/testApp';

import { getEarnings, getShiftPayBasis } from './earnings';
import { listPricedEntries } from './pricedEntries';
import { restorePurchases } from '../billing/purchases';

const WEEK = { start: '2027-01-04', end: '2027-01-10' };

async function createProApp(defaultRateCents: number | null = 3000) {
  const app = await createTestApp({
    time: '18:00',
    settings: { defaultRateCents, dailyOtHours: 8 },
  });
  await grantPro(app);
  return app;
}

describe('earnings of a running entry', () => {
  it('pays the whole minutes worked so far', async () => {
    const app = await createProApp();
    app.addEntries(buildRunningEntry('7:02'));

    expect(calculateShiftCents(getShiftPayBasis(app.context)!, parseTime('10:26:18'))).toBe(10200);
  });

  it("applies overtime after the day's earlier entries", async () => {
    const app = await createProApp();
    app.addEntries(buildEntry('6:00', '13:00'), buildRunningEntry('14:00'));

    expect(calculateShiftCents(getShiftPayBasis(app.context)!, parseTime('16:00'))).toBe(7500);
  });

  it('does not increase during an unpaid break', async () => {
    const app = await createProApp();
    const openBreak = buildBreak('8:00', '8:00', { end: null });
    app.addEntries(buildRunningEntry('7:00', { breaks: [openBreak] }));

    expect(calculateShiftCents(getShiftPayBasis(app.context)!, parseTime('8:40'))).toBe(3000);
  });

  it('is null without a rate', async () => {
    const app = await createProApp(null);
    app.addEntries(buildRunningEntry('7:00'));

    expect(calculateShiftCents(getShiftPayBasis(app.context)!, parseTime('8:00'))).toBeNull();
  });
});

describe('after Pro expires', () => {
  async function createExpiredApp() {
    const app = await createProApp();
    app.addEntries(
      buildEntry('6:00', '16:30', { breaks: [buildBreak('12:00', '12:30')] }),
      buildRunningEntry('17:00'),
    );
    await expirePro(app);
    return app;
  }

  it('hides earnings', async () => {
    const app = await createExpiredApp();

    expect(getEarnings(app.context, WEEK)).toBeNull();
    expect(getShiftPayBasis(app.context)).toBeNull();
  });

  it('still deducts recorded unpaid breaks', async () => {
    const app = await createExpiredApp();

    expect(listPricedEntries(app.context, WEEK)).toMatchObject([{ minutes: 600 }]);
  });

  it('returns the same earnings after a restore', async () => {
    const app = await createExpiredApp();
    await app.restart();
    const expiresAt = parseTime('2027-02-04 0:00');
    app.device.billing.subscription.set({ productId: 'pro.monthly', expiresAt });

    await restorePurchases(app.context);

    expect(getEarnings(app.context, WEEK)?.amountCents).toBe(33000);
  });
});
