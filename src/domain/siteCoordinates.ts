import type { Coordinates } from './site';

export const AXIS_NAMES = ['lat', 'lng'] as const;
export type Axis = (typeof AXIS_NAMES)[number];

export type CoordinateErrorCode =
  | 'coordinateMissing'
  | 'coordinateUnreadable'
  | 'coordinateAmbiguous'
  | 'linkWithoutCoordinates'
  | 'signAndHemisphere'
  | 'minutesOutOfRange'
  | `${Axis}OutOfRange`
  | `${Axis}WrongHemisphere`;

export type CoordinateInput =
  | { kind: 'single'; degrees: number }
  | { kind: 'pair'; coordinates: Coordinates }
  | { kind: 'error'; code: CoordinateErrorCode };

/** One angle as it was written, before any range check. */
interface Angle {
  /** Degrees, then minutes and seconds where present. */
  components: number[];
  isNegative: boolean;
  hasDegreeSign: boolean;
  hemisphere: string | undefined;
}

/** Five decimals resolve about one meter. */
const DECIMAL_COUNT = 5;
const MAX_TEXT_LENGTH = 80;

/** O is the Spanish letter for west. */
const AXES = {
  lat: { maxDegrees: 90, hemispheres: 'NS' },
  lng: { maxDegrees: 180, hemispheres: 'EWO' },
};
const NEGATIVE_HEMISPHERES = 'SWO';

const NUMBER = String.raw`(\d+(?:[.,]\d+)?|\.\d+)`;
const ANGLE_PATTERN = new RegExp(
  `^([NSEWO])? ?([+-])? ?${NUMBER}` +
    `(?:°|[°: ]${NUMBER}(?:'|[': ]${NUMBER}"?)?)?` +
    ' ?([NSEWO])?$',
);
const PAIR_SEPARATOR_PATTERN = /[ ,;/]+/g;
const LINK_PATTERN = /https?:\/\/|geo:/i;
const LINK_COORDINATES_PATTERN =
  /(?:geo:(?!0,0)|[?&](?:q|query|ll|coordinate)=)(-?[\d.]+)(?:,|%2C)(-?[\d.]+)/i;

export function formatCoordinate(degrees: number): string {
  return degrees.toFixed(DECIMAL_COUNT);
}

export function formatCoordinates({ lat, lng }: Coordinates): Record<Axis, string> {
  return { lat: formatCoordinate(lat), lng: formatCoordinate(lng) };
}

/** Compares at the precision of `formatCoordinate`, so that a trip through a form is no change. */
export function areCoordinatesEqual(first: Coordinates, second: Coordinates): boolean {
  return AXIS_NAMES.every(
    (axis) => Number(formatCoordinate(first[axis])) === Number(formatCoordinate(second[axis])),
  );
}

/** Replaces the typographic variants that keyboards and map apps produce with ASCII. */
function normalizeSymbols(text: string): string {
  return text
    .replace(/[()[\]\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′‘’´]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/\s+/g, ' ')
    .replace(/^ |[ .,;]+$/g, '')
    .toUpperCase();
}

function parseAngle(text: string): Angle | null {
  const match = ANGLE_PATTERN.exec(text.replace(/ ?([°'":]) ?/g, '$1'));
  if (!match) return null;
  const [, prefix, sign, degrees, minutes, seconds, suffix] = match;
  const numerals = [degrees, minutes, seconds].filter((numeral) => numeral !== undefined);
  const hasInnerFraction = numerals.slice(0, -1).some((numeral) => /[.,]/.test(numeral));
  if ((prefix && suffix) || hasInnerFraction) return null;
  return {
    components: numerals.map((numeral) => Number(numeral.replace(',', '.'))),
    isNegative: sign === '-',
    hasDegreeSign: text.includes('°'),
    hemisphere: prefix ?? suffix,
  };
}

function haveSameNotation(first: Angle, second: Angle): boolean {
  return (
    first.components.length === second.components.length &&
    first.hasDegreeSign === second.hasDegreeSign &&
    Boolean(first.hemisphere) === Boolean(second.hemisphere)
  );
}

/** Tries every separator, because a comma or a space can also occur inside an angle. */
function parseAnglePair(text: string): [Angle, Angle] | null {
  for (const separator of text.matchAll(PAIR_SEPARATOR_PATTERN)) {
    const first = parseAngle(text.slice(0, separator.index));
    const second = parseAngle(text.slice(separator.index + separator[0].length));
    if (first && second && haveSameNotation(first, second)) return [first, second];
  }
  return null;
}

function convertAngle({ components, isNegative, hemisphere }: Angle, axis: Axis): CoordinateInput {
  const [degrees = 0, minutes = 0, seconds = 0] = components;
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  const hasNegativeHemisphere =
    hemisphere !== undefined && NEGATIVE_HEMISPHERES.includes(hemisphere);
  if (hemisphere && !AXES[axis].hemispheres.includes(hemisphere)) {
    return { kind: 'error', code: `${axis}WrongHemisphere` };
  }
  if (hemisphere && isNegative && !hasNegativeHemisphere) {
    return { kind: 'error', code: 'signAndHemisphere' };
  }
  if (minutes >= 60 || seconds >= 60) return { kind: 'error', code: 'minutesOutOfRange' };
  if (magnitude > AXES[axis].maxDegrees) return { kind: 'error', code: `${axis}OutOfRange` };
  return { kind: 'single', degrees: isNegative || hasNegativeHemisphere ? -magnitude : magnitude };
}

function convertAnglePair([first, second]: [Angle, Angle]): CoordinateInput {
  const isReversed = first.hemisphere && AXES.lng.hemispheres.includes(first.hemisphere);
  const lat = convertAngle(isReversed ? second : first, 'lat');
  if (lat.kind !== 'single') return lat;
  const lng = convertAngle(isReversed ? first : second, 'lng');
  if (lng.kind !== 'single') return lng;
  return { kind: 'pair', coordinates: { lat: lat.degrees, lng: lng.degrees } };
}

function parseMapLink(link: string): CoordinateInput {
  const match = LINK_COORDINATES_PATTERN.exec(link);
  return match
    ? parseCoordinateInput(`${match[1]}, ${match[2]}`, 'lat')
    : { kind: 'error', code: 'linkWithoutCoordinates' };
}

/**
 * Parses the text of the field for `axis`: one angle, a pair of angles or a map link. An angle is
 * in decimal degrees or degrees, minutes and seconds, with a sign or a hemisphere letter.
 */
export function parseCoordinateInput(rawText: string, axis: Axis): CoordinateInput {
  if (LINK_PATTERN.test(rawText)) return parseMapLink(rawText);
  const trimmedText = rawText.trim();
  if (trimmedText === '') return { kind: 'error', code: 'coordinateMissing' };
  if (trimmedText.length > MAX_TEXT_LENGTH) return { kind: 'error', code: 'coordinateUnreadable' };

  const text = normalizeSymbols(trimmedText);
  const angle = parseAngle(text);
  const anglePair = parseAnglePair(text);
  // `45 31.4` can be a pair or degrees and minutes. `45,52` is always one number.
  if (angle && anglePair && /\d \d/.test(text)) {
    return { kind: 'error', code: 'coordinateAmbiguous' };
  }
  if (angle) return convertAngle(angle, axis);
  return anglePair ? convertAnglePair(anglePair) : { kind: 'error', code: 'coordinateUnreadable' };
}

export interface CoordinateFieldsResult {
  /** Null when `errors` is not empty. */
  coordinates: Coordinates | null;
  errors: { axis: Axis; code: CoordinateErrorCode }[];
}

/** Parses both fields. A pair in either field overrides the other field. */
export function parseCoordinateFields(texts: Record<Axis, string>): CoordinateFieldsResult {
  const coordinates = { lat: 0, lng: 0 };
  const errors: CoordinateFieldsResult['errors'] = [];
  for (const axis of AXIS_NAMES) {
    const input = parseCoordinateInput(texts[axis], axis);
    if (input.kind === 'pair') return { coordinates: input.coordinates, errors: [] };
    if (input.kind === 'single') coordinates[axis] = input.degrees;
    else errors.push({ axis, code: input.code });
  }
  return { coordinates: errors.length === 0 ? coordinates : null, errors };
}
