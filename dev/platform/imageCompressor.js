import {randomUUID} from 'node:crypto';
import {stat, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import sharp from 'sharp';
import {createError, ErrorCode} from '../../src/utils/errors';

/**
 * Stands in for react-native-compressor, which draws the photo into a new bitmap: the pixels are
 * rotated and converted to sRGB, and the ICC profile, the XMP packet and the gain map are lost.
 */
export function createImageCompressor({os, cacheDirectory}) {
  async function encodeJpeg(path, quality) {
    try {
      return await sharp(path, {failOn: 'error'})
        .autoOrient()
        .toColourspace('srgb')
        .jpeg({
          quality: Math.round(quality * 100),
          optimiseCoding: os === 'android',
        })
        .toBuffer();
    } catch (error) {
      throw createError(
        ErrorCode.DECODE_FAILED,
        `Cannot decode image at path ${path}`,
        error,
      );
    }
  }

  return {
    async compressJpeg(path, {quality}) {
      const encodedBytes = await encodeJpeg(path, quality);
      const {size: inputBytes} = await stat(path);
      if (os === 'android' && encodedBytes.length > inputBytes) {
        return path;
      }
      const outputPath = join(cacheDirectory, `${randomUUID()}.jpg`);
      await writeFile(outputPath, encodedBytes);
      return outputPath;
    },
  };
}
