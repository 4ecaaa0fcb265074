import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parsePastedList } from '@fridgeside/shared/groceries/pastedList';
import fc from 'fast-check';

const MARKERS = [
  '',
  '- ',
  '* ',
  '•\t',
  '– ',
  '1. ',
  '12) ',
  '(3) ',
  '[ ] ',
  '- [x] ',
  '☐ ',
  '✔️ ',
  '•\u2060  \u2060',
];
const TEXTS = [
  'milk',
  '2 eggs',
  '1.5 l juice',
  '7-Up',
  '2% milk',
  '00 flour',
  'salt, coarse',
  'חלב 3%',
  '牛乳',
  '👩‍🍳 hat',
];

test('quantities and punctuation that belong to an item are kept', () => {
  assert.deepEqual(parsePastedList(TEXTS.join('\n')), TEXTS);
});

test('a marker needs no space after it', () => {
  assert.deepEqual(parsePastedList('-milk\n2.eggs\n・牛乳'), ['milk', 'eggs', '牛乳']);
});

test('blank lines, rules and lone markers give no item', () => {
  assert.deepEqual(parsePastedList('\ufeff\n \t\n---\n•\n- [ ]\n'), []);
});

test('spreadsheet cells on one line become one item', () => {
  assert.deepEqual(parsePastedList('eggs\t12\r\n'), ['eggs 12']);
});

test('any mix of markers, indents and line endings gives the same items as the plain list', () => {
  const lineArbitrary = fc.tuple(
    fc.constantFrom('', '  ', '\t', '\u00a0'),
    fc.constantFrom(...MARKERS),
    fc.constantFrom(...TEXTS),
    fc.constantFrom('\n', '\r\n', '\r', ' \n\n', '\u2028'),
  );
  fc.assert(
    fc.property(fc.array(lineArbitrary), (lines) => {
      assert.deepEqual(
        parsePastedList(lines.flat().join('')),
        lines.map(([, , text]) => text),
      );
    }),
    { seed: 20270302, numRuns: 500 },
  );
});
