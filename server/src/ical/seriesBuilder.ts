import {
  getOccurrenceStart,
  getSeries,
  listStartDays,
  type Series,
} from '@fridgeside/shared/calendar/series';
import { formatDay, type EpochDay } from '@fridgeside/shared/dates/days';
import { convertToWallMs } from '@fridgeside/shared/dates/zones';
import type { EventTiming } from '@fridgeside/shared/records';
import { compareStrings } from '@fridgeside/shared/text';
import { millisecondsInDay } from 'date-fns/constants';
import { findTimingAfterGap } from './clockChanges';
import { listProperties, type Component } from './components';
import { addDuration, buildTiming, isCancelled, readEventText, readTiming } from './entries';
import { EntryError } from './errors';
import { getDayOfLocalMidnight, getWrittenDay, isMidnight, parseMoment, type Moment } from './moments';
import { createContinuation, splitAtContinuations, type Continuation } from './rangeOverrides';
import { addRecurrence } from './recurrence';
import type { ParsedEvent, SeriesContent } from './types';
import type { ZoneResolver } from './zoneResolver';

/** Identifies an occurrence. For an all-day series, startMs is the UTC midnight of `day`. */
interface Slot {
  day: EpochDay;
  startMs: number;
}

/** The key of an occurrence that the rule does not produce. A day can have several. */
function getAddedKey({ day, startMs }: Slot): string {
  return `${formatDay(day)}/${startMs}`;
}

/** Turns a VEVENT and its overrides into a main event, skipped dates and single parts. */
export class SeriesBuilder {
  private main: ParsedEvent;
  private readonly series: Series;
  private readonly skippedDays = new Set<EpochDay>();
  /** Occurrences that an EXDATE deletes. Some programs leave their overrides in the file. */
  private readonly excludedKeys = new Set<string>();
  private readonly partsByKey = new Map<string, ParsedEvent>();
  private readonly continuationsByDay = new Map<EpochDay, Continuation>();

  constructor(
    component: Component,
    private readonly zones: ZoneResolver,
  ) {
    const { householdZone } = zones;
    const firstTiming = readTiming(component, zones);
    this.main = Object.assign(readEventText(component), addRecurrence(component, firstTiming, householdZone));
    this.series = getSeries(this.main, householdZone);
    const { startDay, startMs } = this.series;
    if (!this.isRuleDay(startDay)) {
      // RFC 5545 makes DTSTART the first occurrence, and counts it, even when it is off the rule.
      const count = this.series.pattern?.rule.count ?? 0;
      const rrule = this.main.rrule?.replace(/COUNT=[^;]+/, `COUNT=${count - 1}`) ?? null;
      this.main = count === 1 ? { ...this.main, ...firstTiming } : { ...this.main, rrule };
      this.series = getSeries(this.main, householdZone);
      this.addOccurrence({ day: startDay, startMs }, firstTiming);
    }
    const timingAfterGap = findTimingAfterGap(component, this.main, zones);
    if (timingAfterGap) {
      this.main = { ...this.main, ...timingAfterGap };
      this.series = getSeries(this.main, householdZone);
      this.addOccurrence({ day: startDay, startMs }, firstTiming);
    }
    this.applyAddedDates(component);
    for (const { moment } of this.readDateList(component, 'exdate')) {
      this.excludedKeys.add(this.removeOccurrence(moment));
    }
  }

  get timeZone(): string {
    return this.series.timeZone;
  }

  applyOverride(component: Component, recurrenceId: Moment): void {
    const override = isCancelled(component)
      ? null
      : this.readOverride(component, this.findSlot(recurrenceId));
    const key = this.removeOccurrence(recurrenceId);
    if (override && !this.excludedKeys.has(key)) this.partsByKey.set(key, override);
    else this.partsByKey.delete(key);
  }

  /** Applies a RANGE=THISANDFUTURE override. */
  applyRangeOverride(component: Component, recurrenceId: Moment): void {
    const slot = this.findSlot(recurrenceId);
    const date = formatDay(slot.day);
    const continuation = isCancelled(component)
      ? { date, dayShift: 0, event: null }
      : createContinuation(this.main, date, this.readOverride(component, slot), this.zones.householdZone);
    this.continuationsByDay.set(slot.day, continuation);
  }

  /** The series itself, then one more for each range override. */
  listContents(uid: string): SeriesContent[] {
    const skippedDates = [...this.skippedDays].map(formatDay);
    const parts = [...this.partsByKey].map(([key, part]) => ({ ...part, key }));
    const continuations = [...this.continuationsByDay.values()];
    continuations.sort((left, right) => compareStrings(left.date, right.date));
    return splitAtContinuations(
      { uid, main: this.main, isCancelled: false, skippedDates, parts },
      continuations,
    );
  }

  private isRuleDay(day: EpochDay): boolean {
    return listStartDays(this.series, day, day).length > 0;
  }

  private getRuleSlot(day: EpochDay): Slot {
    return {
      day,
      startMs: this.series.allDay ? day * millisecondsInDay : getOccurrenceStart(this.series, day),
    };
  }

  private findSlot(moment: Moment): Slot {
    if (this.series.allDay && moment.timeZone === 'UTC') {
      return this.getRuleSlot(getDayOfLocalMidnight(moment.epochMs, this.zones.householdZone));
    }
    if (this.series.allDay || moment.isDate) return this.getRuleSlot(getWrittenDay(moment));
    const day = Math.floor(convertToWallMs(moment.epochMs, this.timeZone) / millisecondsInDay);
    return { day, startMs: moment.epochMs };
  }

  private readDateList(component: Component, name: string): { moment: Moment; periodEnd: Moment | null }[] {
    return listProperties(component, name).flatMap(({ values, tzid }) => {
      const parseListedMoment = (text: string): Moment => {
        const moment = parseMoment(text, tzid, this.zones, this.timeZone);
        if (!moment) throw new EntryError('One of its added or removed dates cannot be read.');
        return moment;
      };
      return (values ?? ['']).map((value) => {
        const [startText = '', endText] = value.split('/');
        const moment = parseListedMoment(startText);
        if (!endText) return { moment, periodEnd: null };
        const isDuration = /^\+?P/i.test(endText);
        return {
          moment,
          periodEnd: isDuration ? addDuration(moment, endText, this.timeZone) : parseListedMoment(endText),
        };
      });
    });
  }

  private applyAddedDates(component: Component): void {
    for (const { moment, periodEnd } of this.readDateList(component, 'rdate')) {
      const slot = this.findSlot(moment);
      if (this.isRuleDay(slot.day) && this.getRuleSlot(slot.day).startMs === slot.startMs) continue;
      const timing = periodEnd && buildTiming(false, moment.epochMs, periodEnd.epochMs, this.main.timeZone);
      this.addOccurrence(slot, timing ?? this.getSlotTiming(slot));
    }
  }

  private getSlotTiming({ startMs }: Slot): EventTiming {
    const durationMs = this.series.endMs - this.series.startMs;
    return buildTiming(this.series.allDay, startMs, startMs + durationMs, this.main.timeZone);
  }

  private addOccurrence(slot: Slot, timing: EventTiming): void {
    this.partsByKey.set(getAddedKey(slot), { ...this.main, ...timing, isPrivate: false });
  }

  /** Returns the key under which a replacement is stored. */
  private removeOccurrence(moment: Moment): string {
    const slot = this.findSlot(moment);
    const addedKeys = moment.isDate
      ? [...this.partsByKey.keys()].filter((key) => key.startsWith(`${formatDay(slot.day)}/`))
      : [getAddedKey(slot)];
    const removedKey = addedKeys.filter((key) => this.partsByKey.delete(key))[0];
    if (removedKey && !moment.isDate) return removedKey;
    // Some programs name a timed occurrence by the midnight of its date.
    const namesDate = isMidnight(moment.wallMs) && this.getRuleSlot(slot.day).startMs !== slot.startMs;
    const day = namesDate ? getWrittenDay(moment) : slot.day;
    if (this.isRuleDay(day)) this.skippedDays.add(day);
    return removedKey ?? formatDay(day);
  }

  private readOverride(component: Component, slot: Slot): ParsedEvent {
    const hasStart = listProperties(component, 'dtstart').length > 0;
    const timing = hasStart ? readTiming(component, this.zones) : this.getSlotTiming(slot);
    return { ...readEventText(component, this.main.title), ...timing };
  }
}
