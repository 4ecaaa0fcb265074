import ICAL from 'ical.js';
import { decodeLine, findNextLine, readLineName } from './lineReader';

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

interface Property {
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

/** VCALENDAR, with only its own properties, or a component directly under it. */
interface TopLevelComponent extends Component {
  /** Of its BEGIN line, in bytes. */
  offset: number;
  /** True if END:VCALENDAR follows it. */
  endsCalendar: boolean;
  /** True if the file ends inside it. */
  isCut: boolean;
}

export function listProperties(component: Component, name: string): Property[] {
  return component.properties.filter((property) => property.name === name);
}

/** The first value of the named property, or '' without one. */
export function getText(component: Component, name: string): string {
  return component.properties.find((property) => property.name === name)?.values?.[0] ?? '';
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

/**
 * Parses line by line from startOffset, because ICAL.parse rejects a whole file for one malformed line.
 * Of a VEVENT, only eventProperties are parsed.
 */
export function* iterateComponents(
  bytes: Buffer,
  startOffset: number,
  eventProperties: Set<string> = USED_PROPERTIES,
): Generator<TopLevelComponent> {
  let current: TopLevelComponent | undefined;
  let openComponents: Component[] = [];
  for (let offset = startOffset, lineEnd; offset < bytes.length; offset = lineEnd) {
    lineEnd = findNextLine(bytes, offset);
    const lineName = readLineName(bytes, offset, lineEnd);
    if (lineName !== 'begin' && lineName !== 'end') {
      if (!(current?.name === 'vevent' ? eventProperties : USED_PROPERTIES).has(lineName)) continue;
      const property = parseProperty(lineName, decodeLine(bytes, offset, lineEnd));
      // CLASS belongs to the entry even if a missing END:VALARM puts it inside an alarm.
      const owner = lineName === 'class' ? openComponents[0] : openComponents.at(-1);
      if (property.values?.length !== 0) owner?.properties.push(property);
      continue;
    }
    const name = /^\w+: ?([a-z-]+)$/i.exec(decodeLine(bytes, offset, lineEnd))?.[1]?.toLowerCase();
    if (name === undefined) continue;
    if (lineName === 'end') {
      if (openComponents.at(-1)?.name === name) openComponents.pop();
      if (current && name === 'vcalendar') current.endsCalendar = true;
    } else if (TOP_LEVEL_COMPONENTS.has(name)) {
      // This also closes a predecessor whose END line is missing.
      if (current) yield current;
      current = { name, properties: [], children: [], offset, endsCalendar: false, isCut: false };
      openComponents = [current];
    } else {
      const child: Component = { name, properties: [], children: [] };
      openComponents.at(-1)?.children.push(child);
      openComponents.push(child);
    }
  }
  if (current) yield { ...current, isCut: openComponents.length > 0 && !current.endsCalendar };
}

export function parseComponentAt(bytes: Buffer, offset: number): Component {
  const [component] = iterateComponents(bytes, offset);
  if (!component) throw new Error(`No component starts at offset ${offset}`);
  return component;
}
