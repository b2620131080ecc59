import fs from 'node:fs';
import path from 'node:path';
import {FONT_SOURCES} from '../fonts/fontSources';
import {extractNpmPackage} from '../packs/extractNpmPackage';
import notices from './notices.json';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_PATH = path.join(
  PROJECT_DIRECTORY,
  'src/assets/licenses.generated.json',
);

const readManifest = directory =>
  JSON.parse(fs.readFileSync(path.join(directory, 'package.json'), 'utf8'));

function describePackage(name) {
  const directory = path.join(PROJECT_DIRECTORY, 'node_modules', name);
  const {license, homepage = ''} = readManifest(directory);
  const fileName = fs
    .readdirSync(directory)
    .find(candidate => /^licen[cs]e/i.test(candidate));
  const text = fileName
    ? fs.readFileSync(path.join(directory, fileName), 'utf8')
    : `${license}\n${homepage}`;
  return {name, license, text: text.trim()};
}

async function describeFont({family, source}) {
  const text = fs.readFileSync(
    path.join(await extractNpmPackage(source), 'LICENSE_FONT'),
    'utf8',
  );
  return {name: family, license: 'OFL-1.1', text: text.trim()};
}

/** Writes the list on the Licences screen: models and data from notices.json, fonts, and the app's direct dependencies. */
async function buildLicenses() {
  const fonts = await Promise.all(FONT_SOURCES.map(describeFont));
  const packages = Object.keys(
    readManifest(PROJECT_DIRECTORY).dependencies,
  ).map(describePackage);
  fs.writeFileSync(
    OUTPUT_PATH,
    `${JSON.stringify([...notices, ...fonts, ...packages], null, 2)}\n`,
  );
}

buildLicenses();
