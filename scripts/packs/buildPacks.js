import fs from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {DEFAULT_LANGUAGE, LANGUAGES} from '../../src/languages';
import {getTranslationPackId} from '../../src/services/packs/packSchemas';
import {buildTranslationPack} from './translation/buildTranslationPack';
import {computeSha256, writePack} from './writePack';

export const PACKS_DIRECTORY = path.resolve(__dirname, '../../build/packs');
const MANIFEST_PATH = path.join(PACKS_DIRECTORY, 'manifest.json');
const SOURCE_HASHES_PATH = path.resolve(
  __dirname,
  '../../build/packSourceHashes.json',
);

// The model builders load on demand because most runs find every pack up to date.
const PACK_SOURCES = [
  {
    id: 'search',
    sourceDirectories: ['search', '../onnx'],
    buildFiles: directory =>
      require('./search/buildSearchPack').buildSearchPack(directory),
  },
  {
    id: 'ocr',
    sourceDirectories: ['ocr', '../onnx'],
    buildFiles: directory =>
      require('./ocr/buildOcrPack').buildOcrPack(directory),
  },
  ...LANGUAGES.filter(({code}) => code !== DEFAULT_LANGUAGE).map(({code}) => ({
    id: getTranslationPackId(code),
    sourceDirectories: ['translation', '../../src/services/translation'],
    buildFiles: directory => buildTranslationPack(code, directory),
  })),
];

function readJson(filePath, defaultValue) {
  return fs.existsSync(filePath)
    ? JSON.parse(fs.readFileSync(filePath, 'utf8'))
    : defaultValue;
}

function hashSources(sourceDirectories) {
  const filePaths = sourceDirectories
    .flatMap(directory =>
      fs.readdirSync(path.join(__dirname, directory), {
        recursive: true,
        withFileTypes: true,
      }),
    )
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
  return computeSha256(
    filePaths
      .sort()
      .map(filePath => computeSha256(fs.readFileSync(filePath)))
      .join(),
  );
}

function isUpToDate(id, sourceHash) {
  const isListed = readJson(MANIFEST_PATH, {packs: []}).packs.some(
    pack => pack.id === id,
  );
  return isListed && readJson(SOURCE_HASHES_PATH, {})[id] === sourceHash;
}

function recordPack(entry, sourceHash) {
  const otherEntries = readJson(MANIFEST_PATH, {packs: []}).packs.filter(
    pack => pack.id !== entry.id,
  );
  const packs = [...otherEntries, entry].sort((a, b) =>
    a.id.localeCompare(b.id),
  );
  fs.writeFileSync(MANIFEST_PATH, JSON.stringify({packs}, null, 2));
  fs.writeFileSync(
    SOURCE_HASHES_PATH,
    JSON.stringify({
      ...readJson(SOURCE_HASHES_PATH, {}),
      [entry.id]: sourceHash,
    }),
  );
}

/** Builds each pack whose sources changed since its last build. `only` is an id prefix. */
export async function buildPacks({only = ''} = {}) {
  for (const {id, sourceDirectories, buildFiles} of PACK_SOURCES.filter(
    source => source.id.startsWith(only),
  )) {
    const sourceHash = hashSources(sourceDirectories);
    if (!isUpToDate(id, sourceHash)) {
      const entry = await writePack(PACKS_DIRECTORY, id, buildFiles);
      recordPack(entry, sourceHash);
      console.error(
        `Built pack "${id}": version ${entry.version}, ${entry.bytes} bytes`,
      );
    }
  }
}

if (require.main === module) {
  buildPacks(parseArgs({options: {only: {type: 'string'}}}).values);
}
