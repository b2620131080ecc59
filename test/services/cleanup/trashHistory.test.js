import {
  createListedApp,
  createScreenshots,
  DAY_MS,
  getFreedBytes,
  MB,
} from '../../support/cleanupFixtures';

async function createAppWithAction() {
  const app = await createListedApp({assets: createScreenshots([MB, MB])});
  const {trash} = app.services;
  await trash.trashItems(app.assetIds, {category: 'oldScreenshots'});
  const [action] = await trash.listActions();
  return {app, trash, action};
}

test('lists an action with its category, count and size', async () => {
  const {action} = await createAppWithAction();
  expect(action).toMatchObject({
    category: 'oldScreenshots',
    itemCount: 2,
    trashedCount: 2,
    bytes: 2 * MB,
  });
});

test('restores the items of an action', async () => {
  const {app, trash, action} = await createAppWithAction();
  expect(await trash.restoreAction(action.actionId)).toBe(2);
  expect(app.controls.listTrashedAssetIds()).toEqual([]);
});

test('does not refund the quota on restore', async () => {
  const {app, trash, action} = await createAppWithAction();
  await trash.restoreAction(action.actionId);
  expect(await getFreedBytes(app)).toBe(2 * MB);
});

test('restores the rest when one item was already restored in another app', async () => {
  const {app, trash, action} = await createAppWithAction();
  app.controls.restoreAssets([app.assetIds[0]]);
  await app.services.library.syncLibrary();
  expect(await trash.restoreAction(action.actionId)).toBe(1);
});

test('drops an action after 30 days', async () => {
  const {app, trash} = await createAppWithAction();
  app.controls.advanceTime(31 * DAY_MS);
  expect(await trash.listActions()).toEqual([]);
});

test('leaves the id of a vault photo in no cleanup table', async () => {
  const {app, trash, action} = await createAppWithAction();
  const {database, swipe} = app.services;
  const [assetId] = app.assetIds;
  await trash.restoreAction(action.actionId);
  await swipe.saveSwipe('oldScreenshots', assetId, 'keep');

  await trash.trashItems([assetId], {kind: 'vault'});

  const {rows} = await database.execute(
    `SELECT assetId FROM cleanupActionItems
     UNION SELECT assetId FROM keptItems UNION SELECT assetId FROM swipes`,
  );
  expect(rows).toEqual([{assetId: app.assetIds[1]}]);
});

test('adds no history entry for a vault move', async () => {
  const app = await createListedApp({assets: createScreenshots([MB])});
  await app.services.trash.trashItems(app.assetIds, {kind: 'vault'});
  expect(await app.services.trash.listActions()).toEqual([]);
});
