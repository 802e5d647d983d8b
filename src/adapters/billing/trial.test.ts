import { parseTrial } from './trial';

it.each([
  ['P3D', 1, { unit: 'day', count: 3 }],
  ['P1W', 2, { unit: 'day', count: 14 }],
  ['P4W2D', 1, { unit: 'day', count: 30 }],
  ['P1M', 3, { unit: 'month', count: 3 }],
  ['P1Y', 1, { unit: 'month', count: 12 }],
  ['', 1, null],
])('parseTrial converts period %j with periodCount %d', (period, periodCount, expected) => {
  expect(parseTrial(period, periodCount)).toEqual(expected);
});
