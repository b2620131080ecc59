import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {getMimeType, readMediaMetadata} from '../media/readMediaMetadata';

const ASSET_DEFAULTS = {
  width: 0,
  height: 0,
  bytes: 0,
  durationMs: 0,
  isFavorite: false,
  isLivePhoto: false,
  isSlowMotion: false,
  isCloudOnly: false,
  isDeletable: true,
  burstId: null,
  location: null,
  extraResources: [],
};

function readDirectoryRecords(galleryDirectory) {
  const isVisibleMedia = relativePath =>
    getMimeType(relativePath) && !/(^|[\\/])\./.test(relativePath);
  return fs
    .readdirSync(galleryDirectory, {recursive: true})
    .filter(isVisibleMedia)
    .sort()
    .flatMap(relativePath => {
      const filePath = path.resolve(galleryDirectory, relativePath);
      const stats = fs.statSync(filePath, {throwIfNoEntry: false});
      return stats?.isFile()
        ? {
            assetId: relativePath.replaceAll(path.sep, '/'),
            path: filePath,
            fileName: path.basename(filePath),
            modifiedAt: Math.floor(stats.mtimeMs),
          }
        : [];
    });
}

/**
 * The system's media index: the files of `galleryDirectory`, whose assetId is
 * their relative path, under an `overlay` of additions, edits and removals.
 * A record holds the asset fields that override the metadata of its file.
 */
export function createCatalog({
  galleryDirectory,
  stateDirectory,
  overlay = {},
  getTime,
  onChange,
}) {
  const mediaDirectory = path.join(stateDirectory, 'media');
  fs.mkdirSync(mediaDirectory, {recursive: true});
  const records = new Map(
    (galleryDirectory ? readDirectoryRecords(galleryDirectory) : []).map(
      record => [record.assetId, record],
    ),
  );
  Object.values(overlay).forEach(record => records.set(record.assetId, record));
  const metadataByPath = new Map();
  let sortedRecords = null;
  let addedCount = Object.keys(overlay).length;

  const isInGallery = record =>
    record !== undefined && !record.isTrashed && !record.isRemoved;
  // MediaStore orders by file time, which also spares reading every file before the first page.
  const getSortTime = record => record.takenAt ?? record.modifiedAt;

  function saveRecords(changedRecords) {
    for (const record of changedRecords) {
      records.set(record.assetId, record);
      overlay[record.assetId] = record;
    }
    sortedRecords = null;
    onChange();
  }

  function getRecord(assetId) {
    if (!records.has(assetId)) {
      throw new Error(`The gallery has no record with assetId "${assetId}"`);
    }
    return records.get(assetId);
  }

  function updateRecords(assetIds, changes) {
    saveRecords(assetIds.map(assetId => ({...getRecord(assetId), ...changes})));
  }

  function writeMediaFile(fileName, data) {
    const filePath = path.join(
      mediaDirectory,
      randomUUID() + path.extname(fileName),
    );
    fs.writeFileSync(filePath, data);
    return filePath;
  }

  function createRecord({data, ...fields}) {
    addedCount++;
    const extension = fields.path
      ? path.extname(fields.path)
      : {video: '.mp4'}[fields.type];
    const fileName =
      fields.fileName ?? `IMG_${addedCount}${extension ?? '.jpg'}`;
    const assetId =
      fields.assetId ??
      (records.has(fileName) ? `${addedCount}/${fileName}` : fileName);
    return {
      modifiedAt: fields.takenAt ?? getTime(),
      ...fields,
      ...(data && {path: writeMediaFile(fileName, data)}),
      assetId,
      fileName,
    };
  }

  function readFileMetadata(filePath) {
    if (!metadataByPath.has(filePath)) {
      metadataByPath.set(filePath, readMediaMetadata(filePath));
    }
    return metadataByPath.get(filePath);
  }

  function listRecords() {
    sortedRecords ??= [...records.values()]
      .filter(isInGallery)
      .sort((a, b) => getSortTime(b) - getSortTime(a));
    return sortedRecords;
  }

  function addAssets(descriptions) {
    const addedRecords = descriptions.map(description => {
      const record = createRecord(description);
      records.set(record.assetId, record);
      return record;
    });
    saveRecords(addedRecords);
    return addedRecords.map(record => record.assetId);
  }

  return {
    overlay,
    mediaDirectory,
    listRecords,
    updateRecords,
    findRecord: assetId =>
      isInGallery(records.get(assetId)) ? records.get(assetId) : null,
    findTrashedRecord: assetId =>
      records.get(assetId)?.isTrashed ? records.get(assetId) : null,

    /** The record completed with its file's metadata. */
    async describeRecord(record) {
      const metadata = record.path ? await readFileMetadata(record.path) : {};
      const mimeType =
        record.mimeType ?? metadata.mimeType ?? getMimeType(record.fileName);
      return {
        ...ASSET_DEFAULTS,
        ...metadata,
        mimeType,
        type: mimeType?.startsWith('video/') ? 'video' : 'photo',
        takenAt: metadata.takenAt ?? record.modifiedAt,
        isScreenshot: record.fileName.startsWith('Screenshot'),
        ...record,
      };
    },

    controls: {
      /** Each description has `data`, `path` or neither (metadata only), and any asset fields. Returns the assetIds. */
      addAssets,
      /** Overrides asset fields. `data` replaces the content, as an edit does. */
      updateAsset(assetId, {data, ...fields}) {
        const {fileName, modifiedAt} = getRecord(assetId);
        const content = data && {
          path: writeMediaFile(fileName, data),
          modifiedAt: Math.max(getTime(), modifiedAt + 1000),
        };
        updateRecords([assetId], {...content, ...fields});
      },
      removeAssets: assetIds =>
        updateRecords(assetIds, {isRemoved: true, isTrashed: false}),
      restoreAssets: assetIds => updateRecords(assetIds, {isTrashed: false}),
      getAssetPath: assetId => getRecord(assetId).path,
      listAssetIds: () => listRecords().map(record => record.assetId),
      listTrashedAssetIds: () =>
        [...records.values()]
          .filter(record => record.isTrashed)
          .map(record => record.assetId),
    },
  };
}
