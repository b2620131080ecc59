const BOOLEAN_COLUMNS = [
  'isScreenshot',
  'isFavorite',
  'isLivePhoto',
  'isSlowMotion',
  'isCloudOnly',
  'isDeletable',
  'isRaw',
];

/** The columns that are copied from the gallery's description of an asset. */
export const ASSET_COLUMNS = [
  'assetId',
  'uri',
  'type',
  'fileName',
  'baseName',
  'mimeType',
  'width',
  'height',
  'bytes',
  'takenAt',
  'modifiedAt',
  'durationMs',
  'burstId',
  ...BOOLEAN_COLUMNS,
];

const INSERT_SQL = `INSERT INTO mediaItems (${ASSET_COLUMNS.join(', ')}, scanState)
  VALUES (${ASSET_COLUMNS.map(() => '?').join(', ')}, ?)`;
const UPDATE_SQL = `UPDATE mediaItems SET ${ASSET_COLUMNS.map(column => `${column} = ?`).join(', ')}
  WHERE assetId = ?`;
const DELETE_SQL =
  'DELETE FROM mediaItems WHERE mediaId IN (SELECT value FROM json_each(?))';

// One JSON value is several times faster to read than rows.
const STORED_ASSETS_SQL = `SELECT json_group_array(json_array(${ASSET_COLUMNS.map(toJsonValue).join(', ')})) AS storedAssets
  FROM json_each(?) AS requested CROSS JOIN mediaItems ON assetId = requested.value`;

function toJsonValue(column) {
  return BOOLEAN_COLUMNS.includes(column)
    ? `json(iif(${column}, 'true', 'false'))`
    : `mediaItems.${column}`;
}

/** Converts a mediaItems row to a MediaItem. Additional columns are preserved. */
export function toMediaItem(row) {
  const item = {...row};
  for (const column of BOOLEAN_COLUMNS) {
    item[column] = Boolean(row[column]);
  }
  return item;
}

function getAssetValues(asset) {
  return ASSET_COLUMNS.map(column => asset[column]);
}

export function createMediaRepository(database) {
  async function selectItems(sql, params) {
    const {rows} = await database.execute(sql, params);
    return rows.map(toMediaItem);
  }

  function selectItemsByKey(column, values) {
    return selectItems(
      `SELECT mediaItems.* FROM json_each(?) AS requested
       CROSS JOIN mediaItems ON mediaItems.${column} = requested.value
       ORDER BY requested.key`,
      [JSON.stringify(values)],
    );
  }

  return {
    /** Returns the items in the order of `assetIds`, omitting unknown ids. */
    getByAssetIds: assetIds => selectItemsByKey('assetId', assetIds),

    /** Returns the items in the order of `mediaIds`, omitting unknown ids. */
    getByMediaIds: mediaIds => selectItemsByKey('mediaId', mediaIds),

    /** True when every one of the normalized `assets` has a row with equal values. */
    async areAssetsStored(assets) {
      const {rows} = await database.execute(STORED_ASSETS_SQL, [
        JSON.stringify(assets.map(asset => asset.assetId)),
      ]);
      return (
        rows[0].storedAssets === JSON.stringify(assets.map(getAssetValues))
      );
    },

    async countItems() {
      const {rows} = await database.execute(
        'SELECT COUNT(*) AS itemCount FROM mediaItems',
      );
      return rows[0].itemCount;
    },

    /** Lists items newest first. A negative `limit` means all items. */
    listItems({limit = -1, offset = 0} = {}) {
      return selectItems(
        'SELECT * FROM mediaItems ORDER BY takenAt DESC, mediaId DESC LIMIT ? OFFSET ?',
        [limit, offset],
      );
    },

    async listAssetIds({afterAssetId, limit}) {
      const {rows} = await database.execute(
        `SELECT json_group_array(assetId) AS assetIds
         FROM (SELECT assetId FROM mediaItems WHERE assetId > ? ORDER BY assetId LIMIT ?)`,
        [afterAssetId, limit],
      );
      return JSON.parse(rows[0].assetIds);
    },

    /** Applies removals, then updates and insertions, in one transaction. */
    applyChanges({removedMediaIds, updatedAssets = [], insertedAssets = []}) {
      return database.executeBatch([
        {sql: DELETE_SQL, params: [JSON.stringify(removedMediaIds)]},
        ...updatedAssets.map(asset => ({
          sql: UPDATE_SQL,
          params: [...getAssetValues(asset), asset.assetId],
        })),
        ...insertedAssets.map(asset => ({
          sql: INSERT_SQL,
          params: [
            ...getAssetValues(asset),
            asset.type === 'video' ? 'done' : 'pending',
          ],
        })),
      ]);
    },

    /** Empties the write-ahead log, which still holds the content of deleted rows. */
    async truncateLog() {
      await database.execute('PRAGMA wal_checkpoint(TRUNCATE)');
    },
  };
}
