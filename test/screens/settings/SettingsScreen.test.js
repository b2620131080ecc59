import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../../support/renderApp';
import {openTab, pressButton} from '../../support/screenActions';

test('follows the first supported device language', async () => {
  await renderApp({languageTags: ['fi-FI', 'de-AT']});
  expect(
    await screen.findByRole('tab', {name: 'Einstellungen'}),
  ).toBeOnTheScreen();
});

test('keeps a chosen language after a relaunch', async () => {
  const app = await renderApp();
  await openTab('Settings');
  await pressButton(/^Language/);
  fireEvent.press(await screen.findByRole('radio', {name: 'Deutsch'}));
  await screen.findByRole('heading', {name: 'Sprache'});
  await app.relaunch();
  expect(
    await screen.findByRole('tab', {name: 'Einstellungen'}),
  ).toBeOnTheScreen();
});

test('deletes one pack', async () => {
  const {services} = await renderApp({packs: ['translate-es']});
  await openTab('Settings');
  await pressButton(/^Models and language packs/);
  await pressButton('Delete: Español');
  await screen.findByRole('button', {name: 'Download: Español'});
  expect(services.packs.getInstalledPack('translate-es')).toBeNull();
});
