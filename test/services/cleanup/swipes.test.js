import {
  createListedApp,
  createScreenshots,
  getAssetIds,
  listSuggestedIds,
  MB,
} from '../../support/cleanupFixtures';

const DECK_ID = 'oldScreenshots';

const createApp = () =>
  createListedApp({assets: createScreenshots([3 * MB, 2 * MB, MB])});

async function listDecisions({services}, deckId = DECK_ID) {
  const entries = await services.swipe.loadDeck(deckId);
  return entries.map(entry => entry.decision);
}

test('resumes a review after a restart', async () => {
  const app = await createApp();
  await app.services.swipe.saveSwipe(DECK_ID, app.assetIds[0], 'trash');
  await app.services.swipe.saveSwipe(DECK_ID, app.assetIds[1], 'keep');
  await app.restart();
  expect(await listDecisions(app)).toEqual(['trash', 'keep', undefined]);
});

test('removes nothing from the gallery on a swipe to trash', async () => {
  const app = await createApp();
  await app.services.swipe.saveSwipe(DECK_ID, app.assetIds[0], 'trash');
  expect(app.controls.listAssetIds()).toHaveLength(3);
});

test('stops suggesting an item that was swiped to keep', async () => {
  const app = await createApp();
  await app.services.swipe.saveSwipe(DECK_ID, app.assetIds[0], 'keep');
  await app.services.swipe.finishReview(DECK_ID);
  expect(await listSuggestedIds(app, DECK_ID)).toEqual(app.assetIds.slice(1));
});

test('suggests an item again when its swipe to keep is reverted', async () => {
  const app = await createApp();
  await app.services.swipe.saveSwipe(DECK_ID, app.assetIds[0], 'keep');
  await app.services.swipe.revertSwipe(DECK_ID, app.assetIds[0]);
  expect(await listSuggestedIds(app, DECK_ID)).toEqual(app.assetIds);
});

test('unmarks an item that was kept in another review', async () => {
  const app = await createApp();
  await app.services.swipe.saveSwipe(DECK_ID, app.assetIds[0], 'trash');
  await app.services.swipe.saveSwipe('2024-05', app.assetIds[0], 'keep');
  expect(await listDecisions(app)).toEqual(['keep', undefined, undefined]);
});

test('does not mark that item again when kept items are cleared', async () => {
  const app = await createApp();
  await app.services.swipe.saveSwipe(DECK_ID, app.assetIds[0], 'trash');
  await app.services.swipe.saveSwipe('2024-05', app.assetIds[0], 'keep');
  await app.services.cleanup.clearKeptItems();
  expect(await listDecisions(app)).not.toContain('trash');
});

test('does not mark an item that was trashed and restored', async () => {
  const app = await createApp();
  const {swipe, trash} = app.services;
  await swipe.saveSwipe(DECK_ID, app.assetIds[0], 'trash');
  await trash.trashItems([app.assetIds[0]]);
  await trash.restoreAction((await trash.listActions())[0].actionId);
  expect(await listDecisions(app)).not.toContain('trash');
});

test('splits months at local midnight', async () => {
  const startOfJune = new Date(2024, 5, 1).getTime();
  const app = await createListedApp({
    assets: [
      {fileName: 'may.jpg', takenAt: startOfJune - 1},
      {fileName: 'june.jpg', takenAt: startOfJune},
    ],
  });
  const {swipe} = app.services;
  expect(await swipe.listMonths()).toMatchObject([
    {month: '2024-06', itemCount: 1, startsAt: startOfJune},
    {month: '2024-05', itemCount: 1},
  ]);
  expect(getAssetIds(await swipe.loadDeck('2024-05'))).toEqual(['may.jpg']);
});

test('reports a month as reviewed when all its remaining items are kept', async () => {
  const app = await createApp();
  await app.services.cleanup.setKept(app.assetIds, true);
  expect(await app.services.swipe.listMonths()).toMatchObject([
    {isReviewed: true, swipedCount: 3},
  ]);
});

test('offers a whole month again after a reset', async () => {
  const app = await createApp();
  await app.services.cleanup.setKept(app.assetIds, true);
  await app.services.swipe.resetMonth('2024-05');
  expect(await app.services.swipe.loadDeck('2024-05')).toHaveLength(3);
});

test('lists the other months when one item has an impossible date', async () => {
  const app = await createListedApp({
    assets: [...createScreenshots([MB]), {fileName: 'bad.jpg', takenAt: 1e15}],
  });
  expect(await app.services.swipe.listMonths()).toMatchObject([
    {month: '2024-05'},
  ]);
});
