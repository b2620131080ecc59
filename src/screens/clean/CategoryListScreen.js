import GalleryHorizontalEnd from 'lucide-react-native/icons/gallery-horizontal-end';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import BottomBar from '../../components/BottomBar';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SelectAllButton from '../../components/SelectAllButton';
import {sumBytes, useCategoryReview} from '../../hooks/clean/useCategoryReview';
import {useCountAndSize} from '../../hooks/clean/useCountAndSize';
import {useFormat} from '../../hooks/useFormat';
import {useSelection} from '../../hooks/useSelection';
import {spacing} from '../../styles/theme';
import EntryGrid from './EntryGrid';
import NothingLeft from './NothingLeft';

export default function CategoryListScreen({navigation, route}) {
  const {category} = route.params;
  const {t} = useTranslation();
  const {formatBytes} = useFormat();
  const formatCountAndSize = useCountAndSize();
  const review = useCategoryReview(category);
  const {entries} = review;
  const selection = useSelection(entries);
  const {selectedItems} = selection;
  const hasEntries = entries.length > 0;

  const listHeader = (
    <View style={styles.listHeader}>
      <Card style={styles.swipeCard}>
        <ListRow
          icon={GalleryHorizontalEnd}
          title={t('clean.swipe.title')}
          description={t('clean.swipe.hint')}
          onPress={() => navigation.navigate('SwipeReview', {deckId: category})}
        />
      </Card>
      <AppText variant="caption" color="textSecondary">
        {t('clean.list.hint')}
      </AppText>
    </View>
  );

  const renderGrid = () => (
    <>
      <EntryGrid
        entries={entries}
        selectedKeys={selection.selectedKeys}
        onPressItem={selection.toggleItem}
        ListHeaderComponent={listHeader}
      />
      <BottomBar>
        <Button
          variant="trash"
          testID="trash-selected"
          icon={Trash}
          disabled={selectedItems.length === 0}
          label={
            selectedItems.length === 0
              ? t('clean.list.trash')
              : t('clean.list.trashCount', {
                  total: selectedItems.length,
                  size: formatBytes(sumBytes(selectedItems)),
                })
          }
          onPress={() => review.trashEntries(selectedItems)}
        />
      </BottomBar>
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        title={t(`clean.categories.${category}`)}
        subtitle={
          hasEntries && formatCountAndSize(entries.length, review.totalBytes)
        }>
        {hasEntries && <SelectAllButton selection={selection} />}
      </ScreenHeader>
      <QueryView query={review.entriesQuery}>
        {() =>
          hasEntries ? (
            renderGrid()
          ) : (
            <NothingLeft hasTrashed={review.hasTrashed} />
          )
        }
      </QueryView>
      {review.confirmationSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  swipeCard: {paddingVertical: spacing.xs},
});
