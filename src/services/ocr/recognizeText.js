import {medianBy, sumBy} from 'es-toolkit';
import {readPixels} from '../library/readPixels';
import {arrangeRows} from './arrangeRows';
import {
  enclosePoints,
  findDominantAxis,
  getCorners,
  getImageBox,
} from './geometry';
import {planTiles} from './planTiles';
import {recognizeLines} from './recognizeLines';

const GATE_PIXEL_COUNT = 110000;
const DETECTION_PIXEL_COUNT = 640000;
const RECOGNITION_PIXEL_COUNT = 2800000;
const MAX_UPSCALE = 2;
// The gate passes when the lengths of the detected lines add up to this many line heights.
const MIN_GATE_TEXT_LENGTH = 2.5;
// The detector tolerates smaller tilts, which are not worth the corners that a rotated view adds.
const MIN_DESKEW_ANGLE = Math.PI / 18;
// Lines lower than this many detector pixels merge and break, so their area is detected again, enlarged.
const MIN_DETECTED_LINE_HEIGHT = 18;
const MIN_ZOOM_GAIN = 1.4;

function getScale({width, height}, pixelCount, maxScale = MAX_UPSCALE) {
  return Math.min(Math.sqrt(pixelCount / (width * height)), maxScale);
}

function readTile(gallery, item, region, pixelCount) {
  const hasSize = item.width > 0 && item.height > 0;
  const aspectRatio = hasSize
    ? (item.width * region.width) / (item.height * region.height)
    : 1;
  const width = Math.ceil(Math.sqrt(pixelCount * aspectRatio));
  const height = Math.ceil(Math.sqrt(pixelCount / aspectRatio));
  return readPixels(gallery, item.assetId, {
    width,
    height,
    fit: 'inside',
    ...(region.height < 1 && {region}),
  });
}

/** Returns the axis of the text in a thumbnail of the region, or null when it shows no text. */
async function findTextAxis(models, gallery, item, region) {
  const thumbnail = await readTile(gallery, item, region, GATE_PIXEL_COUNT);
  const boxes = await models.detectLines(
    thumbnail,
    getImageBox(thumbnail),
    getScale(thumbnail, GATE_PIXEL_COUNT),
  );
  return sumBy(boxes, box => box.width / box.height) >= MIN_GATE_TEXT_LENGTH
    ? findDominantAxis(boxes)
    : null;
}

function createView(points, axis) {
  return enclosePoints(points, Math.abs(axis) < MIN_DESKEW_ANGLE ? 0 : axis);
}

async function detectBoxes(models, image, axis) {
  const view = createView(getCorners(getImageBox(image)), axis);
  const scale = getScale(view, DETECTION_PIXEL_COUNT);
  const boxes = await models.detectLines(image, view, scale);
  if (boxes.length === 0) {
    return boxes;
  }

  const lineHeight = medianBy(boxes, box => box.height);
  const textView = createView(
    boxes.flatMap(getCorners),
    findDominantAxis(boxes),
  );
  const margin = 6 * lineHeight;
  const zoomedView = {
    ...textView,
    width: textView.width + margin,
    height: textView.height + margin,
  };
  const zoomedScale = getScale(
    zoomedView,
    DETECTION_PIXEL_COUNT,
    (1.5 * MIN_DETECTED_LINE_HEIGHT) / lineHeight,
  );
  const needsZoom =
    lineHeight * scale < MIN_DETECTED_LINE_HEIGHT &&
    zoomedScale >= MIN_ZOOM_GAIN * scale;
  const needsRotation = Math.abs(Math.sin(zoomedView.angle - view.angle)) > 0.5;
  return needsZoom || needsRotation
    ? models.detectLines(image, zoomedView, zoomedScale)
    : boxes;
}

/** Returns the lines that `tile` owns, with vertical positions relative to the whole image. */
async function recognizeTile(models, gallery, item, {region, top, bottom}) {
  // Nearly every screenshot contains text, which is often too small for the gate.
  const axis = item.isScreenshot
    ? 0
    : await findTextAxis(models, gallery, item, region);
  if (axis === null) {
    return [];
  }
  const image = await readTile(gallery, item, region, RECOGNITION_PIXEL_COUNT);
  const fullHeight = image.height / region.height;
  const boxes = (await detectBoxes(models, image, axis)).filter(box => {
    const position = region.y + box.y / fullHeight;
    return position >= top && position < bottom;
  });
  const lines = await recognizeLines(models, image, boxes);
  return lines.map(line => ({
    ...line,
    box: {...line.box, y: line.box.y + region.y * fullHeight},
  }));
}

/** Reads the text of a photo as rows of segments (see `arrangeRows`); a photo without text has no rows. */
export async function recognizeText(models, gallery, item) {
  const rows = [];
  for (const tile of planTiles(item)) {
    rows.push(...arrangeRows(await recognizeTile(models, gallery, item, tile)));
  }
  return rows;
}
