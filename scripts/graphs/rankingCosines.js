import {VECTOR_SIZE, ZERO_POINT} from '../../src/services/content/vectors';

/** Adds the inputs of a block of stored codes and of the queries, and their cosines [query, row]. */
export function addCosines(builder) {
  const zeroPoint = builder.addConstant(Uint8Array.of(ZERO_POINT), []);
  const queryCodes = builder.addInput('queryCodes', 'UINT8', [
    'queries',
    VECTOR_SIZE,
  ]);
  // Both operands are unsigned because the signed kernel saturates on AVX2.
  const products = builder.addNode('MatMulInteger', [
    builder.addInput('codes', 'UINT8', ['rows', VECTOR_SIZE]),
    builder.addNode('Transpose', [queryCodes]),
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
