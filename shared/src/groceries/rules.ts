import { TEXT_LIMITS } from '../limits';
import type { TextRule } from '../text';

/** Declared apart from the schema so that quick-add validates without loading zod. */
export const GROCERY_TEXT_RULE: TextRule = {
  maxLength: TEXT_LIMITS.groceryText,
  requiredMessage: 'Type what to buy.',
};
