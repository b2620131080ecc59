import {clamp, mean} from 'es-toolkit';
import {findLineBoxes} from './findLineBoxes';
import {enclosePoints, getCorners, rotatePoint} from './geometry';

const MAX_LINE_WIDTH = 2048;
const MIN_LINE_WIDTH = 32;

/** Returns the upright pixel bounds of `box`, clipped to `image`. */
function getBounds(image, box) {
  const extent = enclosePoints(getCorners(box), 0);
  const left = clamp(
    Math.floor(extent.x - extent.width / 2),
    0,
    image.width - 1,
  );
  const top = clamp(
    Math.floor(extent.y - extent.height / 2),
    0,
    image.height - 1,
  );
  const right = clamp(
    Math.ceil(extent.x + extent.width / 2),
    left + 1,
    image.width,
  );
  const bottom = clamp(
    Math.ceil(extent.y + extent.height / 2),
    top + 1,
    image.height,
  );
  return {left, top, right, bottom};
}

function createCropFeeds(image, {left, top, right, bottom}, {width, height}) {
  return {
    pixels: {
      type: 'uint8',
      data: image.data,
      dims: [1, image.height, image.width, 4],
    },
    cropStart: {type: 'int32', data: Int32Array.of(top, left), dims: [2]},
    cropEnd: {type: 'int32', data: Int32Array.of(bottom, right), dims: [2]},
    size: {type: 'int32', data: Int32Array.of(height, width), dims: [2]},
  };
}

/** Creates the inputs with which a graph resamples the rotated `box` of `image` to `size`. */
function createSamplerFeeds(image, box, size) {
  const bounds = getBounds(image, box);
  const {left, top, right, bottom} = bounds;
  // GridSample addresses the crop from -1 to 1 on both axes.
  const transform = [
    rotatePoint({x: box.width / 2, y: 0}, box.angle),
    rotatePoint({x: 0, y: box.height / 2}, box.angle),
    {x: box.x - (left + right) / 2, y: box.y - (top + bottom) / 2},
  ].flatMap(({x, y}) => [(2 * x) / (right - left), (2 * y) / (bottom - top)]);
  return {
    ...createCropFeeds(image, bounds, size),
    transform: {
      type: 'float32',
      data: Float32Array.from(transform),
      dims: [3, 2],
    },
  };
}

/** Converts `box` from a mask of `size`, which shows the box `view`, to image coordinates. */
function projectBox(box, size, view) {
  const scalePoint = ({x, y}) => ({
    x: (x * view.width) / size.width,
    y: (y * view.height) / size.height,
  });
  const center = rotatePoint(
    scalePoint({x: box.x - size.width / 2, y: box.y - size.height / 2}),
    view.angle,
  );
  const along = scalePoint(rotatePoint({x: box.width, y: 0}, box.angle));
  const across = scalePoint(rotatePoint({x: 0, y: box.height}, box.angle));
  return {
    x: view.x + center.x,
    y: view.y + center.y,
    width: Math.hypot(along.x, along.y),
    height: Math.hypot(across.x, across.y),
    angle: view.angle + Math.atan2(along.y, along.x),
  };
}

/** Pairs the detector's edge indices, which address rows of `maskWidth + 1` elements, into runs. */
function decodeRuns({edges, edgeSums}, maskWidth) {
  const runs = [];
  for (let index = 0; index < edges.data.length; index += 2) {
    const y = Math.floor(edges.data[index] / (maskWidth + 1));
    const rowStart = y * (maskWidth + 1);
    runs.push({
      y,
      start: edges.data[index] - rowStart,
      end: edges.data[index + 1] - rowStart,
      probabilitySum: edgeSums.data[index + 1] - edgeSums.data[index],
    });
  }
  return runs;
}

/** Greedy CTC decoding. Class 0 is the blank, and the model often ranks a word space just below it. */
function decodeLine({classes, probabilities, hasSpace}, characters) {
  const characterProbabilities = [];
  let text = '';
  classes.data.forEach((classIndex, step) => {
    const character = characters[classIndex - 1];
    if (character !== undefined && classIndex !== classes.data[step - 1]) {
      text += character;
      characterProbabilities.push(probabilities.data[step]);
    } else if (hasSpace.data[step] && !text.endsWith(' ')) {
      text += ' ';
    }
  });
  return {
    text: text.trim(),
    confidence:
      characterProbabilities.length > 0 ? mean(characterProbabilities) : 0,
  };
}

async function releaseSessions(sessions) {
  await Promise.all(sessions.map(session => session.release()));
}

async function createSessions(inference, paths) {
  const sessions = [];
  try {
    for (const path of paths) {
      sessions.push(await inference.createSession(path));
    }
    return sessions;
  } catch (error) {
    await releaseSessions(sessions);
    throw error;
  }
}

/** Loads the graphs of an installed OCR pack. */
export async function loadOcrModels(platform, {directory, metadata}) {
  const {sizeMultiple, peakCellSize, lineHeight} = metadata;
  const characters = JSON.parse(
    await platform.files.readText(`${directory}/${metadata.charactersFile}`),
  );
  const graphFiles = [
    metadata.detectorFile,
    metadata.rotatorFile,
    metadata.recognizerFile,
  ];
  const sessions = await createSessions(
    platform.inference,
    graphFiles.map(file => `${directory}/${file}`),
  );
  const [detector, rotator, recognizer] = sessions;

  function getMaskSize(view, scale) {
    const roundLength = length =>
      Math.max(1, Math.round((length * scale) / sizeMultiple)) * sizeMultiple;
    return {width: roundLength(view.width), height: roundLength(view.height)};
  }

  async function runDetector(image, bounds, size, view) {
    const outputs = await detector.run(createCropFeeds(image, bounds, size));
    const columnCount = size.width / peakCellSize;
    const [peakCell] = outputs.peakCell.data;
    return {
      boxes: findLineBoxes(decodeRuns(outputs, size.width)).map(box =>
        projectBox(box, size, view),
      ),
      contrast: outputs.contrast.data[0],
      peak: {
        x: ((peakCell % columnCount) + 0.5) / columnCount,
        y:
          ((Math.floor(peakCell / columnCount) + 0.5) * peakCellSize) /
          size.height,
        probability: outputs.peakProbability.data[0],
      },
    };
  }

  /**
   * Detects text inside the box `view`, resized by `scale`. Returns the lines' `boxes` in image coordinates,
   * the view's `contrast` (0–1) and its most text-like point, `peak`, in fractions of the view.
   */
  async function detectLines(image, view, scale) {
    if (view.angle === 0) {
      const bounds = getBounds(image, view);
      const clippedView = enclosePoints(
        [
          {x: bounds.left, y: bounds.top},
          {x: bounds.right, y: bounds.bottom},
        ],
        0,
      );
      return runDetector(
        image,
        bounds,
        getMaskSize(clippedView, scale),
        clippedView,
      );
    }
    const size = getMaskSize(view, scale);
    const {rotatedPixels} = await rotator.run(
      createSamplerFeeds(image, view, size),
    );
    const bounds = {left: 0, top: 0, right: size.width, bottom: size.height};
    return runDetector({...size, data: rotatedPixels.data}, bounds, size, view);
  }

  /** Returns `{box, text, confidence, brightness, saturation, contrast}`; the last four are 0–1. */
  async function recognizeLine(image, box) {
    const scaledWidth = (lineHeight * box.width) / box.height;
    const width = clamp(
      Math.round(scaledWidth / 8) * 8,
      MIN_LINE_WIDTH,
      MAX_LINE_WIDTH,
    );
    const outputs = await recognizer.run(
      createSamplerFeeds(image, box, {width, height: lineHeight}),
    );
    const [brightness, saturation, contrast] = outputs.appearance.data;
    return {
      box,
      ...decodeLine(outputs, characters),
      brightness,
      saturation,
      contrast,
    };
  }

  return {detectLines, recognizeLine, release: () => releaseSessions(sessions)};
}
