import {enclosePoints, findDominantAxis, getAxisOffset} from './geometry';

const MIN_MEAN_PROBABILITY = 0.55;
const MIN_AREA = 12;
// A rounder component has no reliable axis and takes that of the other lines.
const MIN_ELONGATION = 2.2;
// The detector marks the shrunken core of each line. This is the DBNet ratio that expands it again.
const EXPANSION_RATIO = 1.6;

/** Groups runs {y, start, end}, given in raster order, into 4-connected components by union-find. */
function groupRuns(runs) {
  const parents = runs.map((run, index) => index);
  function findRoot(index) {
    let root = index;
    while (parents[root] !== root) {
      parents[root] = parents[parents[root]];
      root = parents[root];
    }
    return root;
  }

  let firstAbove = 0;
  runs.forEach(({y, start, end}, index) => {
    while (
      runs[firstAbove].y < y - 1 ||
      (runs[firstAbove].y === y - 1 && runs[firstAbove].end <= start)
    ) {
      firstAbove++;
    }
    for (
      let above = firstAbove;
      runs[above].y === y - 1 && runs[above].start < end;
      above++
    ) {
      parents[findRoot(index)] = findRoot(above);
    }
  });

  const components = new Map();
  runs.forEach((run, index) => {
    const root = findRoot(index);
    if (!components.has(root)) {
      components.set(root, []);
    }
    components.get(root).push(run);
  });
  return [...components.values()];
}

/** Computes a component's area, mean probability, outline and principal axis from its second moments. */
function measureComponent(runs) {
  const sum = {area: 0, probability: 0, x: 0, y: 0, xx: 0, yy: 0, xy: 0};
  const outline = [];
  for (const {y, start, end, probabilitySum} of runs) {
    const length = end - start;
    const x = (start + end) / 2;
    sum.area += length;
    sum.probability += probabilitySum;
    sum.x += length * x;
    sum.y += length * y;
    sum.xx += length * (x * x + (length * length) / 12);
    sum.yy += length * (y * y + 1 / 12);
    sum.xy += length * x * y;
    outline.push({x: start + 0.5, y: y + 0.5}, {x: end - 0.5, y: y + 0.5});
  }
  const varianceX = sum.xx - (sum.x * sum.x) / sum.area;
  const varianceY = sum.yy - (sum.y * sum.y) / sum.area;
  const covariance = sum.xy - (sum.x * sum.y) / sum.area;
  return {
    area: sum.area,
    probability: sum.probability / sum.area,
    outline,
    angle: Math.atan2(2 * covariance, varianceX - varianceY) / 2,
  };
}

function isElongated(box) {
  return box.width + 1 >= MIN_ELONGATION * (box.height + 1);
}

function expandBox(box) {
  const width = box.width + 1;
  const height = box.height + 1;
  const margin = (EXPANSION_RATIO * width * height) / (width + height);
  return {...box, width: width + margin, height: height + margin};
}

/** Converts the runs of the detector's mask into one box per text line, in mask coordinates. */
export function findLineBoxes(runs) {
  const components = groupRuns(runs)
    .map(measureComponent)
    .filter(
      ({area, probability}) =>
        area >= MIN_AREA && probability >= MIN_MEAN_PROBABILITY,
    );
  const coreBoxes = components.map(({outline, angle}) =>
    enclosePoints(outline, angle),
  );
  const dominantAxis = findDominantAxis(coreBoxes.filter(isElongated));
  return coreBoxes.map((box, index) => {
    const aligned = isElongated(box)
      ? {...box, angle: dominantAxis + getAxisOffset(box.angle, dominantAxis)}
      : enclosePoints(components[index].outline, dominantAxis);
    return expandBox(aligned);
  });
}
