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

function foldContentLine(line: string): string {
  if (Buffer.byteLength(line) <= MAX_LINE_BYTES) return line;
  let foldedLine = '';
  let lineBytes = 0;
  for (const character of line) {
    const characterBytes = Buffer.byteLength(character);
    if (lineBytes + characterBytes > MAX_LINE_BYTES) {
      foldedLine += '\r\n ';
      lineBytes = 1;
    }
    foldedLine += character;
    lineBytes += characterBytes;
  }
  return foldedLine;
}

export function serializeLines(lines: string[]): string {
  return lines.map((line) => `${foldContentLine(line)}\r\n`).join('');
}
