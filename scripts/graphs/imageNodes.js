// Subgraphs shared by the scan graphs. Images are float32 [1, channels, height, width] in 0–255.

const LUMA_WEIGHTS = [0.299, 0.587, 0.114, 0];
// Red minus green and blue minus green, both zero for a grey pixel.
const CHROMA_WEIGHTS = [1, -1, 0, 0, 0, -1, 1, 0];

/** Declares a uint8 RGBA input and returns it as an image. */
export function addImageInput(graph, name) {
  const pixels = graph.addInput(name, 'UINT8', [1, 'height', 'width', 4]);
  return graph.addCast(
    graph.addNode('Transpose', [pixels], {perm: [0, 3, 1, 2]}),
    'FLOAT',
  );
}

export function addLuma(graph, image) {
  return graph.addNode('Conv', [
    image,
    graph.addConstant(LUMA_WEIGHTS, [1, 4, 1, 1]),
  ]);
}

export function addChroma(graph, image) {
  return graph.addNode('Conv', [
    image,
    graph.addConstant(CHROMA_WEIGHTS, [2, 4, 1, 1]),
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
