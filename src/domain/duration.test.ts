import { formatDecimalHours, formatDuration } from './duration';

it.each([
  [0, '0:00', '0.00'],
  [1, '0:01', '0.02'],
  [50, '0:50', '0.83'],
  [128, '2:08', '2.13'],
  [465, '7:45', '7.75'],
  [480, '8:00', '8.00'],
  [1500, '25:00', '25.00'],
  [124_859, '2080:59', '2080.98'],
])('formats %i minutes as %s and %s', (minutes, duration, decimalHours) => {
  expect(formatDuration(minutes)).toBe(duration);
  expect(formatDecimalHours(minutes)).toBe(decimalHours);
});
