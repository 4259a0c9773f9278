import { loadModelRuntime } from '../../apps/case-service/src/infra/card-reading/model-runtime';

const WIDTH = 96;

/** Runs the model on a row of dark strokes, which both models take for text. */
export async function runModel(modelBytes, height) {
  const { InferenceSession, Tensor } = await loadModelRuntime();
  const data = new Float32Array(3 * height * WIDTH).map((_, index) => {
    const y = Math.floor(index / WIDTH) % height;
    const isStem = index % 12 < 3 && y >= 14 && y < 34;
    return isStem || (index % 12 < 9 && [14, 15, 23, 24, 32, 33].includes(y)) ? -1 : 1;
  });
  const session = await InferenceSession.create(modelBytes, { intraOpNumThreads: 1 });
  const outputs = await session.run({ x: new Tensor('float32', data, [1, 3, height, WIDTH]) });
  return Array.from(Object.values(outputs)[0].data);
}
