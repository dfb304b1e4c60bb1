import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

interface RedactedError {
  type: string;
  code?: unknown;
  stack?: string;
  cause?: RedactedError;
}

/** Drops every message: Drizzle, MySQL and SMTP errors quote addresses and password hashes. */
function redactError(error: unknown): RedactedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack
      ?.replace(error.message, '')
      .match(/^ {4}at .*$/gm)
      ?.join('\n'),
    cause: error.cause === undefined ? undefined : redactError(error.cause),
  };
}

/** Log an error under the `error` key, which is the redacted one. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: redactError } }, destination);
}
