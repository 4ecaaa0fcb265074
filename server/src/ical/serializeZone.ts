import { WEEKDAY_CODES } from '@fridgeside/shared/calendar/rule';
import { getDateParts, getMonthLength, getWeekday } from '@fridgeside/shared/dates/days';
import { getZoneOffset } from '@fridgeside/shared/dates/zoneOffsets';
import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import { formatDateTimeValue, serializeLines } from './contentLines';

const MIN_YEAR = 1970;
// Long enough for a date to fall on every weekday, which tells similar yearly rules apart.
const FUTURE_YEAR_COUNT = 12;

interface Transition {
  epochMs: number;
  offsetFromMs: number;
  offsetToMs: number;
}

/** Transitions of consecutive years that each of `rules` describes. */
interface TransitionRun {
  first: Transition;
  last: Transition;
  lastYear: number;
  rules: string[];
}

function findTransition(timeZone: string, fromMs: number, toMs: number): Transition | null {
  const offsetFromMs = getZoneOffset(timeZone, fromMs);
  const offsetToMs = getZoneOffset(timeZone, toMs);
  if (offsetFromMs === offsetToMs) return null;
  if (toMs - fromMs <= 1) return { epochMs: toMs, offsetFromMs, offsetToMs };
  const middleMs = Math.floor((fromMs + toMs) / 2);
  return findTransition(timeZone, fromMs, middleMs) ?? findTransition(timeZone, middleMs, toMs);
}

/** The yearly rules that produce epochDay, the most widely understood first. */
function listYearlyRules(epochDay: number): string[] {
  const { year, month, day } = getDateParts(epochDay);
  const weekday = WEEKDAY_CODES[getWeekday(epochDay)];
  const listWeekOfDays = (firstDay: number): number[] =>
    Array.from({ length: 7 }, (_, index) => firstDay + index);
  const windowRules = listWeekOfDays(day - 6)
    .filter((firstDay) => firstDay >= 1 && firstDay <= 25)
    .map((firstDay) => `BYDAY=${weekday};BYMONTHDAY=${listWeekOfDays(firstDay).join(',')}`);
  const lastWeekRules = day + 7 > getMonthLength(year, month) ? [`BYDAY=-1${weekday}`] : [];
  return [...lastWeekRules, `BYDAY=${Math.ceil(day / 7)}${weekday}`, ...windowRules, `BYMONTHDAY=${day}`].map(
    (rule) => `FREQ=YEARLY;BYMONTH=${month};${rule}`,
  );
}

function groupTransitions(transitions: Transition[]): TransitionRun[] {
  const runs: TransitionRun[] = [];
  const latestRuns = new Map<string, TransitionRun>();
  for (const transition of transitions) {
    const wallMs = transition.epochMs + transition.offsetFromMs;
    const day = Math.floor(wallMs / millisecondsInDay);
    const { year } = getDateParts(day);
    const rules = listYearlyRules(day);
    const key = [transition.offsetFromMs, transition.offsetToMs, wallMs % millisecondsInDay].join();
    const run = latestRuns.get(key);
    const sharedRules = run?.lastYear === year - 1 ? run.rules.filter((rule) => rules.includes(rule)) : [];
    if (run && sharedRules.length > 0) {
      Object.assign(run, { last: transition, lastYear: year, rules: sharedRules });
    } else {
      const newRun = { first: transition, last: transition, lastYear: year, rules };
      runs.push(newRun);
      latestRuns.set(key, newRun);
    }
  }
  return runs;
}

function formatUtcOffset(offsetMs: number): string {
  const digits = formatDateTimeValue(Math.abs(offsetMs)).slice(9).replace(/00$/, '');
  return `${offsetMs < 0 ? '-' : '+'}${digits}`;
}

function listPeriodLines({ epochMs, offsetFromMs, offsetToMs }: Transition, rule: string | null): string[] {
  const name = offsetToMs > offsetFromMs ? 'DAYLIGHT' : 'STANDARD';
  return [
    `BEGIN:${name}`,
    `DTSTART:${formatDateTimeValue(epochMs + offsetFromMs)}`,
    `TZOFFSETFROM:${formatUtcOffset(offsetFromMs)}`,
    `TZOFFSETTO:${formatUtcOffset(offsetToMs)}`,
    ...(rule ? [`RRULE:${rule}`] : []),
    `END:${name}`,
  ];
}

/** A VTIMEZONE that is valid from firstYear on. The rules in force at the end of the scan stay open-ended. */
export function serializeZone(timeZone: string, firstYear: number): string {
  const currentYear = new Date().getUTCFullYear();
  const lastYear = currentYear + FUTURE_YEAR_COUNT;
  const fromMs = Date.UTC(Math.max(MIN_YEAR, Math.min(firstYear, currentYear) - 1), 0);
  const transitions: Transition[] = [];
  for (let weekMs = fromMs; weekMs < Date.UTC(lastYear + 1, 0); weekMs += millisecondsInWeek) {
    const transition = findTransition(timeZone, weekMs, weekMs + millisecondsInWeek);
    if (transition) transitions.push(transition);
  }
  const runLines = groupTransitions(transitions).flatMap((run) => {
    const until = run.lastYear < lastYear ? `;UNTIL=${formatDateTimeValue(run.last.epochMs)}Z` : '';
    return listPeriodLines(run.first, run.first === run.last ? null : `${run.rules[0]}${until}`);
  });
  const offsetMs = getZoneOffset(timeZone, fromMs);
  return serializeLines([
    'BEGIN:VTIMEZONE',
    `TZID:${timeZone}`,
    ...listPeriodLines({ epochMs: fromMs - offsetMs, offsetFromMs: offsetMs, offsetToMs: offsetMs }, null),
    ...runLines,
    'END:VTIMEZONE',
  ]);
}
