// The copy aligns the bytes, which a Float32Array requires.
const toVector = bytes => new Float32Array(new Uint8Array(bytes).buffer);

export function createEmbeddingRepository(database) {
  return {
    saveEmbeddings(embeddings) {
      return database.executeBatch(
        embeddings.flatMap(({mediaId, modelVersion, vector, scale, code}) => [
          {
            sql: 'INSERT OR REPLACE INTO embeddings (mediaId, modelVersion, vector) VALUES (?, ?, ?)',
            params: [
              mediaId,
              modelVersion,
              new Uint8Array(vector.slice().buffer),
            ],
          },
          {
            sql: 'INSERT OR REPLACE INTO embeddingCodes (mediaId, scale, code) VALUES (?, ?, ?)',
            params: [mediaId, scale, code],
          },
        ]),
      );
    },

    async getVectors(mediaIds) {
      const {rows} = await database.execute(
        'SELECT mediaId, vector FROM embeddings WHERE mediaId IN (SELECT value FROM json_each(?))',
        [JSON.stringify(mediaIds)],
      );
      return new Map(rows.map(row => [row.mediaId, toVector(row.vector)]));
    },

    /** One page in one row: SQLite joins the codes, which is far quicker than a buffer for each. */
    async listCodes({afterMediaId, limit}) {
      const {rows} = await database.execute(
        `SELECT json_group_array(mediaId) AS mediaIds,
                json_group_array(scale) AS scales,
                CAST(group_concat(code, '') AS BLOB) AS codes
         FROM (SELECT * FROM embeddingCodes WHERE mediaId > ? ORDER BY mediaId LIMIT ?)`,
        [afterMediaId, limit],
      );
      return {
        mediaIds: JSON.parse(rows[0].mediaIds),
        scales: JSON.parse(rows[0].scales),
        codes: rows[0].codes ?? new Uint8Array(),
      };
    },

    deleteAll() {
      return database.executeBatch([
        {sql: 'DELETE FROM embeddingCodes'},
        {sql: 'DELETE FROM embeddings'},
      ]);
    },
  };
}
