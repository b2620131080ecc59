import {INSTANCE_SIZE} from '../../packs/search/encoder/vectorLayout';
import {pickItems} from './createFastRandom';
import {stackRows, trainNetwork} from './trainNetwork';

const PAIR_COUNT = 256;
const TEMPERATURE = 0.2;

/** Contrastive loss: each row of the batch's first half should be nearest to the same row of the second half. */
function addLossGradient(builder, output) {
  const lengths = builder.addNode('ReduceL2', [output], {axes: [1]});
  const vectors = builder.addNode('Div', [output, lengths]);
  const [photos, variants] = builder.addMultiOutputNode(
    'Split',
    [vectors],
    {axis: 0},
    2,
  );
  const probabilities = builder.addNode('Softmax', [
    builder.addNode('Gemm', [photos, variants], {
      transB: 1,
      alpha: 1 / TEMPERATURE,
    }),
  ]);
  const error = builder.addNode('Sub', [
    probabilities,
    builder.addNode('EyeLike', [probabilities]),
  ]);
  const vectorGradient = builder.addNode(
    'Concat',
    [
      builder.addNode('Gemm', [error, variants]),
      builder.addNode('Gemm', [error, photos], {transA: 1}),
    ],
    {axis: 0},
  );
  // Normalisation passes on only the part that is perpendicular to the vector.
  const radialLengths = builder.addNode('ReduceSum', [
    builder.addNode('Mul', [vectorGradient, vectors]),
    builder.addInt64Constant([1]),
  ]);
  const radialGradient = builder.addNode('Mul', [vectors, radialLengths]);
  return builder.addNode('Div', [
    builder.addNode('Sub', [vectorGradient, radialGradient]),
    lengths,
  ]);
}

/** Learns a projection that tells scenes apart and ignores shake, framing and exposure. */
export async function fitInstanceProjection(samples, random) {
  const pairs = samples.filter(sample => sample.variantFeatures);
  const layers = await trainNetwork({
    sizes: [pairs[0].features.length, INSTANCE_SIZE],
    stepCount: 400,
    learningRate: 0.002,
    weightDecay: 5,
    dropoutRate: 0.3,
    random,
    addLossGradient,
    createBatch() {
      const batch = pickItems(pairs, PAIR_COUNT, random);
      return {
        features: stackRows([
          ...batch.map(pair => pair.features),
          ...batch.map(pair => pair.variantFeatures),
        ]),
      };
    },
  });
  return {layers};
}
