import seedrandom from 'seedrandom';

export interface Random {
  float: (min: number, max: number) => number;
  /** Both bounds are inclusive. */
  integer: (min: number, max: number) => number;
  boolean: (probability: number) => boolean;
  digits: (length: number) => string;
  pick: <Item>(items: readonly Item[]) => Item;
}

/** Each `stream` of one `seed` is independent, so overriding one choice leaves the others as is. */
export function createRandom(seed: number | string, stream: string): Random {
  const next = seedrandom.alea(`${seed}/${stream}`);
  const float = (min: number, max: number): number => min + next() * (max - min);
  const integer = (min: number, max: number): number => Math.floor(float(min, max + 1));

  return {
    float,
    integer,
    boolean: (probability) => next() < probability,
    digits: (length) => Array.from({ length }, () => integer(0, 9)).join(''),
    pick(items) {
      const item = items[integer(0, items.length - 1)];
      if (item === undefined) throw new RangeError('items must not be empty');
      return item;
    },
  };
}
