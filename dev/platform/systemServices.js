import {mkdirSync} from 'node:fs';
import {access} from 'node:fs/promises';
import path from 'node:path';
import {omit} from 'es-toolkit';

const ACCESS_BY_ANSWER = {
  confirm: 'granted',
  partial: 'partial',
  cancel: 'denied',
};

function createPermissions({state, update, showDialog}) {
  // The system asks once; afterwards only its settings change the answer.
  async function requestAccess(fieldName, dialogKind) {
    if (state[fieldName] === 'undetermined') {
      update({[fieldName]: ACCESS_BY_ANSWER[await showDialog(dialogKind)]});
    }
    return state[fieldName];
  }

  return {
    getLibraryAccess: async () => state.libraryAccess,
    requestLibraryAccess: () =>
      requestAccess('libraryAccess', 'libraryPermission'),
    getNotificationAccess: async () => state.notificationAccess,
    requestNotificationAccess: () =>
      requestAccess('notificationAccess', 'notificationPermission'),
    openSettings: async () => void showDialog('settings'),
  };
}

function createKeyValueStore({state, update}) {
  return {
    getItem: async key => state.keyValues[key] ?? null,
    removeItem: async key => update({keyValues: omit(state.keyValues, [key])}),
    async setItem(key, value) {
      if (typeof value !== 'string') {
        throw new Error(
          `The value of key "${key}" has type ${typeof value}, expected string`,
        );
      }
      update({keyValues: {...state.keyValues, [key]: value}});
    },
  };
}

function createNotifications({state, update, getTime, deliverDueReminder}) {
  function replaceReminder(pendingReminder) {
    deliverDueReminder();
    update({pendingReminder});
  }

  return {
    cancelReminder: async () => replaceReminder(null),
    async scheduleReminder(reminder) {
      if (reminder.at <= getTime()) {
        throw new Error(
          `The reminder time ${reminder.at} is not in the future`,
        );
      }
      replaceReminder(reminder);
    },
    async hasPendingReminder() {
      deliverDueReminder();
      return state.pendingReminder !== null;
    },
  };
}

/** The members of the platform that only read or write the device's state. */
export function createSystemServices(device, {files, subscribe}) {
  const {state, update} = device;
  const widgetDirectory = path.join(device.stateDirectory, 'widgets');
  mkdirSync(widgetDirectory, {recursive: true});

  return {
    permissions: createPermissions(device),
    keyValueStore: createKeyValueStore(device),
    notifications: createNotifications(device),
    clock: {now: device.getTime},
    display: {setKeepAwake: async isKeptAwake => update({isKeptAwake})},
    haptics: {trigger: () => {}},
    clipboard: {setText: async clipboardText => update({clipboardText})},
    captureProtection: {
      setEnabled: async isCaptureProtected => update({isCaptureProtected}),
    },
    lifecycle: {
      getState: () => state.lifecycleState,
      subscribe: listener => subscribe('lifecycleState', listener),
    },
    power: {
      isCharging: async () => state.isCharging,
      subscribe: listener => subscribe('isCharging', listener),
    },
    locale: {
      getLanguageTags: () => state.languageTags,
      setLayoutDirection: async layoutDirection => update({layoutDirection}),
    },
    widgets: {
      directory: widgetDirectory,
      publishSnapshot: async widgetSnapshot => update({widgetSnapshot}),
    },
    links: {
      getInitialUrl: async () => state.initialUrl,
      subscribe: listener => subscribe('linkOpened', listener),
      openUrl: async url => update({openedUrls: [...state.openedUrls, url]}),
    },
    share: {
      async shareFile(file) {
        if (!file.path.startsWith(files.cacheDirectory + path.sep)) {
          throw new Error(
            `path ${file.path} is outside cacheDirectory, which Android cannot share`,
          );
        }
        await access(file.path);
        await device.showDialog('share', file);
      },
    },
    background: {
      scheduleTask: async scheduledTask => update({scheduledTask}),
      async runWithKeepAlive(keepAliveNotice, task) {
        update({keepAliveNotice});
        try {
          return await task();
        } finally {
          update({keepAliveNotice: null});
        }
      },
    },
  };
}
