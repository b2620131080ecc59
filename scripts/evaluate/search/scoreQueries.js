import fs from 'node:fs';
import path from 'node:path';
import {meanBy} from 'es-toolkit';
import {FREE_RESULT_LIMIT} from '../../../src/services/search/createSearchService';

/** Scores ranked `files`. An empty position among the first six counts as wrong. */
export function scoreResults(files, {relevant, ignore}) {
  const judgements = files
    .filter(file => !ignore.includes(file))
    .map(file => relevant.includes(file));
  const countCorrect = values => values.filter(Boolean).length;
  return {
    precisionAtSix:
      countCorrect(judgements.slice(0, FREE_RESULT_LIMIT)) / FREE_RESULT_LIMIT,
    precision: countCorrect(judgements) / Math.max(judgements.length, 1),
    recall: countCorrect(judgements) / relevant.length,
  };
}

export function readQueries(datasetDirectory, setName) {
  return JSON.parse(
    fs.readFileSync(path.join(datasetDirectory, setName, 'queries.json')),
  );
}

/** Runs the queries of one set in the default mode; each query's scores go to queries.json in `workDirectory`. */
export async function scoreQueries(context, setName) {
  const {datasetDirectory, workDirectory, analyzeGallery} = context;
  const queries = readQueries(datasetDirectory, setName);
  const {report, services} = await analyzeGallery({
    galleryDirectory: path.join(datasetDirectory, setName),
    queries,
  });
  const scores = queries.map((labels, index) => ({
    query: labels.query,
    ...scoreResults(report.searches[index].files, labels),
  }));
  fs.writeFileSync(
    path.join(workDirectory, 'queries.json'),
    JSON.stringify(scores, null, 2),
  );
  const getMean = name => meanBy(scores, score => score[name]);
  return {scores, getMean, services};
}
