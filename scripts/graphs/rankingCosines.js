import {VECTOR_SIZE, ZERO_POINT} from '../../src/services/content/vectors';

/**
 * Adds the inputs of a block of stored codes and of the queries, and their cosines [query, row].
 * `selectAxes` can reduce both operands to the axes that matter.
 */
export function addCosines(builder, selectAxes = codes => codes) {
  const zeroPoint = builder.addConstant(Uint8Array.of(ZERO_POINT), []);
  const queryCodes = builder.addInput('queryCodes', 'UINT8', [
    'queries',
    VECTOR_SIZE,
  ]);
  // Both operands are unsigned because the signed kernel saturates on AVX2.
  const products = builder.addNode('MatMulInteger', [
    selectAxes(builder.addInput('codes', 'UINT8', ['rows', VECTOR_SIZE])),
    builder.addNode('Transpose', [selectAxes(queryCodes)]),
    zeroPoint,
    zeroPoint,
  ]);
  const scaledByRow = builder.addNode('Mul', [
    builder.addNode('Transpose', [builder.addCast(products, 'FLOAT')]),
    builder.addInput('scales', 'FLOAT', ['rows']),
  ]);
  return builder.addNode('Mul', [
    scaledByRow,
    builder.addInput('queryScales', 'FLOAT', ['queries', 1]),
  ]);
}

/** Outputs each row's lowest cosine over the queries, so that a match needs all of them. */
export function addScoreOutput(builder, cosines) {
  const scores = builder.addNode('ReduceMin', [cosines], {
    axes: [0],
    keepdims: 0,
  });
  builder.addOutput('scores', 'FLOAT', ['rows'], scores);
}

/** Counts the values of at least the input "minCosine" along the last axis. */
export function addMatchCount(builder, cosines) {
  const isMatch = builder.addNode('GreaterOrEqual', [
    cosines,
    builder.addInput('minCosine', 'FLOAT', [1]),
  ]);
  return builder.addNode('ReduceSum', [
    builder.addCast(isMatch, 'INT32'),
    builder.addInt64Constant([-1]),
  ]);
}
