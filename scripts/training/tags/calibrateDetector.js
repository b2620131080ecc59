import fs from 'node:fs';
import path from 'node:path';
import {meanBy} from 'es-toolkit';
import {InferenceSession} from 'onnxruntime-node';
import {GraphBuilder} from '../../onnx/GraphBuilder';
import {
  addBackbones,
  loadBackboneModels,
} from '../../packs/search/encoder/addBackbones';
import {createFloatPrecision} from '../../packs/search/encoder/precision';
import {decodeImage} from './createFeatureExtractor';

const OUTPUT_PATH = path.resolve(
  __dirname,
  '../../packs/search/weights/detectorRanges.generated.json',
);
const PHOTO_COUNT = 50;
const RANGE_HEADROOM = 1.1;
const RELU6_RANGE = [0, 6];
// Lower logits are far from any threshold, so they need no codes.
const LOGIT_RANGE = [-8, 6];
// The first layers lose the most accuracy in 8 bits and gain no speed.
const FLOAT_KEY_PATTERN =
  /^Preprocessor|\/Conv\/Relu6|\/expanded_conv\/|\/expanded_conv_1\/(expand|depthwise)/;

function selectRange(key, extremes) {
  if (key.endsWith('/Relu6')) {
    return RELU6_RANGE;
  }
  if (key.endsWith('/ClassPredictor/BiasAdd')) {
    return LOGIT_RANGE;
  }
  return [0, 1].map(side =>
    Number((RANGE_HEADROOM * meanBy(extremes, pair => pair[side])).toFixed(2)),
  );
}

/** Measures the detector's activations on evenly spaced `samples` and stores the ranges of its 8-bit form. */
export async function calibrateDetector(samples) {
  const builder = new GraphBuilder();
  const keys = [];

  function addActivation(key, tensor) {
    if (!FLOAT_KEY_PATTERN.test(key)) {
      const extremes = ['ReduceMin', 'ReduceMax'].map(opType =>
        builder.addReshape(builder.addNode(opType, [tensor]), [1]),
      );
      const pair = builder.addNode('Concat', extremes, {axis: 0});
      builder.addOutput(key, 'FLOAT', [2], pair);
      keys.push(key);
    }
    return tensor;
  }

  addBackbones(builder, await loadBackboneModels(), {
    detectorPrecision: {...createFloatPrecision(builder), addActivation},
  });
  const session = await InferenceSession.create(builder.serializeModel(), {
    intraOpNumThreads: 1,
  });
  const results = [];
  for (let index = 0; index < PHOTO_COUNT; index++) {
    const sample = samples[Math.floor((index * samples.length) / PHOTO_COUNT)];
    const image = await decodeImage(await sample.readImage());
    results.push(await session.run({image}));
  }
  await session.release();

  const ranges = keys.map(key => [
    key,
    selectRange(
      key,
      results.map(result => result[key].data),
    ),
  ]);
  fs.writeFileSync(
    OUTPUT_PATH,
    `${JSON.stringify(Object.fromEntries(ranges), null, 2)}\n`,
  );
}
