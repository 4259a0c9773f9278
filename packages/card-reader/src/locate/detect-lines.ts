import { enclosePoints, toBoxOffset, toPhotoPoint, type Box } from '../image/box';
import {
  findComponents,
  getExtent,
  getPrincipalAngle,
  measureMoments,
  type Component,
} from '../image/components';
import { createImage } from '../image/gray-image';
import { flattenLighting } from '../image/lighting';
import type { Photo } from '../image/photo';
import { toModelInput, type ModelRunner } from '../model-runner';
import { joinLines } from './join-lines';

const INPUT_STRIDE = 32;
const MAX_INPUT_PIXEL_COUNT = 960 * 720;
const LIGHTING_RADIUS = 5;
const MIN_TEXT_PROBABILITY = 0.3;
const MIN_CORE_AREA = 16;
// A core that is less elongated than this does not reveal its own angle.
const MIN_ORIENTED_ASPECT_RATIO = 5;
const CAP_HEIGHT_PER_CORE_HEIGHT = 1.5;
// In cap heights.
const MAX_WORD_GAP = 0.6;
const MAX_JOINED_LENGTH = 40;

/** The detector marks only the core of a line; this gives the box of its capitals. */
function expandCore(core: Component): Box {
  const moments = measureMoments(core);
  const coreWidth = getExtent(moments, 1, 0);
  const isOriented = coreWidth > MIN_ORIENTED_ASPECT_RATIO * (moments.area / coreWidth);
  const angle = isOriented ? getPrincipalAngle(moments) : 0;
  const outline = core.flatMap(({ y, start, end }) => [start, end].map((x) => ({ x, y: y + 0.5 })));
  const box = enclosePoints(outline, angle);
  const coreHeight = moments.area / box.width;
  const height = CAP_HEIGHT_PER_CORE_HEIGHT * coreHeight;
  const center = toPhotoPoint(box, { x: 0, y: toBoxOffset(box, moments).y });
  return { ...center, width: box.width + coreHeight, height, angle };
}

/**
 * Runs the detection model on `view`, whose text must be roughly horizontal.
 * `requestedScale` is the number of photo pixels for each input pixel.
 */
export async function detectLines(
  photo: Photo,
  view: Box,
  requestedScale: number,
  models: ModelRunner,
): Promise<Box[]> {
  const minScale = Math.sqrt((view.width * view.height) / MAX_INPUT_PIXEL_COUNT);
  const scale = Math.max(requestedScale, minScale);
  const toInputSize = (length: number): number =>
    Math.max(1, Math.round(length / scale / INPUT_STRIDE)) * INPUT_STRIDE;
  const width = toInputSize(view.width);
  const height = toInputSize(view.height);
  const cropped = { ...view, width: width * scale, height: height * scale };
  const input = flattenLighting(photo.cropBox(cropped, width, height), LIGHTING_RADIUS);
  const probabilities = await models.detectText(toModelInput(input));

  const mask = createImage(width, height);
  for (let index = 0; index < mask.pixels.length; index++) {
    mask.pixels[index] = Number((probabilities[index] ?? 0) > MIN_TEXT_PROBABILITY);
  }
  const cores = findComponents(mask).filter((core) => measureMoments(core).area >= MIN_CORE_AREA);
  const lines = joinLines(cores.map(expandCore), MAX_WORD_GAP, MAX_JOINED_LENGTH);
  return lines.map((line) => ({
    ...toPhotoPoint(view, { x: (line.x - width / 2) * scale, y: (line.y - height / 2) * scale }),
    width: line.width * scale,
    height: line.height * scale,
    angle: view.angle + line.angle,
  }));
}
