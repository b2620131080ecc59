/** The interface languages. `script` selects the font; each file is evaluated only when its language is chosen. */
export const LANGUAGES = [
  {
    code: 'en',
    name: 'English',
    script: 'latin',
    loadStrings: () => import('./en'),
  },
];

export const DEFAULT_LANGUAGE = 'en';

export const getLanguage = code =>
  LANGUAGES.find(language => language.code === code);
