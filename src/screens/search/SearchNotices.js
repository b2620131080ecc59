import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import ScanText from 'lucide-react-native/icons/scan-text';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Banner from '../../components/Banner';
import {getLanguage} from '../../languages';
import {getTranslationPackId} from '../../services/packs/packSchemas';
import {spacing} from '../../styles/theme';
import IndexingBanner from './IndexingBanner';
import PackPrompt from './PackPrompt';

/** Says how the query was understood and what limits its results. */
export default function SearchNotices({result}) {
  const {t} = useTranslation();
  const {query, translatedQuery, unknownWords, missingPackLanguage} = result;
  return (
    <>
      <IndexingBanner />
      <PackPrompt
        packId="ocr"
        icon={ScanText}
        title={t('packs.ocr')}
        description={t('search.textPackMissing')}
      />
      {missingPackLanguage && (
        <PackPrompt
          packId={getTranslationPackId(missingPackLanguage)}
          icon={Languages}
          title={t('search.languagePack', {
            language: getLanguage(missingPackLanguage).name,
          })}
          description={t('search.languagePackMissing')}
        />
      )}
      {translatedQuery && (
        <Banner
          icon={Languages}
          message={t('search.translated', {query, translatedQuery})}
          style={styles.banner}
        />
      )}
      {unknownWords.length > 0 && (
        <Banner
          icon={Info}
          message={t('search.textOnly', {words: unknownWords.join(' ')})}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.lg, marginVertical: spacing.xs},
});
