import {randomUUID} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import {setImmediate} from 'node:timers/promises';
import {pick, uniq} from 'es-toolkit';
import {createError, ErrorCode} from '../../src/utils/errors';
import {renderImage, renderThumbnail} from '../media/renderImage';
import {validatePixelOptions} from './validatePixelOptions';
import {validateResource} from './validateResource';

const MAX_OUTPUT_PIXEL_COUNT = 4194304;
const ASSET_FIELDS = [
  'assetId',
  'type',
  'fileName',
  'mimeType',
  'width',
  'height',
  'bytes',
  'takenAt',
  'modifiedAt',
  'durationMs',
  'isScreenshot',
  'isFavorite',
  'isLivePhoto',
  'isSlowMotion',
  'isCloudOnly',
  'isDeletable',
  'burstId',
];

/** Stands in for camera-roll and the MediaAccess module. */
export function createGallery(device, {files, subscribe}) {
  const {catalog, state} = device;
  const isAndroid = state.os === 'android';
  const maxTrashBatchSize = isAndroid ? 2000 : 100000;
  const getUri = assetId =>
    `${isAndroid ? 'content://media/' : 'ph://'}${encodeURIComponent(assetId)}`;

  function requireAccess(acceptedStatuses = ['granted', 'partial']) {
    if (!acceptedStatuses.includes(state.libraryAccess)) {
      throw createError(
        ErrorCode.ACCESS_DENIED,
        `Library access is "${state.libraryAccess}"`,
      );
    }
  }

  async function toAssets(records) {
    await setImmediate();
    const descriptions = await Promise.all(records.map(catalog.describeRecord));
    return descriptions.map(description => ({
      ...pick(description, ASSET_FIELDS),
      uri: getUri(description.assetId),
    }));
  }

  function requireRecord(assetId, findRecord = catalog.findRecord) {
    requireAccess();
    // Partial access stands for an empty selection.
    const record = state.libraryAccess === 'granted' && findRecord(assetId);
    if (!record) {
      throw createError(
        ErrorCode.ASSET_NOT_FOUND,
        `No asset has assetId "${assetId}"`,
      );
    }
    return record;
  }

  async function getLocalAsset(assetId) {
    const asset = await catalog.describeRecord(requireRecord(assetId));
    if (asset.isCloudOnly) {
      throw createError(
        ErrorCode.ASSET_IN_CLOUD,
        `The original of asset "${assetId}" is not on the device`,
      );
    }
    return asset;
  }

  async function decodeAsset(assetId, decode) {
    const asset = await catalog.describeRecord(requireRecord(assetId));
    try {
      return await decode(asset);
    } catch (error) {
      throw createError(
        ErrorCode.DECODE_FAILED,
        `Cannot decode asset "${assetId}": ${error.message}`,
        error,
      );
    }
  }

  async function requestChange(kind, assetIds, findRecord) {
    if (assetIds.length === 0 || assetIds.length > maxTrashBatchSize) {
      throw new Error(
        `A ${kind} request takes 1 to ${maxTrashBatchSize} assetIds, received ${assetIds.length}`,
      );
    }
    if (
      assetIds.some(
        assetId => requireRecord(assetId, findRecord).isDeletable === false,
      )
    ) {
      throw new Error(
        `The ${kind} request contains an asset whose isDeletable is false`,
      );
    }
    if ((await device.showDialog(kind, {assetIds})) !== 'confirm') {
      return 'cancelled';
    }
    catalog.updateRecords(assetIds, {isTrashed: kind === 'trash'});
    return 'confirmed';
  }

  async function copyResource(resource, outputDirectory, name) {
    const outputPath = path.join(
      outputDirectory,
      name + path.extname(resource.fileName),
    );
    await files.copy(resource.path, outputPath);
    return {
      ...pick(resource, ['role', 'fileName', 'mimeType']),
      path: outputPath,
      bytes: await files.getSize(outputPath),
    };
  }

  return {
    maxTrashBatchSize,
    canRestore: isAndroid,
    subscribe: listener => subscribe('galleryChanged', () => listener()),
    getPlaybackUri: async assetId =>
      getUri((await getLocalAsset(assetId)).assetId),
    getLocation: async assetId =>
      (await catalog.describeRecord(requireRecord(assetId))).location,
    hashOriginal: async assetId =>
      files.hashFile((await getLocalAsset(assetId)).path),
    requestTrash: assetIds =>
      requestChange('trash', assetIds, catalog.findRecord),

    getImageUri({assetId, uri}, maxSide) {
      if (!uri) {
        throw new Error(`The item with assetId "${assetId}" has no uri`);
      }
      return `${uri}?maxSide=${maxSide}`;
    },

    async requestRestore(assetIds) {
      if (!isAndroid) {
        throw new Error('iOS has no restore request');
      }
      return requestChange('restore', assetIds, catalog.findTrashedRecord);
    },

    async listAssets({cursor, limit}) {
      requireAccess(['granted']);
      const records = catalog.listRecords();
      // An offset, as on Android: a change during paging shifts the following pages.
      const offset = Number(cursor ?? 0);
      const assets = await toAssets(records.slice(offset, offset + limit));
      const hasNextPage = assets.length > 0 && offset + limit < records.length;
      return {assets, nextCursor: hasNextPage ? String(offset + limit) : null};
    },

    async getAssets(assetIds) {
      requireAccess(['granted']);
      // The phone does not keep the order of assetIds.
      const records = uniq(assetIds).map(catalog.findRecord).filter(Boolean);
      return toAssets(records.reverse());
    },

    async readPixels(assetId, options) {
      validatePixelOptions(options);
      const {data, info} = await decodeAsset(assetId, async asset =>
        (
          await renderImage(asset, {
            ...options,
            region: options.region ?? undefined,
          })
        )
          .ensureAlpha()
          .raw()
          .toBuffer({resolveWithObject: true}),
      );
      if (info.width * info.height > MAX_OUTPUT_PIXEL_COUNT) {
        throw new Error(
          `Output size ${info.width}x${info.height} exceeds ${MAX_OUTPUT_PIXEL_COUNT} pixels`,
        );
      }
      return {
        width: info.width,
        height: info.height,
        data: new Uint8Array(data),
      };
    },

    async exportThumbnail(assetId, {maxSide, path: outputPath}) {
      await files.writeBytes(
        outputPath,
        await decodeAsset(assetId, asset => renderThumbnail(asset, maxSide)),
      );
    },

    async exportOriginal(assetId, outputDirectory) {
      const asset = await getLocalAsset(assetId);
      const resources = [{...asset, role: 'primary'}, ...asset.extraResources];
      await fs.mkdir(outputDirectory, {recursive: true});
      return Promise.all(
        resources.map(resource =>
          copyResource(resource, outputDirectory, randomUUID()),
        ),
      );
    },

    async importOriginal({resources, takenAt, location, isFavorite}) {
      requireAccess();
      resources.forEach(validateResource);
      // Android stores one file and reads the location from it.
      const storedResources = isAndroid ? resources.slice(0, 1) : resources;
      const [primary, ...extraResources] = await Promise.all(
        storedResources.map(resource =>
          copyResource(resource, catalog.mediaDirectory, randomUUID()),
        ),
      );
      const [assetId] = catalog.controls.addAssets([
        {
          ...pick(primary, ['path', 'fileName']),
          ...(takenAt && {takenAt}),
          ...(location && !isAndroid && {location}),
          assetId: `imports/${path.basename(primary.path)}`,
          modifiedAt: device.getTime(),
          isFavorite: Boolean(isFavorite),
          isLivePhoto: extraResources.some(
            resource => resource.role === 'pairedVideo',
          ),
          extraResources,
        },
      ]);
      return assetId;
    },
  };
}
