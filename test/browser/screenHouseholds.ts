import { randomUUID } from 'node:crypto';
import { addDays } from '@fridgeside/shared/dates/days';
import { formatInstant, getZonedDate, resolveZonedDateTime } from '@fridgeside/shared/dates/zones';
import { addSampleContent } from '../../dev/server/sampleContent';
import { createFamily, createKiosk, createUser, getSnapshot } from '../support/accounts';
import { buildCalendar, buildEntry } from '../support/calendarFiles';

const CROWDED_CHILDREN = [
  { name: 'Maximiliana-Josephine Wolfesch', colour: '#B39DDB' },
  { name: 'عبد الرحمن', colour: '#FF9E57' },
  { name: 'נועה', colour: '#4DD0E1' },
  { name: 'Bo', colour: '#FF7B72' },
  { name: 'Great-grandmother Philippa', colour: '#D4E157' },
];
const CROWDED_TEXTS = [
  'Take the library books back and renew the overdue audiobooks',
  'Donaudampfschifffahrtsgesellschaftskapitänsmützenabzeichen',
  'شراء الخبز والحليب من السوق قبل العودة إلى البيت',
];

async function addSubscription(server, family, today) {
  const entry = buildEntry(
    'Spring concert',
    `DTSTART;VALUE=DATE:${addDays(today, 8).replaceAll('-', '')}`,
    'LOCATION:School hall\\, 120 Elm Park Road',
    'DESCRIPTION:Doors open at six. Children wear a white top.',
  );
  const { url } = server.addCalendarSite(buildCalendar('X-WR-CALNAME:Elm Park School', entry));
  const memberIds = [family.memberIds.mia];
  await family.owner.callApi('POST', '/subscriptions', { url, memberIds, visibility: 'family' });
}

async function addCrowdedContent({ owner: { callApi }, householdId, timeZone, ...family }, today) {
  const memberIds = Object.values(family.memberIds);
  for (const child of CROWDED_CHILDREN) memberIds.push((await callApi('POST', '/members', child)).id);
  await callApi('PATCH', `/households/${householdId}`, {
    name: 'The Rivera-Featherstonehaugh and Al-Rashid extended family',
  });
  for (const [index, text] of CROWDED_TEXTS.entries()) {
    const start = formatInstant(resolveZonedDateTime({ date: today, time: `1${7 + index}:30` }, timeZone));
    const event = { title: text, start, end: start, memberIds, locationText: text };
    await callApi('PUT', `/events/${randomUUID()}`, event);
    await callApi('POST', '/groceries', { text, sortKey: `Z${index + 1}` });
    await callApi('PUT', `/meals/${addDays(today, index)}`, { dinner: text });
    await callApi('POST', '/contacts', { kind: 'person', name: text, phone: '202 555 0100', note: text });
    await callApi('POST', '/contacts', { kind: 'place', name: text, address: text });
    for (const assigneeId of [memberIds[0], ...memberIds.slice(4 + index)])
      await callApi('POST', '/chores', { title: text, assigneeId, dueDate: addDays(today, -index) });
  }
}

/**
 * The actors and record ids that the screen table needs. `content` is 'empty', 'usual' or 'crowded'.
 * `server` must run in this process, because only then is its calendar fetcher a mock.
 */
export async function createScreenHousehold(server, content, nowMs) {
  const family = await createFamily(server);
  const today = getZonedDate(nowMs, family.timeZone);
  if (content !== 'empty') {
    await addSampleContent(family, nowMs);
    await addSubscription(server, family, today);
  }
  if (content === 'crowded') await addCrowdedContent(family, today);

  const { events, chores, contacts, subscriptions } = await getSnapshot(family.owner);
  const findId = (records, text) => records.find(({ title, name }) => (title ?? name) === text)?.id;
  return {
    actors: {
      signedOut: null,
      newUser: await createUser(server),
      owner: family.owner,
      adult: family.partner,
      kiosk: await createKiosk(server, family),
    },
    ids: {
      invite: (await family.owner.callApi('POST', '/invites')).code,
      member: family.memberIds.sam,
      event: findId(events, 'Swimming lesson'),
      subscribedEvent: findId(events, 'Spring concert'),
      chore: findId(chores, 'Set the table'),
      person: findId(contacts, 'Nana Rosa'),
      place: findId(contacts, 'Riverside Pool'),
      subscription: findId(subscriptions, 'Elm Park School'),
    },
  };
}
