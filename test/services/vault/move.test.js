import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {
  createNoisePhoto,
  createVaultApp,
  findFilesContaining,
  listCacheFiles,
  listVaultItemIds,
  listVaultItems,
  readVaultItem,
  TAKEN_AT,
} from '../../support/vaultFixtures';
import {waitUntil} from '../../support/waitUntil';

async function createGallery(photoFields, options) {
  const photo = await createNoisePhoto(photoFields);
  const app = await createVaultApp({assets: [photo], ...options});
  return {
    app,
    photo,
    moveAssets: moveOptions =>
      app.services.vault.moveAssets(app.assetIds, moveOptions),
  };
}

test('stores the photo and trashes its original', async () => {
  const {app, photo, moveAssets} = await createGallery({side: 640});

  expect(await moveAssets()).toEqual({
    isCancelled: false,
    completedCount: 1,
    failures: [],
  });

  expect(await readVaultItem(app, listVaultItemIds(app)[0])).toEqual(
    photo.data,
  );
  expect(app.controls.listTrashedAssetIds()).toEqual(app.assetIds);
});

test('treats a file name with quotes, slashes and emoji as text', async () => {
  const fileName = '../"50% off" \'été\' 🛂.jpg';
  const {app, moveAssets} = await createGallery({fileName, assetId: '7'});

  await moveAssets();

  expect(listVaultItems(app)).toMatchObject([{fileName, takenAt: TAKEN_AT}]);
});

test('leaves neither the name nor the content readable in any private file', async () => {
  const {app, photo, moveAssets} = await createGallery({
    fileName: 'passport-scan.jpg',
    assetId: '7',
  });
  expect(findFilesContaining(app, 'passport-scan')).not.toEqual([]);

  await moveAssets();

  expect(findFilesContaining(app, 'passport-scan')).toEqual([]);
  expect(findFilesContaining(app, photo.data.subarray(-64))).toEqual([]);
});

test('removes share copies', async () => {
  const {app, photo, moveAssets} = await createGallery();
  const sharePath = `${app.platform.files.cacheDirectory}/share/copy.jpg`;
  fs.mkdirSync(path.dirname(sharePath));
  fs.writeFileSync(sharePath, photo.data);

  await moveAssets();

  expect(listCacheFiles(app)).toEqual([]);
});

test('changes nothing when the system dialog is cancelled', async () => {
  const {app, moveAssets} = await createGallery();
  app.controls.setDialogAnswer('trash', 'cancel');

  expect(await moveAssets()).toEqual({
    isCancelled: true,
    completedCount: 0,
    failures: [],
  });

  expect(listVaultItems(app)).toEqual([]);
  expect(await app.services.library.getItems(app.assetIds)).toHaveLength(1);
});

test('keeps the vault copy when the original disappears behind a cancelled dialog', async () => {
  const {app, photo, moveAssets} = await createGallery();
  app.controls.setDialogAnswer('trash', null);
  const move = moveAssets();
  await app.controls.waitForDialog('trash');

  app.controls.removeAssets(app.assetIds);
  app.controls.answerDialog('cancel');
  await move;

  expect(await readVaultItem(app, listVaultItemIds(app)[0])).toEqual(
    photo.data,
  );
});

test('does not trash an original that was edited during encryption', async () => {
  const {app, moveAssets} = await createGallery();
  const {data} = await createNoisePhoto();
  const onProgress = ({fraction}) =>
    fraction === 1 && app.controls.updateAsset(app.assetIds[0], {data});

  expect((await moveAssets({onProgress})).failures).toMatchObject([
    {code: 'ASSET_CHANGED'},
  ]);

  expect(app.controls.listAssetIds()).toEqual(app.assetIds);
});

test('does not request the trash when storage corrupts the written file', async () => {
  const {app, moveAssets} = await createGallery();
  const {appendBytes} = app.platform.files;
  app.platform.files.appendBytes = (filePath, data) =>
    appendBytes(
      filePath,
      data.map(byte => byte ^ 1),
    );

  expect((await moveAssets()).failures).toMatchObject([
    {code: 'VERIFICATION_FAILED'},
  ]);

  expect(app.controls.getDialogLog('trash')).toEqual([]);
});

test('does not request the trash when the export differs from the original', async () => {
  const {app, moveAssets} = await createGallery();
  const {exportOriginal} = app.platform.gallery;
  app.platform.gallery.exportOriginal = async (...args) => {
    const [resource] = await exportOriginal(...args);
    fs.truncateSync(resource.path, 100);
    return [{...resource, bytes: 100}];
  };

  expect((await moveAssets()).failures).toMatchObject([
    {code: 'VERIFICATION_FAILED'},
  ]);

  expect(app.controls.getDialogLog('trash')).toEqual([]);
});

test.each([
  ['FILE_TOO_LARGE', {bytes: 2 ** 31}],
  ['ASSET_IN_CLOUD', {isCloudOnly: true}],
  ['ASSET_NOT_DELETABLE', {isDeletable: false}],
  ['DISK_FULL', {bytes: 1e9}],
])('reports %s before exporting', async (code, fields) => {
  const {app, moveAssets} = await createGallery(
    {fileName: 'a.jpg', ...fields},
    {freeBytes: 1.5e9},
  );
  const exportOriginal = jest.spyOn(app.platform.gallery, 'exportOriginal');

  expect((await moveAssets()).failures).toEqual([{fileName: 'a.jpg', code}]);

  expect(exportOriginal).not.toHaveBeenCalled();
});

test('moves the other items with one dialog when one is gone', async () => {
  const app = await createVaultApp({
    assets: await Promise.all([
      createNoisePhoto(),
      createNoisePhoto(),
      createNoisePhoto(),
    ]),
  });
  app.controls.removeAssets([app.assetIds[1]]);

  const outcome = await app.services.vault.moveAssets(app.assetIds);

  expect(outcome).toMatchObject({
    completedCount: 2,
    failures: [{code: 'ASSET_NOT_FOUND'}],
  });
  expect(app.controls.getDialogLog('trash')).toHaveLength(1);
});

test('stores a file that cannot be decoded, without a thumbnail', async () => {
  const {app, moveAssets} = await createGallery({
    data: Buffer.from('not an image'),
  });

  await moveAssets();

  expect(
    await app.services.vault.getThumbnailUri(listVaultItemIds(app)[0]),
  ).toBeNull();
  expect(listVaultItems(app)).toMatchObject([{bytes: 12}]);
});

test('adds a JPEG preview for a format that Image may not decode', async () => {
  const data = await sharp((await createNoisePhoto()).data)
    .tiff()
    .toBuffer();
  const {app, moveAssets} = await createGallery({data, fileName: 'a.tiff'});

  await moveAssets();

  expect(listVaultItems(app)[0].sections.map(({role}) => role)).toEqual([
    'thumbnail',
    'preview',
    'primary',
  ]);
});

test('keeps one item when an original is recovered from the Trash and moved again', async () => {
  const {app, moveAssets} = await createGallery({}, {isMoved: true});
  app.controls.restoreAssets(app.assetIds);

  expect(await moveAssets()).toMatchObject({completedCount: 1});

  expect(listVaultItems(app)).toHaveLength(1);
});

test('erases the data of an interrupted move when a background launch comes to the foreground', async () => {
  const {app, moveAssets} = await createGallery({
    fileName: 'secret-name.jpg',
    assetId: '7',
  });
  app.controls.setDialogAnswer('trash', null);
  moveAssets();
  await app.controls.waitForDialog('trash');
  await app.kill();
  app.controls.removeAssets(app.assetIds);
  await app.restart({isStarted: true, lifecycleState: 'background'});

  app.controls.update({lifecycleState: 'active'});

  await waitUntil(() =>
    expect(findFilesContaining(app, 'secret-name.jpg')).toEqual([]),
  );
});

test('reports progress that rises to 1', async () => {
  const app = await createVaultApp({
    assets: await Promise.all([
      createNoisePhoto({side: 640}),
      createNoisePhoto(),
    ]),
  });
  const fractions = [];

  await app.services.vault.moveAssets(app.assetIds, {
    onProgress: ({fraction}) => fractions.push(fraction),
  });

  expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
  expect([fractions.at(0), fractions.at(-1)]).toEqual([0, 1]);
});

test('refuses to add after Pro lapses', async () => {
  const {app, moveAssets} = await createGallery();
  app.controls.setPurchase(null);
  await app.services.entitlement.refreshEntitlement();

  await expect(moveAssets()).rejects.toMatchObject({code: 'PRO_REQUIRED'});
});
