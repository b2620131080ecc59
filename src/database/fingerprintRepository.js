export const SIGNATURE_LENGTH = 12;
export const MAX_HAMMING_DISTANCE = 6;

const SIGNATURE_COLUMNS = Array.from(
  {length: SIGNATURE_LENGTH},
  (_, index) => `signature${index}`,
);

// Multi-index hashing. Two hashes that differ in more than `radius` bits of
// every 16-bit band differ in at least 2 + 2 + 2 + 1 = 7 bits, so probing each
// band within its radius finds every hash within MAX_HAMMING_DISTANCE.
const BANDS = [
  {shift: 0, radius: 1},
  {shift: 16, radius: 1},
  {shift: 32, radius: 1},
  {shift: 48, radius: 0},
];
const PROBE_MASKS = [0, ...Array.from({length: 16}, (_, bit) => 2 ** bit)];

// SQLite has neither an XOR operator nor a population count.
const buildXor = (left, right) =>
  `((${left} | ${right}) - (${left} & ${right}))`;

function buildBitCount(value) {
  const pairs = `(${value} - ((${value} >> 1) & 0x5555555555555555))`;
  const nibbles = `((${pairs} & 0x3333333333333333) + ((${pairs} >> 2) & 0x3333333333333333))`;
  return `(((${nibbles} + (${nibbles} >> 4)) & 0x0f0f0f0f0f0f0f0f) % 255)`;
}

const HASH_DIFFERENCE = buildXor('own.hash', 'probed.hash');

function buildBandMiss({shift}) {
  const bits = `((${HASH_DIFFERENCE} >> ${shift}) & 65535)`;
  return `(${bits} & (${bits} - 1)) != 0`;
}

// A hash that an earlier band has found is skipped, so each neighbour appears once.
function buildBandQuery({shift, radius}, bandIndex) {
  const ownBand = `((own.hash >> ${shift}) & 65535)`;
  const masks = radius === 0 ? [0] : PROBE_MASKS;
  const conditions = [
    `((probed.hash >> ${shift}) & 65535) = ${buildXor(ownBand, 'mask.column1')}`,
    // Lossless screenshots of one size are duplicates only if they are identical,
    // so the hash here and the first signature value below must be equal.
    '(probed.losslessSize = own.losslessSize AND probed.hash != own.hash) IS NOT TRUE',
    ...BANDS.slice(0, bandIndex).map(buildBandMiss),
    `${buildBitCount(HASH_DIFFERENCE)} <= ${MAX_HAMMING_DISTANCE}`,
  ];
  return `SELECT probed.mediaId FROM (VALUES ${masks.map(mask => `(${mask})`).join(', ')}) AS mask
    CROSS JOIN fingerprints AS probed INDEXED BY fingerprintsByBand${shift}
    WHERE ${conditions.join(' AND ')}`;
}

const SQUARED_SIGNATURE_DISTANCE = SIGNATURE_COLUMNS.map(
  column =>
    `(own.${column} - other.${column}) * (own.${column} - other.${column})`,
).join(' + ');

const HASH_NEIGHBORS_SQL = `
  SELECT own.mediaId, (
    SELECT json_group_array(mediaId) FROM (
      SELECT other.mediaId, ${SQUARED_SIGNATURE_DISTANCE} AS distance
      FROM (${BANDS.map(buildBandQuery).join(' UNION ALL ')}) AS neighbor
      CROSS JOIN fingerprints AS other ON other.mediaId = neighbor.mediaId
      WHERE other.mediaId != own.mediaId
        AND (other.losslessSize = own.losslessSize AND other.signature0 != own.signature0) IS NOT TRUE
      ORDER BY distance, other.mediaId LIMIT ?
    )
  ) AS neighborIds
  FROM fingerprints AS own WHERE own.mediaId IN (SELECT value FROM json_each(?))`;

/** The select list of a fingerprint; `signature` is a JSON array. */
export const FINGERPRINT_COLUMNS = `hash >> 32 AS hashHigh, hash & 0xffffffff AS hashLow,
  json_array(${SIGNATURE_COLUMNS.join(', ')}) AS signature, contrast, saturation, backgroundFraction, losslessSize`;

/** Builds the statement that stores a fingerprint, unless its item has been removed meanwhile. */
export function buildFingerprintInsert(
  mediaId,
  {hashHigh, hashLow, signature, contrast, saturation, backgroundFraction},
) {
  return {
    sql: `REPLACE INTO fingerprints (mediaId, hash, ${SIGNATURE_COLUMNS.join(', ')}, contrast, saturation, backgroundFraction, losslessSize)
      SELECT mediaId, (? << 32) | ?, ${SIGNATURE_COLUMNS.map(() => '?').join(', ')}, ?, ?, ?,
        CASE WHEN isScreenshot = 1 AND mimeType = 'image/png' THEN (width << 20) | height END
      FROM mediaItems WHERE mediaId = ?`,
    params: [
      hashHigh,
      hashLow,
      ...signature,
      contrast,
      saturation,
      backgroundFraction,
      mediaId,
    ],
  };
}

export function createFingerprintRepository(database) {
  return {
    /**
     * Returns `[mediaId, neighborId]` pairs within MAX_HAMMING_DISTANCE: for each
     * item, the `limit` neighbours with the nearest signatures (all if negative).
     */
    async findHashNeighbors(mediaIds, limit) {
      const {rows} = await database.execute(HASH_NEIGHBORS_SQL, [
        limit,
        JSON.stringify(mediaIds),
      ]);
      return rows.flatMap(row =>
        JSON.parse(row.neighborIds).map(neighborId => [
          row.mediaId,
          neighborId,
        ]),
      );
    },
  };
}
