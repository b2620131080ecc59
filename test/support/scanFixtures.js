import {range} from 'es-toolkit';
import sharp from 'sharp';
import {createRandom} from '../../scripts/benchmark/createSyntheticLibrary';
import {createTestServices} from './createTestServices';
import {createPhoto} from './images';

export {readGroups} from '../../scripts/evaluate/scan/scanAssets';

export const START_TIME = Date.UTC(2025, 0, 1);
export const HOUR_MS = 60 * 60 * 1000;

/** Describes files as assets that are an hour apart, oldest first. A file is its bytes or `{data, ...assetFields}`. */
export function describeFiles(files) {
  return Object.entries(files).map(([fileName, file], index) => ({
    fileName,
    takenAt: START_TIME + index * HOUR_MS,
    ...(Buffer.isBuffer(file) ? {data: file} : file),
  }));
}

/** Returns `count` small, distinct photos named 0.jpg, 1.jpg and so on. */
export async function createDistinctFiles(count) {
  return Object.fromEntries(
    await Promise.all(
      range(count).map(async index => [
        `${index}.jpg`,
        await createPhoto(index, {width: 200}),
      ]),
    ),
  );
}

export async function createScannedApp(files, options) {
  const app = await createTestServices({
    assets: describeFiles(files),
    ...options,
  });
  await app.services.scan.runScan();
  return app;
}

/** Adds seeded uniform luma noise of up to `amplitude` levels. */
export async function addNoise(image, amplitude, seed = 1) {
  const {data, info} = await sharp(image)
    .removeAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  const random = createRandom(seed);
  const pixels = new Uint8ClampedArray(data);
  for (let offset = 0; offset < pixels.length; offset += 3) {
    const noise = (2 * random() - 1) * amplitude;
    pixels.set(
      [
        data[offset] + noise,
        data[offset + 1] + noise,
        data[offset + 2] + noise,
      ],
      offset,
    );
  }
  return sharp(pixels, {raw: info}).jpeg({quality: 92}).toBuffer();
}

export function createFlatImage(background, {width = 640, height = 480} = {}) {
  return sharp({create: {width, height, channels: 3, background}})
    .jpeg()
    .toBuffer();
}

export const createPendingPromise = () => new Promise(() => {});

export async function createUnscannedApp(photoCount, options) {
  return createTestServices({
    assets: describeFiles(await createDistinctFiles(photoCount)),
    ...options,
  });
}

/** Awaits `onDecode(assetId)` before each decode. */
export function interceptDecodes({gallery}, onDecode) {
  const {readPixels} = gallery;
  return jest
    .spyOn(gallery, 'readPixels')
    .mockImplementation(async (assetId, options) => {
      await onDecode(assetId);
      return readPixels(assetId, options);
    });
}

export function waitForPhase({events}, expectedPhase) {
  return new Promise(resolve =>
    events.on(
      'scanStatusChanged',
      ({phase}) => phase === expectedPhase && resolve(),
    ),
  );
}

/** Freezes timeouts but not the tasks in which the stand-ins answer. A killed app leaves its decode timeouts behind. */
export function freezeTimeouts() {
  jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick', 'performance']});
}
