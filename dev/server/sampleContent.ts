import { randomUUID } from 'node:crypto';
import { addDays } from '@fridgeside/shared/dates/days';
import { formatInstant, getZonedDate, resolveZonedDateTime } from '@fridgeside/shared/dates/zones';
import type {
  Chore,
  ChoreContent,
  Contact,
  EventContent,
  GroceryItem,
  IsoDate,
} from '@fridgeside/shared/records';
import type { SampleHousehold } from './sampleHousehold';

const DINNERS = [
  'Lasagne',
  'Chicken curry',
  'Lentil soup and toasties',
  'Fish tacos 🌮',
  'Homemade pizza',
  'Roast at Nana’s',
];
const PAST_GROCERIES = ['Butter', 'Basmati rice', 'Cheddar', 'Dish soap', 'Olive oil', 'Pasta', 'Yoghurt'];
const OPEN_GROCERIES = [
  'Milk',
  'Tortillas',
  'Avocados',
  'Limes',
  'White fish',
  'Bananas',
  'Birthday candles',
];
const CHECKED_GROCERIES = ['Eggs', 'Coffee'];

async function addContactsAndEvents(
  { callers, timeZone, memberIds }: SampleHousehold,
  today: IsoDate,
): Promise<void> {
  const { alex, sam, mia, leo } = memberIds;
  const addPlace = async (name: string, address: string): Promise<Partial<EventContent>> => {
    const place = await callers.owner<Contact>('POST', '/contacts', { kind: 'place', name, address });
    return { placeId: place.id, locationText: address };
  };
  const buildTimes = (dayOffset: number, ...times: [string, string]): Partial<EventContent> => {
    const [start, end] = times.map((time) =>
      formatInstant(resolveZonedDateTime({ date: addDays(today, dayOffset), time }, timeZone)),
    );
    return { start, end };
  };
  const pool = await addPlace('Riverside Pool', '8 Quay Street');
  const school = await addPlace('Elm Park School', '120 Elm Park Road');
  const nanaBirthday = `1952-${addDays(today, 2).slice(5)}`;
  await callers.owner('POST', '/contacts', {
    kind: 'person',
    name: 'Nana Rosa',
    phone: '202 555 0142',
    birthday: nanaBirthday,
  });
  await callers.owner('POST', '/contacts', {
    kind: 'person',
    name: 'Priya',
    phone: '202 555 0177',
    note: 'Babysitter, free on Fridays',
  });

  const events: Partial<EventContent>[] = [
    {
      title: 'School run',
      ...buildTimes(-21, '08:10', '08:40'),
      rrule: 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR',
      memberIds: [sam, mia, leo],
      ...school,
    },
    {
      title: 'Swimming lesson',
      ...buildTimes(-14, '16:00', '16:45'),
      rrule: 'FREQ=WEEKLY',
      memberIds: [mia],
      reminderMinutes: 30,
      ...pool,
    },
    { title: 'Film night', ...buildTimes(0, '19:00', '20:45'), memberIds: [alex, sam, mia, leo] },
    {
      title: 'Pick up Sam’s present',
      ...buildTimes(0, '12:30', '13:00'),
      memberIds: [alex],
      visibility: 'private',
    },
    {
      title: 'Football',
      ...buildTimes(-6, '10:00', '11:30'),
      rrule: 'FREQ=WEEKLY',
      memberIds: [leo, alex],
      notes: 'Shin pads and water',
    },
    { title: 'Dentist', ...buildTimes(4, '15:20', '15:50'), memberIds: [leo] },
    { title: 'Parents’ evening', ...buildTimes(6, '18:00', '19:00'), memberIds: [alex, sam], ...school },
    {
      title: 'Class camp',
      allDay: true,
      start: addDays(today, 12),
      end: addDays(today, 14),
      memberIds: [mia],
    },
  ];
  for (const event of events) await callers.owner('PUT', `/events/${randomUUID()}`, event);
}

async function addChores({ callers, memberIds }: SampleHousehold, today: IsoDate): Promise<void> {
  const { alex, sam, mia, leo } = memberIds;
  const chores: (Partial<ChoreContent> & { doneDayOffsets?: number[] })[] = [
    {
      title: 'Feed the cat',
      emoji: '🐱',
      assigneeId: mia,
      repeat: 'daily',
      doneDayOffsets: [-4, -3, -2, -1, 0],
    },
    { title: 'Piano practice', emoji: '🎹', assigneeId: mia, repeat: 'daily', doneDayOffsets: [-3, -1] },
    { title: 'Tidy toys', emoji: '🧸', assigneeId: leo, repeat: 'daily', doneDayOffsets: [-4, -2, -1] },
    {
      title: 'Set the table',
      emoji: '🍽️',
      assigneeId: leo,
      rotationIds: [leo, mia],
      repeat: 'daily',
      doneDayOffsets: [-2, -1],
    },
    { title: 'Take the bins out', assigneeId: alex, repeat: 'weekly', doneDayOffsets: [-7] },
    { title: 'Book the car service', assigneeId: sam, dueDate: addDays(today, -2) },
  ];
  for (const { doneDayOffsets = [], ...content } of chores) {
    const chore = await callers.owner<Chore>('POST', '/chores', { dueDate: addDays(today, -14), ...content });
    for (const dayOffset of doneDayOffsets) {
      const date = addDays(today, dayOffset);
      await callers.partner('POST', `/chores/${chore.id}/completions`, { date, doneAt: `${date}T12:00:00Z` });
    }
  }
}

async function addMealsAndGroceries({ callers }: SampleHousehold, today: IsoDate): Promise<void> {
  for (const [index, dinner] of DINNERS.entries())
    await callers.partner('PUT', `/meals/${addDays(today, index - 3)}`, { dinner });
  const pastItems = await Promise.all(
    PAST_GROCERIES.map((text) => callers.owner<GroceryItem>('POST', '/groceries', { text, checked: true })),
  );
  await callers.owner('POST', '/groceries/clear', { ids: pastItems.map(({ id }) => id) });
  for (const text of [...OPEN_GROCERIES, ...CHECKED_GROCERIES]) {
    await callers.partner('POST', '/groceries', { text, checked: CHECKED_GROCERIES.includes(text) });
  }
}

/** Fills the household with a few weeks of ordinary life around nowMs. */
export async function addSampleContent(household: SampleHousehold, nowMs: number): Promise<void> {
  const today = getZonedDate(nowMs, household.timeZone);
  await addContactsAndEvents(household, today);
  await addChores(household, today);
  await addMealsAndGroceries(household, today);
}
