import sharp from 'sharp';

const EXIF = {
  IFD2: {DateTimeOriginal: '2024:04:13 17:35:30', OffsetTimeOriginal: '-03:00'},
  IFD3: {
    GPSLatitudeRef: 'S',
    GPSLatitude: '34/1 54/1 4/1',
    GPSLongitudeRef: 'W',
    GPSLongitude: '56/1 9/1 52/1',
  },
};

function createNoisyImage(width, height) {
  const pixels = Buffer.alloc(width * height * 3);
  let state = 1;
  for (let index = 0; index < pixels.length; index++) {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    const horizontalFraction = (Math.floor(index / 3) % width) / width;
    pixels[index] =
      [200 * horizontalFraction, 170, 30][index % 3] + (state >>> 28);
  }
  return sharp(pixels, {raw: {width, height, channels: 3}});
}

/** A high-quality JPEG with a capture date, UTC offset, GPS position and Display P3 profile. */
export function createCameraJpeg({
  width = 320,
  height = 240,
  orientation = 1,
  quality = 98,
  progressive = false,
} = {}) {
  return createNoisyImage(width, height)
    .withMetadata({orientation})
    .withIccProfile('p3')
    .withExif(EXIF)
    .jpeg({quality, progressive})
    .toBuffer();
}

/** Inserts a segment directly after the SOI marker. */
export function insertSegment(jpeg, marker, payload) {
  const header = Buffer.from([
    0xff,
    marker,
    (payload.length + 2) >> 8,
    (payload.length + 2) & 0xff,
  ]);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    header,
    Buffer.from(payload, 'latin1'),
    jpeg.subarray(2),
  ]);
}

export function insertXmp(jpeg, attributes) {
  return insertSegment(
    jpeg,
    0xe1,
    `http://ns.adobe.com/xap/1.0/\0<x:xmpmeta><rdf:Description ${attributes}/></x:xmpmeta>`,
  );
}

/** Appends `gainMap` to `jpeg` and lists it in a Multi-Picture Format segment. */
export function appendGainMap(jpeg, gainMap, {isLittleEndian = false} = {}) {
  const tiff = new DataView(new ArrayBuffer(58));
  // SOI, then the segment's marker, length and identifier.
  const tiffHeaderOffset = 10;
  const primaryLength = jpeg.length + 8 + tiff.byteLength;
  const shortFields = {
    0: isLittleEndian ? 0x4949 : 0x4d4d,
    2: 42,
    8: 1,
    10: 0xb002,
    12: 7,
  };
  const longFields = {
    4: 8,
    14: 32,
    18: 26,
    26: 0x30000,
    30: primaryLength,
    46: gainMap.length,
    50: primaryLength - tiffHeaderOffset,
  };
  Object.entries(shortFields).forEach(([offset, value]) =>
    tiff.setUint16(offset, value, isLittleEndian),
  );
  Object.entries(longFields).forEach(([offset, value]) =>
    tiff.setUint32(offset, value, isLittleEndian),
  );
  const payload = Buffer.concat([
    Buffer.from('MPF\0'),
    Buffer.from(tiff.buffer),
  ]);
  return Buffer.concat([insertSegment(jpeg, 0xe2, payload), gainMap]);
}

export function createGainMap() {
  return createNoisyImage(16, 12).greyscale().jpeg().toBuffer();
}
