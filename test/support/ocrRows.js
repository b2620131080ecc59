import classifier from '../../src/services/sensitive/classifier.generated.json';
import {classifySignals} from '../../src/services/sensitive/classifySignals';
import {measureSignals} from '../../src/services/sensitive/measureSignals';

const LINE_HEIGHT = 40;
const CHARACTER_WIDTH = 20;
const CELL_WIDTH = 400;

/** Builds OCR rows from `lines`: strings, or arrays of cells that are strings or partial segments. */
export function createOcrRows(lines) {
  return lines.map((line, rowIndex) =>
    [line].flat().map((cell, columnIndex) => {
      const fields = typeof cell === 'string' ? {text: cell} : cell;
      return {
        left: columnIndex * CELL_WIDTH,
        y: rowIndex * 1.5 * LINE_HEIGHT,
        width: fields.text.length * CHARACTER_WIDTH,
        height: LINE_HEIGHT,
        confidence: 0.95,
        brightness: 0.85,
        saturation: 0,
        contrast: 0.9,
        ...fields,
      };
    }),
  );
}

/** Returns the flag that the committed classifier gives to `lines`, or null. */
export function classifyLines(lines) {
  return classifySignals(measureSignals(createOcrRows(lines)), classifier);
}
