import onnxProto from 'onnx-proto';

const { ModelProto } = onnxProto.onnx;

const HEIGHT_AXIS = 2;
/** Top, left, bottom and right. */
const BOTTOM_ROW_PADDING = [0, 0, 1, 0];

/**
 * Lets the recognition model take lines 32 to 48 pixels high, instead of exactly 48. Its one pooling
 * layer averages three rows of features. Padding, which an average ignores, lets it take two.
 */
export function allowShorterInput(modelBytes: Uint8Array): Uint8Array {
  const model = ModelProto.decode(modelBytes);
  const inputDimensions = model.graph?.input?.[0]?.type?.tensorType?.shape?.dim;
  const poolingNode = model.graph?.node?.find(({ opType }) => opType === 'AveragePool');
  const padding = poolingNode?.attribute?.find(({ name }) => name === 'pads');
  if (!inputDimensions || !padding) {
    throw new Error('modelBytes has no input shape, or no AveragePool node with pads');
  }
  inputDimensions[HEIGHT_AXIS] = { dimParam: 'height' };
  padding.ints = BOTTOM_ROW_PADDING;
  return ModelProto.encode(model).finish();
}
