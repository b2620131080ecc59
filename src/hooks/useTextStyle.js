import {useTranslation} from 'react-i18next';
import {getLanguage} from '../languages';
import {getFontFamily} from '../styles/fonts';
import {typography} from '../styles/theme';

/** The text style of a typography variant, in the font for `script` or else the active language's script. */
export function useTextStyle(variant, script) {
  const {i18n} = useTranslation();
  const {weight, ...metrics} = typography[variant];
  return {
    ...metrics,
    fontFamily: getFontFamily(
      script ?? getLanguage(i18n.language).script,
      weight,
    ),
    writingDirection: i18n.dir(),
  };
}
