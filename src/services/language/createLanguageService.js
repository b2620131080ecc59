import {createInstance} from 'i18next';
import 'intl-pluralrules';
import {DEFAULT_LANGUAGE, getLanguage} from '../../languages';

/** Owns the i18next instance, so that screens, notifications and widgets use one language. */
export function createLanguageService({platform, events, settings}) {
  const i18n = createInstance({
    resources: {},
    fallbackLng: false,
    interpolation: {escapeValue: false},
  });

  function resolveLanguage() {
    const deviceCodes = platform.locale
      .getLanguageTags()
      .map(tag => tag.split('-')[0]);
    return [settings.getSettings().language, ...deviceCodes, DEFAULT_LANGUAGE]
      .map(getLanguage)
      .find(Boolean);
  }

  async function applyLanguage() {
    const {code, loadStrings} = resolveLanguage();
    const {default: strings} = await loadStrings();
    i18n.addResourceBundle(code, 'translation', strings);
    await i18n.changeLanguage(code);
    await platform.locale.setLayoutDirection(i18n.dir(code));
  }

  return {
    i18n,

    async load() {
      await i18n.init();
      await applyLanguage();
    },

    /** `code` null follows the device language. */
    async selectLanguage(code) {
      await settings.updateSettings({language: code});
      await applyLanguage();
      events.emit('languageChanged');
    },
  };
}
