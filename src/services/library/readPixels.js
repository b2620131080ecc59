import {createError} from '../../utils/errors';

export const DECODE_TIMEOUT = 'DECODE_TIMEOUT';
export const DECODE_TIMEOUT_MS = 20000;

const SCAN_SIDE = 512;
const MIN_SCAN_SIDE = 64;
const CHECKSUM_SAMPLE_COUNT = 2048;
const CHECKSUM_MODULUS = 2147483647;

/** Calls `gallery.readPixels` and rejects with DECODE_TIMEOUT when the decoder does not return. */
export function readPixels(gallery, assetId, options) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          createError(
            DECODE_TIMEOUT,
            `Decoding asset "${assetId}" exceeded ${DECODE_TIMEOUT_MS} ms`,
          ),
        ),
      DECODE_TIMEOUT_MS,
    );
    gallery
      .readPixels(assetId, options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Decodes a photo at the size at which the scan measures it. */
export async function readScanPixels(gallery, assetId) {
  const pixels = await readPixels(gallery, assetId, {
    width: SCAN_SIDE,
    height: SCAN_SIDE,
    fit: 'inside',
  });
  if (Math.min(pixels.width, pixels.height) >= MIN_SCAN_SIDE) {
    return pixels;
  }
  // An icon or a narrow panorama is stretched to hold enough tiles for the sharpness score.
  return readPixels(gallery, assetId, {
    width: Math.max(pixels.width, MIN_SCAN_SIDE),
    height: Math.max(pixels.height, MIN_SCAN_SIDE),
    fit: 'fill',
  });
}

/** Returns a checksum of evenly spaced samples, which detects an edit of the photo. */
export function computePixelChecksum({data}) {
  // An odd stride visits every channel.
  const stride = 2 * Math.floor(data.length / CHECKSUM_SAMPLE_COUNT / 2) + 1;
  let checksum = data.length;
  for (let offset = 0; offset < data.length; offset += stride) {
    checksum = (checksum * 257 + data[offset]) % CHECKSUM_MODULUS;
  }
  return checksum;
}

/** Converts decoded pixels to the input tensor of the scan graphs. */
export function toPixelTensor({width, height, data}) {
  return {type: 'uint8', data, dims: [1, height, width, 4]};
}
