const MAX_LINE_BYTES = 75;
// Every character that some reader treats as the end of a line.
const LINE_BREAK_PATTERN = /\r\n|[\r\n\v\f\u0085\u2028\u2029]/g;

/** YYYYMMDDTHHMMSS of a wall-clock or UTC timestamp. */
export function formatDateTimeValue(ms: number): string {
  return new Date(ms).toISOString().slice(0, 19).replace(/[-:]/g, '');
}

export function formatDateValue(ms: number): string {
  return formatDateTimeValue(ms).slice(0, 8);
}

/** Escapes a TEXT value, so that it cannot end its line or start a property. */
export function escapeText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(LINE_BREAK_PATTERN, '\\n')
    .replace(/(?!\t)\p{Cc}/gu, '');
}

function isContinuationByte(byte: number = 0): boolean {
  return (byte & 0b1100_0000) === 0b1000_0000;
}

/** Never splits a UTF-8 sequence. The space that starts a folded line counts towards its length. */
function foldContentLine(line: string): string {
  if (Buffer.byteLength(line) <= MAX_LINE_BYTES) return line;
  const bytes = Buffer.from(line);
  const segments: string[] = [];
  for (let start = 0, end = MAX_LINE_BYTES; start < bytes.length; start = end, end += MAX_LINE_BYTES - 1) {
    while (isContinuationByte(bytes[end])) end--;
    segments.push(bytes.toString('utf8', start, end));
  }
  return segments.join('\r\n ');
}

export function serializeLines(lines: string[]): string {
  return lines.map((line) => `${foldContentLine(line)}\r\n`).join('');
}
