import {getRowText} from '../ocr/arrangeRows';

// Scoring this much text takes about 30 ms without a JIT.
const MAX_WINDOW_LENGTH = 2400;
// The overlap holds a whole passport zone or recovery phrase.
const OVERLAP_LENGTH = 400;

/** Splits the rows of a long text into overlapping windows. Most photos have one window. */
export function splitRows(rows) {
  const lengths = rows.map(row => getRowText(row).length);
  const windows = [];
  let start = 0;
  let windowLength = 0;
  lengths.forEach((length, index) => {
    if (index > start && windowLength + length > MAX_WINDOW_LENGTH) {
      windows.push(rows.slice(start, index));
      while (windowLength > OVERLAP_LENGTH) {
        windowLength -= lengths[start++];
      }
    }
    windowLength += length;
  });
  return [...windows, rows.slice(start)];
}
