import {AppRegistry, Platform} from 'react-native';
import {IndexScheduler, subscribeToNativeEvent} from './nativeModules';

/** Calls `runTask({deadlineAt, signal})` whenever the system grants background time. */
export function registerBackgroundTask(runTask) {
  const controllersByRunId = new Map();

  async function handleRun({runId, deadlineAt}) {
    const controller = new AbortController();
    controllersByRunId.set(runId, controller);
    try {
      await runTask({deadlineAt, signal: controller.signal});
    } catch {
      // Android finishes a headless task only when it resolves. The next run repeats the pending work.
    } finally {
      controllersByRunId.delete(runId);
    }
  }

  if (Platform.OS === 'android') {
    AppRegistry.registerHeadlessTask('RollsiftBackgroundTask', () => handleRun);
  } else {
    subscribeToNativeEvent(
      IndexScheduler,
      'IndexScheduler.taskStarted',
      async run => {
        await handleRun(run);
        await IndexScheduler.finishTask(run.runId);
      },
    );
  }

  subscribeToNativeEvent(IndexScheduler, 'IndexScheduler.taskStopped', runId =>
    controllersByRunId.get(runId)?.abort(),
  );
}
