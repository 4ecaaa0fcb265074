import type { RepeatFields } from '@fridgeside/shared/calendar/repeatFields';
import { MONTH_PATTERN } from './dateWords';
import { getMatchSpan, type Span } from './spans';
import { parseDate, type DateContext } from './timePhrases';

const DAY_NUMBER = '\\d{1,2}(?:st|nd|rd|th)?';
const NAMED_DATE = `(?:${DAY_NUMBER} (?:of )?${MONTH_PATTERN}|${MONTH_PATTERN}\\.? ${DAY_NUMBER})(?:,? 20\\d\\d)?`;
const NUMERIC_DATE = '\\d{1,2}/\\d{1,2}(?:/\\d{2,4})?';
const UNTIL_PHRASE = new RegExp(`\\b(?:until|till|through) (?:the )?(${NAMED_DATE}|${NUMERIC_DATE})\\b`, 'i');
const WEEK_COUNT_PHRASE = /\bfor ([1-9]\d?) weeks?\b/i;

/** Finds "until 2 June" or "for 6 weeks", which in a line with a repeat ends the series and not one event. */
export function findRepeatEnd(
  text: string,
  context: DateContext,
): { span: Span; repeat: Partial<RepeatFields> } | undefined {
  const untilMatch = UNTIL_PHRASE.exec(text);
  const lastDate = untilMatch && parseDate(untilMatch[1] ?? '', context);
  if (lastDate) return { span: getMatchSpan(untilMatch), repeat: { end: 'onDate', lastDate } };
  const weekCountMatch = WEEK_COUNT_PHRASE.exec(text);
  if (!weekCountMatch) return undefined;
  return { span: getMatchSpan(weekCountMatch), repeat: { end: Number(weekCountMatch[1]) } };
}
