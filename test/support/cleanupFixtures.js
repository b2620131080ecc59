import {range} from 'es-toolkit';
import {createTestServices} from './createTestServices';
import {createPhoto, PHOTOS} from './images';

export const MB = 1e6;
export const DAY_MS = 24 * 60 * 60 * 1000;
export const TAKEN_AT = Date.UTC(2024, 4, 15, 12);

export const getAssetIds = items => items.map(item => item.assetId);

/** Old screenshots without pixels, named Screenshot_0.png and so on, one for each size. */
export const createScreenshots = sizes =>
  sizes.map((bytes, index) => ({
    fileName: `Screenshot_${index}.png`,
    isScreenshot: true,
    takenAt: TAKEN_AT + index * 60e3,
    bytes,
  }));

/** `count` identical photos, named copy0.jpg and so on. The last is the newest, and so the keeper. */
export async function createCopies(
  count,
  {photo = PHOTOS.deer, name = 'copy', ...imageOptions} = {},
) {
  const data = await createPhoto(photo, {width: 480, ...imageOptions});
  return range(count).map(index => ({
    fileName: `${name}${index}.jpg`,
    takenAt: TAKEN_AT + index * DAY_MS,
    data,
  }));
}

/** Three frames within two seconds: soft.jpg, sharp.jpg and softer.jpg. */
export function createBurst(fields = {}) {
  const blurSigmas = {soft: 1.5, sharp: 0, softer: 3};
  return Promise.all(
    Object.entries(blurSigmas).map(async ([name, blurSigma], index) => ({
      fileName: `${name}.jpg`,
      takenAt: TAKEN_AT + index * 500,
      data: await createPhoto(PHOTOS.temple, {blurSigma}),
      ...fields,
    })),
  );
}

/** Services whose library is listed but not decoded. */
export async function createListedApp(options) {
  const app = await createTestServices(options);
  await app.services.library.syncLibrary();
  return app;
}

export async function createScannedApp(options) {
  const app = await createTestServices(options);
  await app.services.scan.runScan();
  return app;
}

/** Uses `bytes` of the free quota by trashing an asset of that size. */
export async function spendQuota({controls, services}, bytes) {
  const assetIds = controls.addAssets([{fileName: 'spent.jpg', bytes}]);
  await services.library.refreshItems(assetIds);
  await services.trash.trashItems(assetIds);
}

export async function getFreedBytes({services}) {
  return (await services.trash.getQuota()).freedBytesTotal;
}

export async function listSuggestedIds({services}, category) {
  return getAssetIds(await services.cleanup.listCategoryEntries(category));
}

/** Trashes `assetIds`, and kills the app after the system dialog gets `answer` but before the app learns of it. */
export async function killDuringTrashDialog(app, assetIds, answer) {
  const {gallery} = app.platform;
  const {requestTrash} = gallery;
  app.controls.setDialogAnswer('trash', answer);
  await new Promise(resolve => {
    jest
      .spyOn(gallery, 'requestTrash')
      .mockImplementation(
        batch => new Promise(() => resolve(requestTrash(batch))),
      );
    app.services.trash.trashItems(assetIds);
  });
  await app.kill();
}
