const SECONDS_FROM_1904_TO_1970 = 2082844800;
const TIMESCALE = 1000;
const AUDIO_SAMPLE_BYTES = 400;

export const DEFAULT_MOVIE = {
  codec: 'avc1',
  width: 1280,
  height: 720,
  isRotated: false,
  frameRate: 30,
  durationMs: 5000,
  bitDepth: 8,
  transfer: 1,
  videoTrackCount: 1,
  audioTrackCount: 1,
  createdAt: Date.UTC(2024, 3, 13, 20, 35, 30),
  iso6709: '-34.9011-056.1645/',
  keyedValues: {},
  mediaBytes: 1000,
};

function encodeUint32(...values) {
  const bytes = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => bytes.writeUInt32BE(value >>> 0, index * 4));
  return bytes;
}

function createBox(type, ...parts) {
  const body = Buffer.concat(parts.map(part => Buffer.from(part, 'latin1')));
  return Buffer.concat([
    encodeUint32(body.length + 8),
    Buffer.from(type, 'latin1'),
    body,
  ]);
}

function createVideoSampleEntry({codec, width, height, bitDepth, transfer}) {
  const fields = Buffer.alloc(78);
  fields.writeUInt16BE(width, 24);
  fields.writeUInt16BE(height, 26);
  const configuration = Buffer.alloc(23).fill(0xf8 | (bitDepth - 8), 17, 19);
  return createBox(
    codec,
    fields,
    createBox(codec === 'avc1' ? 'avcC' : 'hvcC', configuration),
    createBox('colr', 'nclx', [0, 1, 0, transfer, 0, 1, 0]),
  );
}

function createTrack(handler, sampleEntry, {durationMs, frameRate, isRotated}) {
  const [cosine, sine] = isRotated ? [0, 0x10000] : [0x10000, 0];
  const matrix = encodeUint32(
    cosine,
    sine,
    0,
    -sine,
    cosine,
    0,
    0,
    0,
    0x40000000,
  );
  const sampleTable = createBox(
    'stbl',
    createBox('stsd', encodeUint32(0, 1), sampleEntry),
    createBox(
      'stsz',
      encodeUint32(0, AUDIO_SAMPLE_BYTES, (durationMs / 1000) * frameRate),
    ),
  );
  return createBox(
    'trak',
    createBox(
      'tkhd',
      encodeUint32(0, 0, 0, 1, 0, durationMs, 0, 0, 0, 0),
      matrix,
      encodeUint32(0, 0),
    ),
    createBox(
      'mdia',
      createBox('mdhd', encodeUint32(0, 0, 0, TIMESCALE, durationMs, 0)),
      createBox('hdlr', encodeUint32(0, 0), handler, Buffer.alloc(13)),
      createBox('minf', sampleTable),
    ),
  );
}

function createMetaBox(keyedValues) {
  const names = Object.keys(keyedValues);
  const items = names.map((name, index) =>
    createBox(
      encodeUint32(index + 1),
      createBox('data', encodeUint32(1, 0), keyedValues[name]),
    ),
  );
  return createBox(
    'meta',
    createBox('hdlr', encodeUint32(0, 0), 'mdta', Buffer.alloc(13)),
    createBox(
      'keys',
      encodeUint32(0, names.length),
      ...names.map(name => createBox('mdta', name)),
    ),
    createBox('ilst', ...items),
  );
}

/** Builds an MP4 with valid headers and zeros for media data. `overrides` changes DEFAULT_MOVIE. */
export function createMp4(overrides) {
  const movie = {...DEFAULT_MOVIE, ...overrides};
  const creationTime = movie.createdAt / 1000 + SECONDS_FROM_1904_TO_1970;
  const videoTrack = createTrack('vide', createVideoSampleEntry(movie), movie);
  const audioTrack = createTrack(
    'soun',
    createBox('mp4a', Buffer.alloc(28)),
    movie,
  );
  const locationBoxes = movie.iso6709
    ? [createBox('©xyz', [0, movie.iso6709.length, 0x15, 0xc7], movie.iso6709)]
    : [];
  return Buffer.concat([
    createBox('ftyp', 'isom', encodeUint32(0)),
    createBox('mdat', Buffer.alloc(movie.mediaBytes)),
    createBox(
      'moov',
      createBox(
        'mvhd',
        encodeUint32(
          0,
          creationTime,
          creationTime,
          TIMESCALE,
          movie.durationMs,
        ),
        Buffer.alloc(80),
      ),
      ...Array(movie.videoTrackCount).fill(videoTrack),
      ...Array(movie.audioTrackCount).fill(audioTrack),
      createBox('udta', ...locationBoxes),
      createMetaBox(movie.keyedValues),
    ),
  ]);
}
