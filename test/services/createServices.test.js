import fs from 'node:fs';
import {DATABASE_NAME} from '../../src/database/openDatabase';
import {createTestServices} from '../support/createTestServices';
import {createNamedAssets, scanAndIndex} from '../support/indexedGallery';
import {
  createNoisePhoto,
  createVaultApp,
  listVaultItems,
  PROMPT,
  restartVault,
  setUpVault,
} from '../support/vaultFixtures';
import {waitUntil} from '../support/waitUntil';

const PAGE_BYTES = 4096;

const getDatabasePath = app =>
  `${app.platform.files.dataDirectory}/${DATABASE_NAME}`;

async function overwriteDatabase(app) {
  await app.kill();
  fs.writeFileSync(getDatabasePath(app), 'not a database'.repeat(1000));
}

async function overwriteTable(app, tableName) {
  const {rows} = await app.services.database.execute(
    'SELECT rootpage FROM sqlite_schema WHERE name = ?',
    [tableName],
  );
  await app.kill();
  const data = fs.readFileSync(getDatabasePath(app));
  const offset = (rows[0].rootpage - 1) * PAGE_BYTES;
  fs.writeFileSync(
    getDatabasePath(app),
    data.fill(0xff, offset, offset + PAGE_BYTES),
  );
}

test('scans the gallery again when the database is corrupt at launch', async () => {
  const app = await createTestServices({
    assets: await createNamedAssets(['bird']),
  });
  await overwriteDatabase(app);
  const {services} = await app.restart({isStarted: true});
  await waitUntil(() =>
    expect(services.scan.getStatus()).toMatchObject({
      phase: 'done',
      scannedCount: 1,
    }),
  );
});

test('keeps the vault when the database is corrupt', async () => {
  const app = await createVaultApp({
    assets: [await createNoisePhoto()],
    isMoved: true,
  });
  await overwriteDatabase(app);
  await (await restartVault(app)).unlock(PROMPT);
  expect(listVaultItems(app)).toHaveLength(1);
});

test('replaces the database when a table that the launch reads is corrupt', async () => {
  const app = await createTestServices();
  await overwriteTable(app, 'settings');
  expect((await app.restart()).services.database.wasReset).toBe(true);
});

test('keeps the settings when corruption is found while the app runs', async () => {
  const app = await createTestServices({settings: {reminderWeekday: 3}});
  await overwriteTable(app, 'textLines');
  const {services} = await app.restart({isStarted: true});
  const databaseReset = new Promise(resolve =>
    services.events.on('databaseReset', resolve),
  );
  await expect(services.text.getText(1)).rejects.toMatchObject({
    code: 'DATABASE_CORRUPT',
  });
  await databaseReset;
  expect(
    (await app.restart()).services.settings.getSettings().reminderWeekday,
  ).toBe(3);
});

test('replaces the database when the start of a service finds corruption', async () => {
  const app = await createTestServices();
  await overwriteTable(app, 'textLines');
  const {services} = await app.restart();
  jest
    .spyOn(services.share, 'start')
    .mockImplementationOnce(() => services.text.getText(1));
  await services.start();
  expect(services.database.wasReset).toBe(true);
});

test('replaces a corrupt database although a service fails to stop', async () => {
  const app = await createTestServices();
  await overwriteTable(app, 'textLines');
  const {services} = await app.restart({isStarted: true});
  jest
    .spyOn(services.widgets, 'stop')
    .mockRejectedValueOnce(new Error('The service failed to stop'));
  await Promise.allSettled([services.text.getText(1)]);
  await waitUntil(() => expect(services.database.wasReset).toBe(true));
});

test('refuses a database of a newer schema version', async () => {
  const app = await createTestServices();
  await app.services.database.execute('PRAGMA user_version = 999');
  await expect(app.restart()).rejects.toThrow('schema version 999');
});

test('starts on a full disk', async () => {
  const app = await createTestServices({
    assets: await createNamedAssets(['bird']),
    freeBytes: 0,
    isStarted: true,
  });
  await waitUntil(() =>
    expect(app.services.scan.getStatus()).toMatchObject({
      phase: 'failed',
      errorCode: 'DISK_FULL',
    }),
  );
});

test('makes only store requests during a run of every flow with the packs installed', async () => {
  const app = await createTestServices({
    isPro: true,
    isStarted: true,
    packs: ['search', 'ocr', 'translate-es'],
    assets: await createNamedAssets(['bird', 'deer', 'city']),
  });
  const {services, controls} = app;
  await scanAndIndex(app);
  const {hits} = await services.search.searchPhotos({
    query: 'pájaro',
    language: 'es',
  });
  const [item] = await services.search.getHitItems(hits);
  await services.search.findSimilarPhotos(item);
  await services.share.shareItem(item);
  await services.trash.trashItems(['deer.jpg']);
  await setUpVault(app);
  await services.vault.moveAssets(['city.jpg']);
  await services.reminders.setEnabled(true);
  await app.runBackgroundTask();
  expect([...new Set(controls.getNetworkLog())]).toEqual([
    'store:getEntitlement',
  ]);
});
