import {act, screen, userEvent} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {renderApp} from '../support/renderApp';

test('returns to the welcome page when Back is pressed on the access page', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp({
    libraryAccess: 'undetermined',
    settings: {isOnboarded: false},
  });
  await userEvent.press(
    await screen.findByRole('button', {name: 'Get started'}),
  );
  const [, pressBack] = addEventListener.mock.lastCall;

  await act(() => pressBack());

  expect(screen.getByRole('button', {name: 'Get started'})).toBeOnTheScreen();
});
