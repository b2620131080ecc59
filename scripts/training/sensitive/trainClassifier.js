import fs from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {groupBy, mapValues} from 'es-toolkit';
import {classifySignals} from '../../../src/services/sensitive/classifySignals';
import {buildPacks} from '../../packs/buildPacks';
import {computeSha256} from '../../packs/writePack';
import {computeCalibrationError, fitClassifier} from './fitClassifier';
import {listSamples} from './listSamples';
import {listBackgroundPaths} from './loadAssets';
import {measureSamples} from './measureSamples';
import {CACHE_DIRECTORY, recognizeSamples} from './recognizeSamples';

const SEED = 1;
const OUTPUT_PATH = path.resolve(
  __dirname,
  '../../../src/services/sensitive/classifier.generated.json',
);

const OPTIONS = {
  workers: {type: 'string', default: '2'},
  // Discards the cached OCR output, which a change to the OCR pack or service makes stale.
  refresh: {type: 'boolean', default: false},
};

function printReport(samples, classifier) {
  const results = samples
    .filter(sample => sample.split === 'test')
    .map(sample => ({
      ...sample,
      flag: classifySignals(sample.signals, classifier),
    }));
  const summarizeGroup = group => ({
    sampleCount: group.length,
    correctCount: group.filter(({flag, type}) => (flag?.type ?? null) === type)
      .length,
  });
  console.table(
    mapValues(
      groupBy(results, result => result.templateName),
      summarizeGroup,
    ),
  );
  console.table(
    mapValues(
      groupBy(results, result => result.type ?? 'look-alike'),
      summarizeGroup,
    ),
  );
  console.log(
    `Expected calibration error of the flags: ${computeCalibrationError(results).toFixed(3)}`,
  );
}

async function trainClassifier({workers, refresh}) {
  if (refresh) {
    fs.rmSync(CACHE_DIRECTORY, {recursive: true, force: true});
  }
  await buildPacks({only: 'ocr'});
  const descriptions = listSamples({
    seed: SEED,
    backgroundPaths: await listBackgroundPaths(),
  });
  const recognizedSamples = await recognizeSamples(
    descriptions,
    Number(workers),
  );
  const samples = measureSamples(recognizedSamples, SEED);

  const types = fitClassifier(samples);
  const classifier = {
    version: computeSha256(JSON.stringify(types)).slice(0, 12),
    types,
  };
  fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(classifier, null, 2)}\n`);
  printReport(samples, classifier);
}

trainClassifier(parseArgs({options: OPTIONS}).values);
