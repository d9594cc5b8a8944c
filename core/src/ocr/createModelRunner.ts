import type { FloatTensor } from './types';

/** Adapts a session of any ONNX Runtime package. Both PP-OCR models have one input, `x`, and one output. */
export function createModelRunner<Tensor>(
  session: { run(inputs: { x: NoInfer<Tensor> }): Promise<object> },
  TensorClass: new (
    type: 'float32',
    data: Float32Array,
    dims: readonly number[],
  ) => Tensor,
) {
  return async function runModel({
    data,
    dims,
  }: FloatTensor): Promise<FloatTensor> {
    const outputs = await session.run({
      x: new TensorClass('float32', data, dims),
    });
    return Object.values(outputs)[0];
  };
}
