import { isValidDate, parseDay, type EpochDay } from '../dates/days';
import { MAX_RRULE_LENGTH } from '../limits';

const FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'] as const;
const SUPPORTED_PARTS = [
  'FREQ',
  'INTERVAL',
  'COUNT',
  'UNTIL',
  'WKST',
  'BYDAY',
  'BYMONTH',
  'BYMONTHDAY',
  'BYYEARDAY',
  'BYWEEKNO',
  'BYSETPOS',
];
const MAX_INTERVAL = 9999;
const MAX_COUNT = 100_000;

/** Indexed by weekday number, 0 (Sunday) to 6. */
export const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

export type Frequency = (typeof FREQUENCIES)[number];

export interface RuleWeekday {
  weekday: number;
  /** 2 is the second, -1 the last, 0 every one. */
  ordinal: number;
}

export interface RuleUntil {
  day: EpochDay;
  /** Absent when UNTIL is a date. */
  timestamp?: { ms: number; isUtc: boolean };
}

/** A parsed RFC 5545 RRULE. */
export interface RecurrenceRule {
  frequency: Frequency;
  interval: number;
  count: number | null;
  until: RuleUntil | null;
  weekStart: number;
  byDay: RuleWeekday[];
  byMonth: number[];
  byMonthDay: number[];
  byYearDay: number[];
  byWeekNo: number[];
  bySetPos: number[];
}

/** The message is user-facing. */
class RuleError extends Error {}

function createValueError(partName: string): RuleError {
  return new RuleError(`The repeat rule has an invalid ${partName}.`);
}

function splitParts(rrule: string): Map<string, string> {
  if (rrule.length > MAX_RRULE_LENGTH) throw new RuleError('The repeat rule is too long.');
  const parts = new Map<string, string>();
  for (const part of rrule.split(';')) {
    if (part === '') continue;
    const [name = '', value, extraValue] = part.split('=');
    if (!value || extraValue !== undefined || parts.has(name) || !/^[A-Z-]{1,20}$/.test(name)) {
      throw new RuleError('The repeat rule cannot be read.');
    }
    if (!SUPPORTED_PARTS.includes(name)) throw new RuleError(`Repeat rules with ${name} are not supported.`);
    parts.set(name, value);
  }
  return parts;
}

function parseNonZeroInteger(text: string, partName: string, min: number, max: number): number {
  const value = /^[+-]?\d+$/.test(text) ? Number(text) : 0;
  if (value === 0 || value < min || value > max) throw createValueError(partName);
  return value;
}

function parseWeekdayCode(code: string, partName: string): number {
  const weekday = WEEKDAY_CODES.indexOf(code);
  if (weekday < 0) throw createValueError(partName);
  return weekday;
}

function parseRuleWeekday(text: string): RuleWeekday {
  const ordinalText = text.slice(0, -2);
  return {
    weekday: parseWeekdayCode(text.slice(-2), 'BYDAY'),
    ordinal: ordinalText === '' ? 0 : parseNonZeroInteger(ordinalText, 'BYDAY', -53, 53),
  };
}

function parseUntil(text: string): RuleUntil {
  const match = /^(\d{4})(\d\d)(\d\d)(?:T([01]\d|2[0-3])([0-5]\d)([0-5]\d)(Z?))?$/.exec(text);
  const [, year, month, day, hour, minute, second, utcMarker] = match ?? [];
  const date = `${year}-${month}-${day}`;
  if (!isValidDate(date)) throw createValueError('UNTIL');
  if (hour === undefined) return { day: parseDay(date) };
  const ms = Date.parse(`${date}T${hour}:${minute}:${second}Z`);
  return { day: parseDay(date), timestamp: { ms, isUtc: utcMarker === 'Z' } };
}

function validateCombination(rule: RecurrenceRule): void {
  const spansMonth = rule.frequency === 'MONTHLY' || rule.frequency === 'YEARLY';
  if (!spansMonth && rule.byDay.some(({ ordinal }) => ordinal !== 0)) throw createValueError('BYDAY');
  if (rule.frequency === 'WEEKLY' && rule.byMonthDay.length > 0) throw createValueError('BYMONTHDAY');
  if (rule.frequency !== 'YEARLY' && rule.byYearDay.length > 0) throw createValueError('BYYEARDAY');
  if (rule.frequency !== 'YEARLY' && rule.byWeekNo.length > 0) throw createValueError('BYWEEKNO');
}

/** Canonical spelling of an RRULE value: upper case, without white space or a property name. */
export function normalizeRule(rrule: string): string {
  return rrule
    .replace(/\s/g, '')
    .toUpperCase()
    .replace(/^RRULE:/, '');
}

/** Parses a normalized RRULE value. Throws RuleError for one that the engine cannot expand. */
export function parseRule(rrule: string): RecurrenceRule {
  const parts = splitParts(rrule);
  const frequency = FREQUENCIES.find((candidate) => candidate === parts.get('FREQ'));
  if (!frequency) throw new RuleError('An event can repeat daily, weekly, monthly or yearly.');
  const splitList = (partName: string): string[] => parts.get(partName)?.split(',') ?? [];
  const parseIntegers = (partName: string, min: number, max: number): number[] =>
    splitList(partName).map((text) => parseNonZeroInteger(text, partName, min, max));
  const count = parts.get('COUNT');
  const until = parts.get('UNTIL');
  const rule: RecurrenceRule = {
    frequency,
    interval: parseNonZeroInteger(parts.get('INTERVAL') ?? '1', 'INTERVAL', 1, MAX_INTERVAL),
    count: count ? parseNonZeroInteger(count, 'COUNT', 1, MAX_COUNT) : null,
    until: until ? parseUntil(until) : null,
    weekStart: parseWeekdayCode(parts.get('WKST') ?? 'MO', 'WKST'),
    byDay: splitList('BYDAY').map(parseRuleWeekday),
    byMonth: parseIntegers('BYMONTH', 1, 12),
    byMonthDay: parseIntegers('BYMONTHDAY', -31, 31),
    byYearDay: parseIntegers('BYYEARDAY', -366, 366),
    byWeekNo: parseIntegers('BYWEEKNO', -53, 53),
    bySetPos: parseIntegers('BYSETPOS', -366, 366),
  };
  validateCombination(rule);
  return rule;
}

/** Returns a user-facing message when the engine cannot expand the normalized rrule, else null. */
export function findRuleError(rrule: string): string | null {
  try {
    parseRule(rrule);
    return null;
  } catch (error) {
    if (error instanceof RuleError) return error.message;
    throw error;
  }
}

/** The normalized rrule without its COUNT and UNTIL. */
export function removeRuleBounds(rrule: string): string {
  return rrule
    .split(';')
    .filter((part) => !/^(COUNT|UNTIL)=/.test(part))
    .join(';');
}
