import {Platform} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';
import {keyValueStore} from './keyValueStore';

const {ANDROID, IOS} = PERMISSIONS;
const ANDROID_13 = 33;
const ANDROID_14 = 34;
const LIBRARY_REQUESTED_KEY = 'permissions.libraryRequested';
const NOTIFICATIONS_REQUESTED_KEY = 'permissions.notificationsRequested';

/** Full access needs every `required` permission; `optional` ones are requested with them. */
function getLibraryPermissions() {
  if (Platform.OS === 'ios') {
    return {required: [IOS.PHOTO_LIBRARY], optional: []};
  }
  return {
    required:
      Platform.Version >= ANDROID_13
        ? [ANDROID.READ_MEDIA_IMAGES, ANDROID.READ_MEDIA_VIDEO]
        : [ANDROID.READ_EXTERNAL_STORAGE],
    optional:
      Platform.Version >= ANDROID_14
        ? [
            ANDROID.ACCESS_MEDIA_LOCATION,
            ANDROID.READ_MEDIA_VISUAL_USER_SELECTED,
          ]
        : [ANDROID.ACCESS_MEDIA_LOCATION],
  };
}

/** Android reports DENIED both before the first request and after a refusal. */
async function classifyMissingGrant(status, requestedKey) {
  const wasRefused =
    status !== RESULTS.DENIED ||
    (Platform.OS === 'android' &&
      (await keyValueStore.getItem(requestedKey)) !== null);
  return wasRefused ? 'denied' : 'undetermined';
}

async function getLibraryAccess() {
  const {required, optional} = getLibraryPermissions();
  const statuses = await checkMultiple([...required, ...optional]);
  const isGranted = permission => statuses[permission] === RESULTS.GRANTED;

  if (required.every(isGranted)) {
    return 'granted';
  }
  if (
    statuses[IOS.PHOTO_LIBRARY] === RESULTS.LIMITED ||
    [...required, ANDROID.READ_MEDIA_VISUAL_USER_SELECTED].some(isGranted)
  ) {
    return 'partial';
  }
  return classifyMissingGrant(statuses[required[0]], LIBRARY_REQUESTED_KEY);
}

async function getNotificationAccess() {
  const {status} = await checkNotifications();
  return status === RESULTS.GRANTED
    ? 'granted'
    : classifyMissingGrant(status, NOTIFICATIONS_REQUESTED_KEY);
}

export const permissions = {
  getLibraryAccess,
  getNotificationAccess,
  openSettings: () => openSettings('application'),

  async requestLibraryAccess() {
    const {required, optional} = getLibraryPermissions();
    await requestMultiple([...required, ...optional]);
    await keyValueStore.setItem(LIBRARY_REQUESTED_KEY, 'true');
    return getLibraryAccess();
  },

  async requestNotificationAccess() {
    await requestNotifications(['alert', 'sound']);
    await keyValueStore.setItem(NOTIFICATIONS_REQUESTED_KEY, 'true');
    return getNotificationAccess();
  },
};
