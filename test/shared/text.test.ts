import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  compareStrings,
  countCharacters,
  findTextError,
  getMatchKey,
  getSearchKey,
  normalizeCode,
  removeUnstorableCharacters,
  truncateText,
} from '@fridgeside/shared/text';
import { limitEdit } from '@fridgeside/shared/textEdits';
import fc from 'fast-check';

const PROPERTY_OPTIONS = { seed: 20270302, numRuns: 1000 };
const MAX_LENGTH = 12;
const characterArbitrary = fc.constantFrom('a', 'e', ' ', 'e\u0301', '🌮', '👨‍👩‍👧‍👦', '🇳🇿', '👍🏽', '牛', 'ש');
const shortTextArbitrary = fc.array(characterArbitrary, { maxLength: MAX_LENGTH / 3 });
const longTextArbitrary = fc.array(characterArbitrary, { maxLength: 2 * MAX_LENGTH, size: 'max' });

test('an emoji, a flag and an accented letter each count as one character', () => {
  fc.assert(
    fc.property(
      longTextArbitrary,
      (characters) => countCharacters(characters.join('')) === characters.length,
    ),
    PROPERTY_OPTIONS,
  );
});

test('truncateText keeps the first whole characters', () => {
  fc.assert(
    fc.property(longTextArbitrary, fc.nat(MAX_LENGTH), (characters, maxLength) => {
      assert.equal(truncateText(characters.join(''), maxLength), characters.slice(0, maxLength).join(''));
    }),
    PROPERTY_OPTIONS,
  );
});

test('one letter with thousands of combining marks is too long', () => {
  assert.equal(findTextError(`a${'\u0301'.repeat(5000)}`, { maxLength: 80 }), 'Use 80 characters or fewer.');
});

test('empty text is an error only when the rule requires text', () => {
  assert.equal(findTextError('', { maxLength: 5 }), null);
  assert.equal(findTextError('', { maxLength: 5, requiredMessage: 'Type it.' }), 'Type it.');
});

test('NUL and unpaired surrogates are errors', () => {
  for (const text of ['a\0', 'a\ud83c'])
    assert.match(findTextError(text, { maxLength: 5 }), /cannot be saved/);
});

test('removeUnstorableCharacters keeps surrogate pairs', () => {
  assert.equal(removeUnstorableCharacters('a\0🌮\ud83c'), 'a🌮');
});

test('a match key ignores case, spacing and Unicode composition, but not accents', () => {
  assert.equal(getMatchKey(' PA\u0302TE\u0301\u00a0 maison'), getMatchKey('pâté maison'));
  assert.notEqual(getMatchKey('pâté'), getMatchKey('pâte'));
});

test('a search key also ignores accents and curly apostrophes', () => {
  assert.equal(getSearchKey('Zoë’s Café'), "zoe's cafe");
});

test('compareStrings orders ASCII by byte', () => {
  fc.assert(
    fc.property(
      fc.string(),
      fc.string(),
      (left, right) => compareStrings(left, right) === Buffer.compare(Buffer.from(left), Buffer.from(right)),
    ),
    PROPERTY_OPTIONS,
  );
});

test('a code is the same with spaces, dashes, lower case or full-width digits', () => {
  assert.equal(normalizeCode(' ab–cd １２-34\n'), 'ABCD1234');
});

test('limitEdit truncates only what replaced the selection', () => {
  fc.assert(
    fc.property(shortTextArbitrary, shortTextArbitrary, shortTextArbitrary, longTextArbitrary, (...parts) => {
      const [before, selected, after, inserted] = parts.map((characters) => characters.join(''));
      const selection = { start: before.length, end: before.length + selected.length };
      const expectedHead =
        before + parts[3].slice(0, MAX_LENGTH - parts[0].length - parts[2].length).join('');
      assert.deepEqual(
        limitEdit(before + selected + after, before + inserted + after, MAX_LENGTH, selection),
        {
          text: expectedHead + after,
          caretIndex: expectedHead.length,
        },
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('without a selection, limitEdit still rejects any insertion into full text', () => {
  const fullTextArbitrary = fc.array(characterArbitrary, { minLength: MAX_LENGTH, maxLength: MAX_LENGTH });
  fc.assert(
    fc.property(fullTextArbitrary, fc.nat(MAX_LENGTH), characterArbitrary, (characters, index, inserted) => {
      const fullText = characters.join('');
      assert.equal(
        limitEdit(fullText, characters.toSpliced(index, 0, inserted).join(''), MAX_LENGTH).text,
        fullText,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('limitEdit leaves an edit within the limit alone, even with a stale selection', () => {
  const textArbitrary = longTextArbitrary.map((characters) => characters.slice(0, MAX_LENGTH).join(''));
  fc.assert(
    fc.property(textArbitrary, textArbitrary, fc.nat(30), (previousText, nextText, index) => {
      assert.equal(
        limitEdit(previousText, nextText, MAX_LENGTH, { start: index, end: index }).text,
        nextText,
      );
    }),
    PROPERTY_OPTIONS,
  );
});
