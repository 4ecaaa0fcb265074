import assert from 'node:assert/strict';
import { test } from 'node:test';
import { suggestDinners, suggestGroceries } from '@fridgeside/shared/suggestions';

function buildPurchases(countsByText) {
  return Object.entries(countsByText).map(([text, purchaseCount]) => ({
    text,
    purchaseCount,
    updatedAt: '',
  }));
}

test('the most bought groceries come first', () => {
  assert.deepEqual(suggestGroceries(buildPurchases({ Tea: 1, Milk: 9 }), [], ''), ['Milk', 'Tea']);
});

test('a match at the start of a word ranks above one inside a word', () => {
  const purchases = buildPurchases({ Steak: 9, 'Green tea': 1, Milk: 5 });
  assert.deepEqual(suggestGroceries(purchases, [], 'TEA'), ['Green tea', 'Steak']);
});

test('an unchecked item is not suggested', () => {
  assert.deepEqual(
    suggestGroceries(buildPurchases({ Milk: 9 }), [{ text: 'milk', checked: false }], 'mi'),
    [],
  );
});

test('a checked item is suggested once, whatever accents are typed', () => {
  const items = [{ text: 'Crème', checked: true }];
  assert.deepEqual(suggestGroceries(buildPurchases({ crème: 2 }), items, 'creme'), ['Crème']);
});

test('distinct earlier dinners are suggested, latest first', () => {
  const meals = ['soup', 'Pizza', '', 'Soup', 'Curry'].map((dinner, index) => ({
    date: `2027-03-0${index + 1}`,
    dinner,
  }));
  assert.deepEqual(suggestDinners(meals, '2027-03-05', ''), ['Soup', 'Pizza']);
});
