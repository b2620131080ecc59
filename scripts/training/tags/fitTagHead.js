import {countBy, meanBy, partition, sum} from 'es-toolkit';
import {pickItems} from './createFastRandom';
import {applyNetwork, stackRows, trainNetwork} from './trainNetwork';

const MIN_POSITIVE_COUNT = 18;
const MIN_AVERAGE_PRECISION = 0.2;
const VALIDATION_GROUP_INTERVAL = 5;
const BATCH_SIZE = 256;
// Descriptions omit much of what is visible, and a rare tag is underestimated.
// The threshold's log odds are therefore below 0 and fall with the tag's prior.
const THRESHOLD = {intercept: -0.4, slope: 0.2};
// In the descriptions these have another sense ("car park") or stand only for
// what has no more specific name.
const AMBIGUOUS_NAMES = [
  'bar',
  'chain',
  'crane',
  'fan',
  'guinea pig',
  'pan',
  'park',
  'patio',
  'pot',
  'sport',
  'animal',
  'vehicle',
];

export const ARCHITECTURES = {
  linear: {hiddenSizes: [], stepCount: 900, weightDecay: 1},
  'one hidden layer': {hiddenSizes: [256], stepCount: 900, weightDecay: 2},
};

const computeLogOdds = probability => Math.log(probability / (1 - probability));
const isKnown = (sample, tag) => sample.knownTags?.includes(tag) ?? true;

function computePriorLogOdds(samples, tag) {
  const frequency = meanBy(samples, ({tags}) => Number(tags.includes(tag)));
  return computeLogOdds(frequency + 1 / samples.length);
}

/** Concepts with enough photos. The detector already finds its own objects better. */
export function selectTagNames(samples, concepts) {
  const counts = countBy(
    samples.flatMap(sample => sample.tags),
    tag => tag,
  );
  return concepts
    .filter(
      ({name, objectId}) => objectId < 0 && !AMBIGUOUS_NAMES.includes(name),
    )
    .map(({name}) => name)
    .filter(name => counts[name] >= MIN_POSITIVE_COUNT);
}

/** Binary cross-entropy over the tags whose presence is known. */
function addLossGradient(builder, logits) {
  const error = builder.addNode('Sub', [
    builder.addNode('Sigmoid', [logits]),
    builder.addInput('targets', 'FLOAT', ['batch', 'tags']),
  ]);
  return builder.addNode('Mul', [
    error,
    builder.addInput('mask', 'FLOAT', ['batch', 'tags']),
  ]);
}

export function trainTagLayers(samples, tagNames, architecture, random) {
  const examples = samples.flatMap(sample => {
    const targets = tagNames.map(tag => Number(sample.tags.includes(tag)));
    const mask = tagNames.map(tag => Number(isKnown(sample, tag)));
    return [sample.features, sample.variantFeatures]
      .filter(Boolean)
      .map(features => ({features, targets, mask}));
  });
  const stackField = (batch, name) => stackRows(batch.map(row => row[name]));
  return trainNetwork({
    learningRate: 0.001,
    dropoutRate: 0.5,
    ...architecture,
    sizes: [
      examples[0].features.length,
      ...architecture.hiddenSizes,
      tagNames.length,
    ],
    outputBias: tagNames.map(tag => computePriorLogOdds(samples, tag)),
    random,
    addLossGradient,
    createBatch() {
      const batch = pickItems(examples, BATCH_SIZE, random);
      return {
        features: stackField(batch, 'features'),
        targets: stackField(batch, 'targets'),
        mask: stackField(batch, 'mask'),
      };
    },
  });
}

function computeAveragePrecision(predictions) {
  const positiveRanks = predictions
    .sort((first, second) => second.score - first.score)
    .flatMap(({isPositive}, index) => (isPositive ? [index + 1] : []));
  const precisions = positiveRanks.map((rank, index) => (index + 1) / rank);
  return sum(precisions) / Math.max(precisions.length, 1);
}

/** Trains on four fifths of the groups and returns each tag's average precision on the rest. */
export async function validateArchitecture(
  samples,
  tagNames,
  architecture,
  random,
) {
  const [validation, training] = partition(
    samples,
    ({groupId}) => groupId % VALIDATION_GROUP_INTERVAL === 0,
  );
  const layers = await trainTagLayers(training, tagNames, architecture, random);
  const logits = await applyNetwork(
    layers,
    validation.map(({features}) => features),
  );
  return tagNames.map((tag, tagId) =>
    computeAveragePrecision(
      validation.flatMap((sample, index) =>
        isKnown(sample, tag)
          ? [
              {
                score: logits[index][tagId],
                isPositive: sample.tags.includes(tag),
              },
            ]
          : [],
      ),
    ),
  );
}

/** Trains the best architecture on all samples, for the tags that it can tell. Its outputs are 0 at the threshold. */
export async function fitTagHead(samples, concepts, random) {
  const candidateNames = selectTagNames(samples, concepts);
  let best = {meanPrecision: 0};
  for (const [name, architecture] of Object.entries(ARCHITECTURES)) {
    const precisions = await validateArchitecture(
      samples,
      candidateNames,
      architecture,
      random,
    );
    const meanPrecision = meanBy(precisions, precision => precision);
    console.log(`${name}: mean average precision ${meanPrecision.toFixed(3)}`);
    if (meanPrecision > best.meanPrecision) {
      best = {architecture, precisions, meanPrecision};
    }
  }
  const tagNames = candidateNames.filter(
    (_, tagId) => best.precisions[tagId] >= MIN_AVERAGE_PRECISION,
  );
  console.log(`Kept ${tagNames.length} of ${candidateNames.length} tags`);
  const layers = await trainTagLayers(
    samples,
    tagNames,
    best.architecture,
    random,
  );
  const outputLayer = layers.at(-1);
  outputLayer.bias = outputLayer.bias.map(
    (value, tagId) =>
      value -
      THRESHOLD.intercept -
      THRESHOLD.slope * computePriorLogOdds(samples, tagNames[tagId]),
  );
  return {tagNames, layers};
}
