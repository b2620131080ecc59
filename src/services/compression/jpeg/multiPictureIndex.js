import {range} from 'es-toolkit';
import {toDataView} from '../byteArrays';
import {createFormatError} from '../jobErrors';
import {
  hasIdentifier,
  isJpeg,
  Marker,
  SEGMENT_HEADER_LENGTH,
} from './parseJpeg';

// The Multi-Picture Format (CIPA DC-007) segment is a TIFF structure that lists the images of a
// file. Every offset in it is relative to its TIFF header.
const IDENTIFIER = 'MPF\0';
const TIFF_HEADER_OFFSET = SEGMENT_HEADER_LENGTH + IDENTIFIER.length;
const LITTLE_ENDIAN_MARK = 0x4949;
const TIFF_FIELD_LENGTH = 12;
const IMAGE_LIST_TAG = 0xb002;
const ENTRY_LENGTH = 16;
const ENTRY_SIZE_OFFSET = 4;
const ENTRY_DATA_OFFSET = 8;

export function isMultiPictureSegment(segment) {
  return hasIdentifier(segment, Marker.APP2, IDENTIFIER);
}

function readEntryTable(segmentBytes) {
  const view = toDataView(segmentBytes.subarray(TIFF_HEADER_OFFSET));
  const assertInBounds = end => {
    if (end > view.byteLength) {
      throw createFormatError(
        `MPF segment of ${view.byteLength} bytes refers to offset ${end}`,
      );
    }
  };
  assertInBounds(8);
  const isLittleEndian = view.getUint16(0) === LITTLE_ENDIAN_MARK;
  const fieldsOffset = view.getUint32(4, isLittleEndian) + 2;
  assertInBounds(fieldsOffset);
  const fieldCount = view.getUint16(fieldsOffset - 2, isLittleEndian);
  assertInBounds(fieldsOffset + fieldCount * TIFF_FIELD_LENGTH);

  const listFieldOffset = range(fieldCount)
    .map(index => fieldsOffset + index * TIFF_FIELD_LENGTH)
    .find(offset => view.getUint16(offset, isLittleEndian) === IMAGE_LIST_TAG);
  if (listFieldOffset === undefined) {
    return {view, isLittleEndian, entryOffsets: []};
  }
  const entryCount = Math.floor(
    view.getUint32(listFieldOffset + 4, isLittleEndian) / ENTRY_LENGTH,
  );
  const listOffset = view.getUint32(listFieldOffset + 8, isLittleEndian);
  assertInBounds(listOffset + entryCount * ENTRY_LENGTH);
  return {
    view,
    isLittleEndian,
    entryOffsets: range(entryCount).map(
      index => listOffset + index * ENTRY_LENGTH,
    ),
  };
}

/** Returns `{trailerOffset, length, isValid}` for each image after the primary one, such as a gain map. */
export function listSecondaryImages(jpeg) {
  const segment = jpeg.segments.find(isMultiPictureSegment);
  if (!segment) {
    return [];
  }
  const {view, isLittleEndian, entryOffsets} = readEntryTable(segment.bytes);
  return entryOffsets.slice(1).map(entryOffset => {
    const fileOffset =
      segment.offset +
      TIFF_HEADER_OFFSET +
      view.getUint32(entryOffset + ENTRY_DATA_OFFSET, isLittleEndian);
    const trailerOffset = fileOffset - jpeg.trailerOffset;
    const length = view.getUint32(
      entryOffset + ENTRY_SIZE_OFFSET,
      isLittleEndian,
    );
    const isInTrailer =
      trailerOffset >= 0 && trailerOffset + length <= jpeg.trailer.length;
    return {
      trailerOffset,
      length,
      isValid: isInTrailer && isJpeg(jpeg.trailer.subarray(trailerOffset)),
    };
  });
}

/** Rewrites in place the MPF segment at `segmentOffset` of `fileBytes`, whose primary image has `primaryLength` bytes. */
export function writeImageOffsets(
  fileBytes,
  {segmentOffset, primaryLength, secondaryImages},
) {
  const {view, isLittleEndian, entryOffsets} = readEntryTable(
    fileBytes.subarray(segmentOffset),
  );
  entryOffsets.forEach((entryOffset, index) => {
    if (index === 0) {
      view.setUint32(
        entryOffset + ENTRY_SIZE_OFFSET,
        primaryLength,
        isLittleEndian,
      );
    } else {
      const fileOffset =
        primaryLength + secondaryImages[index - 1].trailerOffset;
      view.setUint32(
        entryOffset + ENTRY_DATA_OFFSET,
        fileOffset - segmentOffset - TIFF_HEADER_OFFSET,
        isLittleEndian,
      );
    }
  });
}
