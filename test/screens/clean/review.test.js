import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  createBurst,
  createCopies,
  createScreenshots,
  MB,
} from '../../support/cleanupFixtures';
import {
  confirmTrashSheet,
  openCategory,
  pressButton,
  requestTrashOfAll,
} from '../../support/cleanScreens';

test('keeps the copy that the user chose instead of the suggested keeper', async () => {
  const {controls} = await openCategory('Duplicates', {
    assets: await createCopies(2),
  });
  await pressButton(/^Keep instead/);
  await screen.findByText('Your choice');
  await pressButton(/^Trash 1 look-alike/);
  await confirmTrashSheet();
  await screen.findByText('Nothing to clean here.');
  expect(controls.listAssetIds()).toEqual(['copy0.jpg']);
});

test('"Keep all" leaves no look-alike to trash', async () => {
  await openCategory('Duplicates', {assets: await createCopies(3)});
  await pressButton('Keep all');
  expect(
    await screen.findByRole('button', {name: 'Trash look-alikes'}),
  ).toBeDisabled();
});

test('"Keep all" can be undone', async () => {
  await openCategory('Duplicates', {assets: await createCopies(3)});
  await pressButton('Keep all');
  await pressButton('Undo');
  expect(
    await screen.findByRole('button', {name: /^Trash 2 look-alikes/}),
  ).toBeEnabled();
});

test('trashes a favourite from Compare on an explicit request', async () => {
  const [soft, ...otherFrames] = await createBurst();
  const {controls} = await openCategory('Bursts', {
    assets: [{...soft, isFavorite: true}, ...otherFrames],
  });
  const tiles = await screen.findAllByRole('button', {name: /^Compare/});
  fireEvent.press(tiles[1]);
  await pressButton('Trash');
  await confirmTrashSheet();
  await screen.findByText(/^1 item moved to the Trash/);
  expect(controls.listTrashedAssetIds()).toEqual(['soft.jpg']);
});

test('sends one system request for a double tap on the confirmation', async () => {
  const {controls} = await openCategory('Old screenshots', {
    assets: createScreenshots([MB]),
  });
  controls.setDialogAnswer('trash', 'cancel');
  await requestTrashOfAll();
  const button = await screen.findByTestId('confirm-trash');
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await screen.findByText('Nothing was moved.');
  expect(controls.getDialogLog('trash')).toHaveLength(1);
});

test('returns from a purchase to the confirmation of the whole selection', async () => {
  await openCategory('Old screenshots', {
    assets: createScreenshots([400 * MB, 400 * MB]),
  });
  await requestTrashOfAll();
  await screen.findByText('Move 1 item to the Trash?');
  await pressButton('Get Pro');
  await pressButton(/^Subscribe/);
  await pressButton('Continue');
  expect(
    await screen.findByText('Move 2 items to the Trash?'),
  ).toBeOnTheScreen();
});
