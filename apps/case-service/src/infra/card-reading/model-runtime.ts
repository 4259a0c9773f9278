import type * as OnnxRuntime from 'onnxruntime-node';

/** Rejects on a platform for which onnxruntime-node ships no binary, such as an Intel Mac. */
export async function loadModelRuntime(): Promise<typeof OnnxRuntime> {
  // ONNX Runtime reads this variable when its native library loads.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  return import('onnxruntime-node');
}
