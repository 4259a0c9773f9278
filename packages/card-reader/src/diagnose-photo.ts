import type { PhotoAdviceCode } from '@voter/rules';

import { findComponents, measureMoments } from './image/components';
import { getLuminanceQuantile, type GrayImage } from './image/gray-image';
import { reachesEdge, type Photo } from './image/photo';
import type { SideReading } from './read-side';
import { getQuantile } from './statistics';

const CARD_TEXT = /IDMEX|MEX<|<<\w|ELECTOR|CURP|DOMICILIO|NACIMIENTO|VIGENCIA|\d{7}[HMX]\d/;
const THUMBNAIL_LONG_SIDE = 200;
const MAX_SMALL_OBJECT_SIZE = THUMBNAIL_LONG_SIDE / 4;
const MIN_HIGHLIGHT_LUMINANCE = 60;
const GLARE_LUMINANCE = 245;
const MIN_GLARE_SHARE = 0.001;
const MIN_CAP_HEIGHT = 9;
const MIN_SHORT_SIDE = 250;
const MIN_SHARPNESS = 0.5;

function createThumbnail({ frame, cropBox }: Photo, longSide: number): GrayImage {
  const scale = longSide / Math.max(frame.width, frame.height);
  return cropBox(frame, Math.ceil(frame.width * scale), Math.ceil(frame.height * scale));
}

function findGradients(image: GrayImage): GrayImage {
  const { pixels, width } = image;
  const gradients = pixels.map((luminance, index) =>
    Math.max(
      index % width === 0 ? 0 : Math.abs(luminance - (pixels[index - 1] ?? luminance)),
      Math.abs(luminance - (pixels[index + width] ?? luminance)),
    ),
  );
  return { ...image, pixels: gradients };
}

/** Near 1 if edges are as steep in a large copy as in a small one, and near 1/4 if blurred. */
function measureSharpness(photo: Photo, thumbnail: GrayImage): number {
  const measureEdges = (image: GrayImage): number =>
    getLuminanceQuantile(findGradients(image), 0.999);
  return measureEdges(createThumbnail(photo, 4 * THUMBNAIL_LONG_SIDE)) / measureEdges(thumbnail);
}

/** Whether nearly all strong edges lie in one small part of the frame. */
function showsSmallObject(thumbnail: GrayImage): boolean {
  const { pixels, width } = findGradients(thumbnail);
  const threshold = getQuantile(pixels, 1) / 2;
  const edges = [...pixels.keys()].filter((index) => (pixels[index] ?? 0) > threshold);
  const axes = [edges.map((index) => index % width), edges.map((index) => index / width)];
  return (
    edges.length > 0 &&
    axes.every(
      (positions) =>
        getQuantile(positions, 0.95) - getQuantile(positions, 0.05) < MAX_SMALL_OBJECT_SIZE,
    )
  );
}

/** Looks for a saturated spot. One that reaches the frame's edge is a white surface instead. */
function hasGlare(thumbnail: GrayImage): boolean {
  const { width, height } = thumbnail;
  const pixels = thumbnail.pixels.map((luminance) => Number(luminance >= GLARE_LUMINANCE));
  return findComponents({ width, height, pixels }).some(
    (spot) =>
      measureMoments(spot).area > MIN_GLARE_SHARE * pixels.length &&
      spot.every(({ y, start, end }) => y > 0 && y < height - 1 && start > 0 && end < width),
  );
}

/** Finds why a photo was not fully read, if it has a measurable defect. */
export function diagnosePhoto(reading: SideReading): PhotoAdviceCode | undefined {
  const { photo, recognizedLines, regions } = reading;
  const { frame } = photo;
  const thumbnail = createThumbnail(photo, THUMBNAIL_LONG_SIDE);
  const cardLines = recognizedLines.filter(({ text }) => CARD_TEXT.test(text));
  const heights = cardLines.map(({ box }) => box.height);
  const capHeight = getQuantile(heights, 0.5) || (regions[0]?.capHeight ?? Infinity);

  if (getLuminanceQuantile(thumbnail, 0.99) < MIN_HIGHLIGHT_LUMINANCE) return 'dark';
  if (cardLines.some(({ box }) => reachesEdge(box, photo))) return 'cut_off';
  if (Math.min(frame.width, frame.height) < MIN_SHORT_SIDE || showsSmallObject(thumbnail))
    return 'too_small';
  if (measureSharpness(photo, thumbnail) < MIN_SHARPNESS) return 'blurred';
  if (hasGlare(thumbnail)) return 'glare';
  if (capHeight < MIN_CAP_HEIGHT) return 'too_small';
  return cardLines.length === 0 ? 'not_a_card' : undefined;
}
