import {useTranslation} from 'react-i18next';
import {useServices} from './useServices';

/** The formatters of `createFormatters` for the active language. */
export function useFormat() {
  const {i18n} = useTranslation();
  return useServices().language.getFormatters(i18n.language);
}
