import * as z from 'zod/mini';
import { MAX_CALENDAR_URL_LENGTH, TEXT_LIMITS } from '../limits';
import type { SubscriptionContent } from '../records';
import { visibilitySchema } from './events';
import { createTextSchema, dateSchema, idSchema, memberIdsSchema } from './fields';

const URL_MESSAGE = 'Paste an address that starts with https:// or webcal://.';

const calendarUrlSchema = createTextSchema({
  maxLength: MAX_CALENDAR_URL_LENGTH,
  requiredMessage: URL_MESSAGE,
}).check(
  z.overwrite((url: string) => url.replace(/^(webcals?|https):/i, 'https:')),
  z.regex(/^https:\/\/[^\s/?#]+([/?#].*)?$/, URL_MESSAGE),
);

export const subscriptionSchema = z.object({
  name: createTextSchema({
    maxLength: TEXT_LIMITS.subscriptionName,
    requiredMessage: 'Give the calendar a name.',
  }),
  memberIds: memberIdsSchema,
  visibility: visibilitySchema,
}) satisfies z.ZodMiniType<SubscriptionContent>;

export const subscriptionChangesSchema = z.partial(subscriptionSchema);

export const newSubscriptionSchema = z.object({
  id: z.optional(idSchema),
  url: calendarUrlSchema,
  /** Empty takes the calendar's own name. */
  name: z._default(createTextSchema({ maxLength: TEXT_LIMITS.subscriptionName }), ''),
  memberIds: z._default(memberIdsSchema, []),
  visibility: z._default(visibilitySchema, 'private'),
});

export const importOptionsSchema = z.object({
  visibility: z._default(visibilitySchema, 'private'),
  memberIds: z._default(memberIdsSchema, []),
  /** Leaves out the events that ended before this date. */
  from: z.optional(dateSchema),
});

export type NewSubscription = z.output<typeof newSubscriptionSchema>;
export type ImportOptions = z.output<typeof importOptionsSchema>;
