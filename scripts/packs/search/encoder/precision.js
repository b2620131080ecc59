// A precision decides how a converted network stores its tensors:
// `addActivation(key, tensor)` returns the tensor that later layers read, and
// `addParameters(convolution, input)` returns the kernel and the bias.

const MAX_ACTIVATION_CODE = 255;
// With 7 bits, the sum of two products cannot saturate AVX2's 16-bit lanes.
const MAX_DENSE_WEIGHT_CODE = 63;
const MAX_DEPTHWISE_WEIGHT_CODE = 127;
const MIN_WEIGHT_MAGNITUDE = 0.001;

export function createFloatPrecision(builder) {
  return {
    addActivation: (key, tensor) => tensor,
    addParameters: ({kernel, dims, bias}) => [
      builder.addConstant(kernel, dims),
      builder.addConstant(bias),
    ],
  };
}

function addQuantizedParameters(builder, {kernel, dims, bias}, inputScale) {
  const maxCode =
    dims[1] === 1 ? MAX_DEPTHWISE_WEIGHT_CODE : MAX_DENSE_WEIGHT_CODE;
  const channelSize = kernel.length / bias.length;
  const scales = bias.map((_, channel) => {
    const values = kernel.subarray(
      channel * channelSize,
      (channel + 1) * channelSize,
    );
    return Math.max(MIN_WEIGHT_MAGNITUDE, ...values.map(Math.abs)) / maxCode;
  });
  const biasScales = scales.map(scale => scale * inputScale);
  const kernelCodes = Int8Array.from(kernel, (value, index) =>
    Math.round(value / scales[Math.floor(index / channelSize)]),
  );
  const biasCodes = Int32Array.from(bias, (value, channel) =>
    Math.round(value / biasScales[channel]),
  );
  const addDequantized = (codes, codeDims, channelScales) =>
    builder.addNode(
      'DequantizeLinear',
      [
        builder.addConstant(codes, codeDims),
        builder.addConstant(channelScales),
        builder.addConstant(new codes.constructor(bias.length)),
      ],
      {axis: 0},
    );
  return [
    addDequantized(kernelCodes, dims, scales),
    addDequantized(biasCodes, [bias.length], biasScales),
  ];
}

/**
 * Stores each activation that has `[min, max]` in `ranges` in 8 bits, with the
 * convolutions that read it. ONNX Runtime fuses the pattern into integer kernels.
 */
export function createInt8Precision(builder, ranges) {
  const floatPrecision = createFloatPrecision(builder);
  const scalesByTensor = new Map();
  return {
    addActivation(key, tensor) {
      if (!ranges[key]) {
        return tensor;
      }
      const [min, max] = ranges[key];
      const scale = (max - min) / MAX_ACTIVATION_CODE;
      const parameters = [
        builder.addConstant([scale], []),
        builder.addConstant(Uint8Array.of(Math.round(-min / scale)), []),
      ];
      const output = builder.addNode('DequantizeLinear', [
        builder.addNode('QuantizeLinear', [tensor, ...parameters]),
        ...parameters,
      ]);
      scalesByTensor.set(output, scale);
      return output;
    },
    addParameters: (convolution, input) =>
      scalesByTensor.has(input)
        ? addQuantizedParameters(
            builder,
            convolution,
            scalesByTensor.get(input),
          )
        : floatPrecision.addParameters(convolution),
  };
}
