export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** The value below which `fraction` of `values` lie, or 0 if there are none. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  const sorted = Float64Array.from(values).sort();
  return sorted[Math.round(fraction * (sorted.length - 1))] ?? 0;
}

/** A copy of `items` in ascending order of key. */
export function sortBy<Item>(items: readonly Item[], getKey: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => first.key - second.key)
    .map(({ item }) => item);
}

export function maxBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number,
): Item | undefined {
  let best = items[0];
  let bestKey = -Infinity;
  for (const item of items) {
    const key = getKey(item);
    if (key > bestKey) {
      best = item;
      bestKey = key;
    }
  }
  return best;
}
