import fs from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import * as z from 'zod';
import {SEARCH_MODES} from '../../src/services/search/createSearchService';
import {buildPacks} from '../packs/buildPacks';
import {resolveArgumentPath, runCommand} from '../runCommand';
import {analyzeGallery, STAGES} from './analyzeGallery';

const USAGE =
  'Usage: npm run analyze -- --gallery DIR --output FILE [--stages scan,content,text] [--queries FILE]';
const OPTIONS = {
  gallery: {type: 'string'},
  output: {type: 'string'},
  stages: {type: 'string', default: STAGES.join()},
  queries: {type: 'string'},
};

const queriesSchema = z.array(
  z.object({
    query: z.string(),
    mode: z.enum(SEARCH_MODES).optional(),
    language: z.string().optional(),
  }),
);

function parseStages(text) {
  const stages = text.split(',').map(stage => stage.trim());
  if (!stages.every(stage => STAGES.includes(stage))) {
    throw new Error(
      `--stages takes a list of ${STAGES.join(', ')}; received "${text}"`,
    );
  }
  return stages;
}

function readQueries(filePath) {
  const {data, error} = queriesSchema.safeParse(
    JSON.parse(fs.readFileSync(filePath, 'utf8')),
  );
  if (error) {
    throw new Error(
      `Invalid --queries file ${filePath}:\n${z.prettifyError(error)}`,
    );
  }
  return data;
}

async function runAnalysis() {
  const {values} = parseArgs({options: OPTIONS});
  if (!values.gallery || !values.output) {
    throw new Error(USAGE);
  }
  const galleryDirectory = resolveArgumentPath(values.gallery);
  const outputPath = resolveArgumentPath(values.output);
  const stages = parseStages(values.stages);
  const queries = values.queries
    ? readQueries(resolveArgumentPath(values.queries))
    : [];
  if (!fs.statSync(galleryDirectory, {throwIfNoEntry: false})?.isDirectory()) {
    throw new Error(`--gallery ${galleryDirectory} is not a directory`);
  }
  fs.mkdirSync(path.dirname(outputPath), {recursive: true});
  if (queries.length > 0 || stages.some(stage => stage !== 'scan')) {
    await buildPacks();
  }

  const {report, close} = await analyzeGallery({
    galleryDirectory,
    stages,
    queries,
  });
  await close();
  fs.writeFileSync(outputPath, `${JSON.stringify(report, null, 2)}\n`);
  console.log(`Wrote the report on ${report.itemCount} items to ${outputPath}`);
}

runCommand(runAnalysis);
