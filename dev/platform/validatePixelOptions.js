/** Throws for `gallery.readPixels` options that the native module would not accept. */
export function validatePixelOptions({width, height, fit, region}) {
  const isSizeValid = [width, height].every(
    side => Number.isInteger(side) && side > 0,
  );
  const isRegionValid =
    !region ||
    (region.x >= 0 &&
      region.y >= 0 &&
      region.width > 0 &&
      region.height > 0 &&
      region.x + region.width < 1.0001 &&
      region.y + region.height < 1.0001);
  if (!isSizeValid || !isRegionValid || !['fill', 'inside'].includes(fit)) {
    throw new Error(
      `Invalid readPixels options ${JSON.stringify({width, height, fit, region})}`,
    );
  }
}
