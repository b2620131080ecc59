import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {openTab, pressButton} from '../support/screenActions';

const OFFLINE_MESSAGE =
  'You’re offline. Connect to the internet and try again.';

test('asks the user to connect when Search opens offline without models', async () => {
  await renderApp({isOnline: false});
  await openTab('Search');
  expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('Find photos by a word')).toBeOnTheScreen();
});

test('downloads the models on a retry after the device connects', async () => {
  const {controls} = await renderApp({isOnline: false});
  await openTab('Search');
  await screen.findByText(OFFLINE_MESSAGE);
  controls.update({isOnline: true});
  await pressButton('Try again');
  expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
});
