import {getRowText} from '../ocr/arrangeRows';
import {foldText} from '../ocr/tokenizeText';

/** Keeps only the letters of folded text, because OCR drops and invents spaces and punctuation. */
export function compactText(foldedText) {
  return foldedText.replace(/[^a-z\u3400-\u9fff]/g, '');
}

// A longer segment is a sentence, where a word such as "passport" is a topic and not a label.
const MAX_LABEL_WORD_COUNT = 9;

function prepareSegment(segment, rowIndex) {
  const folded = foldText(segment.text);
  const words = folded.split(' ');
  const isProse = words.length > MAX_LABEL_WORD_COUNT && !folded.includes('/');
  return {
    ...segment,
    text: segment.text.normalize('NFKC'),
    folded,
    compact: compactText(folded),
    words,
    isProse,
    rowIndex,
  };
}

/** Derives from OCR rows the forms of the text that the signals share. */
export function createPage(ocrRows) {
  const rows = ocrRows.map((row, rowIndex) =>
    row.map(segment => prepareSegment(segment, rowIndex)),
  );
  const segments = rows.flat();
  const joinLetters = isIncluded =>
    rows
      .map(row =>
        row
          .filter(isIncluded)
          .map(segment => segment.compact)
          .join(''),
      )
      .join('|');
  return {
    rows,
    segments,
    rowTexts: rows.map(getRowText),
    foldedText: rows
      .map(row => row.map(segment => segment.folded).join(' '))
      .join('\n'),
    letters: joinLetters(() => true),
    labelLetters: joinLetters(segment => !segment.isProse),
  };
}
