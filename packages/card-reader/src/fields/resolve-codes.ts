import {
  checkPopulationCode,
  checkVoterKey,
  compactDate,
  hasValidCheckDigit,
  matchesVoterKeyBirthDate,
} from '@voter/rules';

import type { MrzNumber } from '../back/parse-mrz';
import { listKeyLetters } from '../name/key-letters';
import { sortBy } from '../statistics';
import {
  getCharacter,
  getConfidence,
  getMinConfidence,
  getText,
  type Distribution,
} from '../text/glyph';
import {
  POPULATION_CODE_INDICES,
  POPULATION_CODE_SEX_INDEX,
  VOTER_KEY_LETTER_COUNT,
  VOTER_KEY_SEX_INDEX,
} from './code-layout';
import { applyEvidence, SURE_CONFIDENCE, type Estimate } from './estimate';

// The codes may keep a former sex, so the stated one is only weak evidence of theirs.
const SEX_AGREEMENT = 0.2;
const Q_READ_AS_O_SHARE = 0.05;
// Below this confidence a character is a guess, and the field is left out.
const MIN_CONFIDENCE = 0.15;
const MIN_VERIFIED_CONFIDENCE = 0.5;
const MIN_ALTERNATIVE_PROBABILITY = 0.02;

interface Codes {
  voterKey?: Distribution[];
  populationCode?: Distribution[];
}

/** What the rest of the card says of the facts from which both codes are derived. */
interface Holder {
  fullName?: Estimate;
  birthDate?: Estimate;
  sex?: Estimate;
}

/** The characters that `holder` allows at `keyIndex` of the voter key. */
function predictKeyCharacter(keyIndex: number, { fullName, birthDate }: Holder): Distribution {
  if (keyIndex >= VOTER_KEY_LETTER_COUNT) {
    return birthDate?.isSure
      ? { [compactDate(birthDate.value).charAt(keyIndex - VOTER_KEY_LETTER_COUNT)]: 1 }
      : {};
  }
  const pairs = fullName ? listKeyLetters(fullName.value) : [];
  return Object.fromEntries(pairs.map((pair) => [pair.charAt(keyIndex % 2), 1]));
}

/** The model reads a Q with a small tail as O, and gives Q no probability at all. */
function addQAlternative(character: Distribution): Distribution {
  const { O = 0, Q = 0 } = character;
  return O > 0
    ? { ...character, O: O * (1 - Q_READ_AS_O_SHARE), Q: Q + O * Q_READ_AS_O_SHARE }
    : character;
}

/** Weighs each character that the codes share against the other code and against `holder`. */
function crossCheckCodes(codes: Codes, holder: Holder): Required<Codes> & { doAgree: boolean } {
  const voterKey = [...(codes.voterKey ?? [])];
  const populationCode = [...(codes.populationCode ?? [])];
  let doAgree = true;
  POPULATION_CODE_INDICES.forEach((codeIndex, keyIndex) => {
    const expected = predictKeyCharacter(keyIndex, holder);
    const [inKey, inCode] = [voterKey[keyIndex], populationCode[codeIndex]].map(
      (character) => character && applyEvidence(addQAlternative(character), expected),
    );
    if (inKey) voterKey[keyIndex] = applyEvidence(inKey, inCode);
    if (inCode) populationCode[codeIndex] = applyEvidence(inCode, inKey);

    const [keyCharacter = {}, codeCharacter = {}] = [voterKey[keyIndex], populationCode[codeIndex]];
    const areBothLegible =
      getMinConfidence([keyCharacter, codeCharacter]) >= MIN_VERIFIED_CONFIDENCE;
    if (areBothLegible && getCharacter(keyCharacter) !== getCharacter(codeCharacter))
      doAgree = false;
  });
  const statedSex = holder.sex?.isSure ? { [holder.sex.value]: SEX_AGREEMENT } : {};
  const checkSex = (code: Distribution[], sexIndex: number): Distribution[] =>
    code.map((character, index) =>
      index === sexIndex ? applyEvidence(character, statedSex) : character,
    );
  return {
    voterKey: checkSex(voterKey, VOTER_KEY_SEX_INDEX),
    populationCode: checkSex(populationCode, POPULATION_CODE_SEX_INDEX),
    doAgree,
  };
}

export function resolveVoterKey(codes: Codes, holder: Holder = {}): Estimate | undefined {
  const { voterKey, doAgree } = crossCheckCodes(codes, holder);
  const value = getText(voterKey);
  const confidence = getMinConfidence(voterKey);
  if (checkVoterKey(value) || confidence < MIN_CONFIDENCE) return undefined;
  const hasBirthDate = !holder.birthDate || matchesVoterKeyBirthDate(value, holder.birthDate.value);
  return { value, isSure: doAgree && hasBirthDate && confidence >= SURE_CONFIDENCE };
}

/** The texts that differ from the likeliest in one character, likeliest first. */
function listAlternatives(characters: readonly Distribution[]): string[] {
  const text = getText(characters);
  const alternatives = characters.flatMap((distribution, index) =>
    Object.entries(distribution)
      .filter(
        ([character, share]) => character !== text[index] && share >= MIN_ALTERNATIVE_PROBABILITY,
      )
      .map(([character, share]) => ({
        text: text.slice(0, index) + character + text.slice(index + 1),
        share,
      })),
  );
  return sortBy(alternatives, ({ share }) => -share).map((alternative) => alternative.text);
}

export function resolvePopulationCode(codes: Codes, holder: Holder): Estimate | undefined {
  const { populationCode, doAgree } = crossCheckCodes(codes, holder);
  const likeliest = getText(populationCode);
  const confidence = getMinConfidence(populationCode);
  const wellFormed = [likeliest, ...listAlternatives(populationCode)].filter(
    (code) => !checkPopulationCode(code),
  );
  const value = wellFormed.find(hasValidCheckDigit) ?? wellFormed[0];
  if (!value || confidence < MIN_CONFIDENCE) return undefined;
  // The check digit cannot tell H from M.
  const isSexLegible =
    getConfidence(populationCode[POPULATION_CODE_SEX_INDEX] ?? {}) >= SURE_CONFIDENCE;
  const isVerified = value === likeliest && hasValidCheckDigit(value) && isSexLegible;
  return { value, isSure: doAgree && isVerified && confidence >= MIN_VERIFIED_CONFIDENCE };
}

/** A number that fails its check digit is kept as read, since printed check digits can be wrong. */
export function resolveMrzNumber(number?: MrzNumber): Estimate | undefined {
  const confidence = getMinConfidence(number?.digits);
  if (!number || confidence < MIN_CONFIDENCE) return undefined;
  return {
    value: getText(number.digits),
    isSure: number.isVerified && confidence >= MIN_VERIFIED_CONFIDENCE,
  };
}
