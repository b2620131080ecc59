import {range} from 'es-toolkit';
import {GraphBuilder} from '../onnx/GraphBuilder';
import {
  addChroma,
  addImageInput,
  addLuma,
  addMean,
  addSquare,
  addTileMeans,
  addVariance,
  computeDctWeight,
} from './imageNodes';

const TILE_SIDE = 30;
const THUMBNAIL_SIDE = 64;
const FREQUENCY_COUNT = 16;
const SAMPLE_SIDE = 24;

// The second derivatives in four directions (the first two sum to the
// Laplacian), and Immerkær's kernel, which responds to noise but not to edges.
const KERNELS = [
  [0, 0, 0, 1, -2, 1, 0, 0, 0],
  [0, 1, 0, 0, -2, 0, 0, 1, 0],
  [1, 0, 0, 0, -2, 0, 0, 0, 1],
  [0, 0, 1, 0, -2, 0, 1, 0, 0],
  [1, -2, 1, -2, 4, -2, 1, -2, 1].map(weight => weight / 6),
];

function addResize(graph, image, side, mode) {
  return graph.addNode(
    'Resize',
    [image, '', '', graph.addInt64Constant([1, 1, side, side])],
    {mode},
  );
}

function addTileVariances(graph, luma) {
  // Cropped by one pixel, as the convolution's output is.
  const bounds = [
    [1, 1],
    [-1, -1],
    [2, 3],
  ].map(values => graph.addInt64Constant(values));
  const interior = graph.addNode('Slice', [luma, ...bounds]);
  return graph.addNode('Sub', [
    addTileMeans(graph, addSquare(graph, interior), TILE_SIDE),
    addSquare(graph, addTileMeans(graph, interior, TILE_SIDE)),
  ]);
}

function addSpectrum(graph, thumbnail) {
  const weights = range(FREQUENCY_COUNT).flatMap(frequency =>
    range(THUMBNAIL_SIDE).map(position =>
      computeDctWeight(frequency, position, THUMBNAIL_SIDE),
    ),
  );
  const basis = graph.addConstant(weights, [FREQUENCY_COUNT, THUMBNAIL_SIDE]);
  return graph.addNode('MatMul', [
    graph.addNode('MatMul', [basis, thumbnail]),
    graph.addNode('Transpose', [basis]),
  ]);
}

/** Reduces one decoded photo to the few hundred numbers that its scores and fingerprint need. */
export default function buildScanMeasureGraph() {
  const graph = new GraphBuilder();
  const image = addImageInput(graph, 'pixels');
  const luma = addLuma(graph, image);
  const responses = graph.addNode('Conv', [
    luma,
    graph.addConstant(KERNELS.flat(), [KERNELS.length, 1, 3, 3]),
  ]);
  // Resize does not antialias, so it shrinks by at most 2 and pooling does the rest.
  const thumbnail = addTileMeans(
    graph,
    addResize(graph, luma, 4 * THUMBNAIL_SIDE, 'linear'),
    4,
  );
  const chroma = addChroma(graph, addTileMeans(graph, image, 16));

  graph.addOutput(
    'tileEnergies',
    'FLOAT',
    [1, KERNELS.length, 'rows', 'columns'],
    addTileMeans(graph, addSquare(graph, responses), TILE_SIDE),
  );
  graph.addOutput(
    'tileVariances',
    'FLOAT',
    [1, 1, 'rows', 'columns'],
    addTileVariances(graph, luma),
  );
  graph.addOutput(
    'spectrum',
    'FLOAT',
    [1, 1, FREQUENCY_COUNT, FREQUENCY_COUNT],
    addSpectrum(graph, thumbnail),
  );
  graph.addOutput(
    'samples',
    'UINT8',
    [1, 1, SAMPLE_SIDE, SAMPLE_SIDE],
    graph.addCast(addResize(graph, luma, SAMPLE_SIDE, 'nearest'), 'UINT8'),
  );
  graph.addOutput('meanLuma', 'FLOAT', [], addMean(graph, thumbnail));
  graph.addOutput('lumaVariance', 'FLOAT', [], addVariance(graph, thumbnail));
  graph.addOutput(
    'chromaEnergy',
    'FLOAT',
    [],
    addMean(graph, addSquare(graph, chroma)),
  );
  return graph.serializeModel();
}
