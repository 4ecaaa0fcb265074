import { removeInvisibleCharacters, type ParseResult } from './parsing';

interface PhoneNumber {
  /** Digits, * and #, after an optional +. */
  number: string;
  /** What a phone dials once connected, starting with a pause (a comma), or ''. */
  extension: string;
}

const MIN_DIGIT_COUNT = 3;
const MAX_INTERNATIONAL_DIGIT_COUNT = 15;
const MAX_NATIONAL_DIGIT_COUNT = 13;
const SHORTEST_FULL_NUMBER_LENGTH = 7;
const KEYPAD_DIGITS = '22233344455566677778889999';
// The zeros of the Arabic-Indic, Persian, Devanagari, Bengali and Thai digits.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
const INTERNATIONAL_PREFIX_PATTERN = /^(?:\+|00|011)/;
const EXTENSION_PATTERN = /(\d\)?)[\s,;(]*(?:(?:extension|extn?|x)[\s.:=]*|#\s*|[,;]\s*)(\d{1,6}#?)\)?$/;

const UNREADABLE_MESSAGE = 'This does not look like a phone number.';
const SEVERAL_NUMBERS_MESSAGE = 'Enter one phone number. Others can go in the note.';

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((candidate) => codePoint >= candidate && codePoint < candidate + 10);
  return zero === undefined ? character : `${codePoint - zero}`;
}

/** Converts the upper-case letters that continue a number, as in 1-800-FLOWERS. */
function convertKeypadLetters(text: string): string {
  if (!/^\+?1?[ (-]*8(\d)\1[ )-]+[A-Z\d][A-Z\d -]{6,11}$/.test(text) || /\d{3}[ -]?\d{4}/.test(text))
    return text;
  return text.replace(/[A-Z]/g, (letter) => KEYPAD_DIGITS.charAt(letter.charCodeAt(0) - 'A'.charCodeAt(0)));
}

/** Removes words around the number, such as "tel:", "Mobile" or "(work)". */
function removeLabels(text: string): string {
  return text
    .replace(/\((?!e?x)[a-z][^)]*\)/g, '')
    .replace(/^[^\d+*#@]+/, '')
    .replace(/[^\d*#@]+$/, '');
}

function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

/** Reads a number as people type or paste it, for any country. It does not check that the number exists. */
export function parsePhoneNumber(input: string): ParseResult<PhoneNumber> {
  const plainText = removeInvisibleCharacters(input.normalize('NFKC'))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[^ -~]/g, convertToAsciiDigit)
    .trim();
  const text = removeLabels(convertKeypadLetters(plainText).toLowerCase());
  const extension = EXTENSION_PATTERN.exec(text)?.[2];
  // In +44 (0)20, the 0 is dialled only without the country code.
  const mainText = text
    .replace(EXTENSION_PATTERN, '$1')
    .replace(/^((?:\+|00)\s*\d{1,3}\)?)[\s-]*\(0\)/, '$1');
  const fullNumbers = mainText
    .split(/[^\d\s().-]+/)
    .filter((part) => countDigits(part) >= SHORTEST_FULL_NUMBER_LENGTH);
  const number = mainText.replace(/[\s().\u00b7/-]/g, '');
  const maxDigitCount = INTERNATIONAL_PREFIX_PATTERN.test(number)
    ? MAX_INTERNATIONAL_DIGIT_COUNT
    : MAX_NATIONAL_DIGIT_COUNT;
  const isTooLong = countDigits(number.replace(INTERNATIONAL_PREFIX_PATTERN, '')) > maxDigitCount;
  if (fullNumbers.length > 1 || isTooLong) return { error: SEVERAL_NUMBERS_MESSAGE };
  if (!/^\+?[\d*#]+$/.test(number) || countDigits(number) < MIN_DIGIT_COUNT)
    return { error: UNREADABLE_MESSAGE };
  return { value: { number, extension: extension === undefined ? '' : `,${extension}` } };
}

/** A tel: or sms: link. A text cannot go to an extension. */
export function buildPhoneUrl(scheme: 'tel' | 'sms', { number, extension }: PhoneNumber): string {
  return `${scheme}:${scheme === 'tel' ? number + extension : number}`.replace(/#/g, '%23');
}
