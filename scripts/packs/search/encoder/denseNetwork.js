import fs from 'node:fs';
import path from 'node:path';
import {decode, encode} from 'cbor-x';

const WEIGHTS_DIRECTORY = path.resolve(__dirname, '../weights');

/** The backbone outputs that, concatenated, are the input of each trained network. */
export const FEATURE_NAMES = [
  'classifierFeatures',
  'textureFeatures',
  'detectorFeatures',
  'objectLogits',
  'colorGrid',
];

export function readNetwork(name) {
  return decode(fs.readFileSync(path.join(WEIGHTS_DIRECTORY, `${name}.cbor`)));
}

/** Rounds `weights` [input, output] to int8 with one scale for each output. */
function quantizeLayer({weights, bias}) {
  const scales = new Float32Array(bias.length);
  weights.forEach((value, index) => {
    const column = index % bias.length;
    scales[column] = Math.max(scales[column], Math.abs(value) / 127);
  });
  return {
    weights: Int8Array.from(weights, (value, index) =>
      Math.round(value / scales[index % bias.length]),
    ),
    scales,
    bias,
  };
}

/** `network` has the features' `mean` and `deviation`, and float32 `layers`. */
export function writeNetwork(name, network) {
  fs.writeFileSync(
    path.join(WEIGHTS_DIRECTORY, `${name}.cbor`),
    encode({...network, layers: network.layers.map(quantizeLayer)}),
  );
}

/** Adds a stored network: standardisation, then dense layers with ReLU between them. */
export function addNetwork(builder, {mean, deviation, layers}, features) {
  const standardized = builder.addNode('Div', [
    builder.addNode('Sub', [features, builder.addConstant(mean)]),
    builder.addConstant(deviation),
  ]);
  return layers.reduce((input, {weights, scales, bias}, index) => {
    const dims = [weights.length / bias.length, bias.length];
    const product = builder.addNode('MatMul', [
      index === 0 ? input : builder.addNode('Relu', [input]),
      builder.addCast(builder.addConstant(weights, dims), 'FLOAT'),
    ]);
    return builder.addNode('Add', [
      builder.addNode('Mul', [product, builder.addConstant(scales)]),
      builder.addConstant(bias),
    ]);
  }, standardized);
}
