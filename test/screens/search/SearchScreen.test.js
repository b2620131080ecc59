import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createNamedAssets, scanAndIndex} from '../../support/indexedGallery';
import {renderApp} from '../../support/renderApp';
import {openTab, pressButton, searchFor} from '../../support/screenActions';

async function renderIndexedApp(options) {
  return renderApp({
    packs: ['search'],
    assets: await createNamedAssets(['bird', 'bicycle']),
    prepare: scanAndIndex,
    ...options,
  });
}

test('says that no photos match an absent subject', async () => {
  await renderIndexedApp();
  await searchFor('pizza');
  expect(await screen.findByText('No photos match')).toBeOnTheScreen();
});

test('says that an unknown word was matched against text only', async () => {
  await renderIndexedApp();
  await searchFor('bird zorblat');
  expect(
    await screen.findByText(
      '“zorblat” was matched against text in photos only.',
    ),
  ).toBeOnTheScreen();
});

test('keeps the newer results when an older query finishes later', async () => {
  const {services} = await renderIndexedApp();
  let finishOlderQuery;
  jest
    .spyOn(services.search, 'searchPhotos')
    .mockImplementationOnce(
      () => new Promise(resolve => (finishOlderQuery = resolve)),
    );
  await searchFor('pizza');
  await waitFor(() => expect(finishOlderQuery).toBeDefined());
  await searchFor('bird');
  await screen.findByText('1 result');
  await act(async () =>
    finishOlderQuery({hits: [], totalCount: 0, unknownWords: []}),
  );
  expect(screen.getByText('1 result')).toBeOnTheScreen();
});

test('searches for a suggestion from the gallery', async () => {
  await renderIndexedApp();
  await openTab('Search');
  await pressButton('bicycle');
  expect(await screen.findByText('1 result')).toBeOnTheScreen();
});

test('links to the setting while indexing waits for the charger', async () => {
  await renderIndexedApp({isCharging: false});
  await openTab('Search');
  await screen.findByText('0 of 2 indexed');
  await pressButton('Settings');
  expect(
    await screen.findByRole('switch', {
      name: 'Index only while charging',
      checked: true,
    }),
  ).toBeOnTheScreen();
});

test('trashes the selected results', async () => {
  const {controls} = await renderIndexedApp();
  await searchFor('bird');
  fireEvent(await screen.findByTestId('media-tile'), 'longPress');
  await pressButton(/^Trash 1 ·/);
  await pressButton(/^Move to Trash/);
  await waitFor(() =>
    expect(controls.listTrashedAssetIds()).toEqual(['bird.jpg']),
  );
});

test('offers the search pack of the interface language before a query', async () => {
  await renderIndexedApp({languageTags: ['de-DE']});
  await openTab('Suche');
  expect(await screen.findByText('Suchpaket: Deutsch')).toBeOnTheScreen();
});
