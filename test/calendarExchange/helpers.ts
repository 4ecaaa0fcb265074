import { formatOccurrenceRange, listOccurrences } from '@fridgeside/shared/calendar/occurrences';
import { parseCalendar } from '@fridgeside/server/ical/parseCalendar';

export const HOME_ZONE = 'America/New_York';

export function parseText(text, timeZone = HOME_ZONE) {
  const { series, getSummary } = parseCalendar({ bytes: Buffer.from(text), timeZone });
  return { series: [...series], ...getSummary() };
}

/** Lists occurrences as sorted "start end title" lines, with instants in UTC to the minute. */
export function formatOccurrences(occurrences) {
  return occurrences
    .map(({ title, start, end }) => `${start.slice(0, 16)} ${end.slice(0, 16)} ${title}`)
    .sort();
}

export function expandEvents(source, from = '2027-01-01', to = '2028-12-31') {
  return formatOccurrences(
    listOccurrences(source, from, to).map((occurrence) => ({
      title: occurrence.event.title,
      ...formatOccurrenceRange(occurrence),
    })),
  );
}

export function expandCalendar({ series }, timeZone = HOME_ZONE) {
  const events = series.flatMap(({ uid, main, parts }) => [
    ...(main ? [{ ...main, id: uid }] : []),
    ...parts,
  ]);
  const exceptions = series.flatMap(({ uid, skippedDates }) =>
    skippedDates.map((date) => ({ eventId: uid, date })),
  );
  return expandEvents({ events, exceptions, timeZone });
}

export function sendCalendar(actor, path, body) {
  return actor.http.post(path).type('text/calendar').send(body);
}

export async function importText(actor, text, query = 'visibility=family') {
  return (await sendCalendar(actor, `/imports/ics?${query}`, text).expect(200)).body;
}

export async function getAgenda(actor, from = '2027-03-01', to = '2027-03-31') {
  const path = `/households/${actor.householdId}/agenda?from=${from}&to=${to}`;
  return formatOccurrences((await actor.callApi('GET', path)).occurrences);
}

/** Lists the all-day occurrences of March 2027 as "day title" lines. */
export async function listDays(actor) {
  return (await getAgenda(actor)).map((line) => `${line.slice(8, 10)} ${line.slice(22)}`);
}
