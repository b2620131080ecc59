import {partition} from 'es-toolkit';
import Images from 'lucide-react-native/icons/images';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import QueryView from '../../../components/QueryView';
import StateView from '../../../components/StateView';
import {useCleanHome} from '../../../hooks/clean/useCleanHome';
import {useIsPro} from '../../../hooks/useEntitlement';
import {spacing} from '../../../styles/theme';
import CompressCards from '../../compress/CompressCards';
import CategoryCard from './CategoryCard';
import EmptyCategories from './EmptyCategories';
import QuotaMeter from './QuotaMeter';
import ReviewTools from './ReviewTools';
import SummaryCard from './SummaryCard';

const SKELETON_HEIGHTS = [180, 72, 150, 150];

export default function CleanHome() {
  const {t} = useTranslation();
  const {summaryQuery, previews, quota} = useCleanHome();
  const isPro = useIsPro();
  const isLibraryEmpty = useSelector(
    ({scan}) => scan.phase === 'done' && scan.totalCount === 0,
  );

  function renderSummary(summary) {
    if (isLibraryEmpty && summary.libraryCount === 0) {
      return (
        <StateView
          icon={Images}
          title={t('clean.home.emptyLibraryTitle')}
          message={t('clean.home.emptyLibraryMessage')}
        />
      );
    }
    const [filledCategories, emptyCategories] = partition(
      summary.categories,
      totals => totals.itemCount > 0,
    );
    return (
      <ScrollView contentContainerStyle={styles.content}>
        <SummaryCard summary={summary} />
        {!isPro && quota && <QuotaMeter quota={quota} />}
        {filledCategories.map(totals => (
          <CategoryCard
            key={totals.category}
            totals={totals}
            previewItems={previews?.[totals.category] ?? []}
          />
        ))}
        <ReviewTools keptCount={summary.keptCount} />
        <CompressCards />
        <EmptyCategories
          categories={emptyCategories.map(totals => totals.category)}
        />
      </ScrollView>
    );
  }

  return (
    <QueryView query={summaryQuery} skeletonHeights={SKELETON_HEIGHTS}>
      {renderSummary}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
});
