import {toMediaItem} from './mediaRepository';

// CROSS JOIN keeps SQLite from scanning the whole library for a few flags.
const ACTIVE_FLAGS = `sensitiveFlags CROSS JOIN mediaItems USING (mediaId)
  WHERE assetId NOT IN (SELECT assetId FROM sensitiveDismissals)`;
const FLAG_COLUMNS = 'sensitiveFlags.type AS flagType, confidence, reasons';

function toFlag({flagType, confidence, reasons}) {
  return {type: flagType, confidence, reasons: reasons.split(',')};
}

export function createFlagRepository(database) {
  /** Stores the classifier's result for a photo's text; `flag` is null when it is not sensitive. */
  function saveResult(mediaId, flag) {
    const statements = [
      {
        sql: 'UPDATE ocrTexts SET isScored = 1 WHERE mediaId = ?',
        params: [mediaId],
      },
      {sql: 'DELETE FROM sensitiveFlags WHERE mediaId = ?', params: [mediaId]},
    ];
    if (flag) {
      statements.push({
        sql: `INSERT INTO sensitiveFlags (mediaId, type, confidence, reasons)
          SELECT mediaId, ?, ?, ? FROM ocrTexts WHERE mediaId = ?`,
        params: [flag.type, flag.confidence, flag.reasons.join(','), mediaId],
      });
    }
    return database.executeBatch(statements);
  }

  async function getFlag(mediaId) {
    const {rows} = await database.execute(
      `SELECT ${FLAG_COLUMNS} FROM ${ACTIVE_FLAGS} AND mediaId = ?`,
      [mediaId],
    );
    return rows.length > 0 ? toFlag(rows[0]) : null;
  }

  async function listFlags() {
    const {rows} = await database.execute(
      `SELECT mediaItems.*, ${FLAG_COLUMNS} FROM ${ACTIVE_FLAGS} ORDER BY confidence DESC, takenAt DESC`,
    );
    return rows.map(({flagType, confidence, reasons, ...itemRow}) => ({
      item: toMediaItem(itemRow),
      ...toFlag({flagType, confidence, reasons}),
    }));
  }

  async function countFlags() {
    const {rows} = await database.execute(
      `SELECT COUNT(*) AS flagCount FROM ${ACTIVE_FLAGS}`,
    );
    return rows[0].flagCount;
  }

  function addDismissals(assetIds) {
    return database.execute(
      'INSERT OR IGNORE INTO sensitiveDismissals (assetId) SELECT value FROM json_each(?)',
      [JSON.stringify(assetIds)],
    );
  }

  function deleteResults() {
    return database.executeBatch([
      {sql: 'DELETE FROM sensitiveFlags'},
      {sql: 'UPDATE ocrTexts SET isScored = 0'},
    ]);
  }

  return {
    saveResult,
    getFlag,
    listFlags,
    countFlags,
    addDismissals,
    deleteResults,
  };
}
