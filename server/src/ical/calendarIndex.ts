import { RECORD_LIMITS } from '@fridgeside/shared/limits';
import { getText, iterateComponents, parseComponentAt, type Component } from './components';
import { hashEntryContent } from './entryGroups';
import { createNotCalendarError, createTooManyEventsError } from './errors';

const INDEXED_PROPERTIES = new Set(['uid']);
const SNIFFED_BYTES = 1024;

/** What must be known of the whole file before any of its entries can be read. */
interface CalendarIndex {
  name: string;
  zones: Component[];
  /** Where each VEVENT starts. An entry without a UID is listed under a hash of its content. */
  offsetsByUid: Map<string, number[]>;
  /** True if the file does not end with END:VCALENDAR. An entry that it cuts is omitted. */
  isTruncated: boolean;
}

function describeOtherContent(head: string): string {
  if (head.trim() === '') return 'This file is empty.';
  if (head.startsWith('PK')) return 'This is a zip file. Unzip it, then choose the .ics file inside.';
  if (/^\s*</.test(head)) return 'This is a web page, not a calendar. Look for an iCal or .ics link on it.';
  if (head.includes('B\0E\0G\0I\0N'))
    return 'This calendar was saved as UTF-16. Save it as UTF-8 and try again.';
  return 'This is not a calendar. Calendar files end in .ics.';
}

/** Keeps only offsets of entries, so that memory does not grow with their text. */
export function indexCalendar(bytes: Buffer): CalendarIndex {
  const head = bytes.toString('utf8', 0, SNIFFED_BYTES);
  // An uncompressed zip holds its files' text verbatim.
  if (head.startsWith('PK')) throw createNotCalendarError(describeOtherContent(head));
  const zones: Component[] = [];
  const offsetsByUid = new Map<string, number[]>();
  let name: string | undefined;
  let eventCount = 0;
  let isTruncated = true;
  for (const component of iterateComponents(bytes, 0, INDEXED_PROPERTIES)) {
    isTruncated = !component.endsCalendar;
    if (component.name === 'vcalendar') name ??= getText(component, 'x-wr-calname');
    if (component.isCut) break;
    if (component.name === 'vtimezone') zones.push(component);
    if (component.name !== 'vevent') continue;
    if (++eventCount > RECORD_LIMITS.events) throw createTooManyEventsError();
    const uid = getText(component, 'uid') || hashEntryContent(parseComponentAt(bytes, component.offset));
    const offsets = offsetsByUid.get(uid);
    if (offsets) offsets.push(component.offset);
    else offsetsByUid.set(uid, [component.offset]);
  }
  if (name === undefined) throw createNotCalendarError(describeOtherContent(head));
  return { name, zones, offsetsByUid, isTruncated };
}
