import { collapseWhitespace, splitLines } from '../text';

// Chat apps pad their bullets with zero-width spaces and word joiners.
const INVISIBLE_CHARACTERS = /[\u200b\u2060\ufffc]/g;
// U+F0A7 and U+F0B7 are the symbol-font bullets that Word copies.
const BULLET = /[•◦▪▫■□●○‣⁃·・☐☑☒✓✔✅⬜\uf0a7\uf0b7]\ufe0f?/;
const CHECKBOX = /\[[ xX✓]?\]/;
// A following digit makes these part of the item, as in "-18 freezer bags" and "1.5 l milk".
const DASH = /[-–—*+](?!\d)/;
const NUMBERING = /\d{1,3}[.)](?!\d)|\(\d{1,3}\)/;
const MARKER_SOURCE = [BULLET, CHECKBOX, DASH, NUMBERING].map(({ source }) => source).join('|');
const LEADING_MARKERS = new RegExp(`^(?:(?:${MARKER_SOURCE}) ?){1,100}`);

/** Returns the text of each non-blank line, without its bullet, number or checkbox. */
export function parsePastedList(text: string): string[] {
  return splitLines(text.replace(INVISIBLE_CHARACTERS, ''))
    .map((line) => collapseWhitespace(line).replace(LEADING_MARKERS, ''))
    .filter((line) => line !== '');
}
