import {I18nManager} from 'react-native';
import {getLocales} from 'react-native-localize';

export const locale = {
  getLanguageTags: () => getLocales().map(({languageTag}) => languageTag),

  /** I18nManager stores the direction for the next launch. */
  async setLayoutDirection(direction) {
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },
};
