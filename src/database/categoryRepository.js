import {buildCategorySource, LOCAL_BYTES} from './cleanupPredicates';
import {toMediaItem} from './mediaRepository';
import {selectEntries} from './selectEntries';

const LARGEST_FIRST = 'item.bytes DESC';

export function createCategoryRepository(database) {
  return {
    /**
     * Returns `{itemCount, bytes, exclusiveCount, exclusiveBytes}` for each of
     * `categories`. The exclusive figures omit the items of earlier categories.
     */
    async countCategories(categories, now) {
      const suggestions = categories.map(
        (category, index) =>
          `SELECT ${index} AS categoryIndex, item.mediaId, ${LOCAL_BYTES} AS bytes
           FROM ${buildCategorySource(category, now)}`,
      );
      const {rows} = await database.execute(
        `WITH suggestions AS MATERIALIZED (${suggestions.join(' UNION ALL ')})
         SELECT * FROM (
           SELECT categoryIndex, COUNT(*) AS itemCount, SUM(bytes) AS bytes FROM suggestions GROUP BY categoryIndex
         ) LEFT JOIN (
           SELECT categoryIndex, COUNT(*) AS exclusiveCount, SUM(bytes) AS exclusiveBytes
           FROM (SELECT MIN(categoryIndex) AS categoryIndex, bytes FROM suggestions GROUP BY mediaId)
           GROUP BY categoryIndex
         ) USING (categoryIndex)`,
      );
      return categories.map((_, index) => {
        const row = rows.find(({categoryIndex}) => categoryIndex === index);
        return {
          itemCount: row?.itemCount ?? 0,
          bytes: row?.bytes ?? 0,
          exclusiveCount: row?.exclusiveCount ?? 0,
          exclusiveBytes: row?.exclusiveBytes ?? 0,
        };
      });
    },

    listEntries: (category, now) =>
      selectEntries(database, {
        source: buildCategorySource(category, now),
        order: LARGEST_FIRST,
      }),

    /** Lists MediaItems, largest first. A negative `limit` means all items. */
    async listItems(category, now, limit = -1) {
      const {rows} = await database.execute(
        `SELECT item.* FROM ${buildCategorySource(category, now)} ORDER BY ${LARGEST_FIRST} LIMIT ?`,
        [limit],
      );
      return rows.map(toMediaItem);
    },

    async readSummary() {
      const {rows} = await database.execute(
        'SELECT summary FROM cleanupSummary',
      );
      return JSON.parse(rows[0].summary);
    },

    async saveSummary(summary) {
      await database.execute('UPDATE cleanupSummary SET summary = ?', [
        JSON.stringify(summary),
      ]);
    },
  };
}
