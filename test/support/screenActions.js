import {fireEvent, screen} from '@testing-library/react-native';

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', {name}));
}

export async function openTab(name) {
  fireEvent.press(await screen.findByRole('tab', {name}));
}

export async function searchFor(query) {
  await openTab('Search');
  fireEvent.changeText(await screen.findByRole('searchbox'), query);
}
