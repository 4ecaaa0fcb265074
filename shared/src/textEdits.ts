import { collectGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { countCharacters, truncateText } from './text';

/** In UTF-16 code units. */
export interface TextSelection {
  start: number;
  end: number;
}

/** Returns the end of previousText that the edit left alone. Without a fitting selection, it compares the texts. */
function findKeptSuffix(previousText: string, nextText: string, selection?: TextSelection): string {
  if (selection) {
    const suffix = previousText.slice(selection.end);
    if (nextText.startsWith(previousText.slice(0, selection.start)) && nextText.endsWith(suffix))
      return suffix;
  }
  const previousCharacters = collectGraphemes(previousText);
  const nextCharacters = splitGraphemes(nextText);
  const prefixCount = previousCharacters.findIndex((character) => character !== nextCharacters.next().value);
  const suffixCharacters = prefixCount < 0 ? [] : previousCharacters.slice(prefixCount);
  while (!nextText.endsWith(suffixCharacters.join(''))) suffixCharacters.shift();
  return suffixCharacters.join('');
}

/**
 * Fits an edit into maxLength characters by truncating what was inserted, never the text after it.
 * `selection` is what was selected in previousText. caretIndex is the end of the insertion that remains.
 */
export function limitEdit(
  previousText: string,
  nextText: string,
  maxLength: number,
  selection?: TextSelection,
): { text: string; caretIndex: number } {
  const suffix = findKeptSuffix(previousText, nextText, selection);
  const head = truncateText(
    nextText.slice(0, nextText.length - suffix.length),
    maxLength - countCharacters(suffix),
  );
  return { text: head + suffix, caretIndex: head.length };
}
