import {act, fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {renderApp} from './renderApp';

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', {name}));
}

/** Renders the app after its first scan and opens the category card titled `title`. */
export async function openCategory(title, {prepare, ...options}) {
  const app = await renderApp({
    ...options,
    async prepare(preparedApp) {
      await preparedApp.services.scan.runScan();
      await prepare?.(preparedApp);
    },
  });
  await pressButton(new RegExp(`^${title}`));
  return app;
}

export async function confirmTrashSheet() {
  fireEvent.press(await screen.findByTestId('confirm-trash'));
}

export async function requestTrashOfAll() {
  await pressButton('Select all');
  await pressButton(/^Trash \d+ selected/);
}

/** Waits for the card at `position`, such as '1 of 3', and presses one of its buttons. */
export async function pressSwipeButton(position, name) {
  await screen.findByText(position);
  await screen.findByTestId('swipe-card');
  await pressButton(name);
}

/** Drags the current card by `translationX` and releases it. */
export async function swipeCard(translationX) {
  await screen.findByTestId('swipe-card');
  await act(async () =>
    fireGestureHandler(getByGestureTestId('swipe-gesture'), [
      {translationX: 0},
      {translationX},
      {translationX, state: State.END},
    ]),
  );
}
