import { MASK, type Span } from './spans';

export const WEEKDAY_PATTERN = '(?:sun|mon|tues?|wed(?:nes|s)?|thu(?:rs?)?|fri|sat(?:ur)?)(?:days?)?';
export const MONTH_PATTERN =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)';

const MONTH_NAME = new RegExp(`^${MONTH_PATTERN}$`, 'i');
const DATE_WORD = new RegExp(
  `^(${WEEKDAY_PATTERN}|today|tonight|tomorrow|tmrw?|yesterday|noon|midday|midnight|[ap]\\.?m|o'clock|st|nd|rd|th|` +
    'at|on|in|of|from|to|till|until|through|next|this)$',
  'i',
);
const UNIT_WORD = /^(day|week|month)s?$/i;
const OFFSET_BEFORE = /\b(in \d{1,3}|next) $/i;
const DAY_NUMBER_BEFORE = /(^|[^\d:.])\d{1,2}(st|nd|rd|th)? ?(of )?$/i;
const HOUR_BEFORE = /\bat \d{1,2}( ?[-–] ?\d{1,2})? $/i;
const DAY_NUMBER_AFTER = /^\.? ?\d{1,2}(st|nd|rd|th)?\b(?!( ?[-–] ?\d{1,2})?([:.]\d| ?[ap]\.?m\b))/i;
// "at 5 Elm Road" is no time, and "sun cream" is no Sunday.
const STREET_ADDRESS =
  /\b\d+(?= (?:[a-z]+ ){1,2}(?:road|rd|street|st|avenue|ave|lane|drive)\b)(?! (?:[ap]m|at|in|on)\b)/gi;
const SUN_AS_NOUN = new RegExp(`\\bsun(?= ${MASK})`, 'gi');
const UNMARKED_WEEKDAY = new RegExp(`(?<!(?:starting|from|next|this) )\\b${WEEKDAY_PATTERN}\\b`, 'gi');

function maskWord(word: string): string {
  return MASK.repeat(word.length);
}

/** Beside a repeat's own weekdays, another one is part of the title, as in "Sunday school every Sunday". */
export function maskTitleWeekdays(text: string): string {
  return text.replace(UNMARKED_WEEKDAY, maskWord);
}

/** True when the span is a month's name beside a day number, as in "5 May" but not in "3pm May". */
export function isMonthOfDate(text: string, { start, end }: Span): boolean {
  if (!MONTH_NAME.test(text.slice(start, end))) return false;
  if (DAY_NUMBER_AFTER.test(text.slice(end))) return true;
  const textBefore = text.slice(0, start);
  const wordBeforeNumber = /([a-z]+) \d\w* $/i.exec(textBefore)?.[1] ?? '';
  // In "March 20 May" the number already has its month.
  return (
    DAY_NUMBER_BEFORE.test(textBefore) && !HOUR_BEFORE.test(textBefore) && !MONTH_NAME.test(wordBeforeNumber)
  );
}

function isDateWord(text: string, word: string, start: number): boolean {
  if (UNIT_WORD.test(word)) return OFFSET_BEFORE.test(text.slice(0, start));
  return DATE_WORD.test(word) || isMonthOfDate(text, { start, end: start + word.length });
}

/**
 * Hides every word that is not clearly about a date. chrono would otherwise read "Film night" as a time,
 * "a day out" as tomorrow and "3pm cat" as Central Africa Time.
 */
export function maskOtherWords(text: string): string {
  return text
    .replace(STREET_ADDRESS, (number, start: number) =>
      /[:./-]/.test(text.charAt(start - 1)) ? number : maskWord(number),
    )
    .replace(/[ap]\.m\b|[a-z\u00c0-\u024f'’]+/gi, (word, start: number) =>
      isDateWord(text, word, start) ? word : maskWord(word),
    )
    .replace(SUN_AS_NOUN, maskWord);
}
