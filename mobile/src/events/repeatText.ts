import type { RecurrenceRule, RuleWeekday } from '@fridgeside/shared/calendar/rule';
import type { Series } from '@fridgeside/shared/calendar/series';
import { listAllStartDays } from '@fridgeside/shared/calendar/seriesExtent';
import { formatDay, padTwoDigits, type EpochDay } from '@fridgeside/shared/dates/days';
import type { IsoDate } from '@fridgeside/shared/records';
import { formatDate, formatNearDate, WEEKDAY_NAMES } from '../lib/dateFormats';
import { formatCount } from '../lib/plurals';

const PERIOD_NAMES = { DAILY: 'day', WEEKLY: 'week', MONTHLY: 'month', YEARLY: 'year' };
const POSITION_WORDS = ['first', 'second', 'third', 'fourth', 'fifth'];

function joinWords(words: string[], conjunction = 'and'): string {
  if (words.length < 2) return words.join('');
  return `${words.slice(0, -1).join(', ')} ${conjunction} ${words[words.length - 1]}`;
}

function addOrdinalSuffix(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${(!isTeen && ['th', 'st', 'nd', 'rd'][value % 10]) || 'th'}`;
}

/** A negative position counts from the end. */
function formatPosition(position: number): string {
  if (position === -1) return 'last';
  if (position < 0) return `${formatPosition(-position)} to last`;
  return POSITION_WORDS[position - 1] ?? addOrdinalSuffix(position);
}

function isMondayToFriday(byDay: RuleWeekday[]): boolean {
  const weekdays = byDay.map(({ weekday, ordinal }) => (ordinal === 0 ? weekday : NaN));
  return weekdays.sort().join('') === '12345';
}

function formatRuleWeekday({ weekday, ordinal }: RuleWeekday): string {
  const name = WEEKDAY_NAMES[weekday] ?? '';
  return ordinal === 0 ? name : `the ${formatPosition(ordinal)} ${name}`;
}

function formatMonthDay(day: number): string {
  return day > 0 ? `the ${addOrdinalSuffix(day)}` : `the ${formatPosition(day)} day`;
}

function describeCandidateDays({ byDay, byMonthDay, byYearDay }: RecurrenceRule): string {
  const yearDays = byYearDay.map((day) => `the ${formatPosition(day)} day of the year`);
  const numberedDays = joinWords([...byMonthDay.map(formatMonthDay), ...yearDays]);
  const weekdays = byDay.map(formatRuleWeekday);
  if (!numberedDays) return isMondayToFriday(byDay) ? 'weekdays' : joinWords(weekdays);
  return byDay.length === 0 ? numberedDays : `${numberedDays}, if that is ${joinWords(weekdays, 'or')}`;
}

/** The days of a period on which the rule occurs, such as "the second Tuesday". Empty for every day. */
export function describeRuleDays(rule: RecurrenceRule): string {
  const { byDay, byMonthDay, bySetPos } = rule;
  const days = describeCandidateDays(rule);
  if (bySetPos.length === 0 || !days) return days;
  const positions = joinWords(bySetPos.map(formatPosition));
  const takesLastMonthDay = rule.frequency === 'MONTHLY' && positions === 'last' && byDay.length === 0;
  if (takesLastMonthDay && /^28,29(,30)?$/.test(byMonthDay.join())) {
    return `${formatMonthDay(Math.max(...byMonthDay))}, or the last day of a shorter month`;
  }
  if (byMonthDay.length === 0 && isMondayToFriday(byDay)) return `the ${positions} weekday`;
  if (byMonthDay.length === 0 && byDay.every(({ ordinal }) => ordinal === 0)) {
    return `the ${positions} ${joinWords(byDay.map(formatRuleWeekday), 'or')}`;
  }
  return `the ${positions} of ${days}`;
}

function describePattern(rule: RecurrenceRule): string {
  const periodName = PERIOD_NAMES[rule.frequency];
  const period = rule.interval === 1 ? periodName : formatCount(rule.interval, periodName);
  const days = describeRuleDays(rule);
  const months = joinWords(
    rule.byMonth.map((month) => formatDate(`2000-${padTwoDigits(month)}-01`, 'month')),
  );
  const monthPreposition = days.startsWith('the') ? 'of' : 'in';
  const weeks = joinWords(
    rule.byWeekNo.map((week) => (week > 0 ? `week ${week}` : `the ${formatPosition(week)} week`)),
  );
  return [
    `Every ${period}`,
    days && `on ${days}`,
    weeks && `in ${weeks}`,
    months && `${monthPreposition} ${months}`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Such as "Every week on Tuesday. 3 times, last on Tue 16 Mar." Empty for a single event. */
export function describeSeries(
  series: Series,
  today: IsoDate,
  isSkipped: (day: EpochDay) => boolean = () => false,
): string {
  if (!series.pattern) return '';
  const sentence = `${describePattern(series.pattern.rule)}.`;
  const days = listAllStartDays(series)?.filter((day) => !isSkipped(day));
  if (!days) return sentence;
  const lastDay = days[days.length - 1];
  if (lastDay === undefined) return sentence;
  const lastDate = formatNearDate(formatDay(lastDay), today);
  if (days.length === 1) return `${sentence} Once, on ${lastDate}.`;
  return `${sentence} ${formatCount(days.length, 'time')}, last on ${lastDate}.`;
}
