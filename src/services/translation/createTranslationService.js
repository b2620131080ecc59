import {maxBy, memoize, uniq} from 'es-toolkit';
import {getTranslationPackId} from '../packs/packSchemas';
import {extractFilters} from '../search/extractFilters';
import {listQueryLanguages} from './listQueryLanguages';
import {foldText} from './splitUnits';
import {translateWithTable} from './translateWithTable';

/** Translates queries into the English search vocabulary with the installed translation packs. */
export function createTranslationService({platform, packs, content}) {
  const getPack = language =>
    packs.getInstalledPack(getTranslationPackId(language));

  const readTable = memoize(async path => {
    try {
      const {grammar, index, labels} = JSON.parse(
        await platform.files.readText(path),
      );
      return {grammar, index: new Map(index), labels: new Map(labels)};
    } catch (error) {
      readTable.cache.delete(path);
      throw error;
    }
  });

  function loadTable(language) {
    const {directory, metadata} = getPack(language);
    return readTable(`${directory}/${metadata.tableFile}`);
  }

  async function isEnglish(query) {
    const {remainingQuery} = extractFilters(query, platform.clock.now());
    return (await content.parseQuery(remainingQuery)).unknownWords.length === 0;
  }

  /** Dropping filler words can be the whole translation, as in "Fotos von 2024". */
  const isSearchable = async ({hasMatch, englishQuery}) =>
    hasMatch || (englishQuery !== '' && (await isEnglish(englishQuery)));

  return {
    /** `missingLanguage` names the language whose pack would be needed to translate `query`. */
    async translateQuery(query, interfaceLanguage) {
      const {languages, expectedLanguage} = listQueryLanguages(
        query,
        interfaceLanguage,
      );
      const translations = [];
      for (const language of uniq([expectedLanguage, ...languages]).filter(
        code => code && getPack(code),
      )) {
        const translation = translateWithTable(
          await loadTable(language),
          query,
        );
        // A query that is valid English yields only to an exact word of the expected language.
        const isCertain =
          translation.hasExactMatch && language === expectedLanguage;
        if (
          isCertain ||
          (!(await isEnglish(query)) && (await isSearchable(translation)))
        ) {
          translations.push(translation);
        }
      }
      const bestTranslation = maxBy(
        translations,
        translation => translation.matchedUnitCount,
      );
      const isPackMissing =
        !bestTranslation &&
        expectedLanguage !== null &&
        !getPack(expectedLanguage);
      return {
        englishQuery: bestTranslation?.englishQuery ?? query,
        missingLanguage: isPackMissing ? expectedLanguage : null,
      };
    },

    hasPack: language => getPack(language) !== null,

    /** Gives each `{name}` its `label` in `language`, and keeps those whose label starts with `prefix`. */
    async labelConcepts(concepts, language, prefix) {
      const {labels} = await loadTable(language);
      const foldedPrefix = foldText(prefix);
      return concepts
        .map(concept => ({...concept, label: labels.get(concept.name)}))
        .filter(({label}) => label && foldText(label).startsWith(foldedPrefix));
    },
  };
}
