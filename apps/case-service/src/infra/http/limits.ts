import { MINUTE_MS } from '@voter/rules';

/** The largest real body, a full note on every target, is under 150 KB. */
export const MAX_JSON_BYTES = 256 * 1024;
export const MAX_JSON_DEPTH = 16;

/** The time to send a whole request: enough for a 10 MB file at 150 kbit/s. */
export const REQUEST_TIMEOUT_MS = 10 * MINUTE_MS;

/** How long a shutdown waits for the calls in progress. Clients repeat those that it cuts off. */
export const DRAIN_TIMEOUT_MS = 15_000;

/**
 * Calls to one route in one process, for each account or member of staff, or for each address on
 * a public route. They stop a runaway client, and are far above what people do.
 */
export const rateLimits = {
  read: { max: 5000, timeWindow: 1000 },
  write: { max: 600, timeWindow: MINUTE_MS },
  document: { max: 60, timeWindow: MINUTE_MS },
  // Each start of a sign-in stores a row for an hour.
  signInStart: { max: 1200, timeWindow: MINUTE_MS },
  staff: { max: 6000, timeWindow: MINUTE_MS },
} as const;

export type RateLimitName = keyof typeof rateLimits;
