import {isEqual} from 'es-toolkit';
import {concatenateBytes, decodeLatin1} from './byteArrays';
import {assertSufficientSaving, JPEG_QUALITY_BY_OS} from './compressionPolicy';
import {
  createSkipError,
  createVerificationError,
  rejectMalformedOutput,
  SkipReason,
} from './jobErrors';
import {
  isMetadataSegment,
  replaceImageData,
  stripMetadata,
} from './jpeg/assembleJpeg';
import {
  isMultiPictureSegment,
  listSecondaryImages,
} from './jpeg/multiPictureIndex';
import {hasIdentifier, isJpeg, Marker, parseJpeg} from './jpeg/parseJpeg';

const XMP_IDENTIFIER = 'http://ns.adobe.com/xap/1.0/\0';
const MOTION_PHOTO_XMP_PATTERN = /:(MotionPhoto|MicroVideo)(=["']|>)1/;
// Older Samsung motion photos have no XMP flag, only this label in the trailer.
const MOTION_PHOTO_TRAILER_LABEL = 'MotionPhoto_Data';

function isMotionPhoto({segments, trailer}) {
  const xmpSegments = segments.filter(segment =>
    hasIdentifier(segment, Marker.APP1, XMP_IDENTIFIER),
  );
  return (
    xmpSegments.some(({bytes}) =>
      MOTION_PHOTO_XMP_PATTERN.test(decodeLatin1(bytes)),
    ) || decodeLatin1(trailer).includes(MOTION_PHOTO_TRAILER_LABEL)
  );
}

function assertSupportedPhoto(jpeg) {
  const {marker, bitDepth, componentCount} = jpeg.frame;
  if (isMotionPhoto(jpeg)) {
    throw createSkipError(SkipReason.MOTION_PHOTO, 'JPEG contains a video');
  }
  // The encoder writes three 8-bit components, which a greyscale or CMYK profile would misdescribe.
  if (marker > Marker.SOF2 || bitDepth !== 8 || componentCount !== 3) {
    throw createSkipError(
      SkipReason.UNSUPPORTED_FORMAT,
      `JPEG frame ${JSON.stringify(jpeg.frame)} is not 8-bit colour`,
    );
  }
  if (
    jpeg.segments.some(segment => hasIdentifier(segment, Marker.APP11, 'JP'))
  ) {
    throw createSkipError(
      SkipReason.UNSUPPORTED_FORMAT,
      'JPEG has JUMBF data, whose C2PA signature covers the image data',
    );
  }
  if (listSecondaryImages(jpeg).some(image => !image.isValid)) {
    throw createSkipError(
      SkipReason.UNSUPPORTED_FORMAT,
      'MPF segment lists an image that the file does not contain',
    );
  }
}

/** Everything that a result must share with its original. */
async function describePhoto(jpeg, crypto) {
  const metadataSegments = jpeg.segments.filter(
    segment => isMetadataSegment(segment) && !isMultiPictureSegment(segment),
  );
  return {
    dimensions: [
      jpeg.frame.width,
      jpeg.frame.height,
      jpeg.frame.componentCount,
    ],
    metadata: await crypto.hashBytes(
      concatenateBytes(metadataSegments.map(({bytes}) => bytes)),
    ),
    secondaryImages: listSecondaryImages(jpeg),
    trailer: await crypto.hashBytes(jpeg.trailer),
  };
}

async function verifyPhoto(original, output, crypto) {
  const expected = await describePhoto(original, crypto);
  const actual = await describePhoto(output, crypto);
  const mismatches = Object.keys(expected).filter(
    key => !isEqual(expected[key], actual[key]),
  );
  if (mismatches.length > 0) {
    throw createVerificationError(
      `${mismatches.join(', ')} differ from the original`,
    );
  }
}

async function readFile(files, path) {
  return files.readBytes(path, {offset: 0, length: await files.getSize(path)});
}

async function encodeImageData(
  {files, imageCompressor, os},
  original,
  workDirectory,
) {
  const strippedPath = `${workDirectory}/stripped.jpg`;
  await files.writeBytes(strippedPath, stripMetadata(original));
  const encodedPath = await imageCompressor.compressJpeg(strippedPath, {
    quality: JPEG_QUALITY_BY_OS[os],
  });
  if (encodedPath === strippedPath) {
    throw createSkipError(
      SkipReason.SMALL_SAVING,
      'The encoder output is larger than its input',
    );
  }
  try {
    return await parseJpeg(await readFile(files, encodedPath)).catch(
      rejectMalformedOutput,
    );
  } finally {
    await files.remove(encodedPath);
  }
}

/** Writes a verified, smaller copy of the JPEG at `inputPath` into `workDirectory`. */
export async function compressPhoto(
  platform,
  {inputPath, workDirectory, onProgress},
) {
  const {files, crypto} = platform;
  const originalBytes = await readFile(files, inputPath);
  if (!isJpeg(originalBytes)) {
    throw createSkipError(
      SkipReason.UNSUPPORTED_FORMAT,
      `File at inputPath ${inputPath} is not a JPEG`,
    );
  }
  const original = await parseJpeg(originalBytes);
  assertSupportedPhoto(original);
  onProgress(0.2);

  const resultBytes = replaceImageData(
    original,
    await encodeImageData(platform, original, workDirectory),
  );
  assertSufficientSaving(originalBytes.length, resultBytes.length);
  onProgress(0.8);

  const path = `${workDirectory}/result.jpg`;
  await files.writeBytes(path, resultBytes);
  const output = await parseJpeg(await readFile(files, path)).catch(
    rejectMalformedOutput,
  );
  await verifyPhoto(original, output, crypto);
  return {
    path,
    extension: 'jpg',
    mimeType: 'image/jpeg',
    bytes: resultBytes.length,
  };
}
