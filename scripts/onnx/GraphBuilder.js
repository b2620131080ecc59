import {onnx} from 'onnx-proto';

const {AttributeType} = onnx.AttributeProto;
const {DataType} = onnx.TensorProto;

const IR_VERSION = 8;
const OPSET_VERSION = 13;
const DATA_TYPES = {
  Float32Array: DataType.FLOAT,
  Uint8Array: DataType.UINT8,
  Int8Array: DataType.INT8,
  Int32Array: DataType.INT32,
  BigInt64Array: DataType.INT64,
};
// A JavaScript number such as 1 does not show whether the attribute is a float.
const FLOAT_ATTRIBUTES = new Set(['alpha', 'beta', 'epsilon']);

function encodeAttribute([name, value]) {
  if (typeof value === 'string') {
    return {name, type: AttributeType.STRING, s: Buffer.from(value)};
  }
  if (Array.isArray(value)) {
    return {name, type: AttributeType.INTS, ints: value};
  }
  if (FLOAT_ATTRIBUTES.has(name)) {
    return {name, type: AttributeType.FLOAT, f: value};
  }
  return {name, type: AttributeType.INT, i: value};
}

function encodeValueInfo(name, type, dims) {
  const dim = dims.map(size =>
    typeof size === 'string' ? {dimParam: size} : {dimValue: size},
  );
  return {name, type: {tensorType: {elemType: DataType[type], shape: {dim}}}};
}

/**
 * Builds an ONNX model. Tensors are referred to by name; types are ONNX names
 * such as 'FLOAT' and 'UINT8'; a string in `dims` is a dynamic dimension.
 */
export class GraphBuilder {
  nodes = [];
  initializers = [];
  inputs = [];
  outputs = [];
  tensorCount = 0;

  createTensorName() {
    return `t${this.tensorCount++}`;
  }

  addInput(name, type, dims) {
    this.inputs.push(encodeValueInfo(name, type, dims));
    return name;
  }

  addOutput(name, type, dims, tensor) {
    this.nodes.push({opType: 'Identity', input: [tensor], output: [name]});
    this.outputs.push(encodeValueInfo(name, type, dims));
  }

  /** `values` is a typed array, or a plain array that is stored as float32. */
  addConstant(values, dims = [values.length]) {
    const data = Array.isArray(values) ? Float32Array.from(values) : values;
    const name = this.createTensorName();
    this.initializers.push({
      name,
      dims,
      dataType: DATA_TYPES[data.constructor.name],
      rawData: new Uint8Array(data.buffer, data.byteOffset, data.byteLength),
    });
    return name;
  }

  addInt64Constant(values, dims = [values.length]) {
    return this.addConstant(BigInt64Array.from(values, BigInt), dims);
  }

  /** A number in `inputs` becomes a float32 scalar; '' omits an optional input. */
  addMultiOutputNode(opType, inputs, attributes, outputCount) {
    const input = inputs.map(value =>
      typeof value === 'number' ? this.addConstant([value], []) : value,
    );
    const output = Array.from({length: outputCount}, () =>
      this.createTensorName(),
    );
    const attribute = Object.entries(attributes).map(encodeAttribute);
    this.nodes.push({opType, input, output, attribute});
    return output;
  }

  addNode(opType, inputs, attributes = {}) {
    return this.addMultiOutputNode(opType, inputs, attributes, 1)[0];
  }

  addCast(tensor, type) {
    return this.addNode('Cast', [tensor], {to: DataType[type]});
  }

  addReshape(tensor, dims) {
    return this.addNode('Reshape', [tensor, this.addInt64Constant(dims)]);
  }

  serializeModel() {
    const model = onnx.ModelProto.create({
      irVersion: IR_VERSION,
      opsetImport: [{domain: '', version: OPSET_VERSION}],
      graph: {
        name: 'graph',
        node: this.nodes,
        initializer: this.initializers,
        input: this.inputs,
        output: this.outputs,
      },
    });
    return onnx.ModelProto.encode(model).finish();
  }
}
