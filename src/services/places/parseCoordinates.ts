import { roundDegrees, type Coordinates } from '../../models/coordinates';
import { UserFacingError } from '../../models/errors';
import { assertCoordinateRange } from '../../models/objectTypes/location';

const MINUTES_PER_DEGREE = 60;
const SECONDS_PER_MINUTE = 60;

const URL_NUMBER = '(-?\\d+(?:\\.\\d+)?)';
const URL_PAIR = `${URL_NUMBER}(?:,|%2C)(?:[ +]|%20)?${URL_NUMBER}`;

/** Each captures a latitude and a longitude. A marked place precedes the centre of the view. */
const URL_PATTERNS = [
  `!3d${URL_NUMBER}!4d${URL_NUMBER}(?!.*!3d)`,
  `[?&]mlat=${URL_NUMBER}&mlon=${URL_NUMBER}`,
  `(?:^geo:|google\\.|apple\\.com).*[?&](?:q|query|coordinate)=${URL_PAIR}`,
  `(?:google\\.|apple\\.com).*[?&]ll=${URL_PAIR}`,
  `/maps/(?:place|search)/${URL_PAIR}`,
  `/@${URL_PAIR}`,
  `#map=[\\d.]+/${URL_NUMBER}/${URL_NUMBER}`,
  // "geo:0,0?q=…" is a search, without coordinates.
  `^geo:(?!0,0\\?q=)${URL_PAIR}`,
].map(source => new RegExp(source, 'i'));

const NUMBER = '\\d+(?:[.,]\\d+)?';
const SIGNED_ANGLE = `[+-]?${NUMBER}(?: ?°(?: ?${NUMBER} ?['"]){0,2})?`;

/** Each captures two angles: with a hemisphere after them, before them, or with a sign. */
const PAIR_PATTERNS = [
  /^(\d[^NSEW]*[NSEW])[ ,;/]*(\d[^NSEW]*[NSEW])$/,
  /^([NSEW][^NSEW]*[\d°'"])[ ,;/]*([NSEW][^NSEW]+)$/,
  new RegExp(`^(${SIGNED_ANGLE})[ ,;/]+(${SIGNED_ANGLE})$`),
];

const MAGNITUDE_PATTERN = new RegExp(
  `^(${NUMBER})(?: ?°(?: ?(${NUMBER}) ?'(?: ?(${NUMBER}) ?")?)?)?$`,
);

/** "35,01" is one number with a decimal comma. */
const SINGLE_NUMBER_PATTERN = new RegExp(`^[+-]?${NUMBER}°?$`);

function createFormatError(): UserFacingError {
  return new UserFacingError(
    'Coordinates have an unknown format',
    'location.errors.format',
  );
}

function findPair(text: string, patterns: readonly RegExp[]): string[] | null {
  const match = patterns.map(pattern => pattern.exec(text)).find(Boolean);
  return match ? match.slice(1) : null;
}

function normalizeSymbols(text: string): string {
  return text
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[\s()\u200e\u200f]+/g, ' ')
    .trim();
}

/** Returns the latitude's text, then the longitude's. */
function splitAngles(text: string): string[] {
  const angles = findPair(text, PAIR_PATTERNS);
  if (angles === null || SINGLE_NUMBER_PATTERN.test(text)) {
    throw createFormatError();
  }
  const [latText, lonText] = /[EW]/.test(angles[0]) ? angles.reverse() : angles;
  if (/[EW]/.test(latText) || /[NS]/.test(lonText)) {
    throw createFormatError();
  }
  return [latText, lonText];
}

function parseAngle(text: string): number {
  const match = MAGNITUDE_PATTERN.exec(text.replace(/[NSEW+-]/, '').trim());
  if (match === null) {
    throw createFormatError();
  }
  const [degrees, minutes, seconds] = match
    .slice(1)
    .map((part = '0') => Number(part.replace(',', '.')));
  // A map app can round 59.96 seconds up to 60.
  if (minutes >= MINUTES_PER_DEGREE || seconds > SECONDS_PER_MINUTE) {
    throw createFormatError();
  }
  const magnitude =
    degrees + (minutes + seconds / SECONDS_PER_MINUTE) / MINUTES_PER_DEGREE;
  return roundDegrees(/[SW-]/.test(text) ? -magnitude : magnitude);
}

/** Reads decimal degrees, degrees with minutes and seconds, or a map link. Throws `UserFacingError`. */
export function parseCoordinates(text: string): Coordinates {
  const angles =
    findPair(text.trim(), URL_PATTERNS) ?? splitAngles(normalizeSymbols(text));
  const [lat, lon] = angles.map(parseAngle);
  assertCoordinateRange({ lat, lon });
  return { lat, lon };
}
