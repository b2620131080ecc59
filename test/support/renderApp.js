import {
  act,
  configure,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import App from '../../App';
import {createTestServices} from './createTestServices';

// Real decoding and inference take longer than the default second.
configure({asyncUtilTimeout: 20000});

// The services update the screens from their own tasks, which no act() call can wrap.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

async function mountApp(services) {
  const onReady = jest.fn();
  render(<App services={services} onReady={onReady} />);
  await waitFor(() => expect(onReady).toHaveBeenCalled());
  await act(() => services.start());
}

/**
 * Renders the real app over `createTestServices(options)`. `prepare(app)` runs
 * before the first render, and `app.relaunch()` kills and reopens the app.
 */
export async function renderApp({prepare, ...options} = {}) {
  const app = await createTestServices(options);
  await prepare?.(app);
  await mountApp(app.services);

  app.relaunch = async () => {
    await app.kill();
    screen.unmount();
    await app.restart();
    await mountApp(app.services);
    return app;
  };
  return app;
}
