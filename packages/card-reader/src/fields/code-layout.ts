/** A voter key starts with two letters from each surname and two from the given name. */
export const VOTER_KEY_LETTER_COUNT = 6;
export const VOTER_KEY_SEX_INDEX = 14;
export const POPULATION_CODE_SEX_INDEX = 10;

// The start index and the exclusive end index of the birth date, as YYMMDD.
export const VOTER_KEY_DATE_RANGE = [6, 12] as const;
export const POPULATION_CODE_DATE_RANGE = [4, 10] as const;

/** For each of the voter key's first 12 characters, the index at which the CURP repeats it. */
export const POPULATION_CODE_INDICES = [0, 13, 2, 14, 3, 15, 4, 5, 6, 7, 8, 9];
