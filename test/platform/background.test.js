import {mockNativeSide, startPhone} from './support/startPhone';

const NOTIFICATION = {title: 'Indexing', description: 'Preparing search'};
const RUN = {runId: 'run-1', deadlineAt: 1000};

afterEach(() => jest.useRealTimers());

function registerIosTask(runTask) {
  const nativeSide = mockNativeSide({os: 'ios'});
  require('../../src/platform/registerBackgroundTask').registerBackgroundTask(
    runTask,
  );
  return nativeSide;
}

test('keeps one service until the last of two tasks ends', async () => {
  const {platform, nativeModules} = await startPhone({os: 'ios'});
  const {start, stop} = nativeModules.RNBackgroundActions;
  jest.useFakeTimers();
  for (const durationMs of [1000, 60000]) {
    platform.background.runWithKeepAlive(
      NOTIFICATION,
      () => new Promise(resolve => setTimeout(resolve, durationMs)),
    );
  }

  await jest.advanceTimersByTimeAsync(59000);
  expect(stop).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(5000);

  expect(start).toHaveBeenCalledTimes(1);
  expect(stop).toHaveBeenCalledTimes(1);
});

test('runs the task when the system refuses the service', async () => {
  const {platform, nativeModules} = await startPhone({os: 'android'});
  nativeModules.RNBackgroundActions.start.mockRejectedValue(
    new Error('Not allowed'),
  );

  expect(
    await platform.background.runWithKeepAlive(
      NOTIFICATION,
      async () => 'result',
    ),
  ).toBe('result');
});

test('starts no service from the background', async () => {
  const {platform, nativeModules} = await startPhone({os: 'android'});
  require('react-native').AppState.currentState = 'background';

  await platform.background.runWithKeepAlive(NOTIFICATION, async () => {});

  expect(nativeModules.RNBackgroundActions.start).not.toHaveBeenCalled();
});

test('aborts the signal when the system stops the run', () => {
  const runTask = jest.fn(() => new Promise(() => {}));
  const {emitEvent} = registerIosTask(runTask);
  emitEvent('IndexScheduler.taskStarted', RUN);

  emitEvent('IndexScheduler.taskStopped', RUN.runId);

  expect(runTask.mock.calls[0][0].signal.aborted).toBe(true);
});

test('finishes the iOS task after a failed run', async () => {
  const {emitEvent, nativeModules} = registerIosTask(() =>
    Promise.reject(new Error('Disk full')),
  );
  const finishedRunId = new Promise(resolve =>
    nativeModules.IndexScheduler.finishTask.mockImplementation(resolve),
  );

  emitEvent('IndexScheduler.taskStarted', RUN);

  expect(await finishedRunId).toBe(RUN.runId);
});

test.each(['charging', 'full', 'unknown'])(
  'counts the battery state %s as charging',
  async batteryState => {
    const {platform, nativeModules} = await startPhone({os: 'android'});
    nativeModules.RNDeviceInfo.getPowerState.mockResolvedValue({batteryState});

    expect(await platform.power.isCharging()).toBe(true);
  },
);
