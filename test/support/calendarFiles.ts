import { addDays } from '@fridgeside/shared/dates/days';

export function buildComponent(name, ...lines) {
  return [`BEGIN:${name}`, ...lines, `END:${name}`].join('\r\n');
}

export function buildCalendar(...parts) {
  return `${buildComponent('VCALENDAR', 'VERSION:2.0', parts.flat().join('\r\n'))}\r\n`;
}

/** A VEVENT whose UID is its title unless `lines` has one. */
export function buildEntry(title, ...lines) {
  const uidLines = lines.some((line) => line.startsWith('UID:')) ? [] : [`UID:${title}`];
  return buildComponent('VEVENT', ...uidLines, `SUMMARY:${title}`, ...lines);
}

/** A DATE value relative to the real clock, which is the server's. */
export function formatRelativeDate(dayCount) {
  return addDays(new Date().toISOString().slice(0, 10), dayCount).replaceAll('-', '');
}

/** One all-day entry a day, from firstDay days after today. */
export function buildDailyEntries(count, firstDay = 0, ...lines) {
  return Array.from({ length: count }, (_, index) =>
    buildEntry(
      `Day ${firstDay + index}`,
      `DTSTART;VALUE=DATE:${formatRelativeDate(firstDay + index)}`,
      ...lines,
    ),
  );
}

/** 40 good entries, with an alarm that has no trigger and an unknown X- line, and one with a broken date. */
export function buildSchoolCalendar() {
  return buildCalendar(
    'X-WR-CALNAME:Elm Street School',
    buildDailyEntries(20, 1, buildComponent('VALARM', 'ACTION:DISPLAY', 'DESCRIPTION:Alarm text')),
    buildEntry('Sports day', 'DTSTART;VALUE=DATE:20270230'),
    buildDailyEntries(20, 21, 'X-SCHOOL-FLAG;unclosed="quote'),
  );
}
