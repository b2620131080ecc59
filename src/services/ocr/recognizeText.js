import {medianBy} from 'es-toolkit';
import {arrangeRows} from './arrangeRows';
import {findTextAxis} from './findTextAxis';
import {
  enclosePoints,
  findDominantAxis,
  getCorners,
  getImageBox,
} from './geometry';
import {planTiles} from './planTiles';
import {getScale, readRegion} from './readRegion';
import {recognizeLines} from './recognizeLines';

const DETECTION_PIXEL_COUNT = 640000;
const RECOGNITION_PIXEL_COUNT = 2800000;
// The detector tolerates smaller tilts, which are not worth the corners that a rotated view adds.
const MIN_DESKEW_ANGLE = Math.PI / 18;
// Lines lower than this many detector pixels merge and break, so their area is detected again, enlarged.
const MIN_DETECTED_LINE_HEIGHT = 18;
const MIN_ZOOM_GAIN = 1.4;

function createView(points, axis) {
  return enclosePoints(points, Math.abs(axis) < MIN_DESKEW_ANGLE ? 0 : axis);
}

async function detectBoxes(models, image, axis) {
  const view = createView(getCorners(getImageBox(image)), axis);
  const scale = getScale(view, DETECTION_PIXEL_COUNT);
  const {boxes} = await models.detectLines(image, view, scale);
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
    ? (await models.detectLines(image, zoomedView, zoomedScale)).boxes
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
  const image = await readRegion(
    gallery,
    item,
    region,
    RECOGNITION_PIXEL_COUNT,
  );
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
