export default [
  `CREATE TABLE embeddings (
    mediaId INTEGER PRIMARY KEY REFERENCES mediaItems (mediaId) ON DELETE CASCADE,
    modelVersion TEXT NOT NULL,
    vector BLOB NOT NULL
  )`,
  // The 8-bit codes have their own table so that loading them reads no float32 vector.
  `CREATE TABLE embeddingCodes (
    mediaId INTEGER PRIMARY KEY REFERENCES embeddings (mediaId) ON DELETE CASCADE,
    scale REAL NOT NULL,
    code BLOB NOT NULL
  )`,
];
