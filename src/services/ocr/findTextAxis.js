import {clamp, sumBy} from 'es-toolkit';
import {
  enclosePoints,
  findDominantAxis,
  getCorners,
  getImageBox,
} from './geometry';
import {getScale, readRegion} from './readRegion';

const THUMBNAIL_PIXEL_COUNT = 140000;
const CLOSE_UP_PIXEL_COUNT = 70000;
const CLOSE_UP_FRACTION = 0.36;
// Print that is too small for the thumbnail forms no line, but leaves a trace far above that of plain scenery.
const MIN_PEAK_PROBABILITY = 3e-7;
const MAX_DIM_CONTRAST = 0.5;
// Text lengths are measured in line heights.
const CLEAR_TEXT_LENGTH = 6;
const MIN_TEXT_LENGTH = 2.5;

async function detectText(models, image, pixelCount, viewAngle) {
  const view = enclosePoints(getCorners(getImageBox(image)), viewAngle);
  const {boxes, peak, contrast} = await models.detectLines(
    image,
    view,
    getScale(image, pixelCount),
  );
  return {
    peak,
    contrast,
    axis: findDominantAxis(boxes),
    textLength: sumBy(boxes, box => box.width / box.height),
  };
}

function getCloseUpRegion(region, center) {
  const getStart = position =>
    clamp(position - CLOSE_UP_FRACTION / 2, 0, 1 - CLOSE_UP_FRACTION);
  return {
    x: region.x + region.width * getStart(center.x),
    y: region.y + region.height * getStart(center.y),
    width: region.width * CLOSE_UP_FRACTION,
    height: region.height * CLOSE_UP_FRACTION,
  };
}

/**
 * The gate that spares most photos the full OCR. Returns the axis angle of the text in `region`, or null
 * when there is none. A thumbnail decides the clear cases, and a close-up of its peak the others.
 */
export async function findTextAxis(models, gallery, item, region) {
  const thumbnailImage = await readRegion(
    gallery,
    item,
    region,
    THUMBNAIL_PIXEL_COUNT,
  );
  const thumbnail = await detectText(
    models,
    thumbnailImage,
    THUMBNAIL_PIXEL_COUNT,
    0,
  );
  if (thumbnail.textLength >= CLEAR_TEXT_LENGTH) {
    return thumbnail.axis;
  }
  // In a dim photo, vertical text can leave no trace at all.
  if (thumbnail.contrast <= MAX_DIM_CONTRAST) {
    const turned = await detectText(
      models,
      thumbnailImage,
      THUMBNAIL_PIXEL_COUNT,
      Math.PI / 2,
    );
    if (turned.textLength >= MIN_TEXT_LENGTH) {
      return turned.axis;
    }
  }
  if (thumbnail.peak.probability < MIN_PEAK_PROBABILITY) {
    return null;
  }
  const closeUpImage = await readRegion(
    gallery,
    item,
    getCloseUpRegion(region, thumbnail.peak),
    CLOSE_UP_PIXEL_COUNT,
  );
  // The detector misses much small text that runs vertically.
  for (const viewAngle of [0, Math.PI / 2]) {
    const closeUp = await detectText(
      models,
      closeUpImage,
      CLOSE_UP_PIXEL_COUNT,
      viewAngle,
    );
    if (closeUp.textLength >= MIN_TEXT_LENGTH) {
      return closeUp.axis;
    }
  }
  // One large word does not fit in the close-up.
  return thumbnail.textLength >= MIN_TEXT_LENGTH ? thumbnail.axis : null;
}
