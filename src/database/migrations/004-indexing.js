export default [
  'CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL)',
  `CREATE TABLE modelPacks (
    id TEXT PRIMARY KEY,
    version TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    sha256 TEXT NOT NULL,
    state TEXT NOT NULL
  )`,
  'CREATE TABLE indexStages (stage TEXT PRIMARY KEY, modelVersion TEXT NOT NULL)',
  `CREATE TABLE indexStates (
    mediaId INTEGER NOT NULL REFERENCES mediaItems (mediaId) ON DELETE CASCADE,
    stage TEXT NOT NULL,
    indexedState TEXT NOT NULL DEFAULT 'pending',
    attemptCount INTEGER NOT NULL DEFAULT 0,
    needsGrouping INTEGER NOT NULL DEFAULT 0,
    priority INTEGER NOT NULL,
    PRIMARY KEY (mediaId, stage)
  ) WITHOUT ROWID`,
  'CREATE INDEX indexStatesByPriority ON indexStates (stage, indexedState, priority)',
  'CREATE INDEX indexStatesToGroup ON indexStates (mediaId) WHERE needsGrouping = 1',
];
