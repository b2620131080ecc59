import {foldConvolution} from './foldConvolution';

/**
 * Returns a function that adds the named node of a TensorFlow.js `model` and
 * its ancestors to `builder`, with channels first, and returns its tensor.
 * The node `options.inputName` is replaced by `options.inputTensor`.
 */
export function createNodeConverter(builder, model, options) {
  const {inputName, inputTensor, precision} = options;
  const tensors = new Map([
    [inputName, precision.addActivation(inputName, inputTensor)],
  ]);

  function addConvolution(name, convolution) {
    const input = convertNode(convolution.inputName);
    const output = builder.addNode(
      'Conv',
      [input, ...precision.addParameters(convolution, input)],
      convolution.attributes,
    );
    if (!convolution.residualName) {
      return output;
    }
    return builder.addNode('Add', [
      precision.addActivation(`${name}/branch`, output),
      convertNode(convolution.residualName),
    ]);
  }

  function addDenseLayer([operandName, matrixName, biasName]) {
    const matrix = model.weights.get(matrixName);
    return builder.addNode('Gemm', [
      builder.addNode('Flatten', [convertNode(operandName)]),
      builder.addConstant(matrix.data, matrix.shape),
      builder.addConstant(model.weights.get(biasName).data),
    ]);
  }

  function addOperation({op, input, name}) {
    switch (op) {
      case 'Mul':
      case 'Sigmoid':
        return builder.addNode(op, input.map(convertNode));
      case 'Add':
      case 'AddV2':
        return builder.addNode('Add', input.map(convertNode));
      case 'Relu6':
        return builder.addNode('Clip', [addTensor(input[0]), 0, 6]);
      case 'Mean':
        return builder.addNode('GlobalAveragePool', [convertNode(input[0])]);
      // Each Reshape restores the axes that GlobalAveragePool already keeps.
      case 'Reshape':
        return convertNode(input[0]);
      case '_FusedMatMul':
        return addDenseLayer(input);
      default:
        throw new Error(`Unsupported operation ${op} in node ${name}`);
    }
  }

  function addTensor(name) {
    const convolution = foldConvolution(model, name);
    return convolution
      ? addConvolution(name, convolution)
      : addOperation(model.nodes.get(name));
  }

  function convertNode(name) {
    if (!tensors.has(name)) {
      tensors.set(name, precision.addActivation(name, addTensor(name)));
    }
    return tensors.get(name);
  }

  return convertNode;
}
