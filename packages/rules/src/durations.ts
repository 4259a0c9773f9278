export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addMilliseconds(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}

/** A deadline is exclusive: it has passed at its own instant. */
export function hasPassed(isoInstant: string, now: Date): boolean {
  return now.getTime() >= Date.parse(isoInstant);
}
