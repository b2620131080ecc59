import path from 'node:path';
import {range} from 'es-toolkit';
import {extractEfficientNet, extractSsdLite} from '../sourcePackages';
import {createNodeConverter} from './createNodeConverter';
import {createFloatPrecision} from './precision';
import {readTfjsModel} from './readTfjsModel';

export const INPUT_SIZE = 300;
/** Length of each tensor that `addBackbones` returns. */
export const BACKBONE_OUTPUT_SIZES = {
  classifierFeatures: 1280,
  textureFeatures: 672,
  detectorFeatures: 1280,
  classLogits: 1000,
  objectLogits: 80,
  colorGrid: 48,
};

const CLASSIFIER_SCOPE = 'StatefulPartitionedCall/model';
const IMAGENET_MEAN = [123.675, 116.28, 103.53];
const IMAGENET_DEVIATION = [58.395, 57.12, 57.375];
const DETECTOR_LEVEL_COUNT = 6;
const COCO_CATEGORY_COUNT = 91;
const UNUSED_CATEGORY_IDS = [0, 12, 26, 29, 30, 45, 66, 68, 69, 71, 83];
const GRID_CELL_SIZE = INPUT_SIZE / 4;

export async function loadBackboneModels() {
  return {
    classifier: readTfjsModel(
      path.join(await extractEfficientNet(), 'lib/tfjs/web_model'),
    ),
    detector: readTfjsModel(
      path.join(await extractSsdLite(), 'models/coco-ssd'),
    ),
  };
}

// EfficientNet stays in float32: 8-bit activations change its features by almost half their spread.
function addClassifier(builder, model, pixels, inputSize) {
  const sizes = [1, 3, inputSize, inputSize];
  const resized = builder.addNode(
    'Resize',
    [pixels, '', '', builder.addInt64Constant(sizes)],
    {mode: 'linear'},
  );
  const normalized = builder.addNode('Div', [
    builder.addNode('Sub', [
      resized,
      builder.addConstant(IMAGENET_MEAN, [3, 1, 1]),
    ]),
    builder.addConstant(IMAGENET_DEVIATION, [3, 1, 1]),
  ]);
  const convertNode = createNodeConverter(builder, model, {
    inputName: `${CLASSIFIER_SCOPE}/tf_op_layer_RealDiv/RealDiv`,
    inputTensor: normalized,
    precision: createFloatPrecision(builder),
  });
  const addVector = name =>
    builder.addNode('Flatten', [convertNode(`${CLASSIFIER_SCOPE}/${name}`)]);
  return {
    classifierFeatures: addVector('top_pool/Mean'),
    textureFeatures: addVector('stack_4/block_2/se_squeeze/Mean'),
    classLogits: addVector('logits/BiasAdd'),
  };
}

/** Keeps the highest logit of each object over all anchors; boxes are not computed. */
function addDetector(builder, model, pixels, precision) {
  const normalized = builder.addNode('Sub', [
    builder.addNode('Div', [pixels, 127.5]),
    1,
  ]);
  const convertNode = createNodeConverter(builder, model, {
    inputName: 'Preprocessor/sub',
    inputTensor: normalized,
    precision,
  });
  const levels = range(DETECTOR_LEVEL_COUNT).map(level =>
    builder.addReshape(
      builder.addNode('GlobalMaxPool', [
        convertNode(`BoxPredictor_${level}/ClassPredictor/BiasAdd`),
      ]),
      [1, -1, COCO_CATEGORY_COUNT],
    ),
  );
  const categoryLogits = builder.addNode(
    'ReduceMax',
    [builder.addNode('Concat', levels, {axis: 1})],
    {axes: [1], keepdims: 0},
  );
  const categoryIds = range(COCO_CATEGORY_COUNT).filter(
    id => !UNUSED_CATEGORY_IDS.includes(id),
  );
  return {
    objectLogits: builder.addNode(
      'Gather',
      [categoryLogits, builder.addInt64Constant(categoryIds)],
      {axis: 1},
    ),
    detectorFeatures: builder.addNode('Flatten', [
      builder.addNode('GlobalAveragePool', [
        convertNode('FeatureExtractor/MobilenetV2/Conv_1/Relu6'),
      ]),
    ]),
  };
}

/**
 * Adds the RGBA input "image", EfficientNet-B0 and SSDLite to `builder`. The
 * default `options` are those that the networks were published with.
 */
export function addBackbones(builder, {classifier, detector}, options = {}) {
  const {
    classifierSize = 224,
    detectorPrecision = createFloatPrecision(builder),
  } = options;
  const image = builder.addInput('image', 'UINT8', [
    1,
    INPUT_SIZE,
    INPUT_SIZE,
    4,
  ]);
  const channels = builder.addNode('Transpose', [image], {perm: [0, 3, 1, 2]});
  const pixels = builder.addCast(
    builder.addNode('Gather', [channels, builder.addInt64Constant([0, 1, 2])], {
      axis: 1,
    }),
    'FLOAT',
  );
  const cellShape = [GRID_CELL_SIZE, GRID_CELL_SIZE];
  const colorGrid = builder.addNode('AveragePool', [pixels], {
    kernel_shape: cellShape,
    strides: cellShape,
  });
  return {
    ...addClassifier(builder, classifier, pixels, classifierSize),
    ...addDetector(builder, detector, pixels, detectorPrecision),
    colorGrid: builder.addNode('Flatten', [colorGrid]),
  };
}
