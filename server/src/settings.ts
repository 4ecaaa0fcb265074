import * as z from 'zod/mini';

export interface ServerSettings {
  databaseUrl: string;
  /** Without a trailing slash; null uses each request's own origin. */
  publicUrl: string | null;
  trustedProxyCount: number;
  /** The exported web app; null serves the API alone. */
  webAppDirectory: string | null;
}

function createUrlSchema(protocol: RegExp, example: string): z.ZodMiniType<string> {
  const message = `must be an address such as ${example}`;
  return z.string(message).check(z.refine((text) => URL.canParse(text) && protocol.test(text), message));
}

function createCountSchema(max: number): z.ZodMiniType<number> {
  const message = `must be an integer from 0 to ${max}`;
  return z.coerce
    .number(message)
    .check(z.refine((value) => Number.isInteger(value) && value >= 0 && value <= max, message));
}

const DATABASE_URL_MESSAGE = 'must be an address such as postgres://user:password@localhost/fridgeside';
const MAIL_FROM_MESSAGE = 'must be a sender such as "Fridgeside <hello@example.com>"';
const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'silent'] as const;

const environmentSchema = z.object({
  // Not parsed as a URL, because a Unix socket address has no host.
  DATABASE_URL: z.string(DATABASE_URL_MESSAGE).check(z.regex(/^postgres(ql)?:\/\//, DATABASE_URL_MESSAGE)),
  // An "@" after the host means that an unescaped "/", "?" or "#" in the password ended the host early.
  SMTP_URL: createUrlSchema(
    /^smtps?:\/\/[^/?#]+([/?][^@#]*)?$/,
    'smtps://user:password@mail.example.com, with the password percent-encoded',
  ),
  MAIL_FROM: z.string(MAIL_FROM_MESSAGE).check(z.regex(/\S@\S/, MAIL_FROM_MESSAGE)),
  PORT: z._default(createCountSchema(65_535), 3000),
  HOST: z._default(z.string(), '127.0.0.1'),
  PUBLIC_URL: z.optional(createUrlSchema(/^https?:\/\/[^/?#]+\/?$/, 'https://fridgeside.example.com')),
  TRUST_PROXY: z._default(createCountSchema(10), 0),
  LOG_LEVEL: z._default(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`), 'info'),
});

type Environment = z.output<typeof environmentSchema>;

/** Throws one error that names every invalid variable. An empty variable counts as unset. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const entries = Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = environmentSchema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  throw new Error(result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`).join('\n'));
}
