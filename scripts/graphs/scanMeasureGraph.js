import {range} from 'es-toolkit';
import {GraphBuilder} from '../onnx/GraphBuilder';
import {
  addChroma,
  addCrop,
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

/** Returns the pixels at an offset of -1, 0 or 1 from each pixel that is not on the border. */
function addNeighbors(graph, planes, offsetX, offsetY) {
  return addCrop(graph, planes, {
    top: 1 + offsetY,
    bottom: 1 - offsetY,
    left: 1 + offsetX,
    right: 1 - offsetX,
  });
}

/**
 * Returns the second derivatives in four directions (the first two sum to the
 * Laplacian), then Immerkær's operator, which responds to noise but not to edges.
 */
function addResponses(graph, luma, interior) {
  const doubled = graph.addNode('Add', [interior, interior]);
  const derivatives = [
    [1, 0],
    [0, 1],
    [1, 1],
    [1, -1],
  ].map(([offsetX, offsetY]) => {
    const neighbors = [1, -1].map(sign =>
      addNeighbors(graph, luma, sign * offsetX, sign * offsetY),
    );
    return graph.addNode('Sub', [graph.addNode('Add', neighbors), doubled]);
  });
  const laplacian = graph.addNode('Add', derivatives.slice(0, 2));
  const diagonalSum = graph.addNode('Add', derivatives.slice(2));
  const noise = graph.addNode('Sub', [
    diagonalSum,
    graph.addNode('Add', [laplacian, laplacian]),
  ]);
  return [...derivatives, graph.addNode('Mul', [noise, 1 / 6])];
}

function addTileEnergies(graph, planes) {
  return addTileMeans(graph, addSquare(graph, planes), TILE_SIDE);
}

function addResize(graph, image, side, mode) {
  return graph.addNode(
    'Resize',
    [image, '', '', graph.addInt64Constant([1, 1, side, side])],
    {mode},
  );
}

function addTileVariances(graph, planes) {
  return graph.addNode('Sub', [
    addTileEnergies(graph, planes),
    addSquare(graph, addTileMeans(graph, planes, TILE_SIDE)),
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
  const interior = addNeighbors(graph, luma, 0, 0);
  const responses = addResponses(graph, luma, interior);
  // Resize does not antialias, so it shrinks by at most 2 and pooling does the rest.
  const thumbnail = addTileMeans(
    graph,
    addResize(graph, luma, 4 * THUMBNAIL_SIDE, 'linear'),
    4,
  );
  const chroma = addTileMeans(graph, addChroma(graph, image, 4), 4);

  graph.addOutput(
    'tileEnergies',
    'FLOAT',
    [1, responses.length, 'rows', 'columns'],
    graph.addNode(
      'Concat',
      responses.map(response => addTileEnergies(graph, response)),
      {axis: 1},
    ),
  );
  graph.addOutput(
    'tileVariances',
    'FLOAT',
    [1, 1, 'rows', 'columns'],
    addTileVariances(graph, interior),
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
