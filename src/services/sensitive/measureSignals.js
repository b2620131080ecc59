import {sumBy} from 'es-toolkit';
import {createPage} from './createPage';
import {scaleToUnit} from './matchPhrases';
import {measureCardSignals} from './signals/cardSignals';
import {measurePassportSignals} from './signals/passportSignals';
import {measurePasswordSignals} from './signals/passwordSignals';

function measurePageSignals(page) {
  const proseSegments = page.segments.filter(segment => segment.isProse);
  const priceCount =
    page.foldedText.match(/\d[.,]\d\d(?![\d./-])/g)?.length ?? 0;
  const codeLineCount = page.segments.filter(segment =>
    /[;{}]$|==|=>|\w\(\)/.test(segment.text),
  ).length;
  return {
    denseText: scaleToUnit(
      sumBy(page.segments, segment => segment.text.length),
      250,
      900,
    ),
    prose: scaleToUnit(proseSegments.length, 1, 8),
    sourceCode: scaleToUnit(codeLineCount, 0, 2),
    prices: scaleToUnit(priceCount, 1, 5),
  };
}

/** Measures the named signals, each 0–1, in a photo's OCR rows. An absent signal is 0. */
export function measureSignals(rows) {
  const page = createPage(rows);
  return {
    ...measurePageSignals(page),
    ...measurePassportSignals(page),
    ...measureCardSignals(page),
    ...measurePasswordSignals(page),
  };
}
