/** The interface languages. `script` selects the font; each file is evaluated only when its language is chosen. */
export const LANGUAGES = [
  {
    code: 'en',
    name: 'English',
    script: 'latin',
    loadStrings: () => import('./en.json'),
  },
  {
    code: 'id',
    name: 'Bahasa Indonesia',
    script: 'latin',
    loadStrings: () => import('./id.json'),
  },
  {
    code: 'de',
    name: 'Deutsch',
    script: 'latin',
    loadStrings: () => import('./de.json'),
  },
  {
    code: 'es',
    name: 'Español',
    script: 'latin',
    loadStrings: () => import('./es.json'),
  },
  {
    code: 'fr',
    name: 'Français',
    script: 'latin',
    loadStrings: () => import('./fr.json'),
  },
  {
    code: 'it',
    name: 'Italiano',
    script: 'latin',
    loadStrings: () => import('./it.json'),
  },
  {
    code: 'nl',
    name: 'Nederlands',
    script: 'latin',
    loadStrings: () => import('./nl.json'),
  },
  {
    code: 'pl',
    name: 'Polski',
    script: 'latin',
    loadStrings: () => import('./pl.json'),
  },
  {
    code: 'pt',
    name: 'Português',
    script: 'latin',
    loadStrings: () => import('./pt.json'),
  },
  {
    code: 'vi',
    name: 'Tiếng Việt',
    script: 'latin',
    loadStrings: () => import('./vi.json'),
  },
  {
    code: 'tr',
    name: 'Türkçe',
    script: 'latin',
    loadStrings: () => import('./tr.json'),
  },
  {
    code: 'ru',
    name: 'Русский',
    script: 'cyrillic',
    loadStrings: () => import('./ru.json'),
  },
  {
    code: 'uk',
    name: 'Українська',
    script: 'cyrillic',
    loadStrings: () => import('./uk.json'),
  },
  {
    code: 'ar',
    name: 'العربية',
    script: 'arabic',
    loadStrings: () => import('./ar.json'),
  },
  {
    code: 'ja',
    name: '日本語',
    script: 'japanese',
    loadStrings: () => import('./ja.json'),
  },
  {
    code: 'zh',
    name: '简体中文',
    script: 'chinese',
    loadStrings: () => import('./zh.json'),
  },
  {
    code: 'ko',
    name: '한국어',
    script: 'korean',
    loadStrings: () => import('./ko.json'),
  },
];

export const DEFAULT_LANGUAGE = 'en';

export const getLanguage = code =>
  LANGUAGES.find(language => language.code === code);
