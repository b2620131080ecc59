import {readPixels} from '../library/readPixels';

const MAX_UPSCALE = 2;

/** Returns the factor that resizes `size` to `pixelCount` pixels, at most `maxScale`. */
export function getScale({width, height}, pixelCount, maxScale = MAX_UPSCALE) {
  return Math.min(Math.sqrt(pixelCount / (width * height)), maxScale);
}

/** Decodes `region` (in fractions) of a photo with about `pixelCount` pixels, or fewer when it has fewer. */
export function readRegion(gallery, item, region, pixelCount) {
  const hasSize = item.width > 0 && item.height > 0;
  const aspectRatio = hasSize
    ? (item.width * region.width) / (item.height * region.height)
    : 1;
  const isWholeImage = region.width === 1 && region.height === 1;
  return readPixels(gallery, item.assetId, {
    width: Math.ceil(Math.sqrt(pixelCount * aspectRatio)),
    height: Math.ceil(Math.sqrt(pixelCount / aspectRatio)),
    fit: 'inside',
    ...(!isWholeImage && {region}),
  });
}
