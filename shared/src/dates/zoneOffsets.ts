import { tzOffset } from '@date-fns/tz/tzOffset';
import { millisecondsInDay, millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

// No zone changes its offset twice within this span.
const SPAN_MS = 4 * millisecondsInDay;
const MAX_CACHED_SPANS = 50_000;

// Hermes uses the system's zone database, which on an old tablet lacks these newer names.
const EQUIVALENT_OLDER_ZONES = new Map([
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'Etc/GMT+3'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Qostanay', 'Asia/Almaty'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
]);

interface OffsetSpan {
  offsetBefore: number;
  offsetAfter: number;
  transitionMs: number;
}

const spansByZone = new Map<string, Map<number, OffsetSpan>>();
const formattersByZone = new Map<string, Intl.DateTimeFormat>();
let cachedSpanCount = 0;

// tzOffset needs Intl's longOffset, which Hermes lacks.
const supportsLongOffset = tzOffset('America/St_Johns', new Date('2020-01-15T00:00:00Z')) === -210;

function createWallClockFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
  } catch (error) {
    const olderZone = EQUIVALENT_OLDER_ZONES.get(timeZone);
    if (!olderZone) throw error;
    return createWallClockFormatter(olderZone);
  }
}

function readOffsetFromWallClock(timeZone: string, epochMs: number): number {
  let formatter = formattersByZone.get(timeZone);
  if (!formatter) {
    formatter = createWallClockFormatter(timeZone);
    formattersByZone.set(timeZone, formatter);
  }
  const text = formatter.format(epochMs);
  const [month = NaN, day, year = NaN, hour = NaN, minute, second] = (text.match(/\d+/g) ?? []).map(Number);
  // A phone's clock setting can override the locale's hour cycle, so both cycles are parsed.
  const dayPeriod = /[AP]M/i.exec(text)?.[0].toUpperCase();
  const hourOfDay = dayPeriod ? (hour % 12) + (dayPeriod === 'PM' ? 12 : 0) : hour % 24;
  return Date.UTC(year, month - 1, day, hourOfDay, minute, second) - epochMs;
}

function readOffset(timeZone: string, epochMs: number): number {
  const offset =
    supportsLongOffset && !EQUIVALENT_OLDER_ZONES.has(timeZone)
      ? Math.round(tzOffset(timeZone, new Date(epochMs)) * millisecondsInMinute)
      : readOffsetFromWallClock(timeZone, epochMs);
  if (Number.isNaN(offset)) throw new RangeError(`No UTC offset for timeZone ${timeZone} at ${epochMs}`);
  return offset;
}

function readSpan(timeZone: string, spanIndex: number): OffsetSpan {
  let lowMs = spanIndex * SPAN_MS;
  let highMs = lowMs + SPAN_MS;
  const spans = spansByZone.get(timeZone);
  const offsetBefore = spans?.get(spanIndex - 1)?.offsetAfter ?? readOffset(timeZone, lowMs);
  const offsetAfter = spans?.get(spanIndex + 1)?.offsetBefore ?? readOffset(timeZone, highMs);
  while (offsetBefore !== offsetAfter && highMs - lowMs > millisecondsInSecond) {
    const middleMs = Math.floor((lowMs + highMs) / 2 / millisecondsInSecond) * millisecondsInSecond;
    if (readOffset(timeZone, middleMs) === offsetBefore) lowMs = middleMs;
    else highMs = middleMs;
  }
  return { offsetBefore, offsetAfter, transitionMs: highMs };
}

function cacheSpan(timeZone: string, spanIndex: number): OffsetSpan {
  if (++cachedSpanCount > MAX_CACHED_SPANS) {
    spansByZone.clear();
    cachedSpanCount = 1;
  }
  const span = readSpan(timeZone, spanIndex);
  const spans = spansByZone.get(timeZone) ?? new Map<number, OffsetSpan>();
  spansByZone.set(timeZone, spans.set(spanIndex, span));
  return span;
}

/** Milliseconds to add to epochMs to get the wall clock in timeZone. Intl is slow, so results are cached. */
export function getZoneOffset(timeZone: string, epochMs: number): number {
  const spanIndex = Math.floor(epochMs / SPAN_MS);
  const span = spansByZone.get(timeZone)?.get(spanIndex) ?? cacheSpan(timeZone, spanIndex);
  return epochMs < span.transitionMs ? span.offsetBefore : span.offsetAfter;
}
