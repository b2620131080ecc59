const BASE_DIRECTORY = '/phone';

const resolveWith = value => jest.fn(async () => value);
const createEmitterMethods = () => ({
  addListener: jest.fn(),
  removeListeners: jest.fn(),
});

function createAsyncStorageModule() {
  const values = new Map();
  return {
    getValues: async (name, keys) =>
      keys.map(key => ({key, value: values.get(key) ?? null})),
    setValues: async (name, entries) =>
      entries.forEach(({key, value}) => values.set(key, value)),
    removeValues: async (name, keys) => keys.forEach(key => values.delete(key)),
  };
}

function createPermissionsModule(permissionStatuses) {
  const getStatus = permission => permissionStatuses[permission] ?? 'denied';
  const getStatuses = async permissions =>
    Object.fromEntries(
      permissions.map(permission => [permission, getStatus(permission)]),
    );
  return {
    check: async permission => getStatus(permission),
    request: jest.fn(async permission => getStatus(permission)),
    checkMultiple: getStatuses,
    requestMultiple: jest.fn(getStatuses),
    checkNotifications: resolveWith({status: 'denied', settings: {}}),
  };
}

const createFileSystemModule = () => ({
  ...createEmitterMethods(),
  RNFSCachesDirectoryPath: `${BASE_DIRECTORY}/cache`,
  RNFSDocumentDirectoryPath: `${BASE_DIRECTORY}/documents`,
  appendFile: resolveWith(),
  downloadFile: resolveWith({statusCode: 200}),
  exists: resolveWith(false),
  getFSInfo: resolveWith({freeSpace: 10000000000}),
  mkdir: resolveWith(),
  read: resolveWith(''),
  readDir: resolveWith([]),
  stopDownload: jest.fn(),
  unlink: resolveWith(),
  writeFile: resolveWith(),
});

const createAppModules = () => ({
  FileAccess: {hashFile: resolveWith(), syncToDisk: resolveWith()},
  IndexScheduler: {
    ...createEmitterMethods(),
    finishTask: resolveWith(),
    scheduleTask: resolveWith(),
  },
  MediaAccess: {
    readPixels: resolveWith(),
    requestTrashState: resolveWith(true),
  },
  StoreBilling: {
    ...createEmitterMethods(),
    getProducts: resolveWith([]),
    getPurchases: resolveWith([]),
    purchase: resolveWith('cancelled'),
    syncPurchases: resolveWith(),
  },
  VideoTranscoder: {
    ...createEmitterMethods(),
    cancel: resolveWith(),
    getCapabilities: resolveWith({canEncodeHevc: true, canEncodeHdr: true}),
    transcode: resolveWith(),
  },
  WidgetBridge: {
    prepareImageDirectory: resolveWith(`${BASE_DIRECTORY}/group/images`),
    publishSnapshot: resolveWith(),
  },
});

/** The native side of every module, as on a fresh install. Absent permissions are 'denied'. */
export const createNativeModules = permissionStatuses => ({
  ...createAppModules(),
  AndroidWidget: {drawWidgetById: jest.fn(), getWidgetInfo: resolveWith([])},
  CaptureProtection: {
    ...createEmitterMethods(),
    allow: resolveWith(),
    prevent: resolveWith(),
  },
  NotifeeApiModule: {
    ...createEmitterMethods(),
    cancelTriggerNotification: resolveWith(),
    createChannel: resolveWith(),
    createTriggerNotification: resolveWith(),
    getInitialNotification: resolveWith(null),
    getTriggerNotificationIds: resolveWith([]),
  },
  Onnxruntime: {},
  QuickBase64: {
    base64FromArrayBuffer: buffer => Buffer.from(buffer).toString('base64'),
    base64ToArrayBuffer: text =>
      new Uint8Array(Buffer.from(text, 'base64')).buffer,
  },
  RNAsyncStorage: createAsyncStorageModule(),
  RNBackgroundActions: {
    ...createEmitterMethods(),
    start: resolveWith(),
    stop: resolveWith(),
  },
  RNBootSplash: {getConstants: () => ({}), hide: resolveWith()},
  RNCCameraRoll: {
    ...createEmitterMethods(),
    deletePhotos: resolveWith(true),
    getPhotos: resolveWith({edges: [], page_info: {has_next_page: false}}),
  },
  RNCCameraRollPermission: createEmitterMethods(),
  RNCClipboard: createEmitterMethods(),
  RNCConfigModule: {
    getConfig: () => ({config: {PACK_BASE_URL: 'https://packs.invalid'}}),
  },
  RNDeviceInfo: {
    ...createEmitterMethods(),
    appVersion: '1.0.0',
    bundleId: 'app.rollsift',
    getPowerState: resolveWith({batteryState: 'unplugged'}),
  },
  RNFSManager: createFileSystemModule(),
  ReactNativeKCKeepAwake: {activate: jest.fn(), deactivate: jest.fn()},
  RNHapticFeedback: {trigger: jest.fn()},
  RNKeychainManager: {
    getGenericPasswordForOptions: resolveWith(false),
    isPasscodeAuthAvailable: resolveWith(true),
    resetGenericPasswordForOptions: resolveWith(true),
    setGenericPasswordForOptions: resolveWith({}),
  },
  RNLocalize: {getLocales: () => [{languageTag: 'en-US'}]},
  RNPermissions: createPermissionsModule(permissionStatuses),
  RNShare: {getConstants: () => ({})},
});
