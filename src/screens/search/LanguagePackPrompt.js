import Languages from 'lucide-react-native/icons/languages';
import {useTranslation} from 'react-i18next';
import {getLanguage} from '../../languages';
import {getTranslationPackId} from '../../services/packs/packSchemas';
import PackPrompt from './PackPrompt';

/** Offers the translation pack of `languageCode` until it is installed. */
export default function LanguagePackPrompt({languageCode}) {
  const {t} = useTranslation();
  return (
    <PackPrompt
      packId={getTranslationPackId(languageCode)}
      icon={Languages}
      title={t('search.languagePack', {
        language: getLanguage(languageCode).name,
      })}
      description={t('search.languagePackMissing')}
    />
  );
}
