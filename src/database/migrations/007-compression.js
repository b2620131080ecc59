export default [
  // status: 'queued', 'running', 'done', 'skipped' or 'failed'. The jobs of a kind that are not
  // archived form its current batch. Archived jobs keep their assets from being offered again.
  `CREATE TABLE compressionJobs (
    jobId INTEGER PRIMARY KEY AUTOINCREMENT,
    assetId TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    status TEXT NOT NULL DEFAULT 'queued',
    reason TEXT,
    keepOriginal INTEGER NOT NULL,
    originalMediaId INTEGER NOT NULL,
    originalBytes INTEGER NOT NULL,
    takenAt INTEGER NOT NULL,
    estimatedBytes INTEGER NOT NULL,
    resultBytes INTEGER,
    resultAssetId TEXT,
    attemptCount INTEGER NOT NULL DEFAULT 0,
    isArchived INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX compressionJobsByBatch ON compressionJobs (kind, isArchived, status)',
  'CREATE INDEX compressionJobsByResult ON compressionJobs (resultAssetId)',
  // Covers the totals of the photo candidates, whose query repeats this condition.
  `CREATE INDEX compressibleJpegs ON mediaItems (bytes, width, height)
  WHERE type = 'photo' AND mimeType = 'image/jpeg' AND isLivePhoto = 0 AND burstId IS NULL
    AND fileName NOT LIKE 'MVIMG%' AND fileName NOT LIKE '%.MP.%' AND isCloudOnly = 0 AND isDeletable = 1`,
  'CREATE INDEX rawItems ON mediaItems (baseName) WHERE isRaw = 1',
];
