import {buildRawPairPredicate} from './mediaPredicates';
import {toMediaItem} from './mediaRepository';

// The id lists are computed once for each query, which is faster than a lookup for each item.
const RAW_PAIR_IDS = `SELECT item.mediaId FROM mediaItems AS item
  WHERE item.baseName IN (SELECT baseName FROM mediaItems WHERE isRaw = 1) AND ${buildRawPairPredicate('item')}`;
// An original is offered again after a failed job, after an edit, or once its copy is gone.
const PROCESSED_IDS = `SELECT item.mediaId FROM compressionJobs AS job
  CROSS JOIN mediaItems AS item ON item.assetId = job.resultAssetId
  UNION ALL SELECT item.mediaId FROM compressionJobs AS job
  CROSS JOIN mediaItems AS item ON item.assetId = job.assetId
  WHERE job.originalBytes = item.bytes AND job.status != 'failed'
    AND (job.status != 'done' OR EXISTS (SELECT 1 FROM mediaItems WHERE assetId = job.resultAssetId))`;

const INDEX_BY_KIND = {video: 'videosByBytes', photo: 'compressibleJpegs'};
const CONDITION_BY_KIND = {
  video: "m.type = 'video' AND m.isSlowMotion = 0 AND m.durationMs > 0",
  // Android lists no motion photo flag, but Pixel phones mark one in the file name. A copy would
  // drop out of its system burst or RAW+JPEG pair.
  photo: `m.type = 'photo' AND m.mimeType = 'image/jpeg' AND m.isLivePhoto = 0 AND m.burstId IS NULL
    AND m.fileName NOT LIKE 'MVIMG%' AND m.fileName NOT LIKE '%.MP.%'
    AND m.mediaId NOT IN (${RAW_PAIR_IDS})`,
};
const PIXEL_COUNT_BY_KIND = {
  video: 'm.width * m.height * (m.durationMs / 1000.0)',
  photo: 'm.width * m.height',
};

/** Finds the items worth compressing. A candidate is a MediaItem with `estimatedBytes`. */
export function createCompressionCandidateRepository(database, rulesByKind) {
  async function queryCandidates(
    kind,
    {
      columns = '*',
      indexHint = `INDEXED BY ${INDEX_BY_KIND[kind]}`,
      clauses = '',
      params = [],
    },
  ) {
    const rules = rulesByKind[kind];
    const {rows} = await database.execute(
      `SELECT ${columns} FROM (
        SELECT m.*, CAST(max(m.bytes * ?, ${PIXEL_COUNT_BY_KIND[kind]} * ?) AS INTEGER) AS estimatedBytes
        FROM mediaItems AS m ${indexHint}
        WHERE m.bytes BETWEEN ? AND ? AND m.width * m.height BETWEEN 1 AND ? AND estimatedBytes <= m.bytes * ?
          AND m.isCloudOnly = 0 AND m.isDeletable = 1 AND ${CONDITION_BY_KIND[kind]}
          AND m.mediaId NOT IN (${PROCESSED_IDS})
      ) ${clauses}`,
      [
        rules.resultRatio,
        rules.minResultBytesPerPixel,
        rules.minBytes,
        rules.maxBytes,
        rules.maxPixelCount,
        rules.maxResultRatio,
        ...params,
      ],
    );
    return rows;
  }

  return {
    async getTotals(kind) {
      const [totals] = await queryCandidates(kind, {
        columns:
          'COUNT(*) AS count, TOTAL(bytes - estimatedBytes) AS savingBytes',
      });
      return totals;
    },

    /** Lists candidates, largest first. */
    async listCandidates(kind, limit) {
      const rows = await queryCandidates(kind, {
        clauses: 'ORDER BY bytes DESC LIMIT ?',
        params: [limit],
      });
      return rows.map(toMediaItem);
    },

    /** Returns those of `assetIds` that are candidates, largest first. */
    async filterCandidates(kind, assetIds) {
      const rows = await queryCandidates(kind, {
        indexHint: '',
        clauses:
          'WHERE assetId IN (SELECT value FROM json_each(?)) ORDER BY bytes DESC',
        params: [JSON.stringify(assetIds)],
      });
      return rows.map(toMediaItem);
    },
  };
}
