import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import QueryView from '../../components/QueryView';
import StateView from '../../components/StateView';
import Thumbnail from '../../components/Thumbnail';
import Touchable from '../../components/Touchable';
import {useSuggestions} from '../../hooks/search/useSearchResults';
import {useFormat} from '../../hooks/useFormat';
import {DEFAULT_LANGUAGE} from '../../languages';
import {radii, spacing} from '../../styles/theme';
import IndexingBanner from './IndexingBanner';
import LanguagePackPrompt from './LanguagePackPrompt';

const SUGGESTION_COUNT = 18;

function SuggestionTile({suggestion: {label, count, item}, onSelect}) {
  const {formatNumber} = useFormat();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onSelect(label)}
      style={styles.tile}>
      <Thumbnail item={item} style={styles.thumbnail} />
      <AppText variant="badge" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {formatNumber(count)}
      </AppText>
    </Touchable>
  );
}

/** The Search tab before a query: the things that this gallery contains. */
export default function SearchSuggestions({onSelect}) {
  const {t, i18n} = useTranslation();
  const suggestionsQuery = useSuggestions('', SUGGESTION_COUNT);
  return (
    <>
      <IndexingBanner />
      <QueryView query={suggestionsQuery}>
        {suggestions =>
          suggestions.length === 0 ? (
            <StateView
              icon={Search}
              title={t('search.idleTitle')}
              message={t('search.idleMessage')}
            />
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag">
              {i18n.language !== DEFAULT_LANGUAGE && (
                <LanguagePackPrompt languageCode={i18n.language} />
              )}
              <AppText variant="heading" role="heading" style={styles.heading}>
                {t('search.inGallery')}
              </AppText>
              <View style={styles.tiles}>
                {suggestions.map(suggestion => (
                  <SuggestionTile
                    key={suggestion.label}
                    suggestion={suggestion}
                    onSelect={onSelect}
                  />
                ))}
              </View>
            </ScrollView>
          )
        }
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {marginHorizontal: spacing.lg, marginVertical: spacing.md},
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.md,
  },
  tile: {
    width: '33.33%',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.lg,
  },
  thumbnail: {aspectRatio: 1, borderRadius: radii.control},
  label: {
    marginTop: 6,
    fontSize: 14,
    lineHeight: 20,
    textTransform: 'capitalize',
  },
});
