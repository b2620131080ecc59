import {
  createCopies,
  createListedApp,
  createScannedApp,
  createScreenshots,
  DAY_MS,
  listSuggestedIds,
  MB,
  TAKEN_AT,
} from '../../support/cleanupFixtures';

const createVideo = (fileName, bytes, fields) => ({
  fileName,
  type: 'video',
  bytes,
  ...fields,
});

test('lists videos of 100 MB or more, largest first', async () => {
  const app = await createListedApp({
    assets: [
      createVideo('limit.mp4', 100 * MB),
      createVideo('small.mp4', 100 * MB - 1),
      createVideo('large.mp4', 300 * MB),
    ],
  });
  expect(await listSuggestedIds(app, 'largeVideos')).toEqual([
    'large.mp4',
    'limit.mp4',
  ]);
});

test('lists a screenshot once it is older than 30 days', async () => {
  const app = await createListedApp({
    assets: createScreenshots([MB]),
    time: TAKEN_AT + 29 * DAY_MS,
  });
  expect(await listSuggestedIds(app, 'oldScreenshots')).toEqual([]);
  app.controls.advanceTime(2 * DAY_MS);
  expect(await listSuggestedIds(app, 'oldScreenshots')).toEqual(app.assetIds);
});

test.each([{isFavorite: true}, {isDeletable: false}])(
  'leaves out an item with %j',
  async fields => {
    const app = await createListedApp({
      assets: [createVideo('large.mp4', 300 * MB, fields)],
    });
    expect(await listSuggestedIds(app, 'largeVideos')).toEqual([]);
  },
);

test('lists a cloud-only item at zero bytes', async () => {
  const app = await createListedApp({
    assets: [createVideo('cloud.mp4', 300 * MB, {isCloudOnly: true})],
  });
  expect(await app.services.cleanup.getSummary()).toMatchObject({
    itemCount: 1,
    reclaimBytes: 0,
  });
});

test('counts an item of several categories once in the total', async () => {
  const assets = await createCopies(2, {brightness: 0.1});
  const app = await createScannedApp({assets});
  const summary = await app.services.cleanup.getSummary();
  expect(summary.categories).toEqual(
    expect.arrayContaining([
      expect.objectContaining({category: 'duplicates', itemCount: 1}),
      expect.objectContaining({category: 'dark', itemCount: 2}),
    ]),
  );
  expect(summary.reclaimBytes).toBe(2 * assets[0].data.length);
});

test('has the last totals at launch without computing them', async () => {
  const app = await createListedApp({assets: createScreenshots([MB, MB])});
  await app.services.cleanup.getSummary();
  await app.restart();
  expect(app.services.cleanup.getStoredSummary().reclaimBytes).toBe(2 * MB);
});

test('suggests kept items again after they are cleared', async () => {
  const app = await createListedApp({assets: createScreenshots([MB])});
  await app.services.cleanup.setKept(app.assetIds, true);
  await app.services.cleanup.clearKeptItems();
  expect(await listSuggestedIds(app, 'oldScreenshots')).toEqual(app.assetIds);
});

test('rejects an unknown category', async () => {
  const app = await createListedApp();
  await expect(listSuggestedIds(app, 'cats')).rejects.toThrow('"cats"');
});
