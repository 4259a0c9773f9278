/** The source of time for deadlines and records. Token and URL lifetimes use real time. */
export interface Clock {
  now: () => Date;
}

export const systemClock: Clock = { now: () => new Date() };
