const CONVOLUTION_OPS = new Set([
  'Conv2D',
  '_FusedConv2D',
  'DepthwiseConv2dNative',
  'FusedDepthwiseConv2dNative',
]);

/** Reorders a TensorFlow kernel [h, w, in, out] to ONNX's [out, in / group, h, w]. */
function readConvolution(node, weights) {
  const {shape, data} = weights.get(node.input[1]);
  const [height, width, inputCount, outputCount] = shape;
  const area = height * width;
  const kernel = new Float32Array(data.length);
  data.forEach((value, index) => {
    const output = index % outputCount;
    const input = Math.floor(index / outputCount) % inputCount;
    const position = Math.floor(index / (outputCount * inputCount));
    kernel[(output * inputCount + input) * area + position] = value;
  });
  const isDepthwise = node.op.includes('Depthwise');
  const channelCount = isDepthwise ? inputCount : outputCount;
  return {
    inputName: node.input[0],
    kernel,
    dims: [channelCount, isDepthwise ? 1 : inputCount, height, width],
    bias: weights.get(node.input[2])?.data ?? new Float32Array(channelCount),
    attributes: {
      auto_pad: 'SAME_UPPER',
      group: isDepthwise ? inputCount : 1,
      strides: node.attr.strides.list.i.slice(1, 3).map(Number),
    },
  };
}

function scaleChannels(convolution, scales) {
  const channelSize = convolution.kernel.length / scales.length;
  return {
    ...convolution,
    kernel: convolution.kernel.map(
      (value, index) => value * scales[Math.floor(index / channelSize)],
    ),
    bias: convolution.bias.map((value, channel) => value * scales[channel]),
  };
}

function shiftChannels(convolution, offsets) {
  return {
    ...convolution,
    bias: convolution.bias.map((value, channel) => value + offsets[channel]),
  };
}

function foldBatchNormalization(convolution, node, weights) {
  const [gamma, beta, mean, variance] = node.input
    .slice(1)
    .map(name => weights.get(name).data);
  const scales = gamma.map(
    (value, channel) =>
      value / Math.sqrt(variance[channel] + node.attr.epsilon.f),
  );
  return shiftChannels(
    scaleChannels(convolution, scales),
    beta.map((value, channel) => value - mean[channel] * scales[channel]),
  );
}

/**
 * Describes the node `name` as one convolution with all its per-channel
 * arithmetic folded into the kernel and the bias, plus an optional
 * `residualName` to add. Returns null for any other node.
 */
export function foldConvolution(model, name) {
  const {nodes, weights} = model;
  const node = nodes.get(name);
  if (CONVOLUTION_OPS.has(node.op)) {
    return readConvolution(node, weights);
  }
  if (node.op === 'AddN') {
    const branchName = node.input.find(input => input.endsWith('/mul_1'));
    const residualName = node.input.find(input => input !== branchName);
    return {...foldConvolution(model, branchName), residualName};
  }
  if (node.op === 'FusedBatchNorm') {
    const convolution = foldConvolution(model, node.input[0]);
    return foldBatchNormalization(convolution, node, weights);
  }
  const constantName = node.input.find(input => weights.has(input));
  if (!constantName || !['Mul', 'Add', 'BiasAdd'].includes(node.op)) {
    return null;
  }
  const operandName = node.input.find(input => input !== constantName);
  const applyConstant = node.op === 'Mul' ? scaleChannels : shiftChannels;
  return applyConstant(
    foldConvolution(model, operandName),
    weights.get(constantName).data,
  );
}
