import { buildTiming, NO_REPEAT } from '@fridgeside/shared/calendar/repeatFields';
import type { EventContent } from '@fridgeside/shared/records';
import { eventSchema } from '@fridgeside/shared/schemas/events';
import { collapseWhitespace } from '@fridgeside/shared/text';
import { EMPTY_DETAILS, hasAnyOccurrence } from '../editorValues';
import { maskTitleWeekdays, WEEKDAY_PATTERN } from './dateWords';
import { findMentions, removeClosingNames, type NamedMember } from './memberMentions';
import { findRepeatEnd } from './repeatEnd';
import { findRepeatPhrase, findWeekdayList } from './repeatPhrase';
import { fillSpans, getMatchSpan, type Span } from './spans';
import { findTimePhrases, type DateContext } from './timePhrases';

// The line is parsed on every keystroke, so a long paste is refused before any parsing.
const MAX_LINE_LENGTH = 600;
// In "private piano lesson" the word describes the lesson. In "private after school" it says who may see the event.
const NON_SUBJECT_WORD = `(?:${WEEKDAY_PATTERN}|today|tonight|tomorrow|a|the|and|about|after|at|before|by|during|for|from|in|near|on|outside|re|to|until|with)`;
const LESSON_PHRASE = `(?:(?!${NON_SUBJECT_WORD} )[a-z]+ )?(?:lessons?|class|tutor\\w*|tuition|school)\\b`;
const PRIVATE_WORD = new RegExp(`[([]?\\bprivate\\b[)\\]]?(?! ${LESSON_PHRASE})`, 'i');

export interface QuickLineContext extends DateContext {
  timeZone: string;
  members: NamedMember[];
  /** The member of an event whose line names none. */
  defaultMemberId?: string;
}

/** `error` is user-facing. hasTiming is false when the line names no date, time or repeat. */
type QuickLineResult =
  | { content: EventContent; hasTiming: boolean; error?: undefined }
  | { content?: undefined; hasTiming?: undefined; error: string };

export function hasPrivateWord(text: string): boolean {
  return PRIVATE_WORD.test(text);
}

function includePreposition(line: string, span: Span): Span {
  const preposition = /\b(on|at|from|starting)( the)? $/i.exec(line.slice(0, span.start));
  return { ...span, start: preposition?.index ?? span.start };
}

/** Turns a line such as "Dentist 3pm Mia" into an event. Whatever is not understood stays in the title. */
export function parseQuickLine(text: string, context: QuickLineContext): QuickLineResult {
  if (text.length > MAX_LINE_LENGTH) return { error: 'This is too long for one line. Use + to add notes.' };
  const fullLine = collapseWhitespace(text);
  const explicitRepeat = findRepeatPhrase(fullLine);
  const repeatPhrase = explicitRepeat ?? findWeekdayList(fullLine);
  const repeatEnd = repeatPhrase && findRepeatEnd(fullLine, context);
  const privateMatch = PRIVATE_WORD.exec(fullLine) ?? undefined;
  const phraseSpans = [repeatPhrase?.span, repeatEnd?.span, privateMatch && getMatchSpan(privateMatch)];
  const line = fillSpans(
    fullLine,
    phraseSpans.filter((span) => span !== undefined),
    ' ',
  );
  const mentions = findMentions(line, context.members);
  const removeNames = (remainder: string): string => removeClosingNames(remainder, mentions);
  const dateLine = explicitRepeat?.repeat.weekdays ? maskTitleWeekdays(line) : line;
  const { times, spans, hasConflictingDays } = findTimePhrases(dateLine, context, removeNames);
  if (hasConflictingDays) return { error: 'This names two days. Add each on its own line.' };
  const remainder = fillSpans(
    line,
    spans.map((span) => includePreposition(line, span)),
    ' ',
  );
  const memberIds = mentions.map(({ memberId }) => memberId);
  const repeat = { ...NO_REPEAT, ...repeatPhrase?.repeat, ...repeatEnd?.repeat };
  const timingFields = { times, repeat, timeZone: null };
  if (repeatEnd && !hasAnyOccurrence(timingFields, context.timeZone))
    return { error: 'The repeat ends before it starts.' };
  const result = eventSchema.safeParse({
    ...EMPTY_DETAILS,
    ...buildTiming(timingFields, context.timeZone),
    visibility: privateMatch ? 'private' : 'family',
    title: collapseWhitespace(removeNames(remainder))
      .replace(/^[ ,.:;@–-]+|( \.|[ ,:;@–-])+$/g, '')
      .replace(/,? ,/g, ','),
    memberIds: memberIds.length === 0 && context.defaultMemberId ? [context.defaultMemberId] : memberIds,
  });
  if (!result.success) return { error: result.error.issues[0]?.message ?? '' };
  return { content: result.data, hasTiming: spans.length > 0 || repeatPhrase !== undefined };
}
