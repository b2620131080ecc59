import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {chunk} from 'es-toolkit';
import {toByteArray} from 'react-native-quick-base64';
import {createError, ErrorCode} from '../utils/errors';
import {files} from './files';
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

  async readPixels(assetId, {width, height, fit, region}) {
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

  async exportOriginal(assetId, outputDirectory) {
    await files.createDirectory(outputDirectory);
    return MediaAccess.exportOriginal(assetId, outputDirectory);
  },

  importOriginal: ({resources, takenAt, location, isFavorite}) =>
    MediaAccess.importOriginal({
      resources,
      takenAt: takenAt ?? Date.now(),
      location: location ?? null,
      isFavorite: Boolean(isFavorite),
    }),
};
