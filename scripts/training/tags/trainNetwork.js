import {range} from 'es-toolkit';
import {InferenceSession, Tensor} from 'onnxruntime-node';
import {GraphBuilder} from '../../onnx/GraphBuilder';

const FIRST_MOMENT_DECAY = 0.9;
const SECOND_MOMENT_DECAY = 0.99;
const WARMUP_STEP_COUNT = 50;

function createLayer(inputSize, outputSize, random) {
  const limit = 1 / Math.sqrt(inputSize);
  return {
    weights: Float32Array.from(
      {length: inputSize * outputSize},
      () => (2 * random() - 1) * limit,
    ),
    bias: new Float32Array(outputSize),
  };
}

/** Adds the dense layers and returns the input of each, followed by the output. */
function addForwardPass(builder, sizes) {
  const tensors = [builder.addInput('features', 'FLOAT', ['batch', sizes[0]])];
  sizes.slice(1).forEach((size, index) => {
    const output = builder.addNode('Gemm', [
      tensors[index],
      builder.addInput(`weights${index}`, 'FLOAT', [sizes[index], size]),
      builder.addInput(`bias${index}`, 'FLOAT', [size]),
    ]);
    const isLast = index === sizes.length - 2;
    tensors.push(isLast ? output : builder.addNode('Relu', [output]));
  });
  return tensors;
}

function addBackwardPass(builder, sizes, tensors, outputGradient) {
  let gradient = outputGradient;
  for (let index = sizes.length - 2; index >= 0; index--) {
    builder.addOutput(
      `weights${index}Gradient`,
      'FLOAT',
      sizes.slice(index, index + 2),
      builder.addNode('Gemm', [tensors[index], gradient], {transA: 1}),
    );
    builder.addOutput(
      `bias${index}Gradient`,
      'FLOAT',
      [1, sizes[index + 1]],
      builder.addNode('ReduceSum', [gradient, builder.addInt64Constant([0])]),
    );
    if (index > 0) {
      gradient = builder.addNode('Mul', [
        builder.addNode('Gemm', [gradient, `weights${index}`], {transB: 1}),
        builder.addNode('Sign', [tensors[index]]),
      ]);
    }
  }
}

const createSession = builder =>
  InferenceSession.create(builder.serializeModel(), {intraOpNumThreads: 1});

function createParameterFeeds(layers) {
  return Object.fromEntries(
    layers.flatMap(({weights, bias}, index) => [
      [
        `weights${index}`,
        new Tensor(weights, [weights.length / bias.length, bias.length]),
      ],
      [`bias${index}`, new Tensor(bias, [bias.length])],
    ]),
  );
}

/** Returns a function that applies one AdamW step to `values` in place. */
function createOptimizer(values, weightDecay) {
  const first = new Float32Array(values.length);
  const second = new Float32Array(values.length);
  return (gradient, learningRate) => {
    for (let index = 0; index < values.length; index++) {
      const value = gradient[index];
      first[index] += (1 - FIRST_MOMENT_DECAY) * (value - first[index]);
      second[index] +=
        (1 - SECOND_MOMENT_DECAY) * (value * value - second[index]);
      const direction = first[index] / (Math.sqrt(second[index]) + 1e-8);
      values[index] -= learningRate * (direction + weightDecay * values[index]);
    }
  };
}

/** Stacks `rows` into a tensor. */
export function stackRows(rows) {
  const data = new Float32Array(rows.length * rows[0].length);
  rows.forEach((row, index) => data.set(row, index * row.length));
  return new Tensor(data, [rows.length, rows[0].length]);
}

function applyDropout({data}, rate, random) {
  for (let index = 0; index < data.length; index++) {
    data[index] = random() < rate ? 0 : data[index] / (1 - rate);
  }
}

/**
 * Trains dense layers of `sizes` and returns them. `createBatch()` gives the
 * feeds of one step, and `addLossGradient(builder, output)` adds the loss's
 * gradient with respect to the network's output.
 */
export async function trainNetwork(options) {
  const {sizes, stepCount, createBatch, addLossGradient, random} = options;
  const builder = new GraphBuilder();
  const tensors = addForwardPass(builder, sizes);
  const outputGradient = addLossGradient(builder, tensors.at(-1));
  addBackwardPass(builder, sizes, tensors, outputGradient);
  const session = await createSession(builder);

  const layers = range(sizes.length - 1).map(index =>
    createLayer(sizes[index], sizes[index + 1], random),
  );
  layers.at(-1).bias.set(options.outputBias ?? []);
  const parameters = createParameterFeeds(layers);
  const optimizers = Object.entries(parameters).map(([name, {data}]) => [
    `${name}Gradient`,
    createOptimizer(data, name.startsWith('bias') ? 0 : options.weightDecay),
  ]);

  for (let step = 0; step < stepCount; step++) {
    const batch = createBatch();
    applyDropout(batch.features, options.dropoutRate, random);
    const gradients = await session.run({...batch, ...parameters});
    const learningRate =
      options.learningRate *
      Math.min((step + 1) / WARMUP_STEP_COUNT, 1 - step / stepCount);
    for (const [name, applyStep] of optimizers) {
      applyStep(gradients[name].data, learningRate);
    }
  }
  await session.release();
  return layers;
}

/** The network's output for each of `rows`. */
export async function applyNetwork(layers, rows) {
  const sizes = [rows[0].length, ...layers.map(({bias}) => bias.length)];
  const outputSize = sizes.at(-1);
  const builder = new GraphBuilder();
  const output = addForwardPass(builder, sizes).at(-1);
  builder.addOutput('output', 'FLOAT', ['batch', outputSize], output);
  const session = await createSession(builder);
  const result = await session.run({
    features: stackRows(rows),
    ...createParameterFeeds(layers),
  });
  await session.release();
  return rows.map((_, index) =>
    result.output.data.subarray(index * outputSize, (index + 1) * outputSize),
  );
}
