import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { findBirthdayError, joinBirthday, splitBirthday } from '@fridgeside/shared/contacts/birthdays';
import { filterContacts, indexContacts } from '@fridgeside/shared/contacts/contactSearch';
import { RECORD_DEFAULTS } from '@fridgeside/shared/recordDefaults';

describe('birthdays', () => {
  const findFebruaryError = (birthDay, birthYear) =>
    findBirthdayError({ birthMonth: 2, birthDay, birthYear }, '2027-01-08');

  for (const birthday of ['1952-01-09', '--02-29', null]) {
    test(`${birthday} is unchanged by splitting and joining`, () => {
      assert.equal(joinBirthday(splitBirthday(birthday)), birthday);
    });
  }

  test('a day can have spaces and an ordinal suffix', () => {
    assert.equal(joinBirthday({ birthMonth: 3, birthDay: ' 2nd ', birthYear: ' ' }), '--03-02');
  });

  test('29 February is valid without a year', () => {
    assert.equal(findFebruaryError('29', ''), null);
  });

  for (const [day, year, expectedMessage] of [
    ['', '', /a day that this month has/],
    ['30', '', /a day that this month has/],
    ['29', '2015', /2015 had no 29 February/],
    ['1', '85', /a year such as/],
    ['1', '2027', /in the future/],
  ]) {
    test(`day "${day}" of February in year "${year}" is refused`, () => {
      assert.match(findFebruaryError(day, year).message, expectedMessage);
    });
  }
});

describe('filterContacts', () => {
  const contacts = [
    { name: 'Zoë O’Neill', phone: '(202) 555-0142' },
    { name: 'pool', address: '8 Quay Street' },
    { name: 'Émile', note: 'Piano teacher' },
  ];
  const index = indexContacts(
    contacts.map((fields) => ({ ...RECORD_DEFAULTS.contacts, id: fields.name, ...fields })),
  );
  const findNames = (query) => filterContacts(index, query).map(({ name }) => name);

  test('an empty query lists all contacts by name, ignoring case and accents', () => {
    assert.deepEqual(findNames(' '), ['Émile', 'pool', 'Zoë O’Neill']);
  });

  test('words match in any order, without accents or curly apostrophes', () => {
    assert.deepEqual(findNames("o'neill ZOE"), ['Zoë O’Neill']);
  });

  test('a phone number matches with other punctuation', () => {
    assert.deepEqual(findNames('202.555.01'), ['Zoë O’Neill']);
  });

  test('addresses and notes are searched', () => {
    assert.deepEqual([...findNames('quay'), ...findNames('piano')], ['pool', 'Émile']);
  });
});
