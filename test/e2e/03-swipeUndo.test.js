import {openPreview} from '../support/openPreview';

async function openSwipeReview(options) {
  const preview = await openPreview(options);
  await preview.navigate('SwipeReview', {deckId: 'blurry'});
  return preview;
}

async function dragCard({app, page}, distance) {
  const card = app.getByTestId('swipe-card');
  // Hovering waits until the card has stopped moving.
  await card.hover();
  const box = await card.boundingBox();
  await page.mouse.down();
  await page.mouse.move(
    box.x + box.width / 2 + distance,
    box.y + box.height / 2,
    {steps: 10},
  );
  await page.mouse.up();
}

const pressButton = ({app, t}, key) =>
  app.getByRole('button', {name: t(key), exact: true}).click();

const isSummaryVisible = async ({app, t}, count) => {
  await app.getByRole('heading', {name: t('clean.swipe.title')}).waitFor();
  return app.getByText(t('clean.swipe.summary', {count})).isVisible();
};

test('dragging left, undoing and dragging right leaves 0 items to trash', async () => {
  const preview = await openSwipeReview();

  await dragCard(preview, -150);
  await pressButton(preview, 'clean.swipe.undo');
  await dragCard(preview, 150);
  await pressButton(preview, 'clean.swipe.finish');

  expect(await isSummaryVisible(preview, 0)).toBe(true);
});

test('dragging left marks an item for the Trash in a right-to-left layout', async () => {
  const preview = await openSwipeReview({language: 'ar'});

  await dragCard(preview, -150);
  await pressButton(preview, 'clean.swipe.finish');

  const [entry] = await preview.callService('swipe.loadDeck', 'blurry');
  expect(entry.decision).toBe('trash');
});
