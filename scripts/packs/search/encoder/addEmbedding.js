import {addConceptMargins} from './addConceptMargins';
import {FEATURE_NAMES, addNetwork} from './denseNetwork';
import {
  DEDICATED_AMPLITUDE,
  MAX_SHARED_CONCEPT_COUNT,
  OFFSET_VALUE,
  SHARED_AMPLITUDE,
  SHARED_SIZE,
  assignAxes,
  createSharedCode,
} from './vectorLayout';

const HALF_AMPLITUDE_MARGIN = 3;
const MIN_INSTANCE_ENERGY = 0.1;

function addAmplitudes(builder, margins, {min, max}) {
  const positive = builder.addNode('Relu', [margins]);
  const confidence = builder.addNode('Div', [
    positive,
    builder.addNode('Add', [positive, HALF_AMPLITUDE_MARGIN]),
  ]);
  return builder.addNode('Add', [
    builder.addNode('Mul', [builder.addNode('Sign', [positive]), min]),
    builder.addNode('Mul', [confidence, max - min]),
  ]);
}

function addSharedAxes(builder, margins, conceptCount) {
  const [topMargins, topIndices] = builder.addMultiOutputNode(
    'TopK',
    [margins, builder.addInt64Constant([MAX_SHARED_CONCEPT_COUNT])],
    {},
    2,
  );
  const codes = builder.addConstant(
    Array.from({length: conceptCount}, (_, index) =>
      createSharedCode(index),
    ).flat(),
    [conceptCount, SHARED_SIZE],
  );
  return builder.addNode('Flatten', [
    builder.addNode('MatMul', [
      addAmplitudes(builder, topMargins, SHARED_AMPLITUDE),
      builder.addNode('Gather', [codes, topIndices]),
    ]),
  ]);
}

function addConceptAxes(builder, concepts, margins) {
  const {dedicatedIds, sharedIds} = assignAxes(concepts);
  const selectMargins = conceptIds =>
    builder.addNode('Gather', [margins, builder.addInt64Constant(conceptIds)], {
      axis: 1,
    });
  return builder.addNode(
    'Concat',
    [
      builder.addConstant([OFFSET_VALUE], [1, 1]),
      addAmplitudes(builder, selectMargins(dedicatedIds), DEDICATED_AMPLITUDE),
      addSharedAxes(builder, selectMargins(sharedIds), sharedIds.length),
    ],
    {axis: 1},
  );
}

/** Adds the photo's unit vector, computed from the backbones' `outputs`. */
export function addEmbedding(builder, searchModel, outputs) {
  const {concepts, tagHead, instanceProjection} = searchModel;
  const features = builder.addNode(
    'Concat',
    FEATURE_NAMES.map(name => outputs[name]),
    {axis: 1},
  );
  const margins = addConceptMargins(builder, concepts, {
    ...outputs,
    tagMargins: addNetwork(builder, tagHead, features),
  });
  const conceptAxes = addConceptAxes(builder, concepts, margins);

  const remainingEnergy = builder.addNode('Sub', [
    1,
    builder.addNode('ReduceSumSquare', [conceptAxes]),
  ]);
  const instanceAxes = builder.addNode('Mul', [
    builder.addNode('LpNormalization', [
      addNetwork(builder, instanceProjection, features),
    ]),
    builder.addNode('Sqrt', [
      builder.addNode('Max', [remainingEnergy, MIN_INSTANCE_ENERGY]),
    ]),
  ]);
  return builder.addNode('LpNormalization', [
    builder.addNode('Concat', [conceptAxes, instanceAxes], {axis: 1}),
  ]);
}
