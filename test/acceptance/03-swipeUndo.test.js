import {screen} from '@testing-library/react-native';
import {createScreenshots, MB} from '../support/cleanupFixtures';
import {openCategory, pressButton, swipeCard} from '../support/cleanScreens';

test('swiping left, undoing and swiping right leaves 0 items to trash', async () => {
  await openCategory('Old screenshots', {assets: createScreenshots([MB])});
  await pressButton(/^Swipe review/);

  await swipeCard(-200);
  await screen.findByText('1 item to trash');
  await pressButton('Undo');
  await swipeCard(200);

  expect(await screen.findByText('0 items to trash')).toBeOnTheScreen();
});
