export interface MovableClock {
  now: () => Date;
  /** Sets the current instant, from which the clock keeps ticking. `null` restores real time. */
  moveTo: (instant: Date | null) => void;
}

export function createMovableClock(): MovableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    moveTo(instant) {
      offsetMs = instant === null ? 0 : instant.getTime() - Date.now();
    },
  };
}
