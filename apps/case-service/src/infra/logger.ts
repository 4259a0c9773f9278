import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

export type { Logger };

export function createLogger(level: LevelWithSilent, destination: DestinationStream): Logger {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } },
    destination,
  );
}

/** A pipe keeps a write of up to this size whole, so that the lines of two processes never mix. */
const ATOMIC_WRITE_BYTES = 4096;
/** Lines past this backlog are dropped, so that a stalled log collector cannot exhaust memory. */
const MAX_BACKLOG_BYTES = 16 * 1024 * 1024;
/** Lines are written together once they reach this size, or else at this interval. */
const MIN_WRITE_BYTES = 3072;
const FLUSH_INTERVAL_MS = 100;

export function createStandardOutputLogger(level: LevelWithSilent): Logger {
  const destination = pino.destination({
    sync: false,
    minLength: MIN_WRITE_BYTES,
    periodicFlush: FLUSH_INTERVAL_MS,
    maxWrite: ATOMIC_WRITE_BYTES,
    maxLength: MAX_BACKLOG_BYTES,
  });
  return createLogger(level, destination);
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
