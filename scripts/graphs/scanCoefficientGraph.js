import {range} from 'es-toolkit';
import {GraphBuilder} from '../onnx/GraphBuilder';
import {addImageInput, addLuma, addMean, computeDctWeight} from './imageNodes';

const BLOCK_SIDE = 8;
// Above the rounding error of a decoder.
const MIN_MAGNITUDE = 2;

/**
 * Returns the fraction of an image's JPEG block coefficients that are not zero.
 * Shrinking or compressing a photo lowers it, and enlarging or encoding the
 * result at a higher quality does not restore it.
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
  return graph.serializeModel();
}
