import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {InferenceSession, Tensor} from 'onnxruntime-node';
import sharp from 'sharp';
import {GraphBuilder} from '../../onnx/GraphBuilder';
import {
  BACKBONE_OUTPUT_SIZES,
  INPUT_SIZE,
  addBackbones,
  loadBackboneModels,
} from '../../packs/search/encoder/addBackbones';

const CACHE_DIRECTORY = path.resolve(__dirname, '../../../build/tagFeatures');

/** Decodes a file's bytes to the encoder's input tensor. */
export async function decodeImage(fileBytes) {
  const pixels = await sharp(fileBytes)
    .rotate()
    .resize(INPUT_SIZE, INPUT_SIZE, {fit: 'fill'})
    .flatten({background: 'white'})
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer();
  return new Tensor('uint8', pixels, [1, INPUT_SIZE, INPUT_SIZE, 4]);
}

function splitOutputs(values) {
  let offset = 0;
  return Object.fromEntries(
    Object.entries(BACKBONE_OUTPUT_SIZES).map(([name, size]) => {
      offset += size;
      return [name, values.subarray(offset - size, offset)];
    }),
  );
}

/**
 * Returns a function from an image file's bytes to the backbones' outputs.
 * Results are cached on disk by content, so a second training run is quick.
 */
export async function createFeatureExtractor() {
  const builder = new GraphBuilder();
  const outputs = addBackbones(builder, await loadBackboneModels());
  const tensors = Object.keys(BACKBONE_OUTPUT_SIZES).map(name => outputs[name]);
  const values = builder.addNode('Concat', tensors, {axis: 1});
  builder.addOutput('values', 'FLOAT', [1, 'size'], values);
  const session = await InferenceSession.create(builder.serializeModel(), {
    intraOpNumThreads: 1,
  });
  fs.mkdirSync(CACHE_DIRECTORY, {recursive: true});

  return async function extractFeatures(fileBytes) {
    const cacheKey = createHash('sha1').update(fileBytes).digest('hex');
    const cachePath = path.join(CACHE_DIRECTORY, cacheKey);
    if (!fs.existsSync(cachePath)) {
      const result = await session.run({image: await decodeImage(fileBytes)});
      fs.writeFileSync(cachePath, result.values.data);
    }
    const {buffer} = new Uint8Array(fs.readFileSync(cachePath));
    return splitOutputs(new Float32Array(buffer));
  };
}
