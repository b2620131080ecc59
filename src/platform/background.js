import {delay} from 'es-toolkit';
import BackgroundService from 'react-native-background-actions';
import {colors} from '../styles/theme';
import {lifecycle} from './lifecycle';
import {IndexScheduler} from './nativeModules';

const IDLE_CHECK_INTERVAL_MS = 2000;

// The library has one service, which all concurrent tasks share.
let activeTaskCount = 0;
let isServiceRunning = false;

/**
 * The library stops the service when this resolves. It runs only once the
 * service has started, because Android kills an app that stops it earlier.
 */
async function waitUntilIdle() {
  do {
    await delay(IDLE_CHECK_INTERVAL_MS);
  } while (activeTaskCount > 0);
  isServiceRunning = false;
}

async function startService({title, description}) {
  isServiceRunning = true;
  try {
    await BackgroundService.start(waitUntilIdle, {
      taskName: 'RollsiftKeepAlive',
      taskTitle: title,
      taskDesc: description,
      taskIcon: {name: 'ic_notification', type: 'drawable'},
      color: colors.accent,
      foregroundServiceType: ['dataSync'],
    });
  } catch {
    // Android refuses after the daily limit. The task still runs while the app is open.
    isServiceRunning = false;
  }
}

export const background = {
  scheduleTask: ({requiresCharging}) =>
    IndexScheduler.scheduleTask(requiresCharging),

  async runWithKeepAlive(notification, task) {
    activeTaskCount += 1;
    try {
      // Android forbids starting a foreground service from the background.
      if (!isServiceRunning && lifecycle.getState() === 'active') {
        await startService(notification);
      }
      return await task();
    } finally {
      activeTaskCount -= 1;
    }
  },
};
