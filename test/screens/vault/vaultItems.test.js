import fs from 'node:fs';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  createNoisePhoto,
  getVaultFilePath,
  listVaultItemIds,
  listVaultItems,
  TAKEN_AT,
} from '../../support/vaultFixtures';
import {
  pressButton,
  readDisplayedPhoto,
  renderVault,
} from '../../support/vaultScreens';

const DAY_MS = 86_400_000;
const NEWER_PHOTO_LABEL = 'Photo from May 17, 2024';

async function renderFilledVault(options) {
  const photos = await Promise.all([
    createNoisePhoto(),
    createNoisePhoto({takenAt: TAKEN_AT - 10 * DAY_MS}),
  ]);
  return {
    photos,
    app: await renderVault({assets: photos, isMoved: true, ...options}),
  };
}

async function moveFromPicker() {
  await pressButton('Add photos and videos');
  fireEvent.press(await screen.findByRole('checkbox', {name: /^Photo from/}));
  await pressButton(/^Move 1 to vault/);
}

test('says that the original stays in the Trash after a move', async () => {
  await renderVault({assets: [await createNoisePhoto()]});

  await moveFromPicker();

  expect(
    await screen.findByText(/^Originals stay in your phone’s Trash/),
  ).toBeOnTheScreen();
});

test('says that nothing was moved when the system dialog is cancelled', async () => {
  const app = await renderVault({assets: [await createNoisePhoto()]});
  app.controls.setDialogAnswer('trash', 'cancel');

  await moveFromPicker();

  expect(await screen.findByText('Nothing was moved')).toBeOnTheScreen();
});

test('gives the reason for refusing a file of 2 GiB', async () => {
  await renderVault({assets: [await createNoisePhoto({bytes: 2 ** 31})]});

  await moveFromPicker();

  expect(await screen.findByText(/^Too large/)).toBeOnTheScreen();
});

test('shows the next photo in the viewer', async () => {
  const {photos} = await renderFilledVault();
  await pressButton(NEWER_PHOTO_LABEL);

  await pressButton('Next');

  expect(await readDisplayedPhoto()).toEqual(photos[1].data);
});

test('plays a video from its decrypted file', async () => {
  const data = Buffer.from('video content');
  await renderVault({assets: [{data, fileName: 'clip.mp4'}], isMoved: true});

  await pressButton('clip.mp4');

  const player = await waitFor(() => screen.UNSAFE_getByType('VideoPlayer'));
  expect(fs.readFileSync(new URL(player.props.uri))).toEqual(data);
});

test('deletes the selected item only after confirmation', async () => {
  const {app} = await renderFilledVault();
  fireEvent(
    await screen.findByRole('button', {name: NEWER_PHOTO_LABEL}),
    'longPress',
  );
  await pressButton('Delete');
  expect(listVaultItems(app)).toHaveLength(2);

  await pressButton('Delete forever');

  await screen.findByText('1 item deleted');
  expect(listVaultItems(app)).toMatchObject([
    {takenAt: TAKEN_AT - 10 * DAY_MS},
  ]);
});

test('returns to the grid after a restore from the viewer', async () => {
  await renderFilledVault();
  await pressButton(NEWER_PHOTO_LABEL);
  await pressButton('Restore');

  await pressButton('Restore to gallery');

  expect(await screen.findByText(/^1 item · /)).toBeOnTheScreen();
});

test('restores everything after Pro lapses', async () => {
  const {app} = await renderFilledVault({
    async prepare({controls, services}) {
      controls.setPurchase(null);
      await services.entitlement.refreshEntitlement();
    },
  });
  await pressButton('Vault settings');
  await pressButton('Restore all');

  await pressButton('Restore to gallery');

  await screen.findByText('2 items are back in your gallery');
  expect(app.controls.listAssetIds()).toHaveLength(2);
});

test('marks a damaged file beside the intact one', async () => {
  await renderFilledVault({
    prepare: app =>
      fs.truncateSync(getVaultFilePath(app, listVaultItemIds(app)[1]), 500),
  });

  expect(
    await screen.findByRole('button', {name: 'Damaged'}),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: NEWER_PHOTO_LABEL}),
  ).toBeOnTheScreen();
});

test('keeps the screen on during a move', async () => {
  const {controls} = await renderVault({assets: [await createNoisePhoto()]});
  controls.setDialogAnswer('trash', null);

  await moveFromPicker();

  await waitFor(() => expect(controls.getState().isKeptAwake).toBe(true));
});
