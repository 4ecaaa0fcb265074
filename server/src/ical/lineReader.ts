const CR = 0x0d;
const LF = 0x0a;
const SPACE = 0x20;
const TAB = 0x09;
const FOLD_PATTERN = /(?:\r{0,2}\n|\r)[ \t]/g;
// A file's first line can start with a byte-order mark.
const NAME_PATTERN = /^(?:\xEF\xBB\xBF|\s)*([\w-]+) ?[:;]/;
const MAX_NAME_BYTES = 64;

/** Returns the offset at which the next content line starts. A line break is CRLF, LF, CR or CR CRLF. */
export function findNextLine(bytes: Buffer, lineStart: number): number {
  for (let offset = lineStart; offset < bytes.length; offset++) {
    const byte = bytes[offset];
    if (byte !== CR && byte !== LF) continue;
    if (byte === CR && bytes[offset + 1] === CR && bytes[offset + 2] === LF) offset++;
    if (bytes[offset] === CR && bytes[offset + 1] === LF) offset++;
    if (bytes[offset + 1] !== SPACE && bytes[offset + 1] !== TAB) return offset + 1;
  }
  return bytes.length;
}

/** Unfolds before decoding, because a fold can fall inside a UTF-8 sequence (RFC 5545, section 3.1). */
export function decodeLine(bytes: Buffer, start: number, end: number): string {
  const octets = bytes.toString('latin1', start, end).replace(FOLD_PATTERN, '');
  const isAscii = !/[\x80-\xFF]/.test(octets);
  return (isAscii ? octets : Buffer.from(octets, 'latin1').toString()).trim();
}

/** The lower-case name of the property on a line, or '' without one. It leaves a long value undecoded. */
export function readLineName(bytes: Buffer, start: number, end: number): string {
  const head = bytes
    .toString('latin1', start, Math.min(end, start + MAX_NAME_BYTES))
    .replace(FOLD_PATTERN, '');
  return NAME_PATTERN.exec(head)?.[1]?.toLowerCase() ?? '';
}
