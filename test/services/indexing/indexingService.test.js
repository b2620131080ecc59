import fs from 'node:fs';
import fc from 'fast-check';
import {createError, ErrorCode} from '../../../src/utils/errors';
import {createTestServices} from '../../support/createTestServices';
import {createNamedAssets, scanAndIndex} from '../../support/indexedGallery';
import {waitUntil} from '../../support/waitUntil';

async function createApp({overrides, ...options} = {}) {
  return createTestServices({
    packs: ['search'],
    assets: await createNamedAssets(['bird', 'deer', 'city'], overrides),
    ...options,
  });
}

/** Runs `onItem(item)` before each embedding and returns the list of embedded file names. */
function observeEmbeddings({services}, onItem) {
  const {indexItem} = services.content;
  const fileNames = [];
  jest.spyOn(services.content, 'indexItem').mockImplementation(async item => {
    fileNames.push(item.fileName);
    await onItem?.(item);
    return indexItem(item);
  });
  return fileNames;
}

const waitForStatus = ({services}, status) =>
  waitUntil(() => expect(services.indexing.getStatus()).toMatchObject(status));

function restartAndHangOn(app, fileName) {
  return new Promise(resolve => {
    app.restart().then(() => {
      observeEmbeddings(
        app,
        item => item.fileName === fileName && new Promise(() => resolve()),
      );
      scanAndIndex(app);
    });
  });
}

/** Resolves when indexing has ended, or is frozen after its `statementCount`th statement. */
function indexUntilStatement({services}, statementCount) {
  const {execute} = services.database;
  let executedCount = 0;
  return new Promise(resolve => {
    jest
      .spyOn(services.database, 'execute')
      .mockImplementation(async (...args) => {
        const result = await execute(...args);
        return ++executedCount < statementCount
          ? result
          : new Promise(() => resolve());
      });
    services.indexing.runIndexing().then(resolve);
  });
}

test('completes the index after kills at random points', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer({min: 1, max: 20}), {minLength: 2, maxLength: 2}),
      async statementCounts => {
        const app = await createApp();
        await app.services.scan.runScan();
        for (const statementCount of statementCounts) {
          await indexUntilStatement(app, statementCount);
          await app.restart();
        }
        await scanAndIndex(app);
        const mediaIds = (await app.services.library.listItems()).map(
          item => item.mediaId,
        );
        expect((await app.services.content.getEmbeddings(mediaIds)).size).toBe(
          3,
        );
      },
    ),
    {seed: 1, numRuns: 6},
  );
});

test('indexes the gallery by itself after the start', async () => {
  await waitForStatus(await createApp({isStarted: true}), {
    phase: 'done',
    contentCount: 3,
  });
});

test('waits for the models when the search pack is missing', async () => {
  const app = await createApp({packs: []});
  await scanAndIndex(app);
  expect(app.services.indexing.getStatus().phase).toBe('waitingForModels');
});

test('starts when the charger is connected', async () => {
  const app = await createApp({isStarted: true, isCharging: false});
  await waitForStatus(app, {phase: 'waitingForCharger', contentCount: 0});
  app.controls.update({isCharging: true});
  await waitForStatus(app, {phase: 'done', contentCount: 3});
});

test('indexes on battery when chargeOnlyIndexing is off', async () => {
  const app = await createApp({
    isCharging: false,
    settings: {chargeOnlyIndexing: false},
  });
  await scanAndIndex(app);
  expect(app.services.indexing.getStatus().contentCount).toBe(3);
});

test('stops after the current item when the charger is disconnected', async () => {
  const app = await createApp();
  observeEmbeddings(app, () => app.controls.update({isCharging: false}));
  await app.services.start();
  await waitForStatus(app, {phase: 'waitingForCharger', contentCount: 1});
});

test('indexes burst candidates before newer photos', async () => {
  const app = await createApp({
    overrides: {bird: {takenAt: 1e12}, deer: {takenAt: 1e12 + 1000}},
  });
  const fileNames = observeEmbeddings(app);
  await scanAndIndex(app);
  expect(fileNames).toEqual(['deer.jpg', 'bird.jpg', 'city.jpg']);
});

test('resumes from the pending items after a kill', async () => {
  const app = await createApp();
  await restartAndHangOn(app, 'deer.jpg');
  const fileNames = observeEmbeddings(await app.restart());
  await scanAndIndex(app);
  expect(fileNames).toEqual(['deer.jpg', 'bird.jpg']);
});

test('skips an item that killed the process three times', async () => {
  const app = await createApp();
  for (let killCount = 0; killCount < 3; killCount++) {
    await restartAndHangOn(app, 'city.jpg');
  }
  const fileNames = observeEmbeddings(await app.restart());
  await scanAndIndex(app);
  expect(fileNames).toEqual(['deer.jpg', 'bird.jpg']);
});

test('continues after a file that cannot be decoded', async () => {
  const app = await createApp({
    overrides: {deer: {data: Buffer.from('not an image')}},
  });
  await scanAndIndex(app);
  expect(app.services.indexing.getStatus()).toMatchObject({
    phase: 'done',
    contentCount: 3,
  });
});

test('retries an item that timed out at the next launch', async () => {
  const app = await createApp();
  observeEmbeddings(
    app,
    item =>
      item.fileName === 'deer.jpg' &&
      Promise.reject(createError('DECODE_TIMEOUT', 'Decoding timed out')),
  );
  await scanAndIndex(app);
  const fileNames = observeEmbeddings(await app.restart());
  await app.services.start();
  await app.services.indexing.runIndexing();
  expect(fileNames).toEqual(['deer.jpg']);
});

test('retries a failed item after the pack is downloaded again', async () => {
  const app = await createApp();
  const {content, indexing, packs} = app.services;
  await app.services.start();
  await scanAndIndex(app);
  jest
    .spyOn(content, 'indexItem')
    .mockRejectedValue(new Error('The model is damaged'));
  await indexing.rebuildIndex();
  content.indexItem.mockRestore();
  const fileNames = observeEmbeddings(app);
  await packs.downloadPack('search');
  await indexing.runIndexing();
  expect(fileNames).toHaveLength(3);
});

test('leaves the items pending when the disk is full', async () => {
  const app = await createApp();
  observeEmbeddings(app, () =>
    Promise.reject(createError(ErrorCode.DISK_FULL, 'No space left')),
  );
  await scanAndIndex(app);
  expect(app.services.indexing.getStatus()).toMatchObject({
    phase: 'failed',
    errorCode: 'DISK_FULL',
    contentCount: 0,
  });
});

test('indexes an edited photo again', async () => {
  const app = await createApp();
  await scanAndIndex(app);
  const fileNames = observeEmbeddings(app);
  const [{data}] = await createNamedAssets(['temple']);
  app.controls.updateAsset('deer.jpg', {data});
  await scanAndIndex(app);
  expect(fileNames).toEqual(['deer.jpg']);
});

test('indexes every item again for a new model version', async () => {
  const app = await createApp();
  await scanAndIndex(app);
  await app.services.database.execute(
    "UPDATE indexStages SET modelVersion = 'previous'",
  );
  const fileNames = observeEmbeddings(await app.restart());
  await scanAndIndex(app);
  expect(fileNames).toHaveLength(3);
});

test('keeps the quota when the index is rebuilt', async () => {
  const app = await createApp();
  await scanAndIndex(app);
  const {bytes} = await app.services.trash.trashItems(['bird.jpg']);
  await app.services.indexing.rebuildIndex();
  expect((await app.services.trash.getQuota()).freedBytesTotal).toBe(bytes);
});

test('waits for the models after the installed pack is deleted from disk', async () => {
  const app = await createApp();
  fs.rmSync(app.services.packs.getInstalledPack('search').directory, {
    recursive: true,
  });
  await scanAndIndex(app);
  expect(app.services.indexing.getStatus().phase).toBe('waitingForModels');
});

test('indexes in the background task once the closed phone is charging', async () => {
  const app = await createApp({isStarted: true, isCharging: false});
  await app.kill();
  app.controls.update({isCharging: true});
  await app.runBackgroundTask();
  expect(app.services.indexing.getStatus()).toMatchObject({
    phase: 'done',
    contentCount: 3,
  });
});

test('stops background indexing at the deadline', async () => {
  const app = await createApp({lifecycleState: 'background'});
  const fileNames = observeEmbeddings(app, () =>
    app.controls.advanceTime(120000),
  );
  await app.services.runBackgroundTask({
    deadlineAt: app.controls.getTime() + 60000,
  });
  expect(fileNames).toHaveLength(1);
});

test('indexes each item once when foreground and background runs coincide', async () => {
  const app = await createApp();
  const fileNames = observeEmbeddings(app);
  await Promise.all([
    scanAndIndex(app),
    app.services.runBackgroundTask({
      deadlineAt: app.controls.getTime() + 60000,
    }),
  ]);
  expect(fileNames.sort()).toEqual(['bird.jpg', 'city.jpg', 'deer.jpg']);
});
