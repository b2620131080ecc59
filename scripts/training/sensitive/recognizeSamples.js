import {fork} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import {range} from 'es-toolkit';
import sharp from 'sharp';
import {createHeadlessApp} from '../../../dev/createHeadlessApp';
import {computeSha256} from '../../packs/writePack';
import {renderSample} from './listSamples';
import {writeFontConfiguration} from './loadAssets';

export const CACHE_DIRECTORY = path.resolve(
  __dirname,
  '../../../build/training/sensitive',
);

export function getCachePath({svg, scene, backgroundPath, flatWidth}) {
  const key = computeSha256(
    JSON.stringify([svg, scene, path.basename(backgroundPath), flatWidth]),
  );
  return path.join(CACHE_DIRECTORY, `${key}.json`);
}

/** Renders each sample, reads it with the app's own text service and caches the rows. */
async function runWorker(samples) {
  sharp.concurrency(1);
  const {controls, platform, services, close} = await createHeadlessApp({
    packs: ['ocr'],
    inferenceThreadCount: 1,
  });
  try {
    for (const sample of samples) {
      const [item] = await platform.gallery.getAssets(
        controls.addAssets([{data: await renderSample(sample)}]),
      );
      fs.writeFileSync(
        getCachePath(sample),
        JSON.stringify(await services.text.recognizeItem(item)),
      );
    }
  } finally {
    await close();
  }
}

async function forkWorker(samples, fontConfigurationPath) {
  const worker = fork(__filename, {
    env: {...process.env, FONTCONFIG_FILE: fontConfigurationPath},
  });
  worker.send(samples);
  const [exitCode] = await once(worker, 'exit');
  if (exitCode !== 0) {
    throw new Error(`An OCR worker ended with exit code ${exitCode}`);
  }
}

/** Returns `samples`, each with the `rows` that OCR reads in it. Only uncached samples are rendered. */
export async function recognizeSamples(samples, workerCount) {
  fs.mkdirSync(CACHE_DIRECTORY, {recursive: true});
  const pendingSamples = samples.filter(
    sample => !fs.existsSync(getCachePath(sample)),
  );
  if (pendingSamples.length > 0) {
    console.error(
      `Reading ${pendingSamples.length} synthetic images with ${workerCount} workers`,
    );
    const fontConfigurationPath = await writeFontConfiguration(CACHE_DIRECTORY);
    const shards = range(workerCount).map(shard =>
      pendingSamples.filter((sample, index) => index % workerCount === shard),
    );
    await Promise.all(
      shards.map(shard => forkWorker(shard, fontConfigurationPath)),
    );
  }
  return samples.map(sample => ({
    ...sample,
    rows: JSON.parse(fs.readFileSync(getCachePath(sample), 'utf8')),
  }));
}

if (require.main === module) {
  process.once('message', samples =>
    runWorker(samples).then(() => process.disconnect()),
  );
}
