import {createMediaRepository} from './mediaRepository';

const KIND_CONDITIONS = {
  screenshot: 'isScreenshot = 1',
  video: "type = 'video'",
  favorite: 'isFavorite = 1',
};

function buildFilterClause({kinds, range, month}) {
  const conditions = kinds.map(kind => KIND_CONDITIONS[kind]);
  const params = [];
  if (range) {
    conditions.push('takenAt >= ? AND takenAt < ?');
    params.push(range.start, range.end);
  }
  if (month) {
    conditions.push(
      "CAST(strftime('%m', takenAt / 1000, 'unixepoch', 'localtime') AS INTEGER) = ?",
    );
    params.push(month);
  }
  return {sql: conditions.join(' AND ') || '1', params};
}

export function createSearchRepository(database) {
  return {
    getItems: createMediaRepository(database).getByMediaIds,

    /** The ids that pass `filters`, newest first, among `mediaIds` or else the whole library. One JSON value is faster than rows. */
    async listMatchingMediaIds(filters, mediaIds) {
      const {sql, params} = buildFilterClause(filters);
      const idCondition = mediaIds
        ? 'AND mediaId IN (SELECT value FROM json_each(?))'
        : '';
      const {rows} = await database.execute(
        `SELECT json_group_array(mediaId) AS mediaIds
         FROM (SELECT mediaId FROM mediaItems WHERE ${sql} ${idCondition} ORDER BY takenAt DESC, mediaId DESC)`,
        mediaIds ? [...params, JSON.stringify(mediaIds)] : params,
      );
      return JSON.parse(rows[0].mediaIds);
    },
  };
}
