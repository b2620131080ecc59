import {
  createCopies,
  createScannedApp,
  listSuggestedIds,
} from '../../support/cleanupFixtures';

test('keeps a Live Photo and suggests its newer still copy', async () => {
  const [livePhoto, stillCopy] = await createCopies(2);

  const app = await createScannedApp({
    os: 'ios',
    assets: [{...livePhoto, isLivePhoto: true}, stillCopy],
  });

  expect(await listSuggestedIds(app, 'duplicates')).toEqual([
    stillCopy.fileName,
  ]);
});
