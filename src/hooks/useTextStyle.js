import {useTranslation} from 'react-i18next';
import {getLanguage} from '../languages';
import {getFontFamily, SCRIPT_FONTS} from '../styles/fonts';
import {typography} from '../styles/theme';

/** The text style of a typography variant, in the font for `script` or else the active language's script. */
export function useTextStyle(variant, script) {
  const {i18n} = useTranslation();
  const {fontSize, lineHeight, weight} = typography[variant];
  const textScript = script ?? getLanguage(i18n.language).script;
  const {minLineHeightRatio = 1} = SCRIPT_FONTS[textScript];
  return {
    fontSize,
    lineHeight: Math.max(lineHeight, Math.round(fontSize * minLineHeightRatio)),
    fontFamily: getFontFamily(textScript, weight),
    writingDirection: i18n.dir(),
  };
}
