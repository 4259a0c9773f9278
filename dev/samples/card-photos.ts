import type { CardSide, CardValues } from '@voter/rules';
import { drawCardBack } from './card/back';
import { generateDesign, generateVariation, type CardVariation } from './card/design';
import { drawCardFront } from './card/front';
import { drawLoyaltyCard } from './card/loyalty-card';
import type { FontSet } from './fonts';
import { generatePerson, type CardModel, type SamplePerson } from './person';
import { photographCard } from './photo/camera';
import { applyDefect, generateScene, type PhotoDefect, type PhotoTier } from './photo/scene';
import { createRandom } from './random';

export interface CardPhotoOptions {
  seed: number;
  /** Default: `phone`. */
  tier?: PhotoTier;
  /** Default: `tuning`. */
  fontSet?: FontSet;
  /** Default: `generatePerson(seed, { model })`. */
  person?: SamplePerson;
  model?: CardModel;
  variation?: Partial<CardVariation>;
  defect?: PhotoDefect;
  /** The side that has `defect`. Default: both. */
  defectSide?: CardSide;
  /** In pixels. Default: 1,000 to 2,000, by tier and seed. */
  longSide?: number;
}

export interface CardPhotos {
  /** JPEG. */
  front: Buffer;
  /** JPEG. */
  back: Buffer;
  /** The person's true values, including any that a variation or a defect hides. */
  expected: CardValues;
  person: SamplePerson;
  variation: CardVariation;
}

export async function renderCardPhotos(options: CardPhotoOptions): Promise<CardPhotos> {
  const { seed, tier = 'phone', fontSet = 'tuning', model } = options;
  const holder = options.person ?? generatePerson(seed, { model });
  const person = { ...holder, model: model ?? holder.model };
  const variation = {
    ...generateVariation(createRandom(seed, 'variation'), person.model),
    ...options.variation,
  };
  const design = generateDesign(createRandom(seed, 'design'), fontSet, variation);

  const renderSide = (side: CardSide, drawSide: typeof drawCardFront): Promise<Buffer> => {
    const defect = (options.defectSide ?? side) === side ? options.defect : undefined;
    const drawCard = defect === 'not_a_card' ? drawLoyaltyCard : drawSide;
    const random = createRandom(seed, `${tier}/${side}`);
    const scene = applyDefect(generateScene(random, tier, options.longSide), defect);
    return photographCard(random, drawCard(createRandom(seed, side), person, design), scene);
  };
  const [front, back] = await Promise.all([
    renderSide('front', drawCardFront),
    renderSide('back', drawCardBack),
  ]);

  const expected = { ...person.card, populationCode: person.populationCode };
  return { front, back, expected, person, variation };
}
