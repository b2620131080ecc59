import {createHybridObjects} from './createHybridObjects';
import {createNativeModules} from './createNativeModules';

const ANDROID_API_LEVEL = 34;

const FULL_ACCESS = {
  'android.permission.READ_MEDIA_IMAGES': 'granted',
  'android.permission.READ_MEDIA_VIDEO': 'granted',
  'ios.permission.PHOTO_LIBRARY': 'granted',
};

/**
 * Resets the module registry and replaces only the native modules, so that
 * every library's own JavaScript runs. Require the code under test afterwards.
 */
export function mockNativeSide({
  os,
  apiLevel = ANDROID_API_LEVEL,
  permissionStatuses = FULL_ACCESS,
}) {
  jest.resetModules();
  const {
    AppState,
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = os;
  Object.defineProperty(Platform, 'Version', {value: apiLevel});
  AppState.currentState = 'active';

  const nativeModules = createNativeModules(permissionStatuses);
  const hybridObjects = createHybridObjects();
  Object.assign(NativeModules, nativeModules);
  global.NitroModulesProxy = {
    version: require('react-native-nitro-modules/package.json').version,
    createHybridObject: name => hybridObjects[name] ?? {},
    box: object => object,
  };
  global.OrtApi = {listSupportedBackends: () => [{name: 'cpu'}]};

  return {
    nativeModules,
    hybridObjects,
    emitEvent: (eventName, payload) =>
      DeviceEventEmitter.emit(eventName, payload),
  };
}

/** Returns the real platform object over a mocked native side. */
export async function startPhone(options) {
  const nativeSide = mockNativeSide(options);
  const {createPlatform} = require('../../../src/platform/createPlatform');
  return {...nativeSide, platform: await createPlatform()};
}
