import {
  expandDate,
  getPopulationCodeBirthDate,
  isCalendarDate,
  isOneOf,
  sexes,
  type Sex,
} from '@voter/rules';

import type { Mrz, MrzNumber } from '../back/parse-mrz';
import type { Front } from '../front/read-front';
import { maxBy, sum } from '../statistics';
import { getMinConfidence, getText, type Distribution } from '../text/glyph';
import {
  POPULATION_CODE_DATE_RANGE,
  POPULATION_CODE_SEX_INDEX,
  VOTER_KEY_DATE_RANGE,
  VOTER_KEY_SEX_INDEX,
} from './code-layout';
import { SURE_CONFIDENCE, type Estimate } from './estimate';

const MIN_WEIGHT = 0.3;
const HINT_WEIGHT = 0.4;
const MAX_UNVERIFIED_WEIGHT = 0.6;
const PRINTED_WEIGHT = 2;
// A card lasts ten years, and may be issued in the year before its holder turns 18.
const MIN_AGE_AT_EXPIRY = 27;

interface Vote {
  value: string;
  weight: number;
}

function toVote(characters: readonly (Distribution | undefined)[] = []): Vote {
  const distributions = characters.map((distribution) => distribution ?? {});
  return { value: getText(distributions), weight: getMinConfidence(distributions) };
}

/** What is plainly printed for people to read outweighs everything else on the card. */
function toPrintedVote(characters?: readonly Distribution[]): Vote {
  const vote = toVote(characters);
  return vote.weight >= SURE_CONFIDENCE ? { ...vote, weight: PRINTED_WEIGHT } : vote;
}

function toMrzVote(number: MrzNumber | undefined, length: number): Vote {
  const vote = toVote(number?.digits.slice(0, length));
  return { ...vote, weight: number?.isVerified ? 1 : Math.min(vote.weight, MAX_UNVERIFIED_WEIGHT) };
}

/**
 * `statements` are readings of the field itself; the result is sure only if they all agree.
 * `hints` come from the codes, which may keep old values after a record is corrected.
 */
function countVotes(
  statements: readonly Vote[],
  hints: readonly Vote[],
  isValid: (value: string) => boolean,
): Estimate | undefined {
  const isUsable = (vote: Vote): boolean => vote.weight >= MIN_WEIGHT && isValid(vote.value);
  const usableStatements = statements.filter(isUsable);
  const votes = [
    ...usableStatements,
    ...hints.filter(isUsable).map((hint) => ({ ...hint, weight: hint.weight * HINT_WEIGHT })),
  ];
  const getSupport = ({ value }: Vote): number =>
    sum(votes.map((vote) => (vote.value === value ? vote.weight : 0)));

  const winner = maxBy(votes, getSupport);
  if (!winner) return undefined;
  const isDisputed = usableStatements.some(({ value }) => value !== winner.value);
  return { value: winner.value, isSure: !isDisputed && getSupport(winner) >= SURE_CONFIDENCE };
}

export function resolveValidityYear(front?: Front, mrz?: Mrz): Estimate<number> | undefined {
  const year = countVotes(
    [toPrintedVote(front?.validity?.slice(2)), toMrzVote(mrz?.expiryDate, 2)],
    [],
    (digits) => /^\d\d$/.test(digits),
  );
  return year && { ...year, value: 2000 + Number(year.value) };
}

export function resolveSex(front?: Front, mrz?: Mrz): Estimate<Sex> | undefined {
  const sex = countVotes(
    [toPrintedVote(front?.sex), toVote([mrz?.sex])],
    [
      toVote([front?.voterKey?.[VOTER_KEY_SEX_INDEX]]),
      toVote([front?.populationCode?.[POPULATION_CODE_SEX_INDEX]]),
    ],
    (value) => isOneOf(sexes, value),
  );
  return sex && isOneOf(sexes, sex.value) ? { ...sex, value: sex.value } : undefined;
}

export function resolveBirthDate(
  front?: Front,
  mrz?: Mrz,
  validityYear?: number,
): Estimate | undefined {
  const date = countVotes(
    [toVote(front?.birthDate?.slice(2)), toMrzVote(mrz?.birthDate, 6)],
    [
      toVote(front?.voterKey?.slice(...VOTER_KEY_DATE_RANGE)),
      toVote(front?.populationCode?.slice(...POPULATION_CODE_DATE_RANGE)),
    ],
    (yymmdd) => isCalendarDate(expandDate('20', yymmdd)),
  );
  if (!date) return undefined;

  const populationCode = getText(front?.populationCode ?? []);
  const canBeBornSince2000 =
    2000 + Number(date.value.slice(0, 2)) + MIN_AGE_AT_EXPIRY <= (validityYear ?? 0);
  const centuries = [
    getText(front?.birthDate ?? []),
    populationCode && getPopulationCodeBirthDate(populationCode),
    validityYear ? (canBeBornSince2000 ? '20' : '19') : '',
  ];
  const century = centuries.find((text) => /^(19|20)/.test(text))?.slice(0, 2);
  const value = expandDate(century ?? '', date.value);
  return isCalendarDate(value) ? { ...date, value } : undefined;
}
