import {GraphBuilder} from '../onnx/GraphBuilder';
import {
  addCrop,
  addHighPass,
  addImageInput,
  addLuma,
  addSquare,
} from './imageNodes';

const MAX_SHIFT = 6;
const EPSILON = 1;

/**
 * Returns the highest normalised cross-correlation of two thumbnails of equal
 * size over all shifts of up to MAX_SHIFT pixels. The high-pass filter removes
 * the lighting gradient that unrelated photos share.
 */
export default function buildScanAlignmentGraph() {
  const graph = new GraphBuilder();
  const [first, second] = ['first', 'second'].map(name =>
    addHighPass(graph, addLuma(graph, addImageInput(graph, name)), 13),
  );
  const template = addCrop(graph, second, {
    top: MAX_SHIFT,
    left: MAX_SHIFT,
    bottom: MAX_SHIFT,
    right: MAX_SHIFT,
  });
  const window = graph.addNode('Expand', [
    1,
    graph.addNode('Shape', [template]),
  ]);
  const energyProducts = graph.addNode('Mul', [
    graph.addNode('Conv', [addSquare(graph, first), window]),
    graph.addNode('ReduceSumSquare', [template], {keepdims: 0}),
  ]);
  const correlations = graph.addNode('Div', [
    graph.addNode('Conv', [first, template]),
    graph.addNode('Sqrt', [graph.addNode('Add', [energyProducts, EPSILON])]),
  ]);
  graph.addOutput(
    'correlation',
    'FLOAT',
    [],
    graph.addNode('ReduceMax', [correlations], {keepdims: 0}),
  );
  return graph.serializeModel();
}
