import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  createVideoAsset,
  mockTranscoder,
  stallNextTranscode,
} from '../../support/compressionFixtures';
import {renderApp} from '../../support/renderApp';

async function renderCleanTab({transcoder, ...options} = {}) {
  return renderApp({
    isPro: true,
    assets: [createVideoAsset()],
    prepare: app => (app.transcode = mockTranscoder(app, transcoder)),
    ...options,
  });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', {name}));
}

async function startCompression(choice = /Replace the originals/) {
  await pressButton(/save about/);
  await pressButton('Select all');
  await pressButton('Compress 1 video · 12 MB');
  fireEvent.press(await screen.findByRole('radio', {name: choice}));
  await pressButton('Start');
}

test('opens the Paywall from the locked card of a free user', async () => {
  await renderCleanTab({isPro: false});

  await pressButton(/Compress videos/);

  expect(await screen.findByText(/Restore purchases/)).toBeOnTheScreen();
});

test('lists a candidate with its estimated size', async () => {
  await renderCleanTab();

  await pressButton('1 item · save about 8 MB');

  expect(await screen.findByText('12 MB → about 4 MB')).toBeOnTheScreen();
});

test('explains that the phone has no H.265 encoder', async () => {
  await renderCleanTab({transcoder: {canEncodeHevc: false}});

  await pressButton(/Compress videos/);

  expect(
    await screen.findByText('This phone can’t make H.265 videos.'),
  ).toBeOnTheScreen();
});

test('shows the actual saving and trashes the original after replacing', async () => {
  const app = await renderCleanTab({transcoder: {output: {mediaBytes: 5e6}}});

  await startCompression();

  expect(
    await screen.findByText(/The originals are in the Trash/),
  ).toBeOnTheScreen();
  expect(screen.getByText('12 MB → 5 MB')).toBeOnTheScreen();
  expect(app.controls.listTrashedAssetIds()).toEqual(app.assetIds);
});

test('leaves both files in the gallery for "Keep both"', async () => {
  const app = await renderCleanTab();

  await startCompression(/Keep both/);

  expect(await screen.findByText(/beside the originals/)).toBeOnTheScreen();
  expect(app.controls.listAssetIds()).toHaveLength(2);
});

test('offers the trash request again after the system dialog is cancelled', async () => {
  const app = await renderCleanTab();
  app.controls.setDialogAnswer('trash', 'cancel');
  await startCompression();
  await waitFor(() =>
    expect(app.controls.getDialogLog('trash')).toMatchObject([
      {answer: 'cancel'},
    ]),
  );
  app.controls.setDialogAnswer('trash', 'confirm');

  fireEvent.press(
    await screen.findByRole('button', {
      name: 'Trash 1 original · 12 MB',
      busy: false,
    }),
  );

  await waitFor(() =>
    expect(app.controls.listTrashedAssetIds()).toEqual(app.assetIds),
  );
});

test('shows the reason for a failed job', async () => {
  await renderCleanTab({transcoder: {output: {iso6709: null}}});

  await startCompression();

  expect(
    await screen.findByText('The copy didn’t match the original.'),
  ).toBeOnTheScreen();
});

test('shows the progress of the running job', async () => {
  const app = await renderCleanTab();
  stallNextTranscode(app.transcode);

  await startCompression();

  expect(await screen.findByText('40%')).toBeOnTheScreen();
});

test('returns to the candidates after Stop', async () => {
  const app = await renderCleanTab();
  stallNextTranscode(app.transcode);
  await startCompression();

  await pressButton('Stop');

  expect(
    await screen.findByRole('checkbox', {name: /12 MB → about 4 MB/}),
  ).toBeOnTheScreen();
});

test('resumes an interrupted batch after a restart', async () => {
  const app = await renderCleanTab();
  stallNextTranscode(app.transcode);
  await startCompression();
  await screen.findByText('40%');
  await app.relaunch();
  mockTranscoder(app);

  await pressButton('Paused');
  await pressButton('Resume');

  expect(
    await screen.findByText(/The originals are in the Trash/),
  ).toBeOnTheScreen();
});
