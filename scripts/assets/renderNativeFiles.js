import path from 'node:path';
import {mapValues} from 'es-toolkit';
import plist from 'plist';
import {version} from '../../package.json';
import {
  listProjectFiles,
  readProjectFile,
  XCODE_PROJECT_FILE,
} from './projectFiles';
import {
  readNativeStrings,
  renderNativeStrings,
  USAGE_DESCRIPTIONS,
} from './renderNativeStrings';

const INFO_PLIST_FILE = 'ios/Rollsift/Info.plist';

function renderInfoPlist(englishStrings) {
  const info = {
    ...plist.parse(readProjectFile(INFO_PLIST_FILE)),
    ...mapValues(USAGE_DESCRIPTIONS, name => englishStrings[name]),
    // The app target bundles src/assets/fonts as a folder reference.
    UIAppFonts: listProjectFiles('src/assets/fonts', /\.[ot]tf$/).map(
      file => `fonts/${path.basename(file)}`,
    ),
  };
  return `${plist.build(info, {indent: '\t', offset: -1})}\n`;
}

/** Replaces only `knownRegions`, so that the edits of Xcode and CocoaPods survive. */
function renderXcodeProject(languages) {
  const lines = [...languages, 'Base'].map(
    region => `\t\t\t\t${region.includes('-') ? `"${region}"` : region},\n`,
  );
  return readProjectFile(XCODE_PROJECT_FILE).replace(
    /knownRegions = \([^)]*\)/,
    `knownRegions = (\n${lines.join('')}\t\t\t)`,
  );
}

/** android/app/build.gradle derives the same build number. */
function renderVersionSettings() {
  const buildNumber = version
    .split('.')
    .reduce((total, part) => total * 100 + Number(part), 0);
  return [
    '// Written by `npm run sync:native` from package.json.',
    `MARKETING_VERSION = ${version}`,
    `CURRENT_PROJECT_VERSION = ${buildNumber}\n`,
  ].join('\n');
}

/** Returns the expected content, by path, of each native file that derives from the JavaScript project. */
export function renderNativeFiles() {
  const stringsByLanguage = readNativeStrings();
  return {
    ...renderNativeStrings(stringsByLanguage),
    [INFO_PLIST_FILE]: renderInfoPlist(stringsByLanguage.en),
    [XCODE_PROJECT_FILE]: renderXcodeProject(Object.keys(stringsByLanguage)),
    'ios/Version.generated.xcconfig': renderVersionSettings(),
  };
}
