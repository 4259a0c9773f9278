import fc from 'fast-check';

const SEED = 20_270_606;
const MUTATIONS_PER_VALUE = Number(process.env.MUTATIONS_PER_VALUE ?? 10);

const HOSTILE_TEXTS = [
  ...['', ' ', '\0', '\ud800', '\udfff\ud800', '\uffff', '\u202e', '\u200b', '😀', 'İß'],
  ...['\r\nBcc: other@example.org', '%', '%00', '%c0%80', '../..', '\\', '"', "';--", '$1'],
  ...['<script>', '{a,b}', '=1+1', '__proto__', 'constructor', 'null', 'NaN', '-1', '1e999'],
  ...['9'.repeat(18), '9'.repeat(40), 'a'.repeat(199), 'ﷺ'.repeat(199), 'a'.repeat(5000)],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
];
const EXTREME_DATES = ['0000-01-01', '0001-01-01', '1969-12-31', '2027-02-30', '9999-12-31'];
const EXTREME_INSTANTS = [
  ...EXTREME_DATES.flatMap((date) => [`${date}T00:00:00+23:59`, `${date}T23:59:59-23:59`]),
  ...['+275760-09-13T00:00:00Z', '2030-06-30T23:59:60Z', `2030-01-01T00:00:00.${'9'.repeat(99)}Z`],
];
const EXTREME_NUMBERS = [0, -1, 0.5, 5e-324, 2 ** 31 - 1, 2 ** 31, 2 ** 53, -(2 ** 63), 1e308];

const deeplyNested = JSON.parse(`${'{"a":['.repeat(200)}${']}'.repeat(200)}`);

const hostileText = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...HOSTILE_TEXTS) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
);
const anyHostileValue = fc.oneof(
  hostileText,
  fc.constantFrom(...EXTREME_NUMBERS),
  fc.constantFrom(undefined, null, true, [], {}, [null], { toString: 1 }, deeplyNested),
  fc.jsonValue(),
);

/** A value of the same type gets past the schema, and so reaches the rules and the database. */
function generateSimilarValue(validValue) {
  if (typeof validValue === 'number') return fc.constantFrom(...EXTREME_NUMBERS);
  if (Array.isArray(validValue)) {
    return fc.constantFrom(2, 5, 500).map((count) => Array(count).fill(validValue[0]));
  }
  if (/^\d{4}-\d\d-\d\dT/.test(validValue)) return fc.constantFrom(...EXTREME_INSTANTS);
  if (/^\d{4}-\d\d-\d\d$/.test(validValue)) return fc.constantFrom(...EXTREME_DATES);
  return hostileText;
}

function listEntries(value, path = []) {
  if (typeof value !== 'object' || value === null || value instanceof Blob)
    return [{ path, value }];
  const children = Object.entries(value).flatMap(([key, child]) =>
    listEntries(child, [...path, key]),
  );
  return path.length > 0 ? [{ path, value }, ...children] : children;
}

/** Gives seeded mutations of each value in `validInput`, at any depth. */
export function sampleMutations(validInput) {
  return listEntries(validInput).flatMap(({ path, value }, index) => {
    const mutation = fc.record({
      path: fc.constant(path),
      value: fc.oneof(generateSimilarValue(value), generateSimilarValue(value), anyHostileValue),
      isPrefix: fc.boolean(),
    });
    const seed = SEED + index + 1000 * path.join().length;
    return fc.sample(mutation, { seed, numRuns: MUTATIONS_PER_VALUE, unbiased: true });
  });
}

/** With `isPrefix`, hostile text goes before the valid text instead of replacing it. */
export function applyMutation(input, { path: [key, ...rest], value, isPrefix }) {
  if (key === undefined) {
    return isPrefix && typeof value === 'string' && typeof input === 'string'
      ? value + input
      : value;
  }
  const child = applyMutation(input[key], { path: rest, value, isPrefix });
  return Array.isArray(input) ? input.with(key, child) : { ...input, [key]: child };
}

/** An array becomes a repeated field. */
export function toFormEntries(fields) {
  return Object.entries(typeof fields === 'string' ? { [fields]: '' } : (fields ?? {})).flatMap(
    ([name, value]) => [value ?? []].flat().map((item) => [name, toFormValue(item)]),
  );
}

export function toFormValue(value) {
  if (value instanceof Blob) return value;
  return typeof value === 'string' ? value.toWellFormed() : String(JSON.stringify(value));
}
