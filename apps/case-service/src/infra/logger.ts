import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

export type { Logger };

export function createLogger(level: LevelWithSilent, destination: DestinationStream): Logger {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } },
    destination,
  );
}

/** Omits an error's other properties, where libraries put rows, recipients and payloads. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    stack: redactEmailAddresses(error.stack ?? error.message),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** Mail servers quote the recipient in their errors. A path such as `/@scope/name` is kept. */
function redactEmailAddresses(text: string): string {
  return text.replace(/[^\s/@]{1,64}@[^\s/@]+/g, '[redacted]');
}
