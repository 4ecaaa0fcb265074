/** A range of a quick line. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

/** Stands in for hidden text. It is neither a word character nor white space, so no pattern reads across it. */
export const MASK = '\x7f';

export function getMatchSpan(match: RegExpMatchArray): Span {
  const start = match.index ?? 0;
  return { start, end: start + match[0].length };
}

/** Overwrites the spans with `filler`, which keeps every index of the text valid. */
export function fillSpans(text: string, spans: Span[], filler: string): string {
  return spans.reduce(
    (result, { start, end }) => result.slice(0, start) + filler.repeat(end - start) + result.slice(end),
    text,
  );
}
