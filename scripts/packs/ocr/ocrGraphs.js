import {onnx} from 'onnx-proto';
import {GraphBuilder} from '../../onnx/GraphBuilder';
import {
  addElement,
  addCrop,
  addChannels,
  addSampler,
  addContrastStretch,
} from './imageOperations';

// GridSample exists from opset 16.
const OPSET_VERSION = 16;
export const PEAK_CELL_SIZE = 8;
const MASK_THRESHOLD = 0.3;
const MIN_SPACE_PROBABILITY = 0.05;
const IMAGENET_MEANS = [0.485, 0.456, 0.406];
const IMAGENET_DEVIATIONS = [0.229, 0.224, 0.225];
// These limit the gain on nearly flat images, where stretching would only amplify noise.
const MIN_DETECTOR_RANGE = 96;
const MIN_LINE_RANGE = 48;

function serializeModel(graph) {
  const model = onnx.ModelProto.decode(graph.serializeModel());
  model.opsetImport[0].version = OPSET_VERSION;
  return onnx.ModelProto.encode(model).finish();
}

function addNetwork(graph, network, input) {
  for (const node of network.nodes) {
    node.input = node.input.map(name =>
      name === network.inputName ? input : name,
    );
  }
  graph.nodes.push(...network.nodes);
  graph.initializers.push(...network.initializers);
  return network.outputName;
}

/** Builds the graph that turns a rotated view upright. GridSample is too slow to run before every detection. */
export function buildRotatorGraph() {
  const graph = new GraphBuilder();
  const sampled = graph.addCast(
    addSampler(graph, addChannels(graph, addCrop(graph), [0, 1, 2])),
    'UINT8',
  );
  const rgba = graph.addNode('Pad', [
    sampled,
    graph.addInt64Constant([0, 0, 0, 0, 0, 1, 0, 0]),
  ]);
  graph.addOutput(
    'rotatedPixels',
    'UINT8',
    [1, 'height', 'width', 4],
    graph.addNode('Transpose', [rgba], {perm: [0, 2, 3, 1]}),
  );
  return serializeModel(graph);
}

/** Adds the network's normalized input, and the output `contrast`: the image's range of values, 0–1. */
function addDetectorInput(graph) {
  const planes = graph.addCast(
    addChannels(graph, addCrop(graph), [2, 1, 0]),
    'FLOAT',
  );
  const size = graph.addCast(graph.addInput('size', 'INT32', [2]), 'INT64');
  const dims = graph.addNode('Concat', [graph.addInt64Constant([1, 3]), size], {
    axis: 0,
  });
  const resized = graph.addNode('Resize', [planes, '', '', dims], {
    mode: 'linear',
  });
  const {stretched, range} = addContrastStretch(
    graph,
    resized,
    MIN_DETECTOR_RANGE,
  );
  graph.addOutput(
    'contrast',
    'FLOAT',
    [1],
    graph.addNode('Div', [graph.addReshape(range, [1]), 255]),
  );
  const centered = graph.addNode('Sub', [
    stretched,
    graph.addConstant(IMAGENET_MEANS, [1, 3, 1, 1]),
  ]);
  return graph.addNode('Div', [
    centered,
    graph.addConstant(IMAGENET_DEVIATIONS, [1, 3, 1, 1]),
  ]);
}

/** Adds the outputs `peakCell` and `peakProbability`: the index and mean of the most text-like square of the map. */
function addPeakOutputs(graph, probabilityMap) {
  const cell = [PEAK_CELL_SIZE, PEAK_CELL_SIZE];
  const cells = graph.addReshape(
    graph.addNode('AveragePool', [probabilityMap], {
      kernel_shape: cell,
      strides: cell,
    }),
    [-1],
  );
  graph.addOutput(
    'peakCell',
    'INT32',
    [1],
    graph.addCast(graph.addNode('ArgMax', [cells]), 'INT32'),
  );
  graph.addOutput(
    'peakProbability',
    'FLOAT',
    [1],
    graph.addNode('ReduceMax', [cells]),
  );
}

/**
 * Wraps the detection network. Instead of a probability map it outputs the mask's run-length code: `edges`
 * holds the start and end of each run, and `edgeSums` the row's cumulative probability at each edge.
 */
export function buildDetectorGraph(network) {
  const graph = new GraphBuilder();
  const output = addNetwork(graph, network, addDetectorInput(graph));
  const probabilities = graph.addNode('Squeeze', [
    output,
    graph.addInt64Constant([0, 1]),
  ]);

  const shifted = graph.addNode('Pad', [
    probabilities,
    graph.addInt64Constant([0, 1, 0, 0]),
  ]);
  const extended = graph.addNode('Pad', [
    probabilities,
    graph.addInt64Constant([0, 0, 0, 1]),
  ]);
  const masks = [shifted, extended].map(map =>
    graph.addNode('Greater', [map, MASK_THRESHOLD]),
  );
  const isEdge = graph.addReshape(graph.addNode('Xor', masks), [-1]);
  const edges = graph.addReshape(graph.addNode('NonZero', [isEdge]), [-1]);
  const rowSums = graph.addReshape(
    graph.addNode('CumSum', [shifted, graph.addInt64Constant([1], [])]),
    [-1],
  );

  addPeakOutputs(graph, output);
  graph.addOutput(
    'edges',
    'INT32',
    ['edgeCount'],
    graph.addCast(edges, 'INT32'),
  );
  graph.addOutput(
    'edgeSums',
    'FLOAT',
    ['edgeCount'],
    graph.addNode('Gather', [rowSums, edges]),
  );
  return serializeModel(graph);
}

/** Adds [brightness, saturation, contrast], each 0–1, of a line image whose values span `range`. */
function addAppearance(graph, image, range) {
  const meanColor = graph.addNode('ReduceMean', [image], {
    axes: [0, 2, 3],
    keepdims: 0,
  });
  const spread = graph.addNode('Sub', [
    graph.addNode('ReduceMax', [meanColor]),
    graph.addNode('ReduceMin', [meanColor]),
  ]);
  const values = [
    graph.addNode('ReduceMean', [meanColor]),
    spread,
    graph.addReshape(range, [1]),
  ];
  return graph.addNode('Div', [
    graph.addNode('Concat', values, {axis: 0}),
    255,
  ]);
}

/** Wraps the recognition network, which reads one line, and reduces its output to three values per step. */
export function buildRecognizerGraph(network, spaceClass) {
  const graph = new GraphBuilder();
  const image = addSampler(
    graph,
    addChannels(graph, addCrop(graph), [2, 1, 0]),
  );
  const {stretched, range} = addContrastStretch(graph, image, MIN_LINE_RANGE);
  const normalized = graph.addNode('Sub', [
    graph.addNode('Mul', [stretched, 2]),
    1,
  ]);
  const steps = graph.addNode('Squeeze', [
    addNetwork(graph, network, normalized),
    graph.addInt64Constant([0]),
  ]);

  const classes = graph.addNode('ArgMax', [steps], {axis: 1, keepdims: 0});
  const probabilities = graph.addNode('ReduceMax', [steps], {
    axes: [1],
    keepdims: 0,
  });
  const hasSpace = graph.addNode('Greater', [
    addElement(graph, steps, spaceClass, 1),
    MIN_SPACE_PROBABILITY,
  ]);

  graph.addOutput(
    'classes',
    'INT32',
    ['stepCount'],
    graph.addCast(classes, 'INT32'),
  );
  graph.addOutput('probabilities', 'FLOAT', ['stepCount'], probabilities);
  graph.addOutput(
    'hasSpace',
    'UINT8',
    ['stepCount'],
    graph.addCast(hasSpace, 'UINT8'),
  );
  graph.addOutput(
    'appearance',
    'FLOAT',
    [3],
    addAppearance(graph, image, range),
  );
  return serializeModel(graph);
}
