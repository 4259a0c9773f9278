import { constants, setPriority } from 'node:os';

import { readCard } from '@voter/card-reader';
import type { CardReading } from '@voter/rules';
import sharp from 'sharp';

import { decodePhoto } from './decode-photo';
import { loadModelRunner } from './model-runner';

export interface CardImages {
  front: Uint8Array;
  back: Uint8Array;
}

setPriority(constants.priority.PRIORITY_LOW);
sharp.cache(false);
sharp.concurrency(1);

const models = await loadModelRunner();

export default async function readCardImages({ front, back }: CardImages): Promise<CardReading> {
  return readCard({ front: await decodePhoto(front), back: await decodePhoto(back) }, models);
}
