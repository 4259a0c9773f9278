import {
  readableFields,
  type CardReading,
  type CardValues,
  type ReadableField,
} from '@voter/rules';

import type { Mrz } from '../back/parse-mrz';
import type { Front } from '../front/read-front';
import { matchesKeyLetters, restoreTildes } from '../name/key-letters';
import { resolveName } from '../name/resolve-name';
import type { Estimate } from './estimate';
import { resolveMrzNumber, resolvePopulationCode, resolveVoterKey } from './resolve-codes';
import { resolveBirthDate, resolveSex, resolveValidityYear } from './vote-fields';

export type ResolvedFields = Pick<CardReading, 'fields' | 'unsure'>;

type Estimates = { [Field in ReadableField]: Estimate<CardValues[Field]> | undefined };

/** Decides each field from everything that the two sides say about it. */
export function resolveFields(front?: Front, mrz?: Mrz): ResolvedFields {
  const validityYear = resolveValidityYear(front, mrz);
  const birthDate = resolveBirthDate(front, mrz, validityYear?.value);
  const fullName = resolveName(front?.nameLines, mrz?.name);
  const sex = resolveSex(front, mrz);
  const holder = { birthDate, fullName, sex };
  const voterKey = front && resolveVoterKey(front, holder);
  if (fullName && voterKey && !matchesKeyLetters(fullName.value, voterKey.value)) {
    fullName.value = restoreTildes(fullName.value, voterKey.value);
    fullName.isSure = false;
    voterKey.isSure &&= matchesKeyLetters(fullName.value, voterKey.value);
  }

  const estimates: Estimates = {
    fullName,
    voterKey,
    cic: resolveMrzNumber(mrz?.cic),
    ocr: resolveMrzNumber(mrz?.ocr),
    birthDate,
    sex,
    validityYear,
    populationCode: front && resolvePopulationCode(front, holder),
  };
  const readFields = readableFields.filter((field) => estimates[field]);
  return {
    fields: Object.fromEntries(readFields.map((field) => [field, estimates[field]?.value])),
    unsure: readFields.filter((field) => !estimates[field]?.isSure),
  };
}
