import type { GrayImage } from './image/gray-image';

/** One image as three planes of `height` rows, with values from -1 (black) to 1 (white). */
interface ModelInput {
  data: Float32Array;
  width: number;
  height: number;
}

export type RunModel = (input: ModelInput) => Promise<Float32Array>;

/** The two PP-OCRv4 models, on whichever runtime the platform offers. */
export interface ModelRunner {
  /** Resolves to the probability that each input pixel lies in the core of a text line. */
  detectText: RunModel;
  /** Resolves to a row of class probabilities for each frame: blank, `dictionary`, then space. */
  recognizeText: RunModel;
  dictionary: readonly string[];
}

export function toModelInput({ pixels, width, height }: GrayImage): ModelInput {
  const planeSize = width * height;
  const data = new Float32Array(3 * planeSize);
  for (let index = 0; index < planeSize; index++) data[index] = (pixels[index] ?? 0) / 127.5 - 1;
  data.copyWithin(planeSize, 0, planeSize);
  data.copyWithin(2 * planeSize, 0, planeSize);
  return { data, width, height };
}
