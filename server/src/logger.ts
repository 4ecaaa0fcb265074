import { pino, type DestinationStream, type Logger } from 'pino';

interface LoggedError {
  type: string;
  code?: unknown;
  /** An SMTP server's status. */
  responseCode?: unknown;
  frames?: string[];
  cause?: LoggedError;
}

/** Omits the message, because drivers and parsers quote addresses, URLs and row values in it. */
function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const stackAfterMessage = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length);
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    responseCode: 'responseCode' in error ? error.responseCode : undefined,
    frames: stackAfterMessage?.match(/(?<=^ +at ).+/gm)?.slice(0, 6),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
