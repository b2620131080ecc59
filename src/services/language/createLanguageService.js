import {memoize} from 'es-toolkit';
import {activateLanguage, createI18n} from '../../languages/i18n';
import {createFormatters} from '../../utils/createFormatters';

/** Owns the i18next instance, so that screens, notifications and widgets use one language. */
export function createLanguageService({platform, events, settings}) {
  const i18n = createI18n();

  async function applyLanguage() {
    await activateLanguage(i18n, [
      settings.getSettings().language,
      ...platform.locale.getLanguageTags(),
    ]);
    await platform.locale.setLayoutDirection(i18n.dir());
  }

  return {
    i18n,
    load: applyLanguage,
    getFormatters: memoize(code =>
      createFormatters(code, i18n.getFixedT(code)),
    ),

    /** `code` null follows the device language. */
    async selectLanguage(code) {
      await settings.updateSettings({language: code});
      await applyLanguage();
      events.emit('languageChanged');
    },
  };
}
