import {mapValues, snakeCase} from 'es-toolkit';
import {displayName} from '../../app.json';
import {LANGUAGES} from '../../src/languages';

const ANDROID_QUALIFIERS = {en: '', id: '-in', 'zh-Hans': '-b+zh+Hans'};

/** Info.plist key to string name. Every other string belongs to the widgets. */
export const USAGE_DESCRIPTIONS = {
  NSFaceIDUsageDescription: 'faceIdUsage',
  NSPhotoLibraryAddUsageDescription: 'photoLibraryAddUsage',
  NSPhotoLibraryUsageDescription: 'photoLibraryUsage',
};

/** Returns the `native` section of each language file, by BCP 47 tag. */
export function readNativeStrings() {
  return Object.fromEntries(
    LANGUAGES.map(({code}) => [
      code === 'zh' ? 'zh-Hans' : code,
      require(`../../src/languages/${code}.json`).native,
    ]),
  );
}

const escapeAndroidString = text =>
  text
    .replace(/[\\'"]/g, '\\$&')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;');

function renderAndroidStrings(language, strings, widgetStringNames) {
  const elements = widgetStringNames.map(
    name =>
      `<string name="${snakeCase(name)}">${escapeAndroidString(strings[name])}</string>`,
  );
  if (language === 'en') {
    elements.unshift(
      `<string name="app_name" translatable="false">${displayName}</string>`,
    );
  }
  return [
    '<?xml version="1.0" encoding="utf-8"?>',
    '<!-- Written by `npm run sync:native` from src/languages. -->',
    '<resources>',
    ...elements.map(element => `    ${element}`),
    '</resources>\n',
  ].join('\n');
}

function renderStringCatalog(stringsByLanguage, stringNamesByKey) {
  const strings = mapValues(stringNamesByKey, name => ({
    extractionState: 'manual',
    localizations: mapValues(stringsByLanguage, languageStrings => ({
      stringUnit: {state: 'translated', value: languageStrings[name]},
    })),
  }));
  const catalog = {sourceLanguage: 'en', strings, version: '1.0'};
  return `${JSON.stringify(catalog, null, 2)}\n`;
}

/** Returns the content of both projects' string files, by path. */
export function renderNativeStrings(stringsByLanguage) {
  const widgetStringNames = Object.keys(stringsByLanguage.en).filter(
    name => !Object.values(USAGE_DESCRIPTIONS).includes(name),
  );
  const androidFiles = Object.entries(stringsByLanguage).map(
    ([language, strings]) => [
      `android/app/src/main/res/values${ANDROID_QUALIFIERS[language] ?? `-${language}`}/strings.xml`,
      renderAndroidStrings(language, strings, widgetStringNames),
    ],
  );
  return {
    ...Object.fromEntries(androidFiles),
    'ios/Rollsift/InfoPlist.xcstrings': renderStringCatalog(
      stringsByLanguage,
      USAGE_DESCRIPTIONS,
    ),
    'ios/RollsiftWidgets/Localizable.xcstrings': renderStringCatalog(
      stringsByLanguage,
      Object.fromEntries(widgetStringNames.map(name => [name, name])),
    ),
  };
}
