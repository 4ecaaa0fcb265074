import { normalizeCode } from '@fridgeside/shared/text';
import * as z from 'zod/mini';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../../lib/pinHash';

const PIN_PATTERN = new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`);
const PIN_MESSAGE = `Use ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits (0–9).`;

export const pinFormSchema = z
  .object({
    pin: z.string().check(z.overwrite(normalizeCode), z.regex(PIN_PATTERN, PIN_MESSAGE)),
    repeatedPin: z.string().check(z.overwrite(normalizeCode)),
    lockdown: z.boolean(),
  })
  .check(
    z.refine(({ pin, repeatedPin }) => pin === repeatedPin, {
      path: ['repeatedPin'],
      error: 'The two PINs do not match.',
    }),
  );
