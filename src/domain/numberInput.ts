import { getMinorUnitDigits, toMajorUnits } from './currency';
import { formatDuration } from './duration';
import { MAX_RATE_CENTS } from './settings';

export const MAX_NUMBER_INPUT_LENGTH = 32;

/** Why typed text is not a valid number. The other fields are the parameters of its message. */
export type NumberInputError =
  | { code: 'empty' | 'notANumber' | 'notPositive' | 'notWhole' | 'misplacedSeparator' }
  | { code: 'ambiguous'; asInteger: string; asDecimal: string }
  | { code: 'tooManyDecimals'; maxDecimals: number }
  | { code: 'outOfRange'; min: number; max: number }
  | { code: 'tooLarge'; max: number };

export type ParsedNumber =
  { value: number; error: null } | { value: null; error: NumberInputError };

export interface DecimalFormat {
  min: number;
  max: number;
  maxDecimals?: number;
  /** Matches a unit that may accompany the number, such as `/%$/`. */
  unit?: RegExp;
}

const DECIMAL_PATTERN = /^[+-]?(?=.*\d)\d*(?:[.,](\d*))?$/;
/** Groups of three digits under one separator, then an optional fraction under another. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
/** One dot or comma before exactly three digits: a decimal mark or a thousands separator. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const CURRENCY_SYMBOL_PATTERN = /^[a-z]{0,3}[$£¥\u20a0-\u20bf]|[$£¥\u20a0-\u20bf]$/i;
const PER_HOUR_PATTERN = /(?:\/|\b(?:per|an|por|la)\s)\s*(?:h|hr|hour|hora)\.?$/i;
const HOURS_PATTERN = /\s*(?:h|hrs?|hours?|horas?)$/i;

function toSuccess(value: number): ParsedNumber {
  return { value, error: null };
}

function toFailure(error: NumberInputError): ParsedNumber {
  return { value: null, error };
}

/**
 * Parses a quantity below 1000, such as hours, a percentage or a coordinate. A dot and a comma are
 * both decimal marks, because such a quantity has no thousands separator.
 */
export function parseDecimal(text: string, format: DecimalFormat): ParsedNumber {
  const { min, max, maxDecimals = Infinity, unit = '' } = format;
  if (text.trim() === '') return toFailure({ code: 'empty' });
  const numberText = text.trim().replace(unit, '').trim().replace(/^[−–]/, '-');
  const match = DECIMAL_PATTERN.exec(numberText);
  if (!match) {
    const hasOnlyDigitsAndSeparators = /^-?(?=.*\d)[\d.,]+$/.test(numberText);
    return toFailure({ code: hasOnlyDigitsAndSeparators ? 'misplacedSeparator' : 'notANumber' });
  }
  const [, fraction = ''] = match;
  const value = Number(numberText.replace(',', '.'));
  if (value < min || value > max) return toFailure({ code: 'outOfRange', min, max });
  if (/[1-9]/.test(fraction.slice(maxDecimals))) {
    return toFailure(
      maxDecimals === 0 ? { code: 'notWhole' } : { code: 'tooManyDecimals', maxDecimals },
    );
  }
  return toSuccess(value);
}

function removeMoneyUnits(text: string, currency: string): string {
  const currencyCodePattern = new RegExp(`^${currency}|${currency}$`, 'i');
  return [PER_HOUR_PATTERN, currencyCodePattern, CURRENCY_SYMBOL_PATTERN].reduce(
    (remainder, pattern) => remainder.replace(pattern, '').trim(),
    text.trim(),
  );
}

function removeGrouping(numberText: string): string {
  const [, integer, , fraction = ''] = GROUPED_PATTERN.exec(numberText) ?? [];
  return integer === undefined ? numberText : `${integer.replace(/\D/g, '')}.${fraction}`;
}

function toAmbiguityError(numberText: string): NumberInputError {
  const separator = numberText.replace(/\d/g, '');
  const asInteger = numberText.replace(separator, '');
  const asDecimal = (Math.round(Number(asInteger) / 10) / 100).toFixed(2).replace('.', separator);
  return { code: 'ambiguous', asInteger, asDecimal };
}

/** Parses a positive amount, such as ` $1,250.50 ` or `32,50`, to minor units of `currency`. */
export function parseMoney(text: string, currency: string): ParsedNumber {
  const maxDecimals = getMinorUnitDigits(currency);
  const numberText = removeMoneyUnits(text, currency);
  // A currency without decimals, or with three, has only one interpretation of `1,250`.
  const mayHaveThreeDecimals = maxDecimals > 0 && AMBIGUOUS_PATTERN.test(numberText);
  if (mayHaveThreeDecimals && maxDecimals < 3) return toFailure(toAmbiguityError(numberText));
  const decimalText = mayHaveThreeDecimals ? numberText : removeGrouping(numberText);
  const { value, error } = parseDecimal(decimalText, {
    min: -Infinity,
    max: Infinity,
    maxDecimals,
  });
  if (error) return toFailure(error);
  if (value <= 0) return toFailure({ code: 'notPositive' });
  const max = toMajorUnits(MAX_RATE_CENTS, currency);
  if (value > max) return toFailure({ code: 'tooLarge', max });
  return toSuccess(Math.round(value * 10 ** maxDecimals));
}

/** Returns the text for a money field, which `parseMoney` reads back. Null is an empty field. */
export function formatMoneyInput(cents: number | null, currency: string): string {
  return cents === null ? '' : toMajorUnits(cents, currency).toFixed(getMinorUnitDigits(currency));
}

/** Parses hours typed as `7.5`, `7,5 h` or `7:30`. */
export function parseHours(text: string, { min, max }: DecimalFormat): ParsedNumber {
  const [, hours, minutes] = /^(\d+):([0-5]\d)$/.exec(text.trim().replace(HOURS_PATTERN, '')) ?? [];
  if (hours === undefined)
    return parseDecimal(text, { min, max, maxDecimals: 2, unit: HOURS_PATTERN });
  const value = (Number(hours) * 60 + Number(minutes)) / 60;
  return value < min || value > max
    ? toFailure({ code: 'outOfRange', min, max })
    : toSuccess(value);
}

/** Returns the text for an hours field: a decimal where two places are exact, or else `h:mm`. */
export function formatHoursInput(hours: number): string {
  return Number(hours.toFixed(2)) === hours
    ? String(hours)
    : formatDuration(Math.round(hours * 60));
}
