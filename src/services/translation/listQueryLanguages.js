import {DEFAULT_LANGUAGE, LANGUAGES} from '../../languages';

// The first matching pattern decides, and its first language is the default.
const NON_LATIN_SCRIPTS = [
  {pattern: /[\u3041-\u30ff\uff66-\uff9f]/, languages: ['ja']},
  {pattern: /[\u3400-\u9fff]/, languages: ['zh', 'ja']},
  {pattern: /[\uac00-\ud7af]/, languages: ['ko']},
  {pattern: /[\u0621-\u064a]/, languages: ['ar']},
  {pattern: /[іїєґ]/i, languages: ['uk']},
  {pattern: /[\u0400-\u04ff]/, languages: ['ru', 'uk']},
];
const LATIN_LANGUAGES = LANGUAGES.filter(
  ({code, script}) => script === 'latin' && code !== DEFAULT_LANGUAGE,
).map(({code}) => code);

/**
 * The non-English languages that `query` can be written in, and the one that it
 * is expected to be in: null when that is English or the query has no letters.
 */
export function listQueryLanguages(query, interfaceLanguage) {
  const script = NON_LATIN_SCRIPTS.find(({pattern}) => pattern.test(query));
  const languages =
    script?.languages ?? (/\p{L}/u.test(query) ? LATIN_LANGUAGES : []);
  const expectedLanguage = languages.includes(interfaceLanguage)
    ? interfaceLanguage
    : (script?.languages[0] ?? null);
  return {languages, expectedLanguage};
}
