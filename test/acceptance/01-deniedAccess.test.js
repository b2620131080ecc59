import {act, screen, waitFor} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {openTab, pressButton} from '../support/screenActions';

test('opens system settings from Clean when a fresh install was denied access', async () => {
  const {controls} = await renderApp({
    libraryAccess: 'undetermined',
    settings: {isOnboarded: false},
  });
  controls.setDialogAnswer('libraryPermission', 'cancel');
  await pressButton('Get started');
  await pressButton('Allow access');
  await pressButton('Not now');
  await screen.findByText('Find photos by a word');
  await pressButton('Not now');
  await screen.findByRole('tab', {name: 'Clean', selected: true});

  expect(screen.getByText('Photo access is off')).toBeOnTheScreen();
  await pressButton('Open system settings');
  await waitFor(() =>
    expect(controls.getDialogLog('settings')).toHaveLength(1),
  );
});

test.each(['Clean', 'Search', 'Vault', 'Settings'])(
  'explains partial access on the %s tab',
  async name => {
    await renderApp({libraryAccess: 'partial'});
    await openTab(name);
    expect(await screen.findByRole('heading', {name})).toBeOnTheScreen();
    expect(screen.getByText('Only some photos are shared')).toBeOnTheScreen();
  },
);

test('leaves the blocked state on return from system settings', async () => {
  const {controls} = await renderApp({libraryAccess: 'denied'});
  await screen.findByText('Photo access is off');
  await act(async () =>
    controls.updateInBackground({libraryAccess: 'granted'}),
  );
  await waitFor(() =>
    expect(screen.queryByText('Photo access is off')).toBeNull(),
  );
});
