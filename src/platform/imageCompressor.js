import {Image} from 'react-native-compressor';
import {createError, ErrorCode} from '../utils/errors';
import {files} from './files';
import {withDiskFullCode} from './storageSpace';

// The 'auto' method only shrinks to this limit; 'manual' would enlarge to it.
const MAX_JPEG_SIDE = 65535;

async function writeCompressedJpeg(path, quality) {
  const uri = await Image.compress(files.getUri(path), {
    compressionMethod: 'auto',
    maxWidth: MAX_JPEG_SIDE,
    maxHeight: MAX_JPEG_SIDE,
    output: 'jpg',
    quality,
  });
  // The library resolves to an empty string when it cannot write the output.
  if (!uri) {
    throw createError(ErrorCode.TRANSCODE_FAILED, `No output for ${path}`);
  }
  return decodeURI(uri.replace(/^file:\/+/, '/'));
}

/** The library's errors have no code. */
function rethrowWithCode(error) {
  throw error.code
    ? error
    : createError(ErrorCode.DECODE_FAILED, error.message, error);
}

export const imageCompressor = {
  compressJpeg: (path, {quality}) =>
    withDiskFullCode(writeCompressedJpeg(path, quality)).catch(rethrowWithCode),
};
