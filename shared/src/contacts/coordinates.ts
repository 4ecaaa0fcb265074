import { removeInvisibleCharacters, type ParseResult } from './parsing';

interface Coordinates {
  lat: number;
  lng: number;
}

interface Angle {
  degrees: number;
  /** `unmarked` when the text has no N, S, E or W. */
  axis: 'lat' | 'lng' | 'unmarked';
}

const MAX_LINK_LENGTH = 4000;
const MAX_PAIR_LENGTH = 120;
// About 10 cm. It also keeps exponents out of formatted numbers.
const DECIMAL_PLACES = 6;

const AXIS_BY_DIRECTION: Record<string, Angle['axis']> = { N: 'lat', S: 'lat', E: 'lng', W: 'lng' };
const VALID_AXIS_PAIRS = ['lat lng', 'lng lat', 'unmarked unmarked'];

const NUMBER = String.raw`(\d{1,3}(?:[.,]\d+)?)`;
// Captures a leading sign or direction, degrees, minutes, seconds and a trailing direction.
const ANGLE_PATTERN = new RegExp(
  String.raw`^([NSEW+-])? ?${NUMBER}(?:(?: ?° ?| )${NUMBER}(?:(?: ?' ?| )${NUMBER} ?"?| ?')?| ?°)? ?([NSEW])?$`,
);
const LINK_PAIR = String.raw`(-?\d+(?:\.\d+)?),[ +]*(-?\d+(?:\.\d+)?)(?=$|[,&#/?;\r\n]|[ +]?\()`;
// Ordered from the marked point to the centre of the visible map.
const LINK_PATTERNS = [
  /.*!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  new RegExp(
    String.raw`(?:[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?|/(?:place|search)/)${LINK_PAIR}`,
  ),
  new RegExp(String.raw`(?:[?&]ll=|geo:(?!0,0\?))${LINK_PAIR}`),
  new RegExp(String.raw`/@${LINK_PAIR}`),
  /#map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/,
];

const UNREADABLE_MESSAGE = 'Enter latitude and longitude, such as 51.5, -0.12, or paste a maps link.';
const AMBIGUOUS_MESSAGE = 'These numbers can be read in more than one way. Write them like 51.5, -0.12.';
const RANGE_MESSAGE = 'Latitude comes first and is from -90 to 90. Longitude is from -180 to 180.';
const LINK_MESSAGE = 'This link does not hold one place’s coordinates. Open it, and copy them from the map.';

export function containsLink(text: string): boolean {
  return /https?:\/\/|^\s*geo:|^\s*[a-z.]+\.[a-z]{2,}\//i.test(text);
}

function roundDegrees(degrees: number): number {
  // Adding 0 turns -0 into 0.
  return Number(degrees.toFixed(DECIMAL_PLACES)) + 0;
}

function createCoordinates(lat: number, lng: number): ParseResult<Coordinates> {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return isInRange ? { value: { lat: roundDegrees(lat), lng: roundDegrees(lng) } } : { error: RANGE_MESSAGE };
}

function parseLink(link: string): ParseResult<Coordinates> {
  // A route's path holds its start and the centre of the view as well as its end.
  if (/\/dir\/(?!\?)/.test(link)) return { error: LINK_MESSAGE };
  const text = link.replace(/%2C/gi, ',').replace(/%20/g, ' ').replace(/%21/g, '!');
  for (const pattern of LINK_PATTERNS) {
    const match = pattern.exec(text);
    if (match) return createCoordinates(Number(match[1]), Number(match[2]));
  }
  return { error: LINK_MESSAGE };
}

function normalizePair(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[″“”]|[′‘’']{2}/g, '"')
    .replace(/[′‘’´]/g, "'")
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\b(?:NORTH|SOUTH|EAST|WEST)\b/g, (word) => word.charAt(0))
    .replace(/[\s()[\]]+/g, ' ')
    .trim()
    .replace(/^LAT(?:ITUDE)?[ :=]*(.+?)(?:LONGITUDE|LONG|LON|LNG)[ :=]*/, '$1');
}

function parseAngle(text: string): Angle | null {
  const match = ANGLE_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, prefix, degreesText, minutesText, secondsText, suffix] = match;
  const parts = [degreesText, minutesText, secondsText].flatMap((part) => part?.replace(',', '.') ?? []);
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map(Number);
  const direction = suffix ?? prefix ?? '+';
  const axis = AXIS_BY_DIRECTION[direction] ?? 'unmarked';
  const hasEarlyFraction = parts.slice(0, -1).some((part) => part.includes('.'));
  const hasUnmarkedMinutes = parts.length > 1 && axis === 'unmarked' && !text.includes("'");
  if ((prefix && suffix) || hasEarlyFraction || hasUnmarkedMinutes || minutes >= 60 || seconds >= 60)
    return null;
  return { degrees: (/[SW-]/.test(direction) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600), axis };
}

/** Tries each separator, because a comma can also be a decimal mark and a space can precede minutes. */
function listCandidateCoordinates(text: string): Coordinates[] {
  const candidates = new Map<string, Coordinates>();
  for (let index = 1; index < text.length; index++) {
    const isSeparator = /[ ,;/]/.test(text.charAt(index));
    if (!isSeparator && !/[NSEW]/.test(text.slice(index - 1, index + 1))) continue;
    const firstAngle = parseAngle(text.slice(0, index));
    const secondAngle = parseAngle(text.slice(isSeparator ? index + 1 : index));
    if (!firstAngle || !secondAngle || !VALID_AXIS_PAIRS.includes(`${firstAngle.axis} ${secondAngle.axis}`))
      continue;
    const [lat, lng] = firstAngle.axis === 'lng' ? [secondAngle, firstAngle] : [firstAngle, secondAngle];
    candidates.set(`${lat.degrees},${lng.degrees}`, { lat: lat.degrees, lng: lng.degrees });
  }
  return [...candidates.values()];
}

/** Reads decimal degrees, degrees with minutes and seconds, or a maps link that holds coordinates. */
export function parseCoordinates(input: string): ParseResult<Coordinates> {
  if (input.length > MAX_LINK_LENGTH) return { error: UNREADABLE_MESSAGE };
  const text = removeInvisibleCharacters(input).trim();
  if (containsLink(text)) return parseLink(text);
  const pair = normalizePair(text);
  // This is either two whole numbers, or one number with a decimal comma.
  if (/^[+-]?\d+,\d+$/.test(pair)) return { error: AMBIGUOUS_MESSAGE };
  const [candidate, otherCandidate] = pair.length > MAX_PAIR_LENGTH ? [] : listCandidateCoordinates(pair);
  if (!candidate) return { error: UNREADABLE_MESSAGE };
  return otherCandidate ? { error: AMBIGUOUS_MESSAGE } : createCoordinates(candidate.lat, candidate.lng);
}

/** Returns '' unless both values are present. */
export function formatCoordinates({ lat, lng }: Record<keyof Coordinates, number | null>): string {
  return lat === null || lng === null ? '' : `${roundDegrees(lat)}, ${roundDegrees(lng)}`;
}
