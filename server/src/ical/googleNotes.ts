import { decodeHTMLStrict } from 'entities/decode';

const TAG_PATTERN =
  /<\/?(?:a|b|i|u|p|br|ul|ol|li|em|strong|span|div|font|wbr|h\d|html-blob)(?:\s[^<>]*)?\/?>/gi;
const LINE_END_PATTERN = /<br\b[^<>]*>|<\/(?:p|div|li|h\d)>/gi;
const LINK_PATTERN = /<a\s[^<>]*?href="([^"<>]*)"[^<>]*>(.{0,2000}?)<\/a>/gis;

function formatLink(_link: string, url: string, label: string): string {
  const isLabelUrl = /^(https?:|www\.)/.test(label.replace(TAG_PATTERN, ''));
  return isLabelUrl ? label : `${label} (${url})`;
}

/** Google Calendar writes a formatted description as HTML, and a plain one as it was typed. */
export function convertGoogleNotes(description: string): string {
  if (description.search(TAG_PATTERN) < 0) return description;
  const text = description
    .replace(LINK_PATTERN, formatLink)
    .replace(LINE_END_PATTERN, '\n')
    .replace(/<[uo]l>/gi, '\n')
    .replace(/<li>/gi, '• ')
    .replace(TAG_PATTERN, '');
  return decodeHTMLStrict(text);
}
