import {toMediaItem} from './mediaRepository';

export function createMemoryRepository(database) {
  return {
    /**
     * Photos taken in the `[start, end)` time ranges that are neither screenshots
     * nor flagged, best first. `isScored` tells whether the sensitive finder has seen one.
     */
    async listCandidates(ranges, limit) {
      const {rows} = await database.execute(
        `SELECT item.*, indexStates.indexedState = 'indexed' AS isScored
         FROM json_each(?) AS timeRange
         CROSS JOIN mediaItems item ON item.takenAt >= timeRange.value ->> 0 AND item.takenAt < timeRange.value ->> 1
         LEFT JOIN indexStates ON indexStates.mediaId = item.mediaId AND indexStates.stage = 'text'
         WHERE item.type = 'photo' AND item.isScreenshot = 0 AND item.sharpness IS NOT NULL
           AND item.mediaId NOT IN (SELECT mediaId FROM sensitiveFlags)
         ORDER BY item.isFavorite DESC,
           -- A photo with four or more lines of text is usually a document.
           EXISTS (SELECT 1 FROM textLines WHERE mediaId = item.mediaId AND lineIndex = 3),
           item.sharpness DESC
         LIMIT ?`,
        [JSON.stringify(ranges), limit],
      );
      return rows.map(toMediaItem);
    },
  };
}
