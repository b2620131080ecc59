import {createInstance} from 'i18next';
import 'intl-pluralrules';
import {DEFAULT_LANGUAGE, getLanguage} from './index';

export function createI18n() {
  const i18n = createInstance();
  i18n.init({
    resources: {},
    fallbackLng: false,
    interpolation: {escapeValue: false},
  });
  return i18n;
}

/** Loads and activates the first supported language of the BCP 47 `languageTags`, or else English. */
export async function activateLanguage(i18n, languageTags) {
  const {code, loadStrings} = [...languageTags, DEFAULT_LANGUAGE]
    .map(tag => getLanguage(tag?.split('-')[0]))
    .find(Boolean);
  const {default: strings} = await loadStrings();
  i18n.addResourceBundle(code, 'translation', strings);
  await i18n.changeLanguage(code);
}
