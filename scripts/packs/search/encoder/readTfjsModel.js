import fs from 'node:fs';
import path from 'node:path';

const BYTES_PER_VALUE = 4;

/** Reads a TensorFlow.js graph model into maps of nodes and weights by name. */
export function readTfjsModel(directory) {
  const model = JSON.parse(fs.readFileSync(path.join(directory, 'model.json')));
  const weights = new Map();
  for (const group of model.weightsManifest) {
    const {buffer} = new Uint8Array(
      Buffer.concat(
        group.paths.map(name => fs.readFileSync(path.join(directory, name))),
      ),
    );
    let byteOffset = 0;
    for (const {name, shape, dtype} of group.weights) {
      const length = shape.reduce((product, size) => product * size, 1);
      const ArrayType = dtype === 'int32' ? Int32Array : Float32Array;
      weights.set(name, {
        shape,
        data: new ArrayType(buffer, byteOffset, length),
      });
      byteOffset += length * BYTES_PER_VALUE;
    }
  }
  const nodes = new Map(
    model.modelTopology.node.map(node => [node.name, node]),
  );
  return {nodes, weights};
}
