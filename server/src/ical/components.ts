import { RECORD_LIMITS } from '@fridgeside/shared/limits';
import ICAL from 'ical.js';
import { createNotCalendarError, createTooManyEventsError } from './errors';

const TEXT_PROPERTIES = ['uid', 'summary', 'description', 'location', 'tzid', 'x-wr-calname'];
const LIST_PROPERTIES = ['exdate', 'rdate'];
const USED_PROPERTIES = new Set([
  ...TEXT_PROPERTIES,
  ...LIST_PROPERTIES,
  ...['dtstart', 'dtend', 'duration', 'rrule', 'exrule', 'recurrence-id', 'sequence', 'status', 'class'],
  ...['tzoffsetfrom', 'tzoffsetto', 'x-microsoft-cdo-alldayevent'],
]);
const TOP_LEVEL_COMPONENTS = new Set(['vcalendar', 'vevent', 'vtodo', 'vjournal', 'vfreebusy', 'vtimezone']);

// Dates and rules stay text: the default design rejects common spellings and turns 30 February into March.
const DESIGN_SET = {
  ...ICAL.design.icalendar,
  value: { text: ICAL.design.icalendar.value.text },
  property: Object.fromEntries([
    ...TEXT_PROPERTIES.map((name) => [name, { defaultType: 'text' }]),
    ...LIST_PROPERTIES.map((name) => [name, { defaultType: 'unknown', multiValue: ',' }]),
  ]),
};

// A display name such as (UTC+01:00) Amsterdam holds a colon, and some programs omit its quotes.
const UNQUOTED_TZID_PATTERN = /;TZID=(\(?(?:UTC|GMT)? ?[+-]\d\d?:\d\d(?!\d)[^:;"]*)/i;

export interface Property {
  name: string;
  tzid: string | null;
  /** THISANDFUTURE on an override that also changes the later occurrences. */
  range?: string;
  /** Null if the line is malformed. */
  values: string[] | null;
}

export interface Component {
  name: string;
  properties: Property[];
  children: Component[];
}

export interface CalendarComponents {
  /** VCALENDAR and the components directly under it, in file order. */
  components: Component[];
  /** True if the file does not end with END:VCALENDAR. A component that it cuts is omitted. */
  isTruncated: boolean;
}

export function listProperties(component: Component, name: string): Property[] {
  return component.properties.filter((property) => property.name === name);
}

/** The first value of the named property, or '' without one. */
export function getText(component: Component, name: string): string {
  return listProperties(component, name)[0]?.values?.[0] ?? '';
}

/** Unfolds before decoding, because a fold can fall inside a UTF-8 sequence (RFC 5545, section 3.1). */
function unfoldLines(bytes: Uint8Array): string {
  const octets = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('latin1');
  return new TextDecoder().decode(Buffer.from(octets.replace(/(?:\r{0,2}\n|\r)[ \t]/g, ''), 'latin1'));
}

function describeOtherContent(text: string): string {
  if (text.trim() === '') return 'This file is empty.';
  if (text.startsWith('PK')) return 'This is a zip file. Unzip it, then choose the .ics file inside.';
  if (/^\s*</.test(text)) return 'This is a web page, not a calendar. Look for an iCal or .ics link on it.';
  if (text.includes('B\0E\0G\0I\0N'))
    return 'This calendar was saved as UTF-16. Save it as UTF-8 and try again.';
  return 'This is not a calendar. Calendar files end in .ics.';
}

function parseProperty(name: string, line: string): Property {
  try {
    const quotedLine = TEXT_PROPERTIES.includes(name)
      ? line
      : line.replace(UNQUOTED_TZID_PATTERN, ';TZID="$1"');
    const [, parameters, , ...values]: [string, { tzid?: string; range?: string }, string, ...string[]] =
      ICAL.parse.property(quotedLine, DESIGN_SET);
    return {
      name,
      tzid: parameters.tzid?.trim() || null,
      range: parameters.range?.toUpperCase(),
      values: values.map((value) => value.trim()).filter(Boolean),
    };
  } catch {
    return { name, tzid: null, values: null };
  }
}

/** Parses line by line, because ICAL.parse rejects a whole file for one malformed line. */
export function parseComponents(bytes: Uint8Array): CalendarComponents {
  const text = unfoldLines(bytes);
  // An uncompressed zip holds its files' text verbatim.
  if (text.startsWith('PK') || !/^[ \t\uFEFF]*BEGIN:VCALENDAR/im.test(text)) {
    throw createNotCalendarError(describeOtherContent(text));
  }
  const components: Component[] = [];
  let openComponents: Component[] = [];
  let eventCount = 0;
  let isTruncated = true;
  for (const [rawLine] of text.matchAll(/[^\r\n]+/g)) {
    const line = rawLine.trim();
    const [, marker, componentName = ''] =
      /^(begin|end): ?([a-z-]+)$/.exec(line.slice(0, 60).toLowerCase()) ?? [];
    if (marker === 'begin') {
      const component: Component = { name: componentName, properties: [], children: [] };
      // A top-level component also closes a predecessor whose END line is missing.
      if (TOP_LEVEL_COMPONENTS.has(componentName)) openComponents = [];
      (openComponents.at(-1)?.children ?? components).push(component);
      openComponents.push(component);
      isTruncated = true;
      if (componentName === 'vevent' && ++eventCount > RECORD_LIMITS.events) throw createTooManyEventsError();
    } else if (marker === 'end') {
      if (openComponents.at(-1)?.name === componentName) openComponents.pop();
      if (componentName === 'vcalendar') isTruncated = false;
    } else {
      const name = /^[\w-]+(?= ?[:;])/.exec(line)?.[0].toLowerCase() ?? '';
      if (!USED_PROPERTIES.has(name)) continue;
      const property = parseProperty(name, line);
      // CLASS belongs to the entry even if a missing END:VALARM puts it inside an alarm.
      const owner = name === 'class' ? openComponents[0] : openComponents.at(-1);
      if (property.values?.length !== 0) owner?.properties.push(property);
    }
  }
  const cutComponent = isTruncated ? openComponents[0] : undefined;
  return { components: components.filter((component) => component !== cutComponent), isTruncated };
}
