import type { GroceryItem, IsoDate, Meal, Purchase } from './records';
import { compareStrings, getMatchKey, getSearchKey } from './text';

const MAX_SUGGESTION_COUNT = 6;

/**
 * Picks the distinct candidates that contain `query`, except those whose match key is in excludedKeys.
 * A match at the start of a word ranks first; otherwise candidates keep their order.
 */
function pickSuggestions(candidates: string[], query: string, excludedKeys: string[]): string[] {
  const queryKey = getSearchKey(query);
  const seenKeys = new Set(excludedKeys);
  const prefixMatches: string[] = [];
  const infixMatches: string[] = [];
  for (const candidate of candidates) {
    if (prefixMatches.length === MAX_SUGGESTION_COUNT) break;
    const searchKey = getSearchKey(candidate);
    if (!searchKey.includes(queryKey) || seenKeys.has(getMatchKey(candidate))) continue;
    seenKeys.add(getMatchKey(candidate));
    (` ${searchKey}`.includes(` ${queryKey}`) ? prefixMatches : infixMatches).push(candidate);
  }
  return [...prefixMatches, ...infixMatches].slice(0, MAX_SUGGESTION_COUNT);
}

/** Most bought first. Checked items were only just bought, so an empty query does not offer them. */
export function suggestGroceries(purchases: Purchase[], items: GroceryItem[], query: string): string[] {
  const isOffered = (item: GroceryItem): boolean => item.checked && query.trim() !== '';
  const rankedPurchases = [...purchases].sort(
    (left, right) =>
      right.purchaseCount - left.purchaseCount || compareStrings(right.updatedAt, left.updatedAt),
  );
  return pickSuggestions(
    [...items.filter(isOffered), ...rankedPurchases].map(({ text }) => text),
    query,
    items.filter((item) => !isOffered(item)).map(({ text }) => getMatchKey(text)),
  );
}

/** The dinners before `date`, latest first. */
export function suggestDinners(meals: Meal[], date: IsoDate, query: string): string[] {
  const earlierDinners = meals
    .filter((meal) => meal.date < date && meal.dinner !== '')
    .sort((left, right) => compareStrings(right.date, left.date))
    .map(({ dinner }) => dinner);
  return pickSuggestions(earlierDinners, query, [getMatchKey(query)]);
}
