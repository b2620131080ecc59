export function addElement(graph, tensor, index, axis = 0) {
  return graph.addNode(
    'Gather',
    [tensor, graph.addInt64Constant([index], [])],
    {axis},
  );
}

/** Adds the inputs `pixels` (RGBA), `cropStart` and `cropEnd` ([y, x]), and returns the crop as 4 uint8 planes. */
export function addCrop(graph) {
  const crop = graph.addNode('Slice', [
    graph.addInput('pixels', 'UINT8', [1, 'imageHeight', 'imageWidth', 4]),
    graph.addInput('cropStart', 'INT32', [2]),
    graph.addInput('cropEnd', 'INT32', [2]),
    graph.addConstant(Int32Array.of(1, 2)),
  ]);
  return graph.addNode('Transpose', [crop], {perm: [0, 3, 1, 2]});
}

export function addChannels(graph, planes, channelIndices) {
  return graph.addNode(
    'Gather',
    [planes, graph.addInt64Constant(channelIndices)],
    {axis: 1},
  );
}

/** Adds the offsets, shaped as `dims`, of `length` pixel centers from -1 to 1 along the vector `direction`. */
function addAxisOffsets(graph, length, direction, dims) {
  const centers = graph.addNode('Range', [0.5, length, 1]);
  const coordinates = graph.addNode('Sub', [
    graph.addNode('Mul', [centers, graph.addNode('Div', [2, length])]),
    1,
  ]);
  return graph.addNode('Mul', [graph.addReshape(coordinates, dims), direction]);
}

/**
 * Adds the inputs `size` ([height, width]) and `transform`, whose rows are the x axis, the y axis and the
 * center of a rotated rectangle in `planes`, and returns that rectangle resampled to float planes of `size`.
 */
export function addSampler(graph, planes) {
  const size = graph.addCast(graph.addInput('size', 'INT32', [2]), 'FLOAT');
  const transform = graph.addReshape(
    graph.addInput('transform', 'FLOAT', [3, 2]),
    [3, 1, 2, 1, 1],
  );
  const [xAxis, yAxis, center] = [0, 1, 2].map(index =>
    addElement(graph, transform, index),
  );
  const rowCenters = graph.addNode('Add', [
    addAxisOffsets(graph, addElement(graph, size, 0), yAxis, [-1, 1]),
    center,
  ]);
  const points = graph.addNode('Add', [
    rowCenters,
    addAxisOffsets(graph, addElement(graph, size, 1), xAxis, [-1]),
  ]);
  const grid = graph.addNode('Transpose', [points], {perm: [0, 2, 3, 1]});
  return graph.addNode('GridSample', [graph.addCast(planes, 'FLOAT'), grid], {
    padding_mode: 'border',
  });
}

/** Stretches `image` to 0–1, which makes dim and faded text as legible as printed text. */
export function addContrastStretch(graph, image, minRange) {
  const minimum = graph.addNode('ReduceMin', [image], {keepdims: 0});
  const range = graph.addNode('Sub', [
    graph.addNode('ReduceMax', [image], {keepdims: 0}),
    minimum,
  ]);
  const divisor = graph.addNode('Max', [range, minRange]);
  return {
    stretched: graph.addNode('Div', [
      graph.addNode('Sub', [image, minimum]),
      divisor,
    ]),
    range,
  };
}
