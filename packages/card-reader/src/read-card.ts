import { cardSides, type CardReading, type CardSide, type ReadableField } from '@voter/rules';

import { diagnosePhoto } from './diagnose-photo';
import { resolveFields, type ResolvedFields } from './fields/resolve-fields';
import type { GrayImage } from './image/gray-image';
import type { ModelRunner } from './model-runner';
import { readSide, type SideReading } from './read-side';

/** The fields that only one side can give. */
const OWN_FIELDS: Record<CardSide, ReadableField[]> = {
  front: ['fullName', 'voterKey', 'populationCode'],
  back: ['cic', 'ocr'],
};

/** A photo that gave its fields, with no unsure code, gets no advice, however poor it looks. */
function listAdvice(
  readings: Record<CardSide, SideReading>,
  { fields, unsure }: ResolvedFields,
): CardReading['advice'] {
  if (readings.front.front && readings.back.front) return [{ side: 'back', code: 'same_side' }];
  if (readings.front.mrz && readings.back.mrz) return [{ side: 'front', code: 'same_side' }];

  return cardSides.flatMap((side) => {
    const reading = readings[side];
    const ownFields = OWN_FIELDS[reading.mrz ? 'back' : 'front'];
    const isIncomplete =
      !(reading.front ?? reading.mrz) || ownFields.some((field) => !fields[field]);
    // A name is mostly unsure because of the card's own background, which no retake removes.
    const hasUnsureCode = ownFields.some((field) => field !== 'fullName' && unsure.includes(field));
    if (!isIncomplete && !hasUnsureCode) return [];
    const code = diagnosePhoto(reading) ?? (isIncomplete ? 'blurred' : undefined);
    return code ? [{ side, code }] : [];
  });
}

/** Reads a voter card from photos of its two sides, which may be swapped. */
export async function readCard(
  photos: Record<CardSide, GrayImage>,
  models: ModelRunner,
): Promise<CardReading> {
  const back = await readSide(photos.back, 'back', models);
  const front = await readSide(photos.front, back.front ? 'back' : 'front', models);
  const resolved = resolveFields(front.front ?? back.front, back.mrz ?? front.mrz);
  return { ...resolved, advice: listAdvice({ front, back }, resolved) };
}
