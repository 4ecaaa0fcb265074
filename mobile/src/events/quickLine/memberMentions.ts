import type { Member } from '@fridgeside/shared/records';
import { getSearchKey } from '@fridgeside/shared/text';
import { isMonthOfDate } from './dateWords';
import { fillSpans, getMatchSpan, MASK, type Span } from './spans';

export type NamedMember = Pick<Member, 'id' | 'name'>;

interface Mention extends Span {
  memberId: string;
}

const WORD = /[^\s,.;:!?&+/@()'’"]+/g;
const NAME_LIST_TOKEN = new RegExp(`^(${MASK}+|and|with|for|[-–,&+/@().])$`, 'i');
const TOKEN = new RegExp(`${MASK}+|[^\\s${MASK},&+/@().]+|\\S`, 'g');
// After these words a name is the object of the title, as in "Pick up Mia".
const WORD_BEFORE_OBJECT =
  /^(up|off|to|from|of|about|at|call|ring|text|ask|collect|fetch|get|meet|see|visit|pay)$/i;

// In lower case and before a verb these are not the names Will and May.
const AUXILIARY_VERB = /^(will|may) (?!and |at |on |to)[a-z]/;

function listWordKeys(text: string): string[] {
  return (text.match(WORD) ?? []).map(getSearchKey);
}

/** Finds members by full name or else by first name, whatever the case and accents. */
export function findMentions(text: string, members: NamedMember[]): Mention[] {
  const words = Array.from(text.matchAll(WORD), (match) => ({
    ...getMatchSpan(match),
    key: getSearchKey(match[0]),
  }));
  const fullNames = members.map(({ id, name }) => ({ memberId: id, keys: listWordKeys(name) }));
  const firstNames = fullNames
    .filter(({ keys }) => fullNames.filter((other) => other.keys[0] === keys[0]).length === 1)
    .map(({ memberId, keys }) => ({ memberId, keys: keys.slice(0, 1) }));
  const names = [...fullNames, ...firstNames]
    .filter(({ keys }) => keys.length > 0)
    .sort((left, right) => right.keys.length - left.keys.length);
  const mentions: Mention[] = [];
  words.forEach(({ start }, index) => {
    const name = names.find(({ keys }) => keys.every((key, offset) => words[index + offset]?.key === key));
    if (!name || mentions.some(({ end }) => end > start)) return;
    const mention = {
      memberId: name.memberId,
      start,
      end: words[index + name.keys.length - 1]?.end ?? start,
    };
    if (!isMonthOfDate(text, mention) && !AUXILIARY_VERB.test(text.slice(start))) mentions.push(mention);
  });
  return mentions;
}

/** Cuts a closing list of names, such as "with Mia and Leo". A name elsewhere is part of the title. */
export function removeClosingNames(text: string, mentions: Mention[]): string {
  const tokens = Array.from(fillSpans(text, mentions, MASK).matchAll(TOKEN));
  const lastTitleToken = tokens.filter(([token]) => !NAME_LIST_TOKEN.test(token)).pop();
  if (!lastTitleToken || WORD_BEFORE_OBJECT.test(lastTitleToken[0])) return text;
  const { end } = getMatchSpan(lastTitleToken);
  if (!mentions.some(({ start }) => start >= end)) return text;
  return text.slice(0, text.charAt(end) === ')' ? end + 1 : end);
}
