import type { CardSide, CardValues } from '@voter/rules';
import { drawCardBack } from './card/back';
import { CARD_SIZE, generateDesign, generateVariation, type CardVariation } from './card/design';
import { drawCardFront } from './card/front';
import { drawLoyaltyCard } from './card/loyalty-card';
import type { FontSet } from './fonts';
import { generatePerson, type CardModel, type SamplePerson } from './person';
import { photographCard } from './photo/camera';
import { applyDefect, generateScene, type PhotoDefect, type PhotoTier } from './photo/scene';
import { createRandom } from './random';
import { drawRectangle, formatHsl, rasterizeSvg } from './svg';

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
}

export async function renderCardPhotos(options: CardPhotoOptions): Promise<CardPhotos> {
  const { person } = resolveCard(options);
  const [front, back] = await Promise.all([
    renderCardPhoto(options, 'front'),
    renderCardPhoto(options, 'back'),
  ]);
  const expected = { ...person.card, populationCode: person.populationCode };
  return { front, back, expected, person };
}

export function renderCardPhoto(options: CardPhotoOptions, side: CardSide): Promise<Buffer> {
  const { seed, tier = 'phone', defectSide = side } = options;
  const defect = defectSide === side ? options.defect : undefined;
  const random = createRandom(seed, `${tier}/${side}`);
  const scene = applyDefect(generateScene(random, tier, options.longSide), defect);
  return photographCard(random, drawCard({ ...options, defect }, side), scene);
}

/** Renders a small JPEG without simulating a camera, for callers that need many cards quickly. */
export function renderPlainCard(
  seed: number,
  person: SamplePerson,
  side: CardSide,
): Promise<Buffer> {
  const random = createRandom(seed, `plain/${side}`);
  const tableColor = formatHsl(30, 18, createRandom(seed, 'table').float(22, 60));
  const { width, height } = CARD_SIZE;
  const frame = { width: width + 80, height: height + 80 };
  const card = drawCard({ seed, person, variation: { hasLineWork: false } }, side);
  const content = `${drawRectangle({ x: 0, y: 0, ...frame }, tableColor)}
    <clipPath id="card"><rect width="${width}" height="${height}" rx="32"/></clipPath>
    <g transform="translate(40 40) rotate(${random.float(-2, 2)} ${width / 2} ${height / 2})"
      clip-path="url(#card)">${card}</g>`;
  return rasterizeSvg(content, frame, frame)
    .jpeg({ quality: 90, optimiseCoding: false })
    .toBuffer();
}

function drawCard(options: CardPhotoOptions, side: CardSide): string {
  const { seed, fontSet = 'tuning', defect } = options;
  const { person, variation } = resolveCard(options);
  const design = generateDesign(createRandom(seed, 'design'), fontSet, variation);
  const drawSide = side === 'front' ? drawCardFront : drawCardBack;
  const drawContent = defect === 'not_a_card' ? drawLoyaltyCard : drawSide;
  return drawContent(createRandom(seed, side), person, design);
}

function resolveCard(options: CardPhotoOptions): {
  person: SamplePerson;
  variation: CardVariation;
} {
  const { seed, model, person = generatePerson(seed, { model }) } = options;
  const cardModel = model ?? person.model;
  const variation = generateVariation(createRandom(seed, 'variation'), cardModel);
  return {
    person: { ...person, model: cardModel },
    variation: { ...variation, ...options.variation },
  };
}
