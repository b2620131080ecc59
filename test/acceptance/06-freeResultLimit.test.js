import {screen, waitFor} from '@testing-library/react-native';
import {range} from 'es-toolkit';
import {createPhoto, PHOTOS} from '../support/images';
import {createNamedAssets, scanAndIndex} from '../support/indexedGallery';
import {renderApp} from '../support/renderApp';
import {pressButton, searchFor} from '../support/screenActions';

async function searchTwentyBirds() {
  const birds = await Promise.all(
    range(20).map(async index => ({
      fileName: `bird${index}.jpg`,
      data: await createPhoto(PHOTOS.bird, {width: 400 + 10 * index}),
      takenAt: 1e12 + index * 1e8,
    })),
  );
  await renderApp({
    packs: ['search'],
    assets: [...birds, ...(await createNamedAssets(['city', 'temple']))],
    prepare: scanAndIndex,
  });
  await searchFor('bird');
}

const waitForTileCount = count =>
  waitFor(() =>
    expect(screen.getAllByTestId('media-tile')).toHaveLength(count),
  );

test('shows a free user 6 results and a locked row with the total of 20', async () => {
  await searchTwentyBirds();
  expect(await screen.findByText('See all 20 results')).toBeOnTheScreen();
  await waitForTileCount(6);
});

test('returns to all results after a purchase from the locked row', async () => {
  await searchTwentyBirds();
  await pressButton(/See all 20 results/);
  await pressButton('Subscribe · $17.99 a year');
  await pressButton('Continue');
  await waitFor(() =>
    expect(screen.getAllByTestId('media-tile').length).toBeGreaterThan(6),
  );
  expect(screen.queryByText('See all 20 results')).toBeNull();
});
