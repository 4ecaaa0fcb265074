import { isValidDate } from '@fridgeside/shared/dates/days';
import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

// Also accepts ISO 8601 separators, missing seconds, fractions and numeric offsets, which some sites write.
const DATE_VALUE_PATTERN =
  /^(\d{4})-?(\d\d)-?(\d\d)(?:[T ](\d\d):?(\d\d)(?::?(\d\d)(?:\.\d+)?)?|T)?(Z|[+-]\d\d:?\d\d)?$/i;

interface DateValue {
  isDate: boolean;
  /** The written date and time, encoded as if it were a UTC timestamp. */
  wallMs: number;
  /** Null if the value has neither Z nor an offset. */
  offsetMs: number | null;
}

/** Parses an offset such as +0530, -05:00 or +2. Returns null for anything else. */
export function parseUtcOffset(text: string): number | null {
  const [, sign, hours, minutes = 0, seconds = 0] =
    /^([+-])([01]?\d)(?:[:.]?(\d\d)(\d\d)?)?$/.exec(text) ?? [];
  if (!sign) return null;
  const offsetMs =
    (Number(hours) * 60 + Number(minutes)) * millisecondsInMinute + Number(seconds) * millisecondsInSecond;
  return sign === '-' ? -offsetMs : offsetMs;
}

/** Returns null for a malformed value or a date that does not exist. */
export function parseDateValue(text: string): DateValue | null {
  const [, year, month, day, hour, minute, second = '00', suffix] = DATE_VALUE_PATTERN.exec(text) ?? [];
  const date = `${year}-${month}-${day}`;
  if (!isValidDate(date)) return null;
  if (hour === undefined) return { isDate: true, wallMs: Date.parse(date), offsetMs: null };
  const wallMs = Date.parse(`${date}T${hour}:${minute}:${second}Z`);
  if (Number.isNaN(wallMs)) return null;
  return { isDate: false, wallMs, offsetMs: suffix ? (parseUtcOffset(suffix) ?? 0) : null };
}
