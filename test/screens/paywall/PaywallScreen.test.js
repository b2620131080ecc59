import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../../support/renderApp';
import {openTab, pressButton} from '../../support/screenActions';

async function openPaywall(options) {
  const app = await renderApp(options);
  await openTab('Settings');
  await pressButton('Get Rollsift Pro');
  return app;
}

test('states the price of the chosen offer in the button', async () => {
  await openPaywall();
  fireEvent.press(
    await screen.findByRole('radio', {name: /One-time purchase/}),
  );
  expect(
    screen.getByRole('button', {name: 'Buy once · $39.99'}),
  ).toBeOnTheScreen();
});

test('loads the offers on a retry after the store was unreachable', async () => {
  const {controls} = await openPaywall({isOnline: false});
  await screen.findByText(/The store isn’t answering/);
  controls.update({isOnline: true});
  await pressButton('Try again');
  expect(await screen.findAllByRole('radio')).toHaveLength(3);
});

test.each([
  ['pending', /waiting for approval/],
  ['refuse', /declined the purchase/],
])('explains the store behaviour %s', async (storeBehavior, expectedText) => {
  await openPaywall({storeBehavior});
  await pressButton(/^Subscribe/);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
