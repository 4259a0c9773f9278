import sharp, { type Sharp } from 'sharp';
import { CARD_SIZE } from '../card/design';
import type { Random } from '../random';
import { rasterizeSvg, type Point, type Size } from '../svg';
import { CARD_ASPECT, createUnprojection } from './pose';
import type { Scene } from './scene';
import { drawSurface, SURFACE_SIZE } from './surface';

const CHANNEL_COUNT = 3;
/** In card widths. */
const CORNER_RADIUS = 0.037;
/** A prime, so that the noise does not repeat from row to row. */
const NOISE_LENGTH = 30_011;
const MIN_BLUR_SIGMA = 0.3;

interface RgbImage extends Size {
  pixels: Uint8ClampedArray;
}

/** Renders a JPEG of `cardContent` (SVG in card units) as a camera would see it in `scene`. */
export async function photographCard(
  random: Random,
  cardContent: string,
  scene: Scene,
): Promise<Buffer> {
  const surface = drawSurface(random, scene.hasTexturedSurface);
  const [photo, card] = await Promise.all([
    rasterizeSurface(surface, scene),
    rasterizeCard(cardContent, scene),
  ]);
  pasteCard(photo, card, scene);
  applyLighting(photo, scene);
  addNoise(photo, random, scene.noiseAmplitude);

  return sharp(photo.pixels, { raw: { ...scene.frame, channels: CHANNEL_COUNT } })
    .jpeg({ quality: scene.jpegQuality, optimiseCoding: false })
    .toBuffer();
}

async function rasterizeSurface(content: string, { frame, blurSigma }: Scene): Promise<RgbImage> {
  const image = rasterizeSvg(content, SURFACE_SIZE, SURFACE_SIZE);
  const pixels = await readBlurredPixels(image, (blurSigma * SURFACE_SIZE.width) / frame.width);
  // Enlarging a small raster is quicker than drawing at full size, and puts it out of focus.
  const enlarged = await sharp(pixels, { raw: { ...SURFACE_SIZE, channels: CHANNEL_COUNT } })
    .resize({ ...frame, fit: 'fill', kernel: 'linear' })
    .toBuffer();
  return { ...frame, pixels: new Uint8ClampedArray(enlarged) };
}

async function rasterizeCard(content: string, { pose, blurSigma }: Scene): Promise<RgbImage> {
  const size = { width: Math.round(pose.width), height: Math.round(pose.width * CARD_ASPECT) };
  const pixels = await readBlurredPixels(rasterizeSvg(content, CARD_SIZE, size), blurSigma);
  return { ...size, pixels: new Uint8ClampedArray(pixels) };
}

function readBlurredPixels(image: Sharp, sigma: number): Promise<Buffer> {
  const blur = { sigma: Math.max(sigma, MIN_BLUR_SIGMA), minAmplitude: 0.05 };
  return image.flatten().blur(blur).raw().toBuffer();
}

function pasteCard(photo: RgbImage, card: RgbImage, { pose, blurSigma }: Scene): void {
  const unproject = createUnprojection(pose);
  const edgeWidth = (1 + 2 * blurSigma) / pose.width;
  const { pixels, width, height } = photo;

  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const point = unproject(x, y);
      const opacity = clamp(-getDistanceOutsideCard(point) / edgeWidth, 0, 1);
      if (opacity === 0) continue;
      const cardX = clamp((point.x + 0.5) * card.width, 0, card.width - 2);
      const cardY = clamp((point.y / CARD_ASPECT + 0.5) * card.height, 0, card.height - 2);
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const index = (y * width + x) * CHANNEL_COUNT + channel;
        const sample = sampleBilinear(card, cardX, cardY, channel);
        pixels[index] = interpolate(pixels[index] ?? 0, sample, opacity);
      }
    }
  }
}

function applyLighting({ pixels, width, height }: RgbImage, scene: Scene): void {
  const unproject = createUnprojection(scene.pose);
  const { exposure, gradient, warmth } = scene;

  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const point = unproject(x, y);
      const falloff = 1 + gradient.x * (x / width - 0.5) + gradient.y * (y / height - 0.5);
      const gain = exposure * falloff * (1 - getShadow(point, scene));
      const glare = getGlare(point, scene);
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const index = (y * width + x) * CHANNEL_COUNT + channel;
        const tint = 1 + warmth * (1 - channel);
        pixels[index] = interpolate((pixels[index] ?? 0) * gain * tint, 255, glare);
      }
    }
  }
}

function addNoise({ pixels }: RgbImage, random: Random, amplitude: number): void {
  const noise = Int8Array.from({ length: NOISE_LENGTH }, () =>
    Math.round(random.float(0, amplitude) - random.float(0, amplitude)),
  );
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = (pixels[index] ?? 0) + (noise[index % NOISE_LENGTH] ?? 0);
  }
}

function getShadow({ x, y }: Point, { shadow }: Scene): number {
  if (!shadow) return 0;
  const distance = x * shadow.normal.x + y * shadow.normal.y - shadow.offset;
  const depth = clamp(distance / shadow.softness, 0, 1);
  return shadow.strength * depth * depth * (3 - 2 * depth);
}

function getGlare(point: Point, { glare }: Scene): number {
  if (!glare || getDistanceOutsideCard(point) > 0) return 0;
  const squaredDistance = (point.x - glare.center.x) ** 2 + (point.y - glare.center.y) ** 2;
  const falloff = Math.max(0, 1 - squaredDistance / glare.radius ** 2);
  return Math.min(1, glare.strength * falloff * falloff * falloff);
}

/** Signed distance to the card's rounded outline: negative inside. */
function getDistanceOutsideCard({ x, y }: Point): number {
  const distanceX = Math.max(0, Math.abs(x) - 0.5 + CORNER_RADIUS);
  const distanceY = Math.max(0, Math.abs(y) - CARD_ASPECT / 2 + CORNER_RADIUS);
  return Math.sqrt(distanceX * distanceX + distanceY * distanceY) - CORNER_RADIUS;
}

function sampleBilinear(
  { pixels, width }: RgbImage,
  x: number,
  y: number,
  channel: number,
): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const top = (row * width + column) * CHANNEL_COUNT + channel;
  const bottom = top + width * CHANNEL_COUNT;
  return interpolate(
    interpolate(pixels[top] ?? 0, pixels[top + CHANNEL_COUNT] ?? 0, x - column),
    interpolate(pixels[bottom] ?? 0, pixels[bottom + CHANNEL_COUNT] ?? 0, x - column),
    y - row,
  );
}

function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
