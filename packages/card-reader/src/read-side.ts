import type { CardSide } from '@voter/rules';

import { findMrzBlocks } from './back/mrz-blocks';
import type { Mrz } from './back/parse-mrz';
import { COMPLETE_MRZ_SCORE, readMrz, scoreMrz } from './back/read-mrz';
import { isFrontComplete, readFront, type Front } from './front/read-front';
import type { Box } from './image/box';
import type { GrayImage } from './image/gray-image';
import { createPhoto, type Photo } from './image/photo';
import { detectLines } from './locate/detect-lines';
import { findLetterChains } from './locate/letter-chains';
import { findColumnRegion, findTextRegions, type TextRegion } from './locate/text-regions';
import { listViews, createWideView, type View } from './locate/views';
import type { ModelRunner } from './model-runner';
import { createLineReader, type RecognizedLine } from './text/line-reader';

/** What one photo shows. It has `front`, `mrz` or, if no card was recognized, neither. */
export interface SideReading {
  front?: Front;
  mrz?: Mrz;
  photo: Photo;
  regions: readonly TextRegion[];
  recognizedLines: readonly RecognizedLine[];
}

function isComplete({ front, mrz }: SideReading): boolean {
  return mrz ? scoreMrz(mrz) >= COMPLETE_MRZ_SCORE : front !== undefined && isFrontComplete(front);
}

/** Reads whichever side the photo shows, trying `expectedSide` first. */
export async function readSide(
  image: GrayImage,
  expectedSide: CardSide,
  models: ModelRunner,
): Promise<SideReading> {
  const photo = createPhoto(image);
  const { readLine, recognizedLines } = createLineReader(photo, models);
  const chains = findLetterChains(image);
  const regions = findTextRegions(chains, photo.frame);
  const reading: SideReading = { photo, regions, recognizedLines };

  async function tryBack(lines: readonly Box[]): Promise<void> {
    if (reading.front) return;
    const mrz = await readMrz(findMrzBlocks(lines), readLine);
    if (mrz && (!reading.mrz || scoreMrz(mrz) > scoreMrz(reading.mrz))) reading.mrz = mrz;
  }

  let hasTriedChains = false;
  /** The zone's large, well-spaced characters form chains, so a back rarely needs the detector. */
  async function tryChainsOnce(): Promise<void> {
    if (!hasTriedChains) await tryBack(chains);
    hasTriedChains = true;
  }

  async function readView({ box, scale }: View): Promise<Box[]> {
    const lines = await detectLines(photo, box, scale, models);
    if (!reading.mrz) reading.front = await readFront(photo, lines, readLine, reading.front);
    await tryChainsOnce();
    const mayBeBack =
      expectedSide === 'back' || recognizedLines.some(({ text }) => text.includes('<<'));
    if (mayBeBack && !isComplete(reading)) await tryBack(lines);
    return lines;
  }

  if (expectedSide === 'back') await tryChainsOnce();
  if (isComplete(reading)) return reading;

  for (const view of listViews(regions, photo.frame)) {
    const lines = await readView(view);
    if (!reading.front && !reading.mrz) continue;
    const region = findColumnRegion(lines) ?? view.region;
    if (region && !isComplete(reading)) await readView(createWideView(region, photo.frame));
    break;
  }
  return reading;
}
