import {foldConvolution} from './foldConvolution';

/**
 * Returns a function that adds the named node of a TensorFlow.js `model` and
 * its ancestors to `builder`, with channels first, and returns its tensor.
 * The node `inputName` is replaced by `inputTensor`.
 */
export function createNodeConverter(builder, model, inputName, inputTensor) {
  const tensors = new Map([[inputName, inputTensor]]);

  function addConvolution(convolution) {
    const {kernel, dims, bias, attributes, residualName} = convolution;
    const output = builder.addNode(
      'Conv',
      [
        convertNode(convolution.inputName),
        builder.addConstant(kernel, dims),
        builder.addConstant(bias),
      ],
      attributes,
    );
    return residualName
      ? builder.addNode('Add', [output, convertNode(residualName)])
      : output;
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
        return builder.addNode('Clip', [convertNode(input[0]), 0, 6]);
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

  function convertNode(name) {
    if (!tensors.has(name)) {
      const convolution = foldConvolution(model, name);
      tensors.set(
        name,
        convolution
          ? addConvolution(convolution)
          : addOperation(model.nodes.get(name)),
      );
    }
    return tensors.get(name);
  }

  return convertNode;
}
