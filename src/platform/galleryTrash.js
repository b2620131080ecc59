import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {Platform} from 'react-native';
import {ErrorCode} from '../utils/errors';
import {MediaAccess} from './nativeModules';

const isAndroid = Platform.OS === 'android';
// MediaStore rejects a request with more than 2,000 URIs.
const MAX_BATCH_SIZE = isAndroid ? 2000 : 100000;

function assertBatchSize(assetIds) {
  if (assetIds.length === 0 || assetIds.length > MAX_BATCH_SIZE) {
    throw new RangeError(
      `assetIds.length is ${assetIds.length}; expected 1 to ${MAX_BATCH_SIZE}`,
    );
  }
}

/** camera-roll's deletePhotos is permanent on Android, so it is never called there. */
async function requestAndroidTrashState(assetIds, isTrashed) {
  const isConfirmed = await MediaAccess.requestTrashState(assetIds, isTrashed);
  return isConfirmed ? 'confirmed' : 'cancelled';
}

async function moveToRecentlyDeleted(assetIds) {
  try {
    await CameraRoll.deletePhotos(assetIds.map(assetId => `ph://${assetId}`));
    return 'confirmed';
  } catch (error) {
    if (error.code === ErrorCode.CANCELLED) {
      return 'cancelled';
    }
    throw error;
  }
}

export const galleryTrash = {
  maxTrashBatchSize: MAX_BATCH_SIZE,
  canRestore: isAndroid,

  async requestTrash(assetIds) {
    assertBatchSize(assetIds);
    return isAndroid
      ? requestAndroidTrashState(assetIds, true)
      : moveToRecentlyDeleted(assetIds);
  },

  async requestRestore(assetIds) {
    if (!isAndroid) {
      throw new Error('PhotoKit cannot restore from Recently Deleted');
    }
    assertBatchSize(assetIds);
    return requestAndroidTrashState(assetIds, false);
  },
};
