// Subgraphs shared by the scan graphs. Values are float32 in 0–255. They avoid
// Conv on few channels, which ONNX Runtime pads to a block of 8 or 16.

const LUMA_WEIGHTS = [0.299, 0.587, 0.114, 0];
// Red minus green and blue minus green, both zero for a grey pixel.
const CHROMA_WEIGHTS = [1, 0, -1, -1, 0, 1, 0, 0];
const END_INDEX = 2 ** 31 - 1;

/** Declares a uint8 RGBA input and returns it as float32 [1, height, width, 4]. */
export function addImageInput(graph, name) {
  return graph.addCast(
    graph.addInput(name, 'UINT8', [1, 'height', 'width', 4]),
    'FLOAT',
  );
}

/** Returns [1, 1, height, width]. */
export function addLuma(graph, image) {
  const luma = graph.addNode('MatMul', [
    image,
    graph.addConstant(LUMA_WEIGHTS, [4, 1]),
  ]);
  return graph.addNode('Transpose', [luma], {perm: [0, 3, 1, 2]});
}

/** Returns the two chroma planes of every `step`th row and column. */
export function addChroma(graph, image, step) {
  const bounds = [
    [0, 0],
    [END_INDEX, END_INDEX],
    [1, 2],
    [step, step],
  ].map(values => graph.addInt64Constant(values));
  const chroma = graph.addNode('MatMul', [
    graph.addNode('Slice', [image, ...bounds]),
    graph.addConstant(CHROMA_WEIGHTS, [4, 2]),
  ]);
  return graph.addNode('Transpose', [chroma], {perm: [0, 3, 1, 2]});
}

/** Removes the given number of pixels from each edge of `planes`. */
export function addCrop(
  graph,
  planes,
  {top = 0, left = 0, bottom = 0, right = 0},
) {
  const bounds = [
    [top, left],
    [-bottom || END_INDEX, -right || END_INDEX],
    [2, 3],
  ];
  return graph.addNode('Slice', [
    planes,
    ...bounds.map(values => graph.addInt64Constant(values)),
  ]);
}

export function addSquare(graph, tensor) {
  return graph.addNode('Mul', [tensor, tensor]);
}

export function addMean(graph, tensor) {
  return graph.addNode('ReduceMean', [tensor], {keepdims: 0});
}

export function addVariance(graph, tensor) {
  return addMean(
    graph,
    addSquare(graph, graph.addNode('Sub', [tensor, addMean(graph, tensor)])),
  );
}

/** Averages non-overlapping squares of `side` pixels. */
export function addTileMeans(graph, image, side) {
  return graph.addNode('AveragePool', [image], {
    kernel_shape: [side, side],
    strides: [side, side],
  });
}

/** Subtracts from each pixel the mean of the square of `side` pixels around it. */
export function addHighPass(graph, image, side) {
  const localMean = graph.addNode('AveragePool', [image], {
    kernel_shape: [side, side],
    pads: Array(4).fill((side - 1) / 2),
  });
  return graph.addNode('Sub', [image, localMean]);
}

/** Returns the value at `position` of the orthonormal DCT-II basis vector of `frequency`. */
export function computeDctWeight(frequency, position, length) {
  const scale = Math.sqrt((frequency === 0 ? 1 : 2) / length);
  return scale * Math.cos((Math.PI * frequency * (position + 0.5)) / length);
}
