import {partition, round} from 'es-toolkit';
import {findDominantAxis, rotatePoint} from './geometry';

const MAX_ROW_OFFSET = 0.45;

function createSegment(
  {box, text, confidence, brightness, saturation, contrast},
  readingAngle,
) {
  const center = rotatePoint(box, -readingAngle);
  return {
    text,
    left: Math.round(center.x - box.width / 2),
    y: Math.round(center.y),
    width: Math.round(box.width),
    height: Math.max(1, Math.round(box.height)),
    confidence: round(confidence, 2),
    brightness: round(brightness, 2),
    saturation: round(saturation, 2),
    contrast: round(contrast, 2),
  };
}

function groupSegments(segments) {
  const rows = [];
  for (const segment of segments.sort((first, second) => first.y - second.y)) {
    const row = rows[rows.length - 1];
    if (
      row &&
      segment.y - row[0].y <
        MAX_ROW_OFFSET * Math.min(segment.height, row[0].height)
    ) {
      row.push(segment);
    } else {
      rows.push([segment]);
    }
  }
  return rows.map(row => row.sort((first, second) => first.left - second.left));
}

/**
 * Orders recognized lines as they are read: rows from the top, each an array of segments from the left.
 * Segment coordinates are pixels in the rotated frame in which the text is upright. Text that runs in
 * another direction follows in rows of its own.
 */
export function arrangeRows(lines) {
  if (lines.length === 0) {
    return [];
  }
  const axis = findDominantAxis(lines.map(line => line.box));
  const isForward =
    lines.reduce(
      (total, {box}) => total + box.width * Math.cos(box.angle - axis),
      0,
    ) >= 0;
  const readingAngle = isForward ? axis : axis + Math.PI;
  const [alignedLines, otherLines] = partition(
    lines,
    ({box}) => Math.cos(box.angle - readingAngle) > Math.SQRT1_2,
  );
  if (alignedLines.length === 0) {
    return lines.map(line => [createSegment(line, line.box.angle)]);
  }
  return [
    ...groupSegments(
      alignedLines.map(line => createSegment(line, readingAngle)),
    ),
    ...arrangeRows(otherLines),
  ];
}

export function getRowText(row) {
  return row.map(segment => segment.text).join(' ');
}
