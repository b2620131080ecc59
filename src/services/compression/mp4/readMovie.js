import {decodeLatin1} from '../byteArrays';
import {createFormatError} from '../jobErrors';
import {
  findBox,
  getBox,
  listBoxes,
  MAX_HEADER_LENGTH,
  MIN_HEADER_LENGTH,
  readBoxHeader,
  readTimeHeader,
} from './boxes';
import {readCaptureMetadata} from './readCaptureMetadata';
import {readTrack} from './readTrack';

const SECONDS_FROM_1904_TO_1970 = 2082844800;
const MAX_MOOV_LENGTH = 32e6;
const LEADING_BOX_TYPES = ['ftyp', 'moov', 'mdat', 'wide', 'free', 'skip'];

/** Tests whether the file at `path` is an MP4 or QuickTime container. */
export async function isMovieFile(files, path) {
  const header = await files.readBytes(path, {
    offset: 0,
    length: MIN_HEADER_LENGTH,
  });
  return LEADING_BOX_TYPES.includes(decodeLatin1(header.subarray(4)));
}

/** Reads the moov box, and checks that the mdat box is complete. Vendor data after both is ignored. */
async function readMoovBox(files, path) {
  const fileLength = await files.getSize(path);
  let moov = null;
  let hasMediaData = false;
  let offset = 0;
  while (!moov || !hasMediaData) {
    const availableLength = fileLength - offset;
    if (availableLength < MIN_HEADER_LENGTH) {
      throw createFormatError(
        `MP4 of ${fileLength} bytes has no ${moov ? 'mdat' : 'moov'} box`,
      );
    }
    const headerBytes = await files.readBytes(path, {
      offset,
      length: Math.min(MAX_HEADER_LENGTH, availableLength),
    });
    const {type, size, headerLength} = readBoxHeader(
      headerBytes,
      availableLength,
    );
    if (type === 'moov') {
      if (size > MAX_MOOV_LENGTH) {
        throw createFormatError(
          `MP4 moov box of ${size} bytes exceeds ${MAX_MOOV_LENGTH}`,
        );
      }
      moov = await files.readBytes(path, {
        offset: offset + headerLength,
        length: size - headerLength,
      });
    }
    hasMediaData ||= type === 'mdat';
    offset += size;
  }
  return moov;
}

function describeMovie(moov) {
  const {creationTime, timescale} = readTimeHeader(getBox(moov, 'mvhd'));
  const tracks = listBoxes(moov)
    .filter(({type}) => type === 'trak')
    .map(({body}) => readTrack(body, timescale));
  return {
    videoTracks: tracks.filter(({handler}) => handler === 'vide'),
    audioTracks: tracks.filter(({handler}) => handler === 'soun'),
    hasAuxiliaryVideo: tracks.some(({handler}) => handler === 'auxv'),
    isFragmented: findBox(moov, 'mvex') !== undefined,
    createdAt:
      creationTime > SECONDS_FROM_1904_TO_1970
        ? (creationTime - SECONDS_FROM_1904_TO_1970) * 1000
        : null,
    ...readCaptureMetadata(moov),
  };
}

/** Describes the tracks and capture metadata of an MP4 or QuickTime file without reading its media data. */
export async function readMovie(files, path) {
  try {
    return describeMovie(await readMoovBox(files, path));
  } catch (error) {
    // DataView throws a RangeError when a box is shorter than its fields.
    throw error instanceof RangeError
      ? createFormatError(
          `MP4 box is shorter than its fields: ${error.message}`,
        )
      : error;
  }
}
