import {partition, sumBy} from 'es-toolkit';
import {findDominantAxis, flipBox, getAxisOffset} from './geometry';
import {mergeOverlappingBoxes} from './mergeOverlappingBoxes';

const PROBE_COUNT = 3;
const CERTAIN_CONFIDENCE = 0.95;
const MIN_CERTAIN_LENGTH = 24;
const MIN_CONFIDENCE = 0.55;
const MAX_LINE_COUNT = 400;

function sortByLength(boxes) {
  return [...boxes].sort((first, second) => second.width - first.width);
}

// An upside-down passport filler "<" reads as a confident ">", which must not count as legible text.
function countCharacters(text) {
  return text.replace(/>/g, '').length;
}

function scoreLines(lines) {
  return sumBy(
    lines,
    ({text, confidence}) => countCharacters(text) * confidence ** 4,
  );
}

function isCertain(lines) {
  const length = sumBy(lines, ({text}) => text.length);
  return (
    length >= MIN_CERTAIN_LENGTH &&
    scoreLines(lines) >= length * CERTAIN_CONFIDENCE ** 4
  );
}

async function recognizeEach(models, image, boxes) {
  const lines = [];
  for (const box of boxes) {
    lines.push(await models.recognizeLine(image, box));
  }
  return lines;
}

/** Reads parallel `boxes` in the direction, forward or upside down, in which the first few read best. */
async function recognizeParallelLines(models, image, boxes) {
  const probes = boxes.slice(0, PROBE_COUNT);
  const others = boxes.slice(PROBE_COUNT);
  const forwardLines = await recognizeEach(models, image, probes);
  if (!isCertain(forwardLines)) {
    const flippedLines = await recognizeEach(
      models,
      image,
      probes.map(flipBox),
    );
    if (scoreLines(flippedLines) > scoreLines(forwardLines)) {
      return [
        ...flippedLines,
        ...(await recognizeEach(models, image, others.map(flipBox))),
      ];
    }
  }
  return [...forwardLines, ...(await recognizeEach(models, image, others))];
}

/** Reads the detected `boxes` and returns the legible lines, each with its box in reading direction. */
export async function recognizeLines(models, image, boxes) {
  const mainAxis = findDominantAxis(boxes);
  const longestBoxes = sortByLength(
    mergeOverlappingBoxes(
      sortByLength(boxes).slice(0, MAX_LINE_COUNT),
      mainAxis,
    ),
  );
  const [mainBoxes, crossingBoxes] = partition(
    longestBoxes,
    box => Math.abs(getAxisOffset(box.angle, mainAxis)) < Math.PI / 4,
  );
  const alignBoxes = (group, axis) =>
    group.map(box => ({...box, angle: axis + getAxisOffset(box.angle, axis)}));
  const lines = [
    ...(await recognizeParallelLines(
      models,
      image,
      alignBoxes(mainBoxes, mainAxis),
    )),
    ...(await recognizeParallelLines(
      models,
      image,
      alignBoxes(crossingBoxes, mainAxis + Math.PI / 2),
    )),
  ];
  return lines.filter(line => line.confidence >= MIN_CONFIDENCE);
}
