import {range} from 'es-toolkit';
import {GraphBuilder} from '../onnx/GraphBuilder';
import {
  addImageInput,
  addLuma,
  addMean,
  addSquare,
  computeDctWeight,
} from './imageNodes';

const BLOCK_SIDE = 8;
// Above the rounding error of a decoder.
const MIN_MAGNITUDE = 2;

/**
 * Measures an image's JPEG block coefficients. Compression lowers the fraction
 * that is not zero and shrinking lowers the energy of the upper frequencies;
 * encoding at a higher quality or enlarging restores neither.
 */
export default function buildScanCoefficientGraph() {
  const graph = new GraphBuilder();
  const luma = addLuma(graph, addImageInput(graph, 'pixels'));
  const weights = range(BLOCK_SIDE).flatMap(frequency =>
    range(BLOCK_SIDE).map(position =>
      computeDctWeight(frequency, position, BLOCK_SIDE),
    ),
  );
  const rowCoefficients = graph.addNode(
    'Conv',
    [luma, graph.addConstant(weights, [BLOCK_SIDE, 1, 1, BLOCK_SIDE])],
    {strides: [1, BLOCK_SIDE]},
  );
  const coefficients = graph.addNode(
    'Conv',
    [
      graph.addNode('Transpose', [rowCoefficients], {perm: [1, 0, 2, 3]}),
      graph.addConstant(weights, [BLOCK_SIDE, 1, BLOCK_SIDE, 1]),
    ],
    {strides: [BLOCK_SIDE, 1]},
  );
  const isNonzero = graph.addNode('Greater', [
    graph.addNode('Abs', [coefficients]),
    MIN_MAGNITUDE,
  ]);
  graph.addOutput(
    'nonzeroFraction',
    'FLOAT',
    [],
    addMean(graph, graph.addCast(isNonzero, 'FLOAT')),
  );
  const isHighFrequency = range(BLOCK_SIDE).flatMap(horizontal =>
    range(BLOCK_SIDE).map(vertical =>
      Number(Math.max(horizontal, vertical) >= BLOCK_SIDE / 2),
    ),
  );
  const highFrequencies = graph.addNode('Mul', [
    coefficients,
    graph.addConstant(isHighFrequency, [BLOCK_SIDE, BLOCK_SIDE, 1, 1]),
  ]);
  graph.addOutput(
    'highFrequencyEnergy',
    'FLOAT',
    [],
    addMean(graph, addSquare(graph, highFrequencies)),
  );
  return graph.serializeModel();
}
