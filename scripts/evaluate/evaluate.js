import fs from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {analyzeGallery, runQueries, STAGES} from '../analyze/analyzeGallery';
import {listModules} from '../listModules';
import {buildPacks} from '../packs/buildPacks';
import {resolveArgumentPath, runCommand} from '../runCommand';
import {runSuite, SUITE_OPTIONS} from '../runSuite';

const OPTIONS = {...SUITE_OPTIONS, threads: {type: 'string', default: '1'}};

async function runEvaluations() {
  const {values} = parseArgs({options: OPTIONS});
  const datasetDirectory = resolveArgumentPath(values['dataset-directory']);
  if (!fs.existsSync(datasetDirectory)) {
    throw new Error(`--dataset-directory ${datasetDirectory} does not exist`);
  }
  const suites = listModules(
    path.join(__dirname, 'suites'),
    values.only?.split(','),
  );
  const analyses = new Map();

  // Suites share one analysis of each gallery, and only their queries run again.
  async function getAnalysis({
    galleryDirectory,
    stages = STAGES,
    queries = [],
  }) {
    const key = JSON.stringify([
      galleryDirectory,
      STAGES.filter(stage => stages.includes(stage)),
    ]);
    if (!analyses.has(key)) {
      analyses.set(
        key,
        await analyzeGallery({
          galleryDirectory,
          stages,
          threadCount: Number(values.threads),
        }),
      );
    }
    const analysis = analyses.get(key);
    return {
      ...analysis,
      report: {
        ...analysis.report,
        searches: await runQueries(analysis.services, queries),
      },
    };
  }

  await buildPacks();
  for (const suite of suites) {
    await runSuite('evaluate', suite, {
      datasetDirectory,
      analyzeGallery: getAnalysis,
    });
  }
  await Promise.all([...analyses.values()].map(analysis => analysis.close()));
}

runCommand(runEvaluations);
