import fs from 'node:fs';
import fc from 'fast-check';
import {createError, ErrorCode} from '../../../src/utils/errors';
import {scanAndIndex} from '../../support/indexedGallery';
import {
  createIndexingApp,
  observeEmbeddings,
} from '../../support/indexingFixtures';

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
        const app = await createIndexingApp();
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

test('resumes from the pending items after a kill', async () => {
  const app = await createIndexingApp();
  await restartAndHangOn(app, 'deer.jpg');
  const fileNames = observeEmbeddings(await app.restart());
  await scanAndIndex(app);
  expect(fileNames).toEqual(['deer.jpg', 'bird.jpg']);
});

test('skips an item that killed the process three times', async () => {
  const app = await createIndexingApp();
  for (let killCount = 0; killCount < 3; killCount++) {
    await restartAndHangOn(app, 'city.jpg');
  }
  const fileNames = observeEmbeddings(await app.restart());
  await scanAndIndex(app);
  expect(fileNames).toEqual(['deer.jpg', 'bird.jpg']);
});

test('continues after a file that cannot be decoded', async () => {
  const app = await createIndexingApp({
    overrides: {deer: {data: Buffer.from('not an image')}},
  });
  await scanAndIndex(app);
  expect(app.services.indexing.getStatus()).toMatchObject({
    phase: 'done',
    contentCount: 3,
  });
});

test('retries an item that timed out at the next launch', async () => {
  const app = await createIndexingApp();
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
  const app = await createIndexingApp();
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
  const app = await createIndexingApp();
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

test('waits for the models after the installed pack is deleted from disk', async () => {
  const app = await createIndexingApp();
  fs.rmSync(app.services.packs.getInstalledPack('search').directory, {
    recursive: true,
  });
  await scanAndIndex(app);
  expect(app.services.indexing.getStatus().phase).toBe('waitingForModels');
});
