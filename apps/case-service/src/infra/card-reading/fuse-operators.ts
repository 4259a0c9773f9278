import onnxProto, { type onnx } from 'onnx-proto';

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;

type Node = onnx.INodeProto;

const SCALE_AND_SHIFT = ['Mul', 'Add'];
const HARD_SWISH = ['Add', 'Clip', 'Mul', 'Div'];

function createAttribute(name: string, value: number): onnx.IAttributeProto {
  return { name, type: AttributeProto.AttributeType.FLOAT, f: value };
}

function createConstant(name: string, length: number, value: number): Node {
  const floatData = new Array<number>(length).fill(value);
  const tensor = { dims: [length], dataType: TensorProto.DataType.FLOAT, floatData };
  const attribute = [{ name: 'value', type: AttributeProto.AttributeType.TENSOR, t: tensor }];
  return { opType: 'Constant', output: [name], attribute };
}

/** Computes `scale * input + shift`. */
function createNormalization(
  input: string,
  output: string,
  channelCount: number,
  { scale, shift }: Record<'scale' | 'shift', number>,
): Node[] {
  const constants = Object.entries({ scale, shift, mean: 0, variance: 1 }).map(([name, value]) =>
    createConstant(`${output}.${name}`, channelCount, value),
  );
  const normalization = {
    opType: 'BatchNormalization',
    input: [input, ...constants.map(getOutput)],
    output: [output],
    attribute: [createAttribute('epsilon', 0)],
  };
  return [...constants, normalization];
}

/** Computes `input * clip(input + 3, 0, 6) / 6`. */
function createHardSwish(input: string, output: string): Node[] {
  const gate = `${output}.gate`;
  const attribute = [createAttribute('alpha', 1 / 6), createAttribute('beta', 0.5)];
  return [
    { opType: 'HardSigmoid', input: [input], output: [gate], attribute },
    { opType: 'Mul', input: [input, gate], output: [output] },
  ];
}

function getOutput(node?: Node): string {
  return node?.output?.[0] ?? '';
}

function getScalar(tensor?: onnx.ITensorProto | null): number | undefined {
  if (tensor?.rawData?.length !== Float32Array.BYTES_PER_ELEMENT) return undefined;
  return Buffer.from(tensor.rawData).readFloatLE();
}

/**
 * Rewrites a PP-OCRv4 model into an equivalent, faster one. Its exporter put eight scalar operators
 * after each convolution, which ONNX Runtime runs one by one, converting the memory layout around
 * them. The standard operators that replace them here are ones that it fuses.
 */
export function fuseOperators(modelBytes: Uint8Array): Uint8Array {
  const model = ModelProto.decode(modelBytes);
  const graph = model.graph ?? {};
  const nodes = graph.node ?? [];
  const fused = nodes.filter(({ opType }) => opType === 'Constant');
  const remaining = nodes.filter(({ opType }) => opType !== 'Constant');
  const constants = new Map(fused.map((node) => [getOutput(node), node.attribute?.[0]?.t]));
  const startsWith = (opTypes: string[]): boolean =>
    opTypes.every((opType, index) => remaining[index]?.opType === opType);
  const removeNodes = (count: number): string => getOutput(remaining.splice(0, count).at(-1));

  let channelCount = 0;
  while (remaining.length > 0) {
    const [left = '', right = ''] = remaining[0]?.input ?? [];
    const scale = getScalar(constants.get(left));
    const shift = getScalar(constants.get(remaining[1]?.input?.[1] ?? ''));
    if (startsWith(['Conv'])) channelCount = Number(constants.get(right)?.dims?.[0]);

    if (startsWith(SCALE_AND_SHIFT) && scale !== undefined && shift !== undefined) {
      const output = removeNodes(SCALE_AND_SHIFT.length);
      fused.push(...createNormalization(right, output, channelCount, { scale, shift }));
    } else if (startsWith(HARD_SWISH)) {
      fused.push(...createHardSwish(left, removeNodes(HARD_SWISH.length)));
    } else {
      fused.push(...remaining.splice(0, 1));
    }
  }
  const usedNames = new Set(fused.flatMap(({ input }) => input ?? []));
  graph.node = fused.filter((node) => node.opType !== 'Constant' || usedNames.has(getOutput(node)));
  return ModelProto.encode(model).finish();
}
