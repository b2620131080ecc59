import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {chunk} from 'es-toolkit';
import {toByteArray} from 'react-native-quick-base64';
import {createError, ErrorCode} from '../utils/errors';
import {
  startObservingGallery,
  subscribeToGalleryChanges,
} from './galleryChanges';
import {galleryTrash} from './galleryTrash';
import {MediaAccess} from './nativeModules';
import {permissions} from './permissions';
import {toAsset} from './toAsset';

// 'location' and 'playableDuration' would open every file on Android.
const INCLUDED_FIELDS = ['filename', 'fileSize', 'imageSize'];
const LOOKUP_BATCH_SIZE = 500;
const MAX_OUTPUT_PIXELS = 4194304;
const WHOLE_IMAGE = {x: 0, y: 0, width: 1, height: 1};

/** Without full access both systems list a subset and no error, which would look like deletions. */
async function requireFullAccess() {
  const access = await permissions.getLibraryAccess();
  if (access !== 'granted') {
    throw createError(
      ErrorCode.ACCESS_DENIED,
      `Library access is "${access}"; expected "granted"`,
    );
  }
  startObservingGallery();
}

async function fetchPage(params) {
  await requireFullAccess();
  const {edges, page_info: pageInfo} = await CameraRoll.getPhotos({
    assetType: 'All',
    include: INCLUDED_FIELDS,
    ...params,
  });
  return {
    assets: edges.map(({node}) => toAsset(node)),
    nextCursor: pageInfo.has_next_page ? pageInfo.end_cursor : null,
  };
}

async function getAssets(assetIds) {
  const assets = [];
  for (const batch of chunk(assetIds, LOOKUP_BATCH_SIZE)) {
    const page = await fetchPage({first: batch.length, assetIds: batch});
    assets.push(...page.assets);
  }
  return assets;
}

export const gallery = {
  ...galleryTrash,
  getAssets,
  subscribe: subscribeToGalleryChanges,

  listAssets: ({cursor, limit}) =>
    fetchPage({first: limit, ...(cursor && {after: cursor})}),

  // Both image loaders decode a gallery URI at the size of the view.
  getImageUri: item => item.uri,

  async getPlaybackUri(assetId) {
    const [asset] = await getAssets([assetId]);
    if (!asset) {
      throw createError(ErrorCode.ASSET_NOT_FOUND, `No asset "${assetId}"`);
    }
    // The player would download it.
    if (asset.isCloudOnly) {
      throw createError(
        ErrorCode.ASSET_IN_CLOUD,
        `Asset "${assetId}" is only in iCloud`,
      );
    }
    return asset.uri;
  },

  async readPixels(assetId, {width, height, fit = 'inside', region}) {
    if (!(width >= 1 && height >= 1 && width * height <= MAX_OUTPUT_PIXELS)) {
      throw new RangeError(
        `Output size is ${width}x${height}; expected 1 to ${MAX_OUTPUT_PIXELS} pixels`,
      );
    }
    const {base64, ...size} = await MediaAccess.readPixels(assetId, {
      width,
      height,
      fit,
      region: region ?? WHOLE_IMAGE,
    });
    return {...size, data: toByteArray(base64)};
  },

  getLocation: async assetId =>
    (await MediaAccess.getLocation(assetId)) ?? null,

  hashOriginal: assetId => MediaAccess.hashOriginal(assetId),

  exportThumbnail: (assetId, {maxSide, path}) =>
    MediaAccess.exportThumbnail(assetId, maxSide, path),

  exportOriginal: (assetId, outputDirectory) =>
    MediaAccess.exportOriginal(assetId, outputDirectory),

  importOriginal: ({resources, takenAt, location = null, isFavorite = false}) =>
    MediaAccess.importOriginal({resources, takenAt, location, isFavorite}),
};
