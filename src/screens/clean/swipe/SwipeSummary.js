import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import BottomBar from '../../../components/BottomBar';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import ScreenHeader from '../../../components/ScreenHeader';
import StateView from '../../../components/StateView';
import {sumBytes} from '../../../hooks/clean/useCategoryReview';
import {useFormat} from '../../../hooks/useFormat';
import {useServices} from '../../../hooks/useServices';
import {useToast} from '../../../hooks/useToast';
import {useTrashFlow} from '../../../hooks/useTrashFlow';
import {CATEGORIES} from '../../../services/cleanup/categories';
import {spacing} from '../../../styles/theme';
import EntryGrid from '../EntryGrid';

const toAssetIdSet = entries => new Set(entries.map(entry => entry.assetId));

export default function SwipeSummary({deckId, deck, onContinue}) {
  const {t} = useTranslation();
  const {formatBytes} = useFormat();
  const navigation = useNavigation();
  const {swipe} = useServices();
  const {showError} = useToast();
  const {requestTrash, confirmationSheet} = useTrashFlow();
  const {swipedEntries, markedEntries} = deck;
  const category = CATEGORIES.includes(deckId) ? deckId : null;
  const title = t('clean.swipe.summary', {count: markedEntries.length});
  const markedAssetIds = useMemo(
    () => toAssetIdSet(markedEntries),
    [markedEntries],
  );
  // An unmarked item keeps its tile, so that it can be marked again.
  const [listedAssetIds] = useState(markedAssetIds);
  const listedEntries = useMemo(
    () => swipedEntries.filter(entry => listedAssetIds.has(entry.assetId)),
    [swipedEntries, listedAssetIds],
  );

  function toggleItem({assetId}) {
    deck.setDecision(
      swipedEntries.find(entry => entry.assetId === assetId),
      markedAssetIds.has(assetId) ? 'keep' : 'trash',
    );
  }

  async function finishReview() {
    await swipe.finishReview(deckId).catch(showError);
    if (category) {
      navigation.popToTop();
    } else {
      navigation.goBack();
    }
  }

  async function trashMarkedItems() {
    if ((await requestTrash(markedEntries, {category})).status === 'done') {
      await finishReview();
    }
  }

  function undoSwipe() {
    deck.undoSwipe();
    onContinue();
  }

  const listHeader = (
    <View style={styles.totals}>
      <AppText variant="display" isCentered maxFontSizeMultiplier={1.1}>
        {formatBytes(sumBytes(markedEntries))}
      </AppText>
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText variant="footnote" color="textSecondary" isCentered>
        {t('clean.swipe.summaryHint')}
      </AppText>
    </View>
  );

  return (
    <>
      <ScreenHeader
        title={t('clean.swipe.title')}
        onBack={deck.isComplete ? undefined : onContinue}>
        <IconButton
          icon={Undo2}
          isDirectional
          label={t('clean.swipe.undo')}
          disabled={deck.currentIndex === 0}
          onPress={undoSwipe}
        />
      </ScreenHeader>
      {listedEntries.length === 0 ? (
        <StateView
          icon={Check}
          title={title}
          message={listedAssetIds.size === 0 && t('clean.swipe.allKept')}
        />
      ) : (
        <EntryGrid
          entries={listedEntries}
          selectedKeys={markedAssetIds}
          onPressItem={toggleItem}
          ListHeaderComponent={listHeader}
        />
      )}
      <BottomBar>
        {markedEntries.length === 0 ? (
          <Button label={t('common.done')} onPress={finishReview} />
        ) : (
          <Button
            variant="trash"
            icon={Trash}
            label={t('clean.trash.confirm')}
            onPress={trashMarkedItems}
          />
        )}
      </BottomBar>
      {confirmationSheet}
    </>
  );
}

const styles = StyleSheet.create({
  totals: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
});
