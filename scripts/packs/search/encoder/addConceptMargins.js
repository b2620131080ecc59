import {range, uniq} from 'es-toolkit';
import {BACKBONE_OUTPUT_SIZES} from './addBackbones';

const CLASS_COUNT = BACKBONE_OUTPUT_SIZES.classLogits;
const PROBABILITY_FLOOR = 0.001;
const ABSENT_MARGIN = -10;

// Weights of the detector's logit, the log odds of the concept's ImageNet
// classes and the tag head's margin, for each combination that a concept has.
// With `classOnlyBias`, the classes can also decide alone.
const FUSION_WEIGHTS = {
  object: {bias: 1.7, object: 1.4},
  'object+class': {bias: 2.5, object: 1.4, class: 0.28},
  class: {bias: 1.7, class: 1},
  tag: {bias: 0, tag: 1},
  'class+tag': {bias: 1, class: 0.2, tag: 1, classOnlyBias: 0.6},
  '': {bias: ABSENT_MARGIN},
};

// Both networks mistake a page that fills the frame for a rectangular object.
const PAGE_CONCEPTS = ['document', 'screenshot'];
const PAGE_LOOKALIKES = `tv, laptop, computer, monitor, keyboard, phone, fridge,
  microwave, kitchen, book, remote control, bank card`.split(/,\s+/);
const PAGE_VETO_SLOPE = 3;
const NO_VETO_MARGIN = 1000;

function getFusionWeights({objectId, classIds, tagId}) {
  const sources = [
    objectId >= 0 && 'object',
    classIds.length > 0 && 'class',
    tagId >= 0 && 'tag',
  ];
  return FUSION_WEIGHTS[sources.filter(Boolean).join('+')];
}

function addGather(builder, tensor, indices, dims) {
  const indexTensor = builder.addInt64Constant(indices, dims);
  return builder.addNode('Gather', [tensor, indexTensor], {axis: 1});
}

function addClassLogOdds(builder, concepts, classLogits) {
  const membership = new Uint8Array(CLASS_COUNT * concepts.length);
  concepts.forEach(({classIds}, conceptId) => {
    for (const classId of classIds) {
      membership[classId * concepts.length + conceptId] = 1;
    }
  });
  const probabilities = builder.addNode('MatMul', [
    builder.addNode('Softmax', [classLogits]),
    builder.addCast(
      builder.addConstant(membership, [CLASS_COUNT, concepts.length]),
      'FLOAT',
    ),
  ]);
  return builder.addNode('Log', [
    builder.addNode('Div', [
      builder.addNode('Add', [probabilities, PROBABILITY_FLOOR]),
      builder.addNode('Sub', [1 + PROBABILITY_FLOOR, probabilities]),
    ]),
  ]);
}

function addFusedMargins(builder, concepts, evidence) {
  const addWeights = (name, defaultValue = 0) =>
    builder.addConstant(
      concepts.map(concept => getFusionWeights(concept)[name] ?? defaultValue),
    );
  const addTerm = (source, tensor) =>
    builder.addNode('Mul', [tensor, addWeights(source)]);
  const objectIds = concepts.map(({objectId}) => objectId);
  const tagIds = concepts.map(({tagId}) => tagId);
  const classLogOdds = addClassLogOdds(builder, concepts, evidence.classLogits);
  const weightedSum = builder.addNode('Sum', [
    addTerm('object', addGather(builder, evidence.objectLogits, objectIds)),
    addTerm('class', classLogOdds),
    addTerm('tag', addGather(builder, evidence.tagMargins, tagIds)),
    addWeights('bias'),
  ]);
  return builder.addNode('Max', [
    weightedSum,
    builder.addNode('Add', [
      classLogOdds,
      addWeights('classOnlyBias', ABSENT_MARGIN),
    ]),
  ]);
}

function addPageVeto(builder, concepts, margins) {
  const pageIds = range(concepts.length).filter(conceptId =>
    PAGE_CONCEPTS.includes(concepts[conceptId].name),
  );
  const pageMargin = builder.addNode('ReduceMax', [
    addGather(builder, margins, pageIds),
  ]);
  const ceilings = builder.addNode('Sub', [
    builder.addConstant(
      concepts.map(({name}) =>
        PAGE_LOOKALIKES.includes(name) ? 0 : NO_VETO_MARGIN,
      ),
    ),
    builder.addNode('Mul', [pageMargin, PAGE_VETO_SLOPE]),
  ]);
  return builder.addNode('Min', [margins, ceilings]);
}

/** Applies `opType` to each group of margins; short groups repeat their first member. */
function addGroupReduction(builder, opType, margins, groups) {
  const width = Math.max(...groups.map(group => group.length));
  const indices = groups.flatMap(group =>
    range(width).map(index => group[index] ?? group[0]),
  );
  const members = addGather(builder, margins, indices, [groups.length, width]);
  return builder.addNode(opType, [members], {axes: [2], keepdims: 0});
}

/**
 * Adds one margin for each concept: positive when the concept is present, and
 * larger with more evidence. A concept is also present when any of its `anyOf`
 * concepts is, or all of its `allOf` concepts are.
 */
export function addConceptMargins(builder, concepts, evidence) {
  const getConceptId = name =>
    concepts.findIndex(concept => concept.name === name);
  const listAlternatives = conceptId => [
    conceptId,
    ...concepts[conceptId].anyOf.map(getConceptId).flatMap(listAlternatives),
  ];
  const fusedMargins = addFusedMargins(builder, concepts, evidence);
  const anyMargins = addGroupReduction(
    builder,
    'ReduceMax',
    addPageVeto(builder, concepts, fusedMargins),
    concepts.map((_, conceptId) => uniq(listAlternatives(conceptId))),
  );
  const allMargins = addGroupReduction(
    builder,
    'ReduceMin',
    anyMargins,
    concepts.map(({allOf}, conceptId) =>
      allOf.length > 0 ? allOf.map(getConceptId) : [conceptId],
    ),
  );
  return builder.addNode('Max', [anyMargins, allMargins]);
}
