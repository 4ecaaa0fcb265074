import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listObservances } from '@fridgeside/shared/calendar/observances';

function listBirthdays(birthday, from, to, kind = 'person') {
  const contacts = [{ id: 'rosa', kind, name: 'Rosa', birthday }];
  return listObservances({ holidays: [], contacts }, from, to).map(({ date, age }) => [date, age]);
}

test('a birthday recurs every year with the age reached', () => {
  assert.deepEqual(listBirthdays('1952-01-10', '2027-01-10', '2028-01-10'), [
    ['2027-01-10', 75],
    ['2028-01-10', 76],
  ]);
});

test('a birthday without a year has no age', () => {
  assert.deepEqual(listBirthdays('--01-02', '2027-12-27', '2028-01-02'), [['2028-01-02', null]]);
});

test('a 29 February birthday falls on 28 February in a common year', () => {
  assert.deepEqual(listBirthdays('2016-02-29', '2027-01-01', '2028-12-31'), [
    ['2027-02-28', 11],
    ['2028-02-29', 12],
  ]);
});

test('no birthday precedes the year of birth', () => {
  assert.deepEqual(listBirthdays('2026-05-01', '2024-01-01', '2025-12-31'), []);
});

test('a place has no birthday', () => {
  assert.deepEqual(listBirthdays('--05-01', '2027-01-01', '2027-12-31', 'place'), []);
});

test('holidays outside the range are omitted', () => {
  const holidays = [
    { date: '2027-12-25', localName: 'Christmas Day', countryCode: 'GB' },
    { date: '2027-12-26', localName: 'Boxing Day', countryCode: 'GB' },
  ];
  assert.deepEqual(listObservances({ holidays, contacts: [] }, '2027-12-01', '2027-12-25'), [
    { kind: 'holiday', date: '2027-12-25', name: 'Christmas Day' },
  ]);
});
