import fs from 'node:fs';
import path from 'node:path';
import mitt from 'mitt';
import {createBillingControls} from '../fakeBilling';
import {createCatalog} from './createCatalog';
import {createDialogs} from './createDialogs';

const DEFAULT_STATE = {
  os: 'android',
  languageTags: ['en-US'],
  libraryAccess: 'granted',
  notificationAccess: 'undetermined',
  lifecycleState: 'active',
  isOnline: true,
  isCharging: true,
  clockOffsetMs: 0,
  hasScreenLock: true,
  isKeyInvalidated: false,
  freeBytes: 32e9,
  downloadStallTimeoutMs: 15000,
  inferenceThreadCount: 1,
  purchase: null,
  pendingProductId: null,
  storeBehavior: 'normal',
  storeDelayMs: 0,
  // The app writes the remaining fields through the platform.
  keyValues: {},
  keychainKey: null,
  layoutDirection: 'ltr',
  isCaptureProtected: false,
  isKeptAwake: false,
  clipboardText: null,
  scheduledTask: null,
  keepAliveNotice: null,
  pendingReminder: null,
  deliveredNotifications: [],
  widgetSnapshot: null,
  initialUrl: null,
  openedUrls: [],
};

/**
 * A simulated phone: everything that outlives the app's process. `initialState`
 * overrides DEFAULT_STATE and whatever `save` stored in `stateDirectory`.
 */
export function createDevice({
  stateDirectory,
  galleryDirectory,
  ...initialState
}) {
  const savePath = path.join(stateDirectory, 'device.json');
  const saved = fs.existsSync(savePath)
    ? JSON.parse(fs.readFileSync(savePath, 'utf8'))
    : {};
  const events = mitt();
  const state = {...DEFAULT_STATE, ...saved.state, lifecycleState: 'active'};
  const getTime = () => Date.now() + state.clockOffsetMs;

  function update(changes) {
    for (const [name, value] of Object.entries(changes)) {
      if (!(name in DEFAULT_STATE)) {
        throw new Error(`Unknown device state field "${name}"`);
      }
      if (state[name] !== value) {
        state[name] = value;
        // The preview's copy of the state has to be current before the app's listeners run.
        events.emit('stateChanged', {[name]: value});
        events.emit(name, value);
      }
    }
  }

  function deliverDueReminder() {
    const reminder = state.pendingReminder;
    if (reminder && reminder.at <= getTime()) {
      const notifications =
        state.notificationAccess === 'granted' ? [reminder] : [];
      update({
        pendingReminder: null,
        deliveredNotifications: [
          ...state.deliveredNotifications,
          ...notifications,
        ],
      });
    }
  }

  events.on('clockOffsetMs', deliverDueReminder);
  // Android destroys keystore keys together with the screen lock.
  events.on('hasScreenLock', hasScreenLock => {
    if (!hasScreenLock && state.os === 'android' && state.keychainKey) {
      update({isKeyInvalidated: true});
    }
  });
  update(initialState);

  const catalog = createCatalog({
    galleryDirectory,
    stateDirectory,
    overlay: saved.overlay,
    getTime,
    onChange: () => events.emit('galleryChanged'),
  });
  const dialogs = createDialogs({state, update, events});
  const device = {
    stateDirectory,
    state,
    events,
    catalog,
    update,
    getTime,
    deliverDueReminder,
    showDialog: dialogs.showDialog,
    networkLog: [],
    // Time for which SQLite and ONNX Runtime blocked Node's thread; a phone runs them on other threads.
    nativeBusyMs: 0,
    save: () =>
      fs.writeFileSync(
        savePath,
        JSON.stringify({state, overlay: catalog.overlay}),
      ),
  };

  device.controls = {
    ...catalog.controls,
    ...dialogs.controls,
    ...createBillingControls(device),
    update,
    getTime,
    getState() {
      deliverDueReminder();
      return {...state};
    },
    getNetworkLog: () => [...device.networkLog],
    setTime: time => update({clockOffsetMs: time - Date.now()}),
    advanceTime: durationMs =>
      update({clockOffsetMs: state.clockOffsetMs + durationMs}),
    openLink: url => events.emit('linkOpened', url),
    /** Applies `changes` while the app is in the background, as a visit to system settings does. */
    updateInBackground(changes = {}) {
      update({lifecycleState: 'background', ...changes});
      update({lifecycleState: 'active'});
    },
  };
  return device;
}
