import { randomUUID } from 'node:crypto';
import { getSnapshot } from '../support/accounts';

/** Tuesday 2 March 2027, 10:15 in New York. */
export const NOW = '2027-03-02T15:15:00Z';

/** Tuesdays from 16:00 to 16:45 in New York. */
export const WEEKLY_LESSON = {
  title: 'Piano',
  start: '2027-03-02T21:00:00.000Z',
  end: '2027-03-02T21:45:00.000Z',
  rrule: 'FREQ=WEEKLY;BYDAY=TU',
};

export const DENTIST = {
  title: 'Dentist',
  start: '2027-03-02T20:00:00.000Z',
  end: '2027-03-02T20:30:00.000Z',
};

export function addEvent(actor, content) {
  return actor.callApi('PUT', `/events/${randomUUID()}`, content);
}

export async function listStoredEvents(actor) {
  return (await getSnapshot(actor)).events;
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** dateText is such as "Tuesday 2 March". */
export function getDay(scope, dateText) {
  return getButton(scope, new RegExp(`^${dateText}(,|$)`));
}

export function getEventRow(page, title) {
  return getButton(page, new RegExp(`^${title},`));
}

export function getDaysWithEvents(page) {
  return getButton(page, /^\w+day \d+ \w+,.* \d+ events?/);
}

export async function chooseOption(page, rowLabel, optionLabel) {
  await getButton(page, new RegExp(`^${rowLabel},`)).click();
  await page.getByRole('radio', { name: new RegExp(`^${optionLabel}(,|$)`) }).click();
}

export async function chooseCalendarFile(page, text) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose a file').click(),
  ]);
  await chooser.setFiles({ name: 'school.ics', mimeType: 'text/calendar', buffer: Buffer.from(text) });
}
