import {execFile} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';
import {debounce, retry} from 'es-toolkit';
import {createSerialTask} from '../../../src/utils/createSerialTask';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');
const VITE_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/vite/bin/vite.js');
const SOURCE_DIRECTORIES = ['src', 'dev/preview'];
const LOCK_RETRY_DELAY_MS = 4000;
const MAX_LOCK_RETRY_COUNT = 60;
const CHANGE_DEBOUNCE_MS = 200;

/** Bundles the preview's two pages into `outputDirectory`. Vite allows one build of a project at a time, so this waits for a running one. */
export async function buildBundle(outputDirectory) {
  const runVite = () =>
    promisify(execFile)(
      process.execPath,
      [VITE_PATH, 'build', '--outDir', outputDirectory, '--logLevel', 'error'],
      {cwd: PROJECT_DIRECTORY},
    );
  await retry(runVite, {
    retries: MAX_LOCK_RETRY_COUNT,
    delay: LOCK_RETRY_DELAY_MS,
    shouldRetry: error =>
      error.message.includes('Found another Vite build process'),
  });
}

/** Rebuilds after each source change. `vite build --watch` would hold Vite's lock and block every other build. */
export function watchSources(outputDirectory, onBuilt) {
  const buildTask = createSerialTask(() =>
    buildBundle(outputDirectory).then(onBuilt, error =>
      console.error(error.message),
    ),
  );
  const requestBuild = debounce(() => buildTask.run(), CHANGE_DEBOUNCE_MS);
  // Recursive watching on Linux loses a file that an editor replaces, so each directory has a watcher.
  const subdirectories = SOURCE_DIRECTORIES.flatMap(name =>
    fs.readdirSync(path.join(PROJECT_DIRECTORY, name), {
      recursive: true,
      withFileTypes: true,
    }),
  )
    .filter(entry => entry.isDirectory())
    .map(entry => path.join(entry.parentPath, entry.name));
  for (const watchedPath of [
    'App.js',
    ...SOURCE_DIRECTORIES,
    ...subdirectories,
  ]) {
    fs.watch(path.resolve(PROJECT_DIRECTORY, watchedPath), requestBuild);
  }
}
