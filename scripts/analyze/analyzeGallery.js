import os from 'node:os';
import {uniq} from 'es-toolkit';
import {createHeadlessApp} from '../../dev/createHeadlessApp';
import {GROUP_KINDS} from '../../src/services/cleanup/categories';
import {getTranslationPackId} from '../../src/services/packs/packSchemas';
import {listQueryLanguages} from '../../src/services/translation/listQueryLanguages';

export const STAGES = ['scan', 'content', 'text'];

const STAGE_PACK_IDS = {content: 'search', text: 'ocr'};
const REPORTED_CATEGORIES = ['blurry', 'dark', 'oldScreenshots', 'largeVideos'];
const DEFAULT_THREAD_COUNT = Math.min(4, os.availableParallelism());

// The assetId of a gallery directory's asset is its relative path.
const getFiles = items => items.map(item => item.assetId);

/** Resolves to the duration of `runStage`, whose failure is reported only through its service's status. */
async function timeStage(stage, service, runStage) {
  const startTime = performance.now();
  await runStage();
  const {phase, errorCode} = service.getStatus();
  if (phase === 'failed') {
    throw new Error(`Stage "${stage}" failed with errorCode ${errorCode}`);
  }
  return Math.round(performance.now() - startTime);
}

async function runStages({scan, packs, indexing, grouping}, stages) {
  const timings = {
    scanMs: await timeStage('scan', scan, scan.runScan),
    contentMs: 0,
    textMs: 0,
  };
  // Indexing runs every stage whose pack is installed.
  for (const [stage, packId] of Object.entries(STAGE_PACK_IDS).filter(
    ([name]) => stages.includes(name),
  )) {
    await packs.downloadPack(packId);
    timings[`${stage}Ms`] = await timeStage(
      stage,
      indexing,
      indexing.runIndexing,
    );
  }
  await grouping.regroupPending();
  return timings;
}

async function listCategories({cleanup}) {
  const categories = {};
  for (const category of REPORTED_CATEGORIES) {
    categories[category] = getFiles(
      await cleanup.listCategoryEntries(category),
    );
  }
  return categories;
}

async function listGroups({cleanup}) {
  const groups = await Promise.all(
    Object.values(GROUP_KINDS).map(kind => cleanup.listGroups(kind)),
  );
  return groups.flat().map(({kind, members}) => ({
    kind,
    keeperFile: members.find(member => member.isKeeper).assetId,
    memberFiles: getFiles(members),
  }));
}

async function listFailedFiles({scan, library, indexing}) {
  const files = getFiles(await scan.listFailedItems());
  for (const {mediaId, assetId} of await library.listItems({
    limit: await library.countItems(),
    offset: 0,
  })) {
    const states = await Promise.all(
      Object.keys(STAGE_PACK_IDS).map(stage =>
        indexing.getIndexedState(mediaId, stage),
      ),
    );
    if (states.includes('failed')) {
      files.push(assetId);
    }
  }
  return uniq(files).sort();
}

/** Runs `queries` in order, after downloading the translation pack that the app would ask for. */
export async function runQueries({packs, search}, queries) {
  const searches = [];
  for (const {query, mode = 'both', language = 'en'} of queries) {
    const interfaceLanguage = language.split('-')[0];
    const {expectedLanguage} = listQueryLanguages(query, interfaceLanguage);
    if (
      expectedLanguage &&
      mode !== 'text' &&
      !packs.getInstalledPack(getTranslationPackId(expectedLanguage))
    ) {
      await packs.downloadPack(getTranslationPackId(expectedLanguage));
    }
    const {hits} = await search.searchPhotos({
      query,
      mode,
      language: interfaceLanguage,
    });
    searches.push({query, files: getFiles(await search.getHitItems(hits))});
  }
  return searches;
}

/**
 * Runs the app's services over `galleryDirectory`, as Pro, on a fresh database.
 * The scan always runs, because the other stages need it. The caller closes the returned app.
 */
export async function analyzeGallery({
  galleryDirectory,
  stages = STAGES,
  queries = [],
  threadCount = DEFAULT_THREAD_COUNT,
}) {
  const app = await createHeadlessApp({
    galleryDirectory,
    isPro: true,
    inferenceThreadCount: threadCount,
  });
  const {services} = app;
  try {
    const timings = await runStages(services, stages);
    const flags = await services.sensitive.listFlags();
    const report = {
      itemCount: await services.library.countItems(),
      failedFiles: await listFailedFiles(services),
      categories: await listCategories(services),
      groups: await listGroups(services),
      sensitive: flags.map(({item, type, confidence}) => ({
        file: item.assetId,
        type,
        confidence,
      })),
      searches: await runQueries(services, queries),
      timings,
    };
    return {...app, report};
  } catch (error) {
    await app.close();
    throw error;
  }
}
