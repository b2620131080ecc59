import fs from 'node:fs';
import {DATABASE_NAME} from '../../../src/database/openDatabase';
import {
  corruptFile,
  createNoisePhoto,
  createVaultApp,
  getVaultFilePath,
  hashData,
  listFiles,
  listVaultItemIds,
  listVaultItems,
  PROMPT,
  readVaultItem,
  restartVault,
  TAKEN_AT,
} from '../../support/vaultFixtures';

/** The items are listed in the order of `photos`. */
async function createFilledVault() {
  const photos = await Promise.all([
    createNoisePhoto(),
    createNoisePhoto({takenAt: TAKEN_AT - 1000}),
  ]);
  const app = await createVaultApp({assets: photos, isMoved: true});
  return {app, photos, itemIds: listVaultItemIds(app)};
}

const reopenVault = async app => (await restartVault(app)).unlock(PROMPT);

test('restores the bytes, name, date, location and favourite mark', async () => {
  const location = {lat: -33.86, lon: 151.21};
  const photo = await createNoisePhoto({
    fileName: 'harbour.jpg',
    location,
    isFavorite: true,
  });
  const app = await createVaultApp({os: 'ios', assets: [photo], isMoved: true});
  const {gallery} = app.platform;

  await app.services.vault.restoreItems(listVaultItemIds(app));

  const [assetId] = app.controls.listAssetIds();
  expect(await gallery.hashOriginal(assetId)).toBe(hashData(photo.data));
  expect(await gallery.getAssets([assetId])).toMatchObject([
    {fileName: 'harbour.jpg', takenAt: TAKEN_AT, isFavorite: true},
  ]);
  expect(await gallery.getLocation(assetId)).toEqual(location);
  expect(listVaultItems(app)).toEqual([]);
});

test("restores a Live Photo's video and an edit's adjustments", async () => {
  const app = await createVaultApp({os: 'ios'});
  const {files, gallery} = app.platform;
  const extraResources = ['pairedVideo', 'adjustment'].map(role => {
    const path = `${app.device.stateDirectory}/${role}`;
    fs.writeFileSync(path, `content of ${role}`);
    return {
      path,
      role,
      fileName: `${role}.bin`,
      mimeType: 'application/octet-stream',
    };
  });
  await app.services.vault.moveAssets(
    app.controls.addAssets([await createNoisePhoto({extraResources})]),
  );

  await app.services.vault.restoreItems(listVaultItemIds(app));

  const [, ...resources] = await gallery.exportOriginal(
    app.controls.listAssetIds()[0],
    files.cacheDirectory,
  );
  expect(
    resources.map(({role, path}) => [role, fs.readFileSync(path, 'utf8')]),
  ).toEqual([
    ['pairedVideo', 'content of pairedVideo'],
    ['adjustment', 'content of adjustment'],
  ]);
});

test('restores an edit as a second asset when the gallery drops edit resources', async () => {
  const app = await createVaultApp({os: 'ios'});
  const {gallery} = app.platform;
  const [original, edit] = await Promise.all([
    createNoisePhoto(),
    createNoisePhoto(),
  ]);
  const path = `${app.device.stateDirectory}/edited.jpg`;
  fs.writeFileSync(path, edit.data);
  const extraResources = [
    {path, role: 'edited', fileName: 'edited.jpg', mimeType: 'image/jpeg'},
  ];
  await app.services.vault.moveAssets(
    app.controls.addAssets([{...original, extraResources}]),
  );
  const {importOriginal} = gallery;
  gallery.importOriginal = request =>
    importOriginal({
      ...request,
      resources: request.resources.filter(({role}) => role === 'primary'),
    });

  await app.services.vault.restoreItems(listVaultItemIds(app));

  const hashes = await Promise.all(
    app.controls.listAssetIds().map(assetId => gallery.hashOriginal(assetId)),
  );
  expect(hashes).toEqual([hashData(original.data), hashData(edit.data)]);
  expect(listVaultItems(app)).toEqual([]);
});

test('keeps the vault copy when the imported asset differs', async () => {
  const {app, itemIds} = await createFilledVault();
  const {importOriginal} = app.platform.gallery;
  app.platform.gallery.importOriginal = request => {
    corruptFile(request.resources[0].path, -10);
    return importOriginal(request);
  };

  const {failures} = await app.services.vault.restoreItems([itemIds[0]]);

  expect(failures).toMatchObject([{code: 'VERIFICATION_FAILED'}]);
  expect(listVaultItemIds(app)).toEqual(itemIds);
});

test('opens and restores after Pro lapses', async () => {
  const {app, itemIds} = await createFilledVault();
  app.controls.setPurchase(null);
  await app.services.entitlement.refreshEntitlement();
  await reopenVault(app);

  expect(await app.services.vault.restoreItems(itemIds)).toMatchObject({
    completedCount: 2,
  });
});

test('deletes only the given items', async () => {
  const {app, itemIds} = await createFilledVault();

  await app.services.vault.deleteItems([itemIds[0]]);

  expect(listVaultItemIds(app)).toEqual([itemIds[1]]);
  expect(fs.existsSync(getVaultFilePath(app, itemIds[0]))).toBe(false);
});

test('lists a truncated file as damaged and opens the other', async () => {
  const {app, photos, itemIds} = await createFilledVault();
  fs.truncateSync(getVaultFilePath(app, itemIds[1]), 900);

  await reopenVault(app);

  expect(listVaultItems(app).map(item => item.isDamaged)).toEqual([
    false,
    true,
  ]);
  expect(await readVaultItem(app, itemIds[0])).toEqual(photos[0].data);
});

test('marks an item as damaged when one of its chunks fails', async () => {
  const {app, itemIds} = await createFilledVault();
  corruptFile(getVaultFilePath(app, itemIds[0]), -100);

  await expect(readVaultItem(app, itemIds[0])).rejects.toMatchObject({
    code: 'INTEGRITY_FAILED',
  });

  expect(listVaultItems(app).map(item => item.isDamaged)).toEqual([
    true,
    false,
  ]);
});

test('restores the intact items and keeps the damaged file', async () => {
  const {app, itemIds} = await createFilledVault();
  corruptFile(getVaultFilePath(app, itemIds[0]), -100);

  const outcome = await app.services.vault.restoreItems(itemIds);

  expect(outcome).toMatchObject({
    completedCount: 1,
    failures: [{code: 'INTEGRITY_FAILED'}],
  });
  expect(listVaultItemIds(app)).toEqual([itemIds[0]]);
});

test.each([
  ['deleted', filePath => fs.rmSync(filePath)],
  ['corrupt', filePath => fs.writeFileSync(filePath, 'corrupt'.repeat(1000))],
])(
  'lists the same items when the database is %s',
  async (_description, damageFile) => {
    const {app} = await createFilledVault();
    const expectedItems = listVaultItems(app);
    await app.kill();
    const databasePaths = listFiles(app.device.stateDirectory).filter(
      filePath => filePath.includes(DATABASE_NAME),
    );
    expect(databasePaths).not.toEqual([]);
    databasePaths.forEach(damageFile);

    await reopenVault(app);

    expect(listVaultItems(app)).toEqual(expectedItems);
  },
);

test('restores an item whose thumbnail is damaged', async () => {
  const {app, photos, itemIds} = await createFilledVault();
  const thumbnailOffset = -(photos[0].data.length + 100);
  corruptFile(getVaultFilePath(app, itemIds[0]), thumbnailOffset);
  await expect(
    app.services.vault.getThumbnailUri(itemIds[0]),
  ).rejects.toMatchObject({code: 'INTEGRITY_FAILED'});

  expect(await app.services.vault.restoreItems([itemIds[0]])).toMatchObject({
    completedCount: 1,
  });
});
