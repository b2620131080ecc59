import {createMediaRepository} from './mediaRepository';

const KIND_CONDITIONS = {
  screenshot: 'isScreenshot = 1',
  video: "mediaItems.type = 'video'",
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

const DATE_ORDER = 'takenAt DESC, mediaId DESC';

export function createSearchRepository(database) {
  // One JSON value is faster to read than rows.
  async function selectValues(sql, params) {
    const {rows} = await database.execute(
      `SELECT json_group_array(value) AS selectedValues FROM (${sql})`,
      params,
    );
    return JSON.parse(rows[0].selectedValues);
  }

  function selectIndices(mediaIds, {sql = '1', params = []}, order) {
    return selectValues(
      `SELECT requested.key AS value FROM json_each(?) AS requested
       CROSS JOIN mediaItems ON mediaId = requested.value
       WHERE ${sql} ORDER BY ${order}`,
      [JSON.stringify(mediaIds), ...params],
    );
  }

  return {
    getItems: createMediaRepository(database).getByMediaIds,

    /** The ids of all items that pass `filters`, newest first. */
    listMatchingMediaIds(filters) {
      const {sql, params} = buildFilterClause(filters);
      return selectValues(
        `SELECT mediaId AS value FROM mediaItems WHERE ${sql} ORDER BY ${DATE_ORDER}`,
        params,
      );
    },

    /** The ascending indices into `mediaIds` of the items that pass `filters`. */
    listMatchingIndices: (mediaIds, filters) =>
      selectIndices(mediaIds, buildFilterClause(filters), 'requested.key'),

    /** The indices into `mediaIds`, newest item first, omitting unknown ids. */
    listIndicesByDate: mediaIds => selectIndices(mediaIds, {}, DATE_ORDER),
  };
}
