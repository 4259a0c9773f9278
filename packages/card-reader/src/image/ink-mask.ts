import { createImage, getLuminanceQuantile, type GrayImage } from './gray-image';
import { dilateImage } from './morphology';

const TILE_SIZE = 12;
const SAMPLE_STEP = 2;
const MIN_CONTRAST = 14;
const MIN_CONTRAST_TO_PAPER = 0.25;
// Print is among the strongest contrasts in a photo; sensor noise and wood grain are not.
const MIN_CONTRAST_TO_STRONGEST = 0.35;

/** The index in the image of a tile's top left pixel. */
function getTileOrigin(tile: number, tilesPerRow: number, imageWidth: number): number {
  return TILE_SIZE * (Math.floor(tile / tilesPerRow) * imageWidth + (tile % tilesPerRow));
}

/** For each tile, the highest luminance and the highest darkness (255 - luminance) around it. */
function measureTiles({ pixels, width, height }: GrayImage): Record<'paper' | 'ink', GrayImage> {
  const paper = createImage(Math.floor(width / TILE_SIZE), Math.floor(height / TILE_SIZE));
  const ink = createImage(paper.width, paper.height);
  for (let tile = 0; tile < paper.pixels.length; tile++) {
    const origin = getTileOrigin(tile, paper.width, width);
    let min = 255;
    let max = 0;
    for (let y = 0; y < TILE_SIZE; y += SAMPLE_STEP) {
      for (let x = 0; x < TILE_SIZE; x += SAMPLE_STEP) {
        const luminance = pixels[origin + y * width + x] ?? 0;
        min = Math.min(min, luminance);
        max = Math.max(max, luminance);
      }
    }
    paper.pixels[tile] = max;
    ink.pixels[tile] = 255 - min;
  }
  return { paper: dilateImage(paper, 1), ink: dilateImage(ink, 1) };
}

/** Sets to 1 each pixel that is nearer to the local ink than to the local paper (Bernsen). */
export function createInkMask(image: GrayImage): GrayImage {
  const { pixels, width, height } = image;
  const { paper, ink } = measureTiles(image);
  const contrasts = paper.pixels.map((max, tile) => max + (ink.pixels[tile] ?? 0) - 255);
  const strongest = getLuminanceQuantile({ ...paper, pixels: contrasts }, 0.99);
  const minContrast = Math.max(MIN_CONTRAST, MIN_CONTRAST_TO_STRONGEST * strongest);

  const mask = createImage(width, height);
  for (let tile = 0; tile < paper.pixels.length; tile++) {
    const max = paper.pixels[tile] ?? 0;
    const contrast = contrasts[tile] ?? 0;
    if (contrast < Math.max(minContrast, MIN_CONTRAST_TO_PAPER * max)) continue;
    const threshold = max - (contrast >> 1);
    const origin = getTileOrigin(tile, paper.width, width);
    for (let y = 0; y < TILE_SIZE; y++) {
      for (let index = origin + y * width, end = index + TILE_SIZE; index < end; index++) {
        mask.pixels[index] = Number((pixels[index] ?? 0) < threshold);
      }
    }
  }
  return mask;
}
