import {createNamedAssets, scanAndIndex} from '../../support/indexedGallery';
import {waitUntil} from '../../support/waitUntil';
import {
  createIndexingApp,
  observeEmbeddings,
} from '../../support/indexingFixtures';

const waitForStatus = ({services}, status) =>
  waitUntil(() => expect(services.indexing.getStatus()).toMatchObject(status));

test('indexes the gallery by itself after the start', async () => {
  await waitForStatus(await createIndexingApp({isStarted: true}), {
    phase: 'done',
    contentCount: 3,
  });
});

test('waits for the models when the search pack is missing', async () => {
  const app = await createIndexingApp({packs: []});
  await scanAndIndex(app);
  expect(app.services.indexing.getStatus().phase).toBe('waitingForModels');
});

test('starts when the charger is connected', async () => {
  const app = await createIndexingApp({isStarted: true, isCharging: false});
  await waitForStatus(app, {phase: 'waitingForCharger', contentCount: 0});
  app.controls.update({isCharging: true});
  await waitForStatus(app, {phase: 'done', contentCount: 3});
});

test('indexes on battery when chargeOnlyIndexing is off', async () => {
  const app = await createIndexingApp({
    isCharging: false,
    settings: {chargeOnlyIndexing: false},
  });
  await scanAndIndex(app);
  expect(app.services.indexing.getStatus().contentCount).toBe(3);
});

test('stops after the current item when the charger is disconnected', async () => {
  const app = await createIndexingApp();
  observeEmbeddings(app, () => app.controls.update({isCharging: false}));
  await app.services.start();
  await waitForStatus(app, {phase: 'waitingForCharger', contentCount: 1});
});

test('indexes burst candidates before newer photos', async () => {
  const app = await createIndexingApp({
    overrides: {bird: {takenAt: 1e12}, deer: {takenAt: 1e12 + 1000}},
  });
  const fileNames = observeEmbeddings(app);
  await scanAndIndex(app);
  expect(fileNames).toEqual(['deer.jpg', 'bird.jpg', 'city.jpg']);
});

test('indexes an edited photo again', async () => {
  const app = await createIndexingApp();
  await scanAndIndex(app);
  const fileNames = observeEmbeddings(app);
  const [{data}] = await createNamedAssets(['temple']);
  app.controls.updateAsset('deer.jpg', {data});
  await scanAndIndex(app);
  expect(fileNames).toEqual(['deer.jpg']);
});

test('indexes every item again for a new model version', async () => {
  const app = await createIndexingApp();
  await scanAndIndex(app);
  await app.services.database.execute(
    "UPDATE indexStages SET modelVersion = 'previous'",
  );
  const fileNames = observeEmbeddings(await app.restart());
  await scanAndIndex(app);
  expect(fileNames).toHaveLength(3);
});

test('keeps the quota when the index is rebuilt', async () => {
  const app = await createIndexingApp();
  await scanAndIndex(app);
  const {bytes} = await app.services.trash.trashItems(['bird.jpg']);
  await app.services.indexing.rebuildIndex();
  expect((await app.services.trash.getQuota()).freedBytesTotal).toBe(bytes);
});

test('indexes in the background task once the closed phone is charging', async () => {
  const app = await createIndexingApp({isStarted: true, isCharging: false});
  await app.kill();
  app.controls.update({isCharging: true});
  await app.runBackgroundTask();
  expect(app.services.indexing.getStatus()).toMatchObject({
    phase: 'done',
    contentCount: 3,
  });
});

test('stops background indexing at the deadline', async () => {
  const app = await createIndexingApp({lifecycleState: 'background'});
  const fileNames = observeEmbeddings(app, () =>
    app.controls.advanceTime(120000),
  );
  await app.services.runBackgroundTask({
    deadlineAt: app.controls.getTime() + 60000,
  });
  expect(fileNames).toHaveLength(1);
});

test('indexes each item once when foreground and background runs coincide', async () => {
  const app = await createIndexingApp();
  const fileNames = observeEmbeddings(app);
  await Promise.all([
    scanAndIndex(app),
    app.services.runBackgroundTask({
      deadlineAt: app.controls.getTime() + 60000,
    }),
  ]);
  expect(fileNames.sort()).toEqual(['bird.jpg', 'city.jpg', 'deer.jpg']);
});
