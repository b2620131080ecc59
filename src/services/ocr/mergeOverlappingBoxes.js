import {
  enclosePoints,
  getAxisOffset,
  getCorners,
  rotatePoint,
} from './geometry';

const MAX_ANGLE_DIFFERENCE = Math.PI / 18;
const MAX_BASELINE_OFFSET = 0.25;
const MIN_HEIGHT_RATIO = 0.7;

function overlapsOnLine(first, second) {
  const height = Math.max(first.height, second.height);
  return (
    second.left < first.left + first.width &&
    Math.abs(second.y - first.y) < MAX_BASELINE_OFFSET * height &&
    Math.min(first.height, second.height) > MIN_HEIGHT_RATIO * height
  );
}

/** Joins boxes along `axis` that overlap on one line, whose shared characters would otherwise be read twice. */
export function mergeOverlappingBoxes(boxes, axis) {
  const isAligned = box =>
    Math.abs(getAxisOffset(box.angle, axis)) < MAX_ANGLE_DIFFERENCE;
  const spans = boxes
    .filter(isAligned)
    .map(box => {
      const {x, y} = rotatePoint(box, -axis);
      return {
        box,
        left: x - box.width / 2,
        y,
        width: box.width,
        height: box.height,
      };
    })
    .sort((first, second) => first.left - second.left);

  const chains = [];
  for (const span of spans) {
    const chain = chains.find(candidate =>
      overlapsOnLine(candidate[candidate.length - 1], span),
    );
    if (chain) {
      chain.push(span);
    } else {
      chains.push([span]);
    }
  }
  const mergeChain = chain =>
    chain.length === 1
      ? chain[0].box
      : enclosePoints(
          chain.flatMap(({box}) => getCorners(box)),
          axis,
        );
  return [...chains.map(mergeChain), ...boxes.filter(box => !isAligned(box))];
}
