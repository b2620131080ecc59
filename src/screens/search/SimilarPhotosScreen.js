import ScanSearch from 'lucide-react-native/icons/scan-search';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StateView from '../../components/StateView';
import Thumbnail from '../../components/Thumbnail';
import {INDEX_EVENTS} from '../../hooks/search/useSearchResults';
import {useServiceQuery} from '../../hooks/useServiceQuery';
import {radii, sizes, spacing} from '../../styles/theme';
import HitGrid from './HitGrid';
import IndexingBanner from './IndexingBanner';
import ModelPrompt from './ModelPrompt';

function SimilarHits({item}) {
  const {t} = useTranslation();
  const hitsQuery = useServiceQuery(
    ['similar', item.mediaId],
    ({search}) => search.findSimilarPhotos(item),
    {refreshOn: INDEX_EVENTS},
  );
  return (
    <>
      <IndexingBanner />
      <QueryView query={hitsQuery}>
        {hits =>
          hits.length > 0 ? (
            <HitGrid hits={hits} totalCount={hits.length} />
          ) : (
            <StateView
              icon={ScanSearch}
              tone="neutral"
              title={t('detail.noSimilar')}
            />
          )
        }
      </QueryView>
    </>
  );
}

export default function SimilarPhotosScreen({route}) {
  const {t} = useTranslation();
  const {item} = route.params;
  const hasModels = useSelector(state =>
    Boolean(state.packs.search?.isInstalled),
  );
  return (
    <Screen>
      <ScreenHeader title={t('detail.similarTitle')}>
        <Thumbnail item={item} style={styles.source} />
      </ScreenHeader>
      {hasModels ? <SimilarHits item={item} /> : <ModelPrompt />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  source: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginEnd: spacing.md,
    borderRadius: radii.thumbnail,
  },
});
