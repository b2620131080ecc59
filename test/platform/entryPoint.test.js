import {mockNativeSide} from './support/startPhone';

// With a cold cache, the first test transforms the whole app and every library.
jest.setTimeout(600000);

const SYSTEMS = ['android', 'ios'];

function loadEntryPoint(os) {
  const nativeSide = mockNativeSide({os, permissionStatuses: {}});
  const {AppRegistry} = require('react-native');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  require('../../index');
  return {
    ...nativeSide,
    Root: registerComponent.mock.calls.find(
      ([name]) => name === 'Rollsift',
    )[1](),
    getHeadlessTask: taskName =>
      registerHeadlessTask.mock.calls.find(([name]) => name === taskName)[1](),
  };
}

test.each(SYSTEMS)(
  'shows onboarding and hides the splash screen on %s',
  async os => {
    const {Root, nativeModules} = loadEntryPoint(os);
    const {createElement} = require('react');
    const {act, render} = require('@testing-library/react-native/pure');

    const view = render(createElement(Root));

    expect(
      await view.findByRole('button', {name: 'Get started'}, {timeout: 30000}),
    ).toBeTruthy();
    expect(nativeModules.RNBootSplash.hide).toHaveBeenCalled();
    const services = await Root().props.services;
    await act(() => services.stop());
    view.unmount();
  },
);

test('runs the services from the Android headless task without a screen', async () => {
  const {Root, getHeadlessTask, nativeModules} = loadEntryPoint('android');

  await getHeadlessTask('RollsiftBackgroundTask')({
    runId: 'run-1',
    deadlineAt: Date.now() + 60000,
  });

  expect(nativeModules.StoreBilling.getPurchases).toHaveBeenCalled();
  await (await Root().props.services).stop();
});

test('opens no database for an Android widget update', async () => {
  const {getHeadlessTask, hybridObjects} = loadEntryPoint('android');

  await getHeadlessTask('RNWidgetBackgroundTask')({
    widgetName: 'SpaceWidget',
    widgetAction: 'WIDGET_UPDATE',
  });

  expect(hybridObjects.NitroSQLite.executeAsync).not.toHaveBeenCalled();
});
