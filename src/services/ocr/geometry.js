// A box is a rotated rectangle {x, y, width, height, angle}: its center and size in pixels, and the
// clockwise angle of its width axis in radians.

export function rotatePoint({x, y}, angle) {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return {x: x * cosine - y * sine, y: x * sine + y * cosine};
}

/** Returns the difference `angle - reference` between two undirected axes, from -π/2 to π/2. */
export function getAxisOffset(angle, reference) {
  const difference = angle - reference;
  return difference - Math.PI * Math.round(difference / Math.PI);
}

export function getCorners(box) {
  return [-0.5, 0.5].flatMap(horizontal =>
    [-0.5, 0.5].map(vertical => {
      const offset = rotatePoint(
        {x: horizontal * box.width, y: vertical * box.height},
        box.angle,
      );
      return {x: box.x + offset.x, y: box.y + offset.y};
    }),
  );
}

/** Returns the smallest box at `angle` that contains `points`. */
export function enclosePoints(points, angle) {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  let left = Infinity;
  let right = -Infinity;
  let top = Infinity;
  let bottom = -Infinity;
  for (const {x, y} of points) {
    const along = x * cosine + y * sine;
    const across = y * cosine - x * sine;
    left = Math.min(left, along);
    right = Math.max(right, along);
    top = Math.min(top, across);
    bottom = Math.max(bottom, across);
  }
  const center = rotatePoint(
    {x: (left + right) / 2, y: (top + bottom) / 2},
    angle,
  );
  return {...center, width: right - left, height: bottom - top, angle};
}

export function getImageBox({width, height}) {
  return {x: width / 2, y: height / 2, width, height, angle: 0};
}

export function flipBox(box) {
  return {...box, angle: box.angle + Math.PI};
}

const AXIS_TOLERANCE = Math.PI / 12;

/** Returns the axis angle shared by the greatest total length of `boxes`, or 0 without boxes. */
export function findDominantAxis(boxes) {
  const candidates = [...boxes]
    .sort((first, second) => second.width - first.width)
    .slice(0, 40);
  let dominant = {angle: 0, totalLength: 0};
  for (const candidate of candidates) {
    let totalLength = 0;
    let weightedOffset = 0;
    for (const box of candidates) {
      const offset = getAxisOffset(box.angle, candidate.angle);
      if (Math.abs(offset) < AXIS_TOLERANCE) {
        totalLength += box.width;
        weightedOffset += offset * box.width;
      }
    }
    if (totalLength > dominant.totalLength) {
      dominant = {
        angle: candidate.angle + weightedOffset / totalLength,
        totalLength,
      };
    }
  }
  return getAxisOffset(dominant.angle, 0);
}
