import {delay} from 'es-toolkit';
import {decodeLatin1, toDataView} from '../byteArrays';
import {createFormatError} from '../jobErrors';

export const Marker = Object.freeze({
  SOF0: 0xc0,
  SOF2: 0xc2,
  SOF15: 0xcf,
  RST0: 0xd0,
  RST7: 0xd7,
  SOI: 0xd8,
  EOI: 0xd9,
  SOS: 0xda,
  APP0: 0xe0,
  APP1: 0xe1,
  APP2: 0xe2,
  APP11: 0xeb,
  APP14: 0xee,
  APP15: 0xef,
  COM: 0xfe,
});

/** Marker and length fields. */
export const SEGMENT_HEADER_LENGTH = 4;

const MARKER_PREFIX = 0xff;
// DHT, JPG and DAC lie within the range of the SOF markers.
const NON_FRAME_MARKERS = [0xc4, 0xc8, 0xcc];
const FRAME_HEADER_LENGTH = 10;
const MAX_SEGMENT_COUNT = 4096;
const SCAN_BYTES_PER_TASK = 512 * 1024;

export function isJpeg(bytes) {
  return bytes[0] === MARKER_PREFIX && bytes[1] === Marker.SOI;
}

/** Tests whether `segment` has `marker` and a payload that starts with `identifier`. */
export function hasIdentifier(segment, marker, identifier) {
  const prefix = segment.bytes.subarray(
    SEGMENT_HEADER_LENGTH,
    SEGMENT_HEADER_LENGTH + identifier.length,
  );
  return segment.marker === marker && decodeLatin1(prefix) === identifier;
}

/** Returns the offset of the marker that ends the entropy-coded data, yielding to the event loop on the way. */
async function findScanEnd(bytes, startOffset) {
  let yieldOffset = startOffset + SCAN_BYTES_PER_TASK;
  let offset = bytes.indexOf(MARKER_PREFIX, startOffset);
  while (offset !== -1 && offset + 1 < bytes.length) {
    const nextByte = bytes[offset + 1];
    const isScanData =
      nextByte === 0 ||
      nextByte === MARKER_PREFIX ||
      (nextByte >= Marker.RST0 && nextByte <= Marker.RST7);
    if (!isScanData) {
      return offset;
    }
    if (offset > yieldOffset) {
      await delay(0);
      yieldOffset = offset + SCAN_BYTES_PER_TASK;
    }
    offset = bytes.indexOf(MARKER_PREFIX, offset + 1);
  }
  throw createFormatError(`JPEG scan at offset ${startOffset} is truncated`);
}

function findMarkerOffset(bytes, startOffset) {
  let offset = startOffset;
  // Any number of 0xFF fill bytes may precede a marker.
  while (
    bytes[offset] === MARKER_PREFIX &&
    bytes[offset + 1] === MARKER_PREFIX
  ) {
    offset++;
  }
  if (bytes[offset] !== MARKER_PREFIX || offset + 1 >= bytes.length) {
    throw createFormatError(`JPEG has no marker at offset ${offset}`);
  }
  return offset;
}

async function readSegment(bytes, offset) {
  const marker = bytes[offset + 1];
  const headerEnd = offset + 2 + ((bytes[offset + 2] << 8) | bytes[offset + 3]);
  if (headerEnd < offset + SEGMENT_HEADER_LENGTH || headerEnd > bytes.length) {
    throw createFormatError(
      `JPEG segment 0x${marker.toString(16)} at offset ${offset} has an invalid length`,
    );
  }
  const end =
    marker === Marker.SOS ? await findScanEnd(bytes, headerEnd) : headerEnd;
  return {marker, offset, bytes: bytes.subarray(offset, end)};
}

function readFrame(segments) {
  const segment = segments.find(
    ({marker}) =>
      marker >= Marker.SOF0 &&
      marker <= Marker.SOF15 &&
      !NON_FRAME_MARKERS.includes(marker),
  );
  if (
    !segment ||
    segment.bytes.length < FRAME_HEADER_LENGTH ||
    !segments.some(({marker}) => marker === Marker.SOS)
  ) {
    throw createFormatError('JPEG has no frame header or no scan');
  }
  const view = toDataView(segment.bytes);
  return {
    marker: segment.marker,
    bitDepth: view.getUint8(4),
    height: view.getUint16(5),
    width: view.getUint16(7),
    componentCount: view.getUint8(9),
  };
}

/**
 * Splits a JPEG file into the segments between its SOI and EOI markers and the trailer after them,
 * which holds gain maps and depth maps. An SOS segment includes its entropy-coded data.
 */
export async function parseJpeg(bytes) {
  if (!isJpeg(bytes)) {
    throw createFormatError('JPEG does not start with an SOI marker');
  }
  const segments = [];
  let offset = findMarkerOffset(bytes, 2);
  while (bytes[offset + 1] !== Marker.EOI) {
    if (segments.length === MAX_SEGMENT_COUNT) {
      throw createFormatError(
        `JPEG has more than ${MAX_SEGMENT_COUNT} segments`,
      );
    }
    const segment = await readSegment(bytes, offset);
    segments.push(segment);
    offset = findMarkerOffset(bytes, offset + segment.bytes.length);
  }
  const trailerOffset = offset + 2;
  return {
    frame: readFrame(segments),
    segments,
    trailerOffset,
    trailer: bytes.subarray(trailerOffset),
  };
}
