import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';

test('shows the four tabs to a user who finished onboarding', async () => {
  await renderApp();

  expect(await screen.findAllByRole('tab')).toHaveLength(4);
});
