import {FINGERPRINT_COLUMNS} from './fingerprintRepository';
import {toMediaItem} from './mediaRepository';

const REQUESTED_IDS = '(SELECT value FROM json_each(?))';

// Candidates only have to connect the items of a group; each member is then
// compared with the keeper directly.
const CANDIDATE_LIMIT = 3;

function buildCandidateQuery(condition, order) {
  return `SELECT own.mediaId, candidate.mediaId AS candidateId
    FROM mediaItems AS own CROSS JOIN mediaItems AS candidate
    WHERE own.mediaId IN ${REQUESTED_IDS} AND candidate.mediaId IN (
      SELECT other.mediaId FROM mediaItems AS other
      WHERE other.mediaId != own.mediaId AND ${condition}
      ORDER BY ${order} LIMIT ${CANDIDATE_LIMIT}
    )`;
}

const ARE_SCANNED_PHOTOS =
  "own.type = 'photo' AND other.type = 'photo' AND other.scanState = 'done'";
const EARLIER_PHOTOS_SQL = buildCandidateQuery(
  `${ARE_SCANNED_PHOTOS} AND other.takenAt BETWEEN own.takenAt - ? AND own.takenAt
   AND (other.takenAt < own.takenAt OR other.mediaId < own.mediaId)`,
  'other.takenAt DESC, other.mediaId DESC',
);
const LATER_PHOTOS_SQL = buildCandidateQuery(
  `${ARE_SCANNED_PHOTOS} AND other.takenAt BETWEEN own.takenAt AND own.takenAt + ?
   AND (other.takenAt > own.takenAt OR other.mediaId > own.mediaId)`,
  'other.takenAt, other.mediaId',
);
const SAME_BURST_SQL = buildCandidateQuery(
  'other.burstId = own.burstId AND other.sharpness IS NOT NULL',
  'other.mediaId',
);
const SAME_SIZE_VIDEOS_SQL = buildCandidateQuery(
  "own.type = 'video' AND other.type = 'video' AND own.bytes > 0 AND other.bytes = own.bytes",
  'other.mediaId',
);

export function createComparisonRepository(database) {
  async function selectPairs(sql, mediaIds, ...params) {
    const {rows} = await database.execute(sql, [
      JSON.stringify(mediaIds),
      ...params,
    ]);
    return rows.map(row => [row.mediaId, row.candidateId]);
  }

  return {
    /** Returns `[mediaId, candidateId]` pairs that are adjacent in time or share a system burst id. */
    async findBurstCandidates(mediaIds, maxIntervalMs) {
      return [
        ...(await selectPairs(EARLIER_PHOTOS_SQL, mediaIds, maxIntervalMs)),
        ...(await selectPairs(LATER_PHOTOS_SQL, mediaIds, maxIntervalMs)),
        ...(await selectPairs(SAME_BURST_SQL, mediaIds)),
      ];
    },

    findSameSizeVideos: mediaIds => selectPairs(SAME_SIZE_VIDEOS_SQL, mediaIds),

    /** Returns the scanned items among `mediaIds`, with their fingerprint columns and `excludedAssetIds`. */
    async getScannedItems(mediaIds) {
      const {rows} = await database.execute(
        `SELECT mediaItems.*, ${FINGERPRINT_COLUMNS},
           (SELECT json_group_array(otherAssetId) FROM excludedPairs WHERE assetId = mediaItems.assetId) AS excludedAssetIds
         FROM mediaItems LEFT JOIN fingerprints USING (mediaId)
         WHERE mediaId IN ${REQUESTED_IDS} AND +scanState = 'done'`,
        [JSON.stringify(mediaIds)],
      );
      return rows.map(row => ({
        ...toMediaItem(row),
        signature: JSON.parse(row.signature),
        excludedAssetIds: JSON.parse(row.excludedAssetIds),
      }));
    },

    /** Returns the stored comparisons whose `firstId` is among `mediaIds`. */
    async getComparisons(mediaIds) {
      const {rows} = await database.execute(
        `SELECT * FROM comparisons WHERE firstId IN ${REQUESTED_IDS}`,
        [JSON.stringify(mediaIds)],
      );
      return rows.map(row => ({...row, isMatch: Boolean(row.isMatch)}));
    },

    /** Stores the comparisons, except those of items that have been removed meanwhile. */
    async saveComparisons(comparisons) {
      if (comparisons.length > 0) {
        await database.execute(
          `REPLACE INTO comparisons (firstId, secondId, kind, isMatch, preferredId, reason)
           SELECT first.mediaId, second.mediaId, value ->> 'kind', value ->> 'isMatch', value ->> 'preferredId', value ->> 'reason'
           FROM json_each(?)
           CROSS JOIN mediaItems AS first ON first.mediaId = value ->> 'firstId'
           CROSS JOIN mediaItems AS second ON second.mediaId = value ->> 'secondId'`,
          [JSON.stringify(comparisons)],
        );
      }
    },

    /** Returns every item that matches or stored groups connect to `mediaIds`, omitting isolated items. */
    async findConnectedIds(mediaIds) {
      const {rows} = await database.execute(
        `WITH RECURSIVE connected (mediaId) AS (
           SELECT value FROM json_each(?)
           WHERE EXISTS (SELECT 1 FROM comparisons WHERE firstId = value AND isMatch = 1)
             OR EXISTS (SELECT 1 FROM comparisons WHERE secondId = value AND isMatch = 1)
             OR EXISTS (SELECT 1 FROM groupMembers WHERE mediaId = value)
           UNION SELECT secondId FROM connected JOIN comparisons ON firstId = mediaId AND isMatch = 1
           UNION SELECT firstId FROM connected JOIN comparisons ON secondId = mediaId AND isMatch = 1
           UNION SELECT keeperId FROM connected JOIN groupMembers USING (mediaId) JOIN similarGroups USING (groupId)
           UNION SELECT groupMembers.mediaId FROM connected
             JOIN similarGroups ON keeperId = connected.mediaId JOIN groupMembers USING (groupId)
         )
         SELECT mediaId FROM connected`,
        [JSON.stringify(mediaIds)],
      );
      return rows.map(row => row.mediaId);
    },
  };
}
