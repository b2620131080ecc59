import {sumBy} from 'es-toolkit';
import {concatenateBytes} from '../byteArrays';
import {
  isMultiPictureSegment,
  listSecondaryImages,
  writeImageOffsets,
} from './multiPictureIndex';
import {hasIdentifier, Marker} from './parseJpeg';

const START_OF_IMAGE = Uint8Array.of(0xff, Marker.SOI);
const END_OF_IMAGE = Uint8Array.of(0xff, Marker.EOI);

/** EXIF, XMP, ICC, MPF, IPTC and the like. Adobe's APP14 describes the encoding, so it stays with the scans. */
export function isMetadataSegment(segment) {
  const {marker} = segment;
  const isApplicationData =
    (marker >= Marker.APP0 && marker <= Marker.APP15) || marker === Marker.COM;
  return isApplicationData && !hasIdentifier(segment, Marker.APP14, 'Adobe');
}

function listCodingSegments(jpeg) {
  return jpeg.segments.filter(segment => !isMetadataSegment(segment));
}

function joinSegments(segments, trailer = new Uint8Array(0)) {
  return concatenateBytes([
    START_OF_IMAGE,
    ...segments.map(({bytes}) => bytes),
    END_OF_IMAGE,
    trailer,
  ]);
}

/**
 * Returns the primary image alone. With no orientation and no ICC profile to apply, an encoder
 * keeps the stored pixel layout and colour values, so the original metadata fits its output.
 */
export function stripMetadata(jpeg) {
  return joinSegments(listCodingSegments(jpeg));
}

/** Returns a file with the image data of `encoded` and the metadata and trailer of `original`. */
export function replaceImageData(original, encoded) {
  const metadataSegments = original.segments.filter(isMetadataSegment);
  const bytes = joinSegments(
    [...metadataSegments, ...listCodingSegments(encoded)],
    original.trailer,
  );
  const segmentIndex = metadataSegments.findIndex(isMultiPictureSegment);
  if (segmentIndex !== -1) {
    writeImageOffsets(bytes, {
      segmentOffset:
        START_OF_IMAGE.length +
        sumBy(
          metadataSegments.slice(0, segmentIndex),
          segment => segment.bytes.length,
        ),
      primaryLength: bytes.length - original.trailer.length,
      secondaryImages: listSecondaryImages(original),
    });
  }
  return bytes;
}
