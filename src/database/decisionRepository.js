import {buildCategorySource, IS_KEPT, LOCAL_BYTES} from './cleanupPredicates';
import {selectEntries} from './selectEntries';

const REQUESTED_IDS = '(SELECT value FROM json_each(?))';
// SQLite's date functions return NULL beyond the year 9999.
const MAX_SQLITE_TIME = Date.UTC(9999, 0);
const MONTH_PATTERN = /^\d{4}-\d{2}$/;

/** A deck is a category or a local calendar month such as '2026-05'. */
const isMonthDeck = deckId => MONTH_PATTERN.test(deckId);

const buildMonthStart = (monthExpression, monthOffset = 0) =>
  `strftime('%s', ${monthExpression} || '-01', '+${monthOffset} month', 'utc') * 1000`;

const NEWEST_MONTH =
  "strftime('%Y-%m', newest.takenAt / 1000.0, 'unixepoch', 'localtime')";
const NEWEST_MONTH_START = buildMonthStart(NEWEST_MONTH);

function buildMonthSource(month) {
  return `mediaItems AS item WHERE item.isDeletable
    AND item.takenAt >= ${buildMonthStart(`'${month}'`)} AND item.takenAt < ${buildMonthStart(`'${month}'`, 1)}`;
}

const DELETE_ORPHANED_SWIPES = {
  sql: "DELETE FROM swipes WHERE decision = 'keep' AND assetId NOT IN (SELECT assetId FROM keptItems)",
};

// The swipes of every deck follow keptItems, so a kept item is never marked for the Trash.
function buildKeptUpdates(assetIds, isKept) {
  const statements = isKept
    ? [
        'INSERT OR IGNORE INTO keptItems SELECT value FROM json_each(?)',
        `UPDATE swipes SET decision = 'keep' WHERE assetId IN ${REQUESTED_IDS}`,
      ]
    : [
        `DELETE FROM keptItems WHERE assetId IN ${REQUESTED_IDS}`,
        `DELETE FROM swipes WHERE decision = 'keep' AND assetId IN ${REQUESTED_IDS}`,
      ];
  return statements.map(sql => ({sql, params: [JSON.stringify(assetIds)]}));
}

/** Stores the items that the user kept, and the swipes of unfinished reviews. */
export function createDecisionRepository(database) {
  return {
    setKept: (assetIds, isKept) =>
      database.executeBatch(buildKeptUpdates(assetIds, isKept)),

    async countKeptItems() {
      const {rows} = await database.execute(
        'SELECT COUNT(*) AS itemCount FROM keptItems CROSS JOIN mediaItems USING (assetId)',
      );
      return rows[0].itemCount;
    },

    clearKeptItems: () =>
      database.executeBatch([
        {sql: 'DELETE FROM keptItems'},
        DELETE_ORPHANED_SWIPES,
      ]),

    /** Removes the swipes of `assetIds` from every deck. */
    async removeSwipes(assetIds) {
      await database.execute(
        `DELETE FROM swipes WHERE assetId IN ${REQUESTED_IDS}`,
        [JSON.stringify(assetIds)],
      );
    },

    /** Lists a deck's swipes, oldest first. */
    async listSwipes(deckId) {
      const {rows} = await database.execute(
        `SELECT assetId, ${LOCAL_BYTES} AS bytes, decision
         FROM swipes CROSS JOIN mediaItems AS item USING (assetId)
         WHERE deckId = ? ORDER BY swipeId`,
        [deckId],
      );
      return rows;
    },

    listUnswipedEntries(deckId, now) {
      const [source, order] = isMonthDeck(deckId)
        ? [`${buildMonthSource(deckId)} AND NOT ${IS_KEPT}`, 'item.takenAt']
        : [buildCategorySource(deckId, now), 'item.bytes DESC'];
      return selectEntries(database, {
        source: `${source} AND item.assetId NOT IN (SELECT assetId FROM swipes WHERE deckId = ?)`,
        order,
        params: [deckId],
      });
    },

    /** Changing the decision of an existing swipe preserves its position. */
    saveSwipe: (deckId, assetId, decision) =>
      database.executeBatch([
        {
          sql: `INSERT INTO swipes (deckId, assetId, decision) VALUES (?, ?, ?)
            ON CONFLICT (assetId, deckId) DO UPDATE SET decision = excluded.decision`,
          params: [deckId, assetId, decision],
        },
        ...buildKeptUpdates([assetId], decision === 'keep'),
      ]),

    revertSwipe: (deckId, assetId) =>
      database.executeBatch([
        {
          sql: 'DELETE FROM swipes WHERE deckId = ? AND assetId = ?',
          params: [deckId, assetId],
        },
        ...buildKeptUpdates([assetId], false),
      ]),

    async removeKeepSwipes(deckId) {
      await database.execute(
        "DELETE FROM swipes WHERE deckId = ? AND decision = 'keep'",
        [deckId],
      );
    },

    resetMonth(month) {
      if (!isMonthDeck(month)) {
        throw new RangeError(`month is "${month}", expected YYYY-MM`);
      }
      return database.executeBatch([
        {sql: 'DELETE FROM swipes WHERE deckId = ?', params: [month]},
        {
          sql: `DELETE FROM keptItems WHERE assetId IN (SELECT assetId FROM ${buildMonthSource(month)})`,
        },
        DELETE_ORPHANED_SWIPES,
      ]);
    },

    /** Lists the months that have items, newest first. The cover is the newest item that is neither a screenshot nor sensitive. */
    async listMonths() {
      // Stepping through the takenAt index converts one time per month to local time, not one per item.
      const {rows} = await database.execute(
        `WITH RECURSIVE newest(takenAt) AS (
           SELECT MAX(takenAt) FROM mediaItems WHERE takenAt < ${MAX_SQLITE_TIME}
           UNION ALL
           SELECT (SELECT MAX(takenAt) FROM mediaItems WHERE takenAt < min(newest.takenAt, ${NEWEST_MONTH_START}))
           FROM newest WHERE takenAt IS NOT NULL
         ), months AS MATERIALIZED (
           SELECT ${NEWEST_MONTH} AS month, ${NEWEST_MONTH_START} AS startsAt, takenAt AS endsAt
           FROM newest
         )
         SELECT month, startsAt, COUNT(*) AS itemCount, SUM(${LOCAL_BYTES}) AS bytes, SUM(${IS_KEPT}) AS keptCount,
           (SELECT COUNT(*) FROM swipes CROSS JOIN mediaItems USING (assetId) WHERE deckId = month AND decision = 'trash') AS markedCount,
           MAX(iif(isScreenshot OR mediaId IN (SELECT mediaId FROM sensitiveFlags), 0, takenAt)) AS coverTakenAt,
           assetId AS coverAssetId
         FROM months CROSS JOIN mediaItems AS item ON takenAt BETWEEN startsAt AND endsAt
         WHERE isDeletable GROUP BY startsAt ORDER BY startsAt DESC`,
      );
      return rows;
    },
  };
}
