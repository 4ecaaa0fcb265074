import { findRuleError, normalizeRule } from '@fridgeside/shared/calendar/rule';
import { getSeries } from '@fridgeside/shared/calendar/series';
import { formatDay, MAX_DATE, parseDay, type EpochDay } from '@fridgeside/shared/dates/days';
import type { EventTiming } from '@fridgeside/shared/records';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { listProperties, type Component } from './components';
import { formatDateTimeValue } from './contentLines';
import { parseDateValue } from './dateValues';
import { EntryError } from './errors';
import { getDayOfLocalMidnight } from './moments';

// Parts that are empty, vendor-specific or a spelled-out default.
const INERT_PART_PATTERN = /^$|=$|^X-|^COUNT=(0|-1)$|^INTERVAL=0$|^RSCALE=GREGORIAN$|^SKIP=OMIT$/;

function readRuleText(component: Component): string | null {
  const rules = new Set(listProperties(component, 'rrule').map(({ values }) => values?.[0]));
  if (rules.size === 0) return null;
  if (rules.size > 1 || listProperties(component, 'exrule').length > 0) {
    throw new EntryError('It combines several repeat rules, which is not supported.');
  }
  const [rule] = rules;
  if (rule === undefined) throw new EntryError('The repeat rule cannot be read.');
  return normalizeRule(rule).replace(/\\/g, '');
}

/** True for a BYHOUR, BYMINUTE or BYSECOND part that only repeats the start time. */
function restatesStartTime(part: string, timing: EventTiming, householdZone: string): boolean {
  const [, unit, value] = /^BY(HOUR|MINUTE|SECOND)=(.*)$/.exec(part) ?? [];
  if (!unit) return false;
  const start = new Date(getSeries(timing, householdZone).startWallMs);
  const startValues: Record<string, number> = {
    HOUR: start.getUTCHours(),
    MINUTE: start.getUTCMinutes(),
    SECOND: start.getUTCSeconds(),
  };
  return timing.allDay || Number(value) === startValues[unit];
}

function parseUntilDay(text: string, timing: EventTiming, householdZone: string): EpochDay {
  const until = parseDateValue(text);
  if (!until) throw new EntryError('The date on which it stops repeating cannot be read.');
  const { wallMs, offsetMs } = until;
  if (until.isDate || (timing.allDay && offsetMs !== 0)) return Math.floor(wallMs / millisecondsInDay);
  if (!timing.allDay) {
    const value =
      offsetMs === null ? formatDateTimeValue(wallMs) : `${formatDateTimeValue(wallMs - offsetMs)}Z`;
    return getSeries({ ...timing, rrule: `FREQ=DAILY;UNTIL=${value}` }, householdZone).lastStartDay;
  }
  // In UTC, Outlook writes the start of the last local day, and Google and Apple its final minute.
  const isEndOfDay = new Date(wallMs).getUTCMinutes() % 15 === 14;
  return isEndOfDay
    ? getDayOfLocalMidnight(wallMs + millisecondsInMinute, householdZone) - 1
    : getDayOfLocalMidnight(wallMs, householdZone);
}

/** Adds the component's RRULE to `timing`. UNTIL becomes recurrenceEnd, which is what the editor shows. */
export function addRecurrence(component: Component, timing: EventTiming, householdZone: string): EventTiming {
  const ruleText = readRuleText(component);
  if (ruleText === null) return timing;
  const parts = ruleText
    .split(';')
    .map((part) => part.replace(/,$/, ''))
    .filter((part) => !INERT_PART_PATTERN.test(part) && !restatesStartTime(part, timing, householdZone));
  if (parts.length === 0) return timing;
  const untilPart = parts.find((part) => part.startsWith('UNTIL='));
  const rrule = parts.filter((part) => part !== untilPart).join(';');
  const ruleError = findRuleError(rrule);
  if (ruleError) throw new EntryError(ruleError);
  const untilDay = untilPart
    ? parseUntilDay(untilPart.slice('UNTIL='.length), timing, householdZone)
    : Infinity;
  if (untilDay < getSeries(timing, householdZone).startDay) {
    throw new EntryError('It stops repeating before it starts.');
  }
  return { ...timing, rrule, recurrenceEnd: untilDay < parseDay(MAX_DATE) ? formatDay(untilDay) : null };
}
