import {GraphBuilder} from '../onnx/GraphBuilder';
import {
  addChroma,
  addCrop,
  addHighPass,
  addImageInput,
  addLuma,
  addMean,
  addSquare,
  addTileMeans,
  addVariance,
} from './imageNodes';

const SMOOTHING_PASS_COUNT = 4;
// Resampling moves an edge by a fraction of a pixel, which changes each pixel
// by up to this fraction of the luma range around it.
const EDGE_TOLERANCE = 0.3;
const EPSILON = 0.001;

/** A binomial filter, which removes compression ringing, and the borders, where resamplers disagree. */
function addSmoothing(graph, luma) {
  const addNeighborSum = (planes, edges) =>
    graph.addNode(
      'Add',
      edges.map(edge => addCrop(graph, planes, {[edge]: 1})),
    );
  let sum = luma;
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) {
    sum = addNeighborSum(addNeighborSum(sum, ['left', 'right']), [
      'top',
      'bottom',
    ]);
  }
  return graph.addNode('Mul', [sum, 4 ** -SMOOTHING_PASS_COUNT]);
}

function addLocalRange(graph, luma) {
  const attributes = {kernel_shape: [3, 3], pads: [1, 1, 1, 1]};
  return graph.addNode('Add', [
    graph.addNode('MaxPool', [luma], attributes),
    graph.addNode('MaxPool', [graph.addNode('Neg', [luma])], attributes),
  ]);
}

/** The largest local difference once the second image has the mean and variance of the first. */
function addLumaDifference(graph, lumas) {
  const [first, second] = lumas.map(luma =>
    graph.addNode('Sub', [luma, addMean(graph, luma)]),
  );
  const variances = lumas.map(luma =>
    graph.addNode('Add', [addVariance(graph, luma), EPSILON]),
  );
  const adjusted = graph.addNode('Mul', [
    second,
    graph.addNode('Sqrt', [graph.addNode('Div', variances)]),
  ]);
  const difference = graph.addNode('Abs', [
    graph.addNode('Sub', [first, adjusted]),
  ]);
  const range = addLocalRange(graph, graph.addNode('Add', [first, adjusted]));
  const tolerance = graph.addNode('Mul', [range, EDGE_TOLERANCE / 2]);
  return graph.addNode(
    'ReduceMax',
    [graph.addNode('Sub', [difference, tolerance])],
    {keepdims: 0},
  );
}

function addChromaDifference(graph, images) {
  const chroma = addTileMeans(
    graph,
    graph.addNode(
      'Sub',
      images.map(image => addChroma(graph, image, 2)),
    ),
    6,
  );
  return graph.addNode('ReduceMax', [graph.addNode('Abs', [chroma])], {
    keepdims: 0,
  });
}

/** Compares two images of equal size pixel by pixel. */
export default function buildScanDifferenceGraph() {
  const graph = new GraphBuilder();
  const images = ['first', 'second'].map(name => addImageInput(graph, name));
  const lumas = images.map(image => addSmoothing(graph, addLuma(graph, image)));
  const details = lumas.map(luma =>
    addHighPass(graph, addTileMeans(graph, luma, 2), 3),
  );
  const energies = details.map(detail =>
    graph.addNode('Add', [addMean(graph, addSquare(graph, detail)), EPSILON]),
  );
  const correlation = graph.addNode('Div', [
    addMean(graph, graph.addNode('Mul', details)),
    graph.addNode('Sqrt', [graph.addNode('Mul', energies)]),
  ]);

  graph.addOutput(
    'lumaDifference',
    'FLOAT',
    [],
    addLumaDifference(graph, lumas),
  );
  graph.addOutput(
    'chromaDifference',
    'FLOAT',
    [],
    addChromaDifference(graph, images),
  );
  graph.addOutput('detailCorrelation', 'FLOAT', [], correlation);
  graph.addOutput('detailRatio', 'FLOAT', [], graph.addNode('Div', energies));
  return graph.serializeModel();
}
