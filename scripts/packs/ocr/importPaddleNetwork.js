import fs from 'node:fs';
import {onnx} from 'onnx-proto';

const {FLOAT, INT64} = onnx.TensorProto.DataType;

function readFloats(tensor) {
  return tensor.floatData.length > 0
    ? Float32Array.from(tensor.floatData)
    : new Float32Array(Uint8Array.from(tensor.rawData).buffer);
}

function createFloatTensor(name, dims, values) {
  return onnx.TensorProto.create({
    name,
    dims,
    dataType: FLOAT,
    rawData: new Uint8Array(values.buffer),
  });
}

function getAttribute(node, name) {
  return node.attribute.find(attribute => attribute.name === name);
}

function listConsumers(network, name) {
  return network.nodes.filter(node => node.input.includes(name));
}

function removeNodes(network, nodes) {
  network.nodes = network.nodes.filter(node => !nodes.includes(node));
}

/** Returns `{operand, value}` when `node` is an `opType` of one tensor and one constant scalar. */
function matchScalarOperation(network, node, opType) {
  const constantName =
    node?.opType === opType &&
    node.input.find(name => network.constants.has(name));
  const tensor = network.constants.get(constantName);
  const values = tensor?.dataType === FLOAT ? readFloats(tensor) : [];
  return values.length === 1
    ? {
        operand: node.input.find(name => name !== constantName),
        value: values[0],
      }
    : null;
}

/** Replaces x * Clip(x + 3, 0, 6) / 6 with x * HardSigmoid(x), two passes instead of four. */
function fuseHardSwish(network) {
  for (const clip of network.nodes.filter(node => node.opType === 'Clip')) {
    const add = network.nodes.find(node => node.output[0] === clip.input[0]);
    const [multiply] = listConsumers(network, clip.output[0]);
    const [divide] = listConsumers(network, multiply.output[0]);
    clip.opType = 'HardSigmoid';
    clip.input = [matchScalarOperation(network, add, 'Add').operand];
    clip.attribute = [
      onnx.AttributeProto.create({
        name: 'alpha',
        type: onnx.AttributeProto.AttributeType.FLOAT,
        f: 1 / 6,
      }),
    ];
    multiply.output = divide.output;
    removeNodes(network, [add, divide]);
  }
}

/** Rewrites `conv` to compute `outputScale * conv(inputScale * x + inputShift) + outputShift`. */
function rescaleConv(
  network,
  conv,
  {inputScale = 1, inputShift = 0, outputScale = 1, outputShift = 0},
) {
  const [weightTensor, biasTensor] = conv.input
    .slice(1)
    .map(name => network.constants.get(name));
  const weights = readFloats(weightTensor);
  const channelCount = Number(weightTensor.dims[0]);
  const kernelLength = weights.length / channelCount;
  const biases = (
    biasTensor ? readFloats(biasTensor) : new Float32Array(channelCount)
  ).map((bias, channel) => {
    const kernel = weights.subarray(
      channel * kernelLength,
      (channel + 1) * kernelLength,
    );
    return (
      outputScale *
        (bias +
          inputShift * kernel.reduce((total, weight) => total + weight, 0)) +
      outputShift
    );
  });
  const scaledWeights = weights.map(
    weight => weight * inputScale * outputScale,
  );
  const biasName = `${conv.input[1]}.bias`;
  network.constants.set(
    conv.input[1],
    createFloatTensor(conv.input[1], weightTensor.dims, scaledWeights),
  );
  network.constants.set(
    biasName,
    createFloatTensor(biasName, [channelCount], biases),
  );
  conv.input = [conv.input[0], conv.input[1], biasName];
}

function isUnpaddedConv(node) {
  return (
    node.opType === 'Conv' &&
    (getAttribute(node, 'pads')?.ints ?? []).every(size => Number(size) === 0)
  );
}

/** Folds each learned `scale * x + shift` into the convolutions before or after it, where that is exact. */
function foldAffineBlocks(network) {
  for (const multiply of network.nodes.filter(node =>
    matchScalarOperation(network, node, 'Mul'),
  )) {
    const {operand, value: scale} = matchScalarOperation(
      network,
      multiply,
      'Mul',
    );
    const [add] = listConsumers(network, multiply.output[0]);
    const shift = matchScalarOperation(network, add, 'Add')?.value;
    if (shift === undefined) {
      continue;
    }
    const producer = network.nodes.find(node => node.output[0] === operand);
    const consumers = listConsumers(network, add.output[0]);
    if (producer.opType === 'Conv') {
      rescaleConv(network, producer, {outputScale: scale, outputShift: shift});
      producer.output = add.output;
      removeNodes(network, [multiply, add]);
    } else if (consumers.every(isUnpaddedConv)) {
      consumers.forEach(conv =>
        rescaleConv(network, conv, {inputScale: scale, inputShift: shift}),
      );
      producer.output = add.output;
      removeNodes(network, [multiply, add]);
    } else if (consumers.every(node => node.opType === 'Conv')) {
      // Zero padding is not shifted, so only the scale can move into a padded convolution.
      consumers.forEach(conv =>
        rescaleConv(network, conv, {inputScale: scale}),
      );
      const shiftName = `${add.output[0]}.shift`;
      network.constants.set(
        shiftName,
        createFloatTensor(shiftName, [], Float32Array.of(shift / scale)),
      );
      add.input = [operand, shiftName];
      removeNodes(network, [multiply]);
    }
  }
}

/** Replaces x + x * gate with x * (gate + 1), which moves the addition from a feature map to one value per channel. */
function foldResidualGates(network) {
  network.constants.set(
    'one',
    createFloatTensor('one', [], Float32Array.of(1)),
  );
  for (const gate of network.nodes.filter(
    node => node.opType === 'HardSigmoid',
  )) {
    const [multiply] = listConsumers(network, gate.output[0]);
    const features = multiply.input.find(name => name !== gate.output[0]);
    const [add] = listConsumers(network, multiply.output[0]);
    if (add.opType === 'Add' && add.input.includes(features)) {
      Object.assign(multiply, {opType: 'Add', input: [gate.output[0], 'one']});
      add.opType = 'Mul';
    }
  }
}

// Opsets 10 and 13 turned these attributes into inputs, in this order.
const ATTRIBUTE_INPUTS = {Slice: ['starts', 'ends', 'axes'], Squeeze: ['axes']};

function convertAttributesToInputs(network) {
  for (const node of network.nodes.filter(
    ({opType, attribute}) => ATTRIBUTE_INPUTS[opType] && attribute.length > 0,
  )) {
    for (const attributeName of ATTRIBUTE_INPUTS[node.opType]) {
      const name = `${node.output[0]}.${attributeName}`;
      const {ints} = getAttribute(node, attributeName);
      network.constants.set(
        name,
        onnx.TensorProto.create({
          name,
          dims: [ints.length],
          dataType: INT64,
          int64Data: ints,
        }),
      );
      node.input.push(name);
    }
    node.attribute = [];
  }
}

/**
 * Reads a PP-OCRv4 ONNX export and returns `{nodes, initializers, inputName, outputName}`, valid in
 * opset 16 and with its element-wise operations folded.
 */
export function importPaddleNetwork(modelPath) {
  const {graph} = onnx.ModelProto.decode(fs.readFileSync(modelPath));
  const constantEntries = graph.node
    .filter(node => node.opType === 'Constant')
    .map(({output: [name], attribute}) => [
      name,
      Object.assign(attribute[0].t, {name}),
    ]);
  const network = {
    nodes: graph.node.filter(node => node.opType !== 'Constant'),
    constants: new Map(constantEntries),
  };

  fuseHardSwish(network);
  foldAffineBlocks(network);
  foldResidualGates(network);
  convertAttributesToInputs(network);

  const usedNames = new Set(network.nodes.flatMap(node => node.input));
  return {
    nodes: network.nodes,
    initializers: [...network.constants.values()].filter(tensor =>
      usedNames.has(tensor.name),
    ),
    inputName: graph.input[0].name,
    outputName: graph.output[0].name,
  };
}
