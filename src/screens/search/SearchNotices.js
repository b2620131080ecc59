import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import ScanText from 'lucide-react-native/icons/scan-text';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Banner from '../../components/Banner';
import {spacing} from '../../styles/theme';
import IndexingBanner from './IndexingBanner';
import LanguagePackPrompt from './LanguagePackPrompt';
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
        <LanguagePackPrompt languageCode={missingPackLanguage} />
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
