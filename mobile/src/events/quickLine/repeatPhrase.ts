import type { RepeatFields } from '@fridgeside/shared/calendar/repeatFields';
import { WEEKDAY_CODES } from '@fridgeside/shared/calendar/rule';
import { WEEKDAY_PATTERN } from './dateWords';
import { getMatchSpan, type Span } from './spans';

const WEEKDAY_LIST = `${WEEKDAY_PATTERN}(?:(?:, ?| ?[&/] ?|,? and | )${WEEKDAY_PATTERN})*`;
const WEEKLY_PHRASE = new RegExp(
  `\\bevery (other |[2-9] )?(weekday|weeks?(?: on ${WEEKDAY_LIST})?|${WEEKDAY_LIST})\\b`,
  'i',
);
const WEEKDAYS_WITHOUT_EVERY = new RegExp(`\\b(?:on )?(weekdays|${WEEKDAY_LIST})\\b`, 'gi');
const SEVERAL_WEEKDAYS = new RegExp(
  `\\b(${WEEKDAY_PATTERN})(?:(?:, ?| ?[&/+] ?|,? and )(?:on )?${WEEKDAY_PATTERN}\\b)+`,
  'i',
);
const OTHER_PHRASE = /\bevery (day|month|year)\b/i;
const FREQUENCY_BY_UNIT: Record<string, RepeatFields['frequency']> = {
  day: 'daily',
  month: 'monthly',
  year: 'yearly',
};

interface RepeatPhrase {
  span: Span;
  repeat: Partial<RepeatFields>;
}

function parseWeekdays(text: string): number[] | null {
  if (/^weekdays?$/i.test(text)) return [1, 2, 3, 4, 5];
  const names = text.match(new RegExp(WEEKDAY_PATTERN, 'gi'));
  return (
    names && [...new Set(names.map((name) => WEEKDAY_CODES.indexOf(name.slice(0, 2).toUpperCase())))].sort()
  );
}

/** Finds a phrase such as "every day", "Mondays" or "every other Tue and Thu". chrono has no notion of repeats. */
export function findRepeatPhrase(text: string): RepeatPhrase | undefined {
  const weeklyMatch = WEEKLY_PHRASE.exec(text);
  if (weeklyMatch) {
    const [, intervalText, daysText = ''] = weeklyMatch;
    const intervalWeeks = intervalText ? Number(intervalText) || 2 : 1;
    return {
      span: getMatchSpan(weeklyMatch),
      repeat: { frequency: 'weekly', intervalWeeks, weekdays: parseWeekdays(daysText) },
    };
  }
  const pluralMatch = Array.from(text.matchAll(WEEKDAYS_WITHOUT_EVERY)).find(([phrase]) =>
    /days$/i.test(phrase),
  );
  if (pluralMatch) {
    return {
      span: getMatchSpan(pluralMatch),
      repeat: { frequency: 'weekly', weekdays: parseWeekdays(pluralMatch[1] ?? '') },
    };
  }
  const match = OTHER_PHRASE.exec(text);
  if (!match) return undefined;
  return {
    span: getMatchSpan(match),
    repeat: { frequency: FREQUENCY_BY_UNIT[match[1]?.toLowerCase() ?? ''] },
  };
}

/** Reads "Mon and Wed" as a repeat for one week. The span leaves out the first weekday, which gives the start date. */
export function findWeekdayList(text: string): RepeatPhrase | undefined {
  const match = SEVERAL_WEEKDAYS.exec(text);
  if (!match) return undefined;
  const [phrase, firstWeekday = ''] = match;
  const { start, end } = getMatchSpan(match);
  return {
    span: { start: start + firstWeekday.length, end },
    repeat: { frequency: 'weekly', weekdays: parseWeekdays(phrase), end: 1 },
  };
}
