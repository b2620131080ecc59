import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import Chip from '../../components/Chip';
import QueryView from '../../components/QueryView';
import StateView from '../../components/StateView';
import {useSearchResults} from '../../hooks/search/useSearchResults';
import Completions from './Completions';
import HitGrid from './HitGrid';
import SearchNotices from './SearchNotices';

export default function SearchResults({query, mode, onChangeQuery}) {
  const {t} = useTranslation();
  const [order, setOrder] = useState('relevance');
  const resultsQuery = useSearchResults({query, mode, order});

  function renderResult(result) {
    const notices = (
      <>
        {result.unknownWords.length > 0 && (
          <Completions query={result.query} onSelect={onChangeQuery} />
        )}
        <SearchNotices result={result} />
      </>
    );
    if (result.totalCount === 0) {
      return (
        <ScrollView
          contentContainerStyle={styles.empty}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag">
          {notices}
          <StateView
            icon={SearchX}
            tone="neutral"
            title={t('search.noMatch')}
            message={t('search.noMatchHint')}
          />
        </ScrollView>
      );
    }
    return (
      <HitGrid
        key={result.query}
        hits={result.hits}
        totalCount={result.totalCount}
        notices={notices}>
        <Chip
          icon={ArrowDownUp}
          label={t(`search.order.${order}`)}
          onPress={() => setOrder(order === 'date' ? 'relevance' : 'date')}
        />
      </HitGrid>
    );
  }

  return <QueryView query={resultsQuery}>{renderResult}</QueryView>;
}

const styles = StyleSheet.create({
  empty: {flexGrow: 1},
});
