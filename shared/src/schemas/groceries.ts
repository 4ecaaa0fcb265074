import * as z from 'zod/mini';
import { GROCERY_TEXT_RULE, MAX_CLEARED_IDS } from '../groceries/rules';
import { MAX_SORT_KEY_LENGTH } from '../limits';
import type { GroceryContent } from '../records';
import { booleanSchema, createTextSchema, createUniqueListSchema, idSchema } from './fields';

const SORT_KEY_MESSAGE = 'The position in the list is not valid.';

export const grocerySchema = z.object({
  text: createTextSchema(GROCERY_TEXT_RULE),
  checked: booleanSchema,
  // Printable ASCII sorts the same in JavaScript and under COLLATE "C".
  sortKey: z
    .string(SORT_KEY_MESSAGE)
    .check(z.maxLength(MAX_SORT_KEY_LENGTH, SORT_KEY_MESSAGE), z.regex(/^[!-~]+$/, SORT_KEY_MESSAGE)),
}) satisfies z.ZodMiniType<GroceryContent>;

export const groceryChangesSchema = z.partial(grocerySchema);

export const newGrocerySchema = z.extend(groceryChangesSchema, {
  text: grocerySchema.shape.text,
  id: z.optional(idSchema),
});

export const groceryClearSchema = z.object({ ids: createUniqueListSchema(idSchema, MAX_CLEARED_IDS) });
