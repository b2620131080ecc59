import fs from 'node:fs';
import path from 'node:path';
import {createHeadlessApp} from '../../dev/createHeadlessApp';
import {MIGRATIONS} from '../../src/database/migrations';
import {MODEL_PACK_IDS} from '../../src/services/packs/packSchemas';
import {computeSha256} from '../packs/writePack';

const CACHE_DIRECTORY = path.resolve(__dirname, '../../build/indexedState');

// The copy is staged so that a concurrent run does not read half of it.
function replaceCache(cacheDirectory, stateDirectory) {
  const stagingDirectory = `${cacheDirectory}.staging-${process.pid}`;
  fs.cpSync(stateDirectory, stagingDirectory, {recursive: true});
  fs.rmSync(cacheDirectory, {recursive: true, force: true});
  fs.renameSync(stagingDirectory, cacheDirectory);
}

/** Scans and indexes the gallery into `stateDirectory`, starting from the result of an earlier run when there is one. */
async function writeIndexedState(
  stateDirectory,
  {galleryDirectory, shouldReset, keepsCachedPacks},
) {
  const cacheDirectory = path.join(
    CACHE_DIRECTORY,
    computeSha256(JSON.stringify(MIGRATIONS)).slice(0, 12),
  );
  const isCached = !shouldReset && fs.existsSync(cacheDirectory);
  if (isCached) {
    fs.cpSync(cacheDirectory, stateDirectory, {recursive: true});
  } else {
    console.error('Scanning and indexing the sample gallery');
  }
  const app = await createHeadlessApp({
    stateDirectory,
    galleryDirectory,
    packs: isCached && keepsCachedPacks ? [] : MODEL_PACK_IDS,
    inferenceThreadCount: 2,
  });
  let hasIndexChanged = false;
  app.services.events.on('indexChanged', () => (hasIndexChanged = true));
  await app.services.scan.runScan();
  await app.services.indexing.runIndexing();
  await app.services.stop();
  await app.close();
  if (hasIndexChanged) {
    replaceCache(cacheDirectory, stateDirectory);
  }
}

async function writeOnboardedState(stateDirectory, packs) {
  const app = await createHeadlessApp({stateDirectory, packs});
  await app.close();
}

const STATE_WRITERS = {
  fresh: stateDirectory => fs.mkdirSync(stateDirectory),
  onboarded: stateDirectory => writeOnboardedState(stateDirectory, []),
  empty: stateDirectory => writeOnboardedState(stateDirectory, MODEL_PACK_IDS),
  indexed: writeIndexedState,
};

/** Writes a device's state directory for the start state `name`, a key of STATE_WRITERS. */
export async function createStateTemplate(name, stateDirectory, options) {
  await STATE_WRITERS[name](stateDirectory, options);
  return stateDirectory;
}
