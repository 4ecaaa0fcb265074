import { findRuleError, normalizeRule, parseRule } from '@fridgeside/shared/calendar/rule';
import { createDayPattern, listPatternDays, type DayPattern } from '@fridgeside/shared/calendar/ruleDays';
import { millisecondsInDay } from 'date-fns/constants';
import { getText, listProperties, type Component } from './components';
import { parseDateValue, parseUtcOffset } from './dateValues';

// A yearly rule such as "last Sunday" can leave up to 53 weeks between onsets.
const MAX_ONSET_GAP_DAYS = 372;

/** A STANDARD or DAYLIGHT component. Onsets are wall-clock times. */
interface ZonePeriod {
  offsetFromMs: number;
  offsetToMs: number;
  firstOnsetMs: number;
  listedOnsets: number[];
  pattern: DayPattern | null;
}

/** Returns the UTC offset in force at a wall-clock time. */
export type ZoneDefinition = (wallMs: number) => number;

function parseZonePeriod(component: Component): ZonePeriod | null {
  const start = parseDateValue(getText(component, 'dtstart'));
  const offsetToMs = parseUtcOffset(getText(component, 'tzoffsetto'));
  const rrule = normalizeRule(getText(component, 'rrule')).replace(/BY(HOUR|MINUTE|SECOND)=\d+/g, '');
  if (!start || offsetToMs === null || (rrule && findRuleError(rrule))) return null;
  const listedDates = listProperties(component, 'rdate').flatMap(({ values }) => values ?? []);
  return {
    offsetFromMs: parseUtcOffset(getText(component, 'tzoffsetfrom')) ?? offsetToMs,
    offsetToMs,
    firstOnsetMs: start.wallMs,
    listedOnsets: listedDates.flatMap((text) => parseDateValue(text)?.wallMs ?? []),
    pattern: rrule ? createDayPattern(parseRule(rrule), Math.floor(start.wallMs / millisecondsInDay)) : null,
  };
}

function listRecentRuleOnsets({ pattern, firstOnsetMs }: ZonePeriod, wallMs: number): number[] {
  if (!pattern) return [];
  // UNTIL is in UTC, so the last onset can be on the following local day.
  const toDay = Math.min(Math.floor(wallMs / millisecondsInDay), (pattern.rule.until?.day ?? Infinity) + 1);
  return listPatternDays(pattern, toDay - MAX_ONSET_GAP_DAYS, toDay).map(
    (day) => firstOnsetMs + (day - pattern.startDay) * millisecondsInDay,
  );
}

/** Returns null for a VTIMEZONE that is empty or has an unreadable period. */
export function parseZoneDefinition(component: Component): ZoneDefinition | null {
  const periods = component.children.flatMap((child) => parseZonePeriod(child) ?? []);
  const [firstPeriod] = periods.sort((left, right) => left.firstOnsetMs - right.firstOnsetMs);
  if (!firstPeriod || periods.length < component.children.length) return null;
  return (wallMs) => {
    let latest = { onsetMs: -Infinity, offsetMs: firstPeriod.offsetFromMs };
    for (const period of periods) {
      // A time in the gap of a forward change has the earlier offset.
      const gapMs = Math.max(0, period.offsetToMs - period.offsetFromMs);
      for (const onsetMs of [
        period.firstOnsetMs,
        ...period.listedOnsets,
        ...listRecentRuleOnsets(period, wallMs),
      ]) {
        if (onsetMs + gapMs <= wallMs && onsetMs > latest.onsetMs)
          latest = { onsetMs, offsetMs: period.offsetToMs };
      }
    }
    return latest.offsetMs;
  };
}
