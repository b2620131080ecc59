const MAX_UNTILED_ASPECT_RATIO = 3.2;
const TILE_ASPECT_RATIO = 2.2;
// The overlap on each side, as a fraction of the short side, is taller than any ordinary line.
const OVERLAP_RATIO = 0.1;
const MAX_TILE_COUNT = 24;

/**
 * Splits a tall image into overlapping tiles `{region, top, bottom}`, all in fractions of the image.
 * A tile owns the lines whose centers lie from `top` to `bottom`. Other images are one tile.
 */
export function planTiles({width, height}) {
  const aspectRatio = width > 0 ? height / width : 0;
  if (aspectRatio <= MAX_UNTILED_ASPECT_RATIO) {
    return [
      {
        region: {x: 0, y: 0, width: 1, height: 1},
        top: -Infinity,
        bottom: Infinity,
      },
    ];
  }
  const tileCount = Math.min(
    Math.ceil(aspectRatio / TILE_ASPECT_RATIO),
    MAX_TILE_COUNT,
  );
  const overlap = OVERLAP_RATIO / aspectRatio;
  return Array.from({length: tileCount}, (_, index) => {
    const top = index / tileCount;
    const bottom = (index + 1) / tileCount;
    const y = Math.max(0, top - overlap);
    return {
      region: {x: 0, y, width: 1, height: Math.min(1, bottom + overlap) - y},
      top,
      bottom,
    };
  });
}
