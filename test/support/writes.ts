import { randomUUID } from 'node:crypto';
import { sortGroceries } from '@fridgeside/shared/groceries/ordering';

const DEFAULT_CONTENT = {
  members: { name: 'Mia', colour: '#F48FB1' },
  events: {
    title: 'Swimming',
    allDay: false,
    start: '2027-03-16T20:00:00.000Z',
    end: '2027-03-16T21:00:00.000Z',
    visibility: 'family',
  },
  chores: { title: 'Feed the cat', dueDate: '2027-03-01', repeat: 'daily' },
  groceries: { text: 'milk', checked: false, sortKey: 'a0' },
  contacts: { kind: 'place', name: 'Pool' },
};

export function buildCreate(kind, content = {}) {
  return { type: 'create', kind, id: randomUUID(), content: { ...DEFAULT_CONTENT[kind], ...content } };
}

export function buildCreates(kind, count, buildContent = () => ({})) {
  return Array.from({ length: count }, (_, index) => buildCreate(kind, buildContent(index)));
}

export function buildUpdate({ kind, id }, changes) {
  return { type: 'update', kind, id, changes };
}

export function buildDelete({ kind, id }) {
  return { type: 'delete', kind, id };
}

export function buildDinner(dinner, date = '2027-03-12') {
  return { type: 'setDinner', date, dinner };
}

export function buildCompletion(choreId, date) {
  return {
    type: 'setCompletion',
    choreId,
    date,
    completion: { doneBy: null, doneAt: `${date}T12:00:00.000Z` },
  };
}

export function listGroceryTexts(device) {
  return sortGroceries(device.data.groceries.values()).map(({ text }) => text);
}

export function getDinner(device, date = '2027-03-12') {
  return device.data.meals.get(date)?.dinner;
}
