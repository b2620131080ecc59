import fs from 'node:fs';
import path from 'node:path';
import {flattenObject} from 'es-toolkit';
import {LANGUAGES} from '../../src/languages';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const COUNT_PLACEHOLDER = '{{count, number}}';
const SOURCE_DIRECTORY = path.resolve(__dirname, '../../src');

const readStrings = code =>
  flattenObject(require(`../../src/languages/${code}.json`));
const listPlaceholders = text => [...new Set(text.match(/{{.*?}}/g))].sort();
const englishStrings = readStrings('en');

function listExpectedKeys(code) {
  const {pluralCategories} = new Intl.PluralRules(code).resolvedOptions();
  const keys = Object.keys(englishStrings).flatMap(key =>
    PLURAL_SUFFIX_PATTERN.test(key)
      ? pluralCategories.map(category =>
          key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`),
        )
      : key,
  );
  return [...new Set(keys)].sort();
}

/** A form can spell out its number only when its category holds a single count, like the Arabic dual. */
function canOmitCount(code, key) {
  const rules = new Intl.PluralRules(code);
  const category = PLURAL_SUFFIX_PATTERN.exec(key)?.[1];
  return (
    Array.from({length: 200}, (_, count) => rules.select(count)).filter(
      value => value === category,
    ).length === 1
  );
}

function hasExpectedPlaceholders(code, key, text) {
  const isRequired = placeholder =>
    placeholder !== COUNT_PLACEHOLDER || !canOmitCount(code, key);
  const englishText =
    englishStrings[key.replace(PLURAL_SUFFIX_PATTERN, '_other')];
  return (
    listPlaceholders(text).filter(isRequired).join() ===
    listPlaceholders(englishText).filter(isRequired).join()
  );
}

describe.each(LANGUAGES.map(language => language.code))('language %s', code => {
  test('has every key and plural form', () => {
    expect(Object.keys(readStrings(code)).sort()).toEqual(
      listExpectedKeys(code),
    );
  });

  test('keeps the placeholders of the English text', () => {
    expect(
      Object.entries(readStrings(code)).filter(
        ([key, text]) => !hasExpectedPlaceholders(code, key, text),
      ),
    ).toEqual([]);
  });
});

test('defines every literal key that the source code translates', () => {
  const sourceNames = fs
    .readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(name => name.endsWith('.js'));
  const source = sourceNames
    .map(name => fs.readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'))
    .join();
  const usedKeys = [...source.matchAll(/\bt\(\s*'([\w.]+)'/g)].map(
    match => match[1],
  );
  expect(
    usedKeys.filter(
      key => !(key in englishStrings || `${key}_other` in englishStrings),
    ),
  ).toEqual([]);
});
