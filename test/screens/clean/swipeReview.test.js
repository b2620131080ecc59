import {act, fireEvent, screen} from '@testing-library/react-native';
import {createScreenshots, MB} from '../../support/cleanupFixtures';
import {
  confirmTrashSheet,
  openCategory,
  pressButton,
  pressSwipeButton,
  swipeCard,
} from '../../support/cleanScreens';

async function openSwipeReview() {
  const app = await openCategory('Old screenshots', {
    assets: createScreenshots([3 * MB, 2 * MB, MB]),
  });
  await pressButton(/^Swipe review/);
  return app;
}

test('trashes the marked items and returns to the Clean tab', async () => {
  const app = await openSwipeReview();
  await pressSwipeButton('1 of 3', 'Trash');
  await pressSwipeButton('2 of 3', 'Keep');
  await pressButton('Finish');
  await pressButton('Move to Trash');
  await confirmTrashSheet();
  await screen.findByText('3 MB of 500 MB used');
  expect(app.controls.listTrashedAssetIds()).toEqual([app.assetIds[0]]);
});

test('undoes several swipes', async () => {
  await openSwipeReview();
  await pressSwipeButton('1 of 3', 'Trash');
  await pressSwipeButton('2 of 3', 'Keep');
  await pressSwipeButton('3 of 3', 'Undo');
  await pressSwipeButton('2 of 3', 'Undo');
  expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
});

test('stays on the card after a short drag', async () => {
  await openSwipeReview();
  await swipeCard(-60);
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('unmarks an item in the summary', async () => {
  await openSwipeReview();
  await pressSwipeButton('1 of 3', 'Trash');
  await pressButton('Finish');
  fireEvent.press(await screen.findByRole('checkbox', {checked: true}));
  expect(await screen.findByText('0 items to trash')).toBeOnTheScreen();
});

test('resumes after the app is killed', async () => {
  const app = await openSwipeReview();
  await pressSwipeButton('1 of 3', 'Trash');
  await screen.findByText('1 item · 3 MB');
  await app.relaunch();
  await pressButton(/^Old screenshots/);
  await pressButton(/^Swipe review/);
  await screen.findByText('Picking up where you left off');
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test('returns the card when its decision cannot be saved', async () => {
  const app = await openSwipeReview();
  jest
    .spyOn(app.services.swipe, 'saveSwipe')
    .mockRejectedValue({code: 'DISK_FULL'});
  await pressSwipeButton('1 of 3', 'Keep');
  await screen.findByText(/out of space/);
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('drops a card whose item is removed in another app', async () => {
  const app = await openSwipeReview();
  await screen.findByText('1 of 3');
  await act(async () => app.controls.removeAssets([app.assetIds[0]]));
  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
});

test('reviews a month of the whole library', async () => {
  await openCategory('Month by month', {assets: createScreenshots([MB, MB])});
  await pressButton(/May 2024/);
  await pressSwipeButton('1 of 2', 'Keep');
  await pressSwipeButton('2 of 2', 'Keep');
  await pressButton('Done');
  expect(await screen.findByText('Reviewed')).toBeOnTheScreen();
});
