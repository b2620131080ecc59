import fs from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import {SCRIPT_FONTS} from '../../src/styles/fonts';
import {extractNpmPackage} from '../packs/extractNpmPackage';
import {FONT_SOURCES} from './fontSources';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../src/assets/fonts');
const LANGUAGES_DIRECTORY = path.resolve(__dirname, '../../src/languages');
const SOURCE_WEIGHT_NAMES = {
  Regular: '400Regular',
  Medium: '500Medium',
  SemiBold: '600SemiBold',
  Bold: '700Bold',
};

function readInterfaceText() {
  const names = fs
    .readdirSync(LANGUAGES_DIRECTORY)
    .filter(name => name.endsWith('.json'));
  return names
    .map(name => fs.readFileSync(path.join(LANGUAGES_DIRECTORY, name), 'utf8'))
    .join('');
}

/** Writes src/assets/fonts. A subset also keeps every character of the interface strings. */
async function buildFonts() {
  const interfaceText = readInterfaceText();
  for (const {family, weights} of Object.values(SCRIPT_FONTS)) {
    const {source, text} = FONT_SOURCES.find(font => font.family === family);
    const sourceDirectory = await extractNpmPackage(source);
    for (const weight of new Set(Object.values(weights))) {
      const weightName = SOURCE_WEIGHT_NAMES[weight];
      const font = fs.readFileSync(
        path.join(sourceDirectory, weightName, `${family}_${weightName}.ttf`),
      );
      const output = text
        ? await subsetFont(font, text + interfaceText, {targetFormat: 'sfnt'})
        : font;
      fs.writeFileSync(
        path.join(OUTPUT_DIRECTORY, `${family}-${weight}.ttf`),
        output,
      );
    }
  }
}

buildFonts();
