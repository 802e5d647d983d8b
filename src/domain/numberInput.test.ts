import fc from 'fast-check';

import {
  formatHoursInput,
  formatMoneyInput,
  parseDecimal,
  parseHours,
  parseMoney,
} from './numberInput';
import { MAX_RATE_CENTS } from './settings';

describe('parseMoney', () => {
  it.each([
    ['32.5', 'USD', 3250],
    ['32,50', 'USD', 3250],
    [' $32.50 ', 'USD', 3250],
    ['32.', 'USD', 3200],
    ['.5', 'USD', 50],
    ['19.99', 'USD', 1999],
    ['$32.50/hr', 'USD', 3250],
    ['32.50 usd per hour', 'USD', 3250],
    ['MX$ 180', 'MXN', 18000],
    ['32,50\u00a0€', 'EUR', 3250],
    ['1,250.50', 'USD', 125050],
    ['1.250,50', 'EUR', 125050],
    ['1 250', 'EUR', 125000],
    ['1.250.000', 'ARS', 125000000],
    ['15.000', 'CLP', 15000],
    ['¥1,250', 'JPY', 1250],
    ['1250.00', 'JPY', 1250],
    ['3.255', 'KWD', 3255],
  ])('parses %j in %s', (text, currency, expected) => {
    expect(parseMoney(text, currency)).toEqual({ value: expected, error: null });
  });

  it.each([
    [' ', 'USD', 'empty'],
    ['thirty', 'USD', 'notANumber'],
    ['30k', 'USD', 'notANumber'],
    ['1e3', 'USD', 'notANumber'],
    ['32 50', 'USD', 'notANumber'],
    ['30-35', 'USD', 'notANumber'],
    ['30 EUR', 'USD', 'notANumber'],
    ['.', 'USD', 'notANumber'],
    ['0', 'USD', 'notPositive'],
    ['-5', 'USD', 'notPositive'],
    ['32.5.0', 'USD', 'misplacedSeparator'],
    ['1,25,0', 'USD', 'misplacedSeparator'],
    ['32.5055', 'USD', 'tooManyDecimals'],
    ['32.5', 'JPY', 'notWhole'],
    ['99999999999', 'USD', 'tooLarge'],
  ])('rejects %j in %s as %s', (text, currency, expectedCode) => {
    expect(parseMoney(text, currency).error?.code).toBe(expectedCode);
  });

  it.each([
    ['1,250', '1250', '1,25'],
    ['32.259', '32259', '32.26'],
  ])('reports both interpretations of %j', (text, asInteger, asDecimal) => {
    expect(parseMoney(text, 'USD').error).toEqual({ code: 'ambiguous', asInteger, asDecimal });
  });

  it('is the inverse of formatMoneyInput', () => {
    const property = fc.property(
      fc.oneof(fc.integer({ min: 1, max: 999_999 }), fc.integer({ min: 1, max: MAX_RATE_CENTS })),
      fc.constantFrom('USD', 'JPY', 'KWD'),
      (cents, currency) => {
        expect(parseMoney(formatMoneyInput(cents, currency), currency).value).toBe(cents);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('parseDecimal', () => {
  const format = { min: -180, max: 180, unit: /%$/ };

  it.each([
    ['1,333', 1.333],
    ['−122.6765', -122.6765],
    [' 8.875 % ', 8.875],
  ])('parses %j', (text, expected) => {
    expect(parseDecimal(text, format).value).toBe(expected);
  });

  it('reports the limits for a value out of range', () => {
    expect(parseDecimal('181', format).error).toEqual({ code: 'outOfRange', min: -180, max: 180 });
  });
});

describe('parseHours', () => {
  const limits = { min: 1, max: 24 };

  it.each(['7.6', '7,6 h', '7:36', '7:36 hours'])('parses %j as 7.6', (text) => {
    expect(parseHours(text, limits).value).toBe(7.6);
  });

  it.each([
    ['24:01', 'outOfRange'],
    ['7:60', 'notANumber'],
  ])('rejects %j as %s', (text, expectedCode) => {
    expect(parseHours(text, limits).error?.code).toBe(expectedCode);
  });

  it('is the inverse of formatHoursInput for every whole minute', () => {
    for (let minutes = 60; minutes <= 1440; minutes++) {
      expect(parseHours(formatHoursInput(minutes / 60), limits).value).toBe(minutes / 60);
    }
  });
});
