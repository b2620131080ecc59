import {createPhoto, PHOTOS} from '../../support/images';
import {
  createScannedApp,
  readGroups,
  START_TIME,
} from '../../support/scanFixtures';

async function createAppWithCopies() {
  const app = await createScannedApp({
    'large.jpg': await createPhoto(PHOTOS.temple),
    'medium.jpg': await createPhoto(PHOTOS.temple, {width: 500}),
    'small.jpg': await createPhoto(PHOTOS.temple, {width: 300}),
  });
  const {rows} = await app.services.database.execute(
    'SELECT groupId FROM similarGroups',
  );
  return Object.assign(app, {groupId: rows[0].groupId});
}

test('dissolves a group in the same transaction that removes its keeper', async () => {
  const {services} = await createAppWithCopies();

  await services.library.removeItems(['large.jpg']);

  expect(await readGroups(services)).toEqual([]);
});

test('elects a new keeper among the remaining copies', async () => {
  const {services, controls} = await createAppWithCopies();
  controls.removeAssets(['large.jpg']);

  await services.scan.runScan();

  expect(await readGroups(services)).toMatchObject([
    {keeper: 'medium.jpg', members: ['medium.jpg', 'small.jpg']},
  ]);
});

test('dissolves a group when its last look-alike is removed', async () => {
  const {services} = await createAppWithCopies();

  await services.library.removeItems(['medium.jpg', 'small.jpg']);

  expect(await readGroups(services)).toEqual([]);
});

test('drops a keeper that was edited into a different picture', async () => {
  const {services, controls} = await createAppWithCopies();
  controls.updateAsset('large.jpg', {data: await createPhoto(PHOTOS.bird)});

  await services.scan.runScan();

  expect(await readGroups(services)).toMatchObject([
    {members: ['medium.jpg', 'small.jpg']},
  ]);
});

test('keeps the groupId when a look-alike is removed', async () => {
  const {services, controls, groupId} = await createAppWithCopies();
  controls.removeAssets(['small.jpg']);

  await services.scan.runScan();

  expect(
    (await services.database.execute('SELECT groupId FROM similarGroups')).rows,
  ).toEqual([{groupId}]);
});

test('keeps the chosen keeper after a restart and a new copy', async () => {
  const app = await createAppWithCopies();
  await app.services.grouping.setKeeper(app.groupId, 'small.jpg');
  const {services, controls} = await app.restart();
  controls.addAssets([
    {fileName: 'new.jpg', data: await createPhoto(PHOTOS.temple, {width: 600})},
  ]);

  await services.scan.runScan();

  expect(await readGroups(services)).toMatchObject([
    {
      keeper: 'small.jpg',
      reason: 'chosen',
      members: expect.arrayContaining(['new.jpg']),
    },
  ]);
});

test('follows the latest keeper choice', async () => {
  const {services, groupId} = await createAppWithCopies();

  for (const assetId of ['small.jpg', 'medium.jpg', 'small.jpg']) {
    await services.grouping.setKeeper(groupId, assetId);
  }
  await services.grouping.regroupPending();

  expect(await readGroups(services)).toMatchObject([{keeper: 'small.jpg'}]);
});

test('ignores a keeper choice from outside the group', async () => {
  const {services, controls, groupId} = await createAppWithCopies();
  controls.addAssets([
    {fileName: 'other.jpg', data: await createPhoto(PHOTOS.bird)},
  ]);
  await services.scan.runScan();

  await services.grouping.setKeeper(groupId, 'other.jpg');

  expect(await readGroups(services)).toMatchObject([{keeper: 'large.jpg'}]);
});

test('does not group a pair that the user keeps on purpose', async () => {
  const {services} = await createScannedApp({
    'a.jpg': {data: await createPhoto(PHOTOS.temple), takenAt: START_TIME},
    'b.jpg': {
      data: await createPhoto(PHOTOS.temple, {quality: 60}),
      takenAt: START_TIME,
    },
  });

  await services.grouping.excludePair('a.jpg', 'b.jpg');

  expect(await readGroups(services)).toEqual([]);
});

test('decodes only the new photo and regroups nothing when an unrelated photo arrives', async () => {
  const {services, platform, controls} = await createAppWithCopies();
  const readPixels = jest.spyOn(platform.gallery, 'readPixels');
  const onGroupsChanged = jest.fn();
  services.events.on('groupsChanged', onGroupsChanged);
  controls.addAssets([
    {fileName: 'new.jpg', data: await createPhoto(PHOTOS.bird)},
  ]);

  await services.scan.runScan();

  expect(readPixels.mock.calls.map(([assetId]) => assetId)).toEqual([
    'new.jpg',
  ]);
  expect(onGroupsChanged).not.toHaveBeenCalled();
});

test('regroups the others when a member is removed just before its group is written', async () => {
  const {services, controls} = await createAppWithCopies();
  const {executeBatch} = services.database;
  const removeMember = jest.fn().mockImplementationOnce(() => {
    controls.removeAssets(['small.jpg']);
    return services.library.removeItems(['small.jpg']);
  });
  jest
    .spyOn(services.database, 'executeBatch')
    .mockImplementation(async statements => {
      if (
        statements.some(({sql}) => sql.includes('INSERT INTO similarGroups'))
      ) {
        await removeMember();
      }
      return executeBatch(statements);
    });
  controls.addAssets([
    {fileName: 'new.jpg', data: await createPhoto(PHOTOS.temple, {width: 600})},
  ]);

  await services.scan.runScan();

  expect(await readGroups(services)).toMatchObject([
    {members: ['large.jpg', 'medium.jpg', 'new.jpg']},
  ]);
});

test('groups copies that the hash missed once their embeddings are close', async () => {
  const {services} = await createScannedApp({
    'a.jpg': await createPhoto(PHOTOS.temple),
    'b.jpg': await createPhoto(PHOTOS.temple, {width: 400}),
  });
  const [mediaId, neighborId] = (await services.library.listItems()).map(
    item => item.mediaId,
  );
  await services.database.executeBatch([
    {sql: 'DELETE FROM similarGroups'},
    {sql: 'DELETE FROM comparisons'},
    {
      sql: 'UPDATE fingerprints SET hash = hash >> 20 WHERE mediaId = ?',
      params: [mediaId],
    },
  ]);
  jest
    .spyOn(services.content, 'findNeighbors')
    .mockResolvedValue([{mediaId, neighborId, cosine: 0.98}]);

  await services.grouping.groupEmbeddedItems([mediaId]);

  expect(await readGroups(services)).toMatchObject([
    {kind: 'duplicate', keeper: 'a.jpg'},
  ]);
});
