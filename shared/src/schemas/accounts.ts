import * as z from 'zod/mini';
import { SIGN_IN_CODE_LENGTH, TEXT_LIMITS } from '../limits';
import { normalizeCode } from '../text';
import { createTextSchema } from './fields';

const EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';
const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH}-digit code from the email.`;
const MAX_EMAIL_LENGTH = 254;

const emailSchema = z
  .string(EMAIL_MESSAGE)
  .check(
    z.trim(),
    z.toLowerCase(),
    z.maxLength(MAX_EMAIL_LENGTH, { error: EMAIL_MESSAGE, abort: true }),
    z.regex(z.regexes.html5Email, EMAIL_MESSAGE),
    z.regex(/@.+\./, EMAIL_MESSAGE),
  );

const signInCodeSchema = z
  .string(CODE_MESSAGE)
  .check(z.overwrite(normalizeCode), z.regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), CODE_MESSAGE));

export const deviceNameSchema = createTextSchema({ maxLength: TEXT_LIMITS.deviceName });

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  deviceName: z.optional(deviceNameSchema),
});

export type CodeVerification = z.output<typeof codeVerificationSchema>;
