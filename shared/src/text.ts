import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';

// The longest standard emoji has 15 UTF-16 code units. The cap rejects unbounded combining marks.
const MAX_CODE_UNITS_PER_CHARACTER = 16;
const MAX_CODE_UNITS = 40_000;
// With the u flag, the surrogate range matches unpaired surrogates only.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;
const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

export interface TextRule {
  maxLength: number;
  /** Message for an empty value. Without it, an empty value is valid. */
  requiredMessage?: string;
}

function getCodeUnitLimit(maxLength: number): number {
  return Math.min(maxLength * MAX_CODE_UNITS_PER_CHARACTER, MAX_CODE_UNITS);
}

export function countCharacters(text: string): number {
  return countGraphemes(text);
}

function isTooLong(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) return false;
  return text.length > getCodeUnitLimit(maxLength) || countGraphemes(text) > maxLength;
}

/** Returns the longest prefix of whole characters that satisfies maxLength. */
export function truncateText(text: string, maxLength: number): string {
  if (!isTooLong(text, maxLength)) return text;
  const codeUnitLimit = getCodeUnitLimit(maxLength);
  const characters = collectGraphemes(text.slice(0, codeUnitLimit + 1));
  if (text.length > codeUnitLimit) characters.pop();
  return characters.slice(0, maxLength).join('');
}

/** Removes NUL and unpaired surrogates, which PostgreSQL cannot store. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

/** Returns a user-facing message when trimmedText breaks the rule, else null. */
export function findTextError(trimmedText: string, rule: TextRule): string | null {
  if (trimmedText === '') return rule.requiredMessage ?? null;
  if (isTooLong(trimmedText, rule.maxLength)) return `Use ${rule.maxLength} characters or fewer.`;
  if (trimmedText.search(UNSTORABLE_CHARACTERS) >= 0) return 'This has a character that cannot be saved.';
  return null;
}

export function splitLines(text: string): string[] {
  return text.split(LINE_BREAK);
}

/** Trims, and replaces each run of whitespace with one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Key under which two texts count as the same entry: ignores case and spacing, keeps accents. */
export function getMatchKey(text: string): string {
  return collapseWhitespace(text.normalize('NFC')).toLowerCase();
}

/** Key for substring search: a match key without Latin accents or curly apostrophes. */
export function getSearchKey(text: string): string {
  return getMatchKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\u2019/g, "'");
}

/** Orders by UTF-16 code unit, which equals PostgreSQL's COLLATE "C" for ASCII. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Canonical form of a typed or pasted sign-in or invite code. */
export function normalizeCode(code: string): string {
  return code
    .normalize('NFKC')
    .replace(/[\s\u200b-\u2015\u2212-]/g, '')
    .toUpperCase();
}
