import fc from 'fast-check';

import { calculateAmountCents } from './money';

describe('calculateAmountCents', () => {
  it.each([
    { minutes: 30, rateCents: 3225, multiplier: 1, expected: 1613 },
    { minutes: 50, rateCents: 10000, multiplier: 1, expected: 8333 },
    { minutes: 120, rateCents: 3000, multiplier: 1.5, expected: 9000 },
    { minutes: 0, rateCents: 3000, multiplier: 1.5, expected: 0 },
    { minutes: 60, rateCents: 1005, multiplier: 1.1, expected: 1106 },
    { minutes: 60, rateCents: 1500, multiplier: 1.333, expected: 2000 },
    { minutes: 60, rateCents: 100, multiplier: 1.005, expected: 101 },
    { minutes: 60, rateCents: 3000, multiplier: 4 / 3, expected: 4000 },
    { minutes: 1440, rateCents: 999_999_999, multiplier: 10, expected: 239_999_999_760 },
  ])(
    'returns $expected for $minutes minutes at $rateCents times $multiplier',
    ({ minutes, rateCents, multiplier, expected }) => {
      expect(calculateAmountCents(minutes, rateCents, multiplier)).toBe(expected);
    },
  );

  it('rounds the exact product half up for any multiplier with three decimals', () => {
    const property = fc.property(
      fc.integer({ min: 0, max: 1440 }),
      fc.integer({ min: 1, max: 50_000 }),
      fc.integer({ min: 1000, max: 3000 }),
      (minutes, rateCents, thousandths) => {
        const amountCents = calculateAmountCents(minutes, rateCents, thousandths / 1000);
        const scaledError = amountCents * 60_000 - minutes * rateCents * thousandths;
        expect(scaledError).toBeGreaterThan(-30_000);
        expect(scaledError).toBeLessThanOrEqual(30_000);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
