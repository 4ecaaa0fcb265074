import { TEXT_LIMITS } from '../limits';
import type { TextRule } from '../text';

export const MAX_PASTED_ITEMS = 500;
/** The most ids in one clear request. */
export const MAX_CLEARED_IDS = 5000;

/** Declared apart from the schema so that quick-add validates without loading zod. */
export const GROCERY_TEXT_RULE: TextRule = {
  maxLength: TEXT_LIMITS.groceryText,
  requiredMessage: 'Type what to buy.',
};
