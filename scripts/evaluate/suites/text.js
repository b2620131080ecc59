import fs from 'node:fs';
import path from 'node:path';
import {mean, sumBy, uniq} from 'es-toolkit';
import {foldText, tokenizeText} from '../../../src/services/ocr/tokenizeText';

const splitWords = text => foldText(text).split(/\s+/);

/** Returns the share of each receipt's distinct labelled tokens that its recognized text contains. */
function computeRecall(receipts, tokenize) {
  const counts = receipts.map(({expectedText, recognizedText}) => {
    const expectedTokens = uniq(tokenize(expectedText));
    const recognizedTokens = new Set(tokenize(recognizedText));
    return {
      expected: expectedTokens.length,
      found: expectedTokens.filter(token => recognizedTokens.has(token)).length,
    };
  });
  return (
    sumBy(counts, count => count.found) / sumBy(counts, count => count.expected)
  );
}

export default async function evaluateText({datasetDirectory, analyzeGallery}) {
  const galleryDirectory = path.join(datasetDirectory, 'text');
  const {items} = JSON.parse(
    fs.readFileSync(path.join(galleryDirectory, 'labels.json'), 'utf8'),
  );
  const {services} = await analyzeGallery({
    galleryDirectory,
    stages: ['scan', 'text'],
  });

  const receipts = [];
  for (const {file, lines, key_fields: keyFields} of items) {
    const {mediaId} = await services.library.getItem(file);
    const hits = await services.text.searchText(
      keyFields.total.replace(/[^\d.,]/g, ''),
    );
    receipts.push({
      expectedText: lines.map(line => line.text).join('\n'),
      recognizedText: (await services.text.getText(mediaId)) ?? '',
      isFoundByTotal: hits.some(hit => hit.mediaId === mediaId),
    });
  }
  return [
    {
      metric: 'Receipt token recall',
      value: computeRecall(receipts, tokenizeText),
      min: 0.92,
    },
    {
      metric: 'Receipt word recall, punctuation and spaces exact',
      value: computeRecall(receipts, splitWords),
    },
    {
      metric: 'Receipts found by their total',
      value: mean(receipts.map(receipt => Number(receipt.isFoundByTotal))),
    },
  ];
}
