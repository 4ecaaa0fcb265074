import { buildTiming, NO_REPEAT } from '@fridgeside/shared/calendar/repeatFields';
import type { EventContent } from '@fridgeside/shared/records';
import { eventSchema } from '@fridgeside/shared/schemas/events';
import { collapseWhitespace } from '@fridgeside/shared/text';
import { EMPTY_DETAILS } from '../editor/editorValues';
import { findMentions, removeClosingNames, type NamedMember } from './memberMentions';
import { findRepeatPhrase } from './repeatPhrase';
import { fillSpans, type Span } from './spans';
import { findTimePhrases, type DateContext } from './timePhrases';

// The line is parsed on every keystroke, so a long paste is refused before any parsing.
const MAX_LINE_LENGTH = 600;

interface QuickLineContext extends DateContext {
  timeZone: string;
  members: NamedMember[];
  /** The member of an event whose line names none. */
  defaultMemberId?: string;
}

/** `error` is user-facing. */
export type QuickLineResult =
  { content: EventContent; error?: undefined } | { content?: undefined; error: string };

function includePreposition(line: string, span: Span): Span {
  const preposition = /\b(on|at|from|starting)( the)? $/i.exec(line.slice(0, span.start));
  return { ...span, start: preposition?.index ?? span.start };
}

/** Turns a line such as "Dentist 3pm Mia" into an event. Whatever is not understood stays in the title. */
export function parseQuickLine(text: string, context: QuickLineContext): QuickLineResult {
  if (text.length > MAX_LINE_LENGTH) return { error: 'This is too long for one line. Use + to add notes.' };
  const fullLine = collapseWhitespace(text);
  const repeatPhrase = findRepeatPhrase(fullLine);
  const line = fillSpans(fullLine, repeatPhrase ? [repeatPhrase.span] : [], ' ');
  const mentions = findMentions(line, context.members);
  const removeNames = (remainder: string): string => removeClosingNames(remainder, mentions);
  const { times, spans } = findTimePhrases(line, context, removeNames);
  const remainder = fillSpans(
    line,
    spans.map((span) => includePreposition(line, span)),
    ' ',
  );
  const memberIds = mentions.map(({ memberId }) => memberId);
  const repeat = { ...NO_REPEAT, ...repeatPhrase?.repeat };
  const result = eventSchema.safeParse({
    ...EMPTY_DETAILS,
    ...buildTiming({ times, repeat, timeZone: null }, context.timeZone),
    title: collapseWhitespace(removeNames(remainder))
      .replace(/^[ ,.:;@–-]+|( \.|[ ,:;@–-])+$/g, '')
      .replace(/,? ,/g, ','),
    memberIds: memberIds.length === 0 && context.defaultMemberId ? [context.defaultMemberId] : memberIds,
  });
  return result.success ? { content: result.data } : { error: result.error.issues[0]?.message ?? '' };
}
