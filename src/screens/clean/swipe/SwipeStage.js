import {useIsFocused, useNavigation} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import ErrorState from '../../../components/ErrorState';
import IconButton from '../../../components/IconButton';
import ProgressBar from '../../../components/ProgressBar';
import {sumBytes} from '../../../hooks/clean/useCategoryReview';
import {useCountAndSize} from '../../../hooks/clean/useCountAndSize';
import {useEntryItems} from '../../../hooks/clean/useEntryItems';
import {colors, radii, spacing} from '../../../styles/theme';
import SwipeButtons from './SwipeButtons';
import SwipeCard from './SwipeCard';

// Mounted cards load their pictures. Swiped ones stay mounted for their exit and for undo.
const PREVIOUS_CARD_COUNT = 2;
const NEXT_CARD_COUNT = 2;

function useCards({entries, currentIndex}) {
  const startIndex = Math.max(0, currentIndex - PREVIOUS_CARD_COUNT);
  const nearbyEntries = useMemo(
    () => entries.slice(startIndex, currentIndex + NEXT_CARD_COUNT + 1),
    [entries, startIndex, currentIndex],
  );
  const itemsQuery = useEntryItems(nearbyEntries);
  const cards = nearbyEntries
    .map((entry, index) => ({
      entry,
      item: itemsQuery.data?.find(item => item.assetId === entry.assetId),
      depth: startIndex + index - currentIndex,
    }))
    .filter(card => card.item);
  return {cards, itemsQuery};
}

function StatusLine({markedEntries, isResumed}) {
  const {t} = useTranslation();
  const formatCountAndSize = useCountAndSize();
  if (isResumed || markedEntries.length === 0) {
    return (
      <AppText variant="footnote" color="textSecondary" isCentered>
        {t(isResumed ? 'clean.swipe.resumed' : 'clean.swipe.hint')}
      </AppText>
    );
  }
  return (
    <View style={styles.tally}>
      <Trash color={colors.trash} size={14} />
      <AppText variant="footnote" color="trash">
        {formatCountAndSize(markedEntries.length, sumBytes(markedEntries))}
      </AppText>
    </View>
  );
}

export default function SwipeStage({deck, isUntouched, onFinish}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [isMuted, setIsMuted] = useState(true);
  const {entries, currentIndex} = deck;
  const {cards, itemsQuery} = useCards(deck);
  const position = t('clean.swipe.position', {
    position: currentIndex + 1,
    total: entries.length,
  });
  const currentCard = cards.find(card => card.depth === 0);

  return (
    <View style={styles.stage}>
      <View style={styles.topBar}>
        <IconButton
          icon={X}
          variant="filled"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.position}>
          <AppText
            variant="label"
            aria-live="polite"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
            isCentered>
            {position}
          </AppText>
          <ProgressBar
            fraction={currentIndex / entries.length}
            label={position}
            style={styles.progress}
          />
        </View>
        <Button
          variant="secondary"
          isCompact
          label={t('clean.swipe.finish')}
          disabled={currentIndex === 0}
          onPress={onFinish}
          style={styles.finish}
        />
      </View>
      <View style={styles.cards}>
        {itemsQuery.isError && (
          <ErrorState error={itemsQuery.error} onRetry={itemsQuery.refetch} />
        )}
        {[...cards].reverse().map(({entry, item, depth}) => (
          <SwipeCard
            key={entry.assetId}
            item={item}
            decision={entry.decision}
            depth={depth}
            isPaused={!isFocused}
            isMuted={isMuted}
            onToggleMute={() => setIsMuted(!isMuted)}
            onSwipe={decision => deck.setDecision(entry, decision)}
          />
        ))}
      </View>
      <StatusLine
        markedEntries={deck.markedEntries}
        isResumed={isUntouched && currentIndex > 0}
      />
      <SwipeButtons
        canUndo={currentIndex > 0}
        onSwipe={decision =>
          currentCard && deck.setDecision(currentCard.entry, decision)
        }
        onUndo={deck.undoSwipe}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    overflow: 'hidden',
  },
  topBar: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  position: {
    minHeight: 48,
    flex: 1,
    gap: 3,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  progress: {height: 3, marginHorizontal: spacing.sm},
  finish: {maxWidth: '42%'},
  tally: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  cards: {flex: 1, marginBottom: spacing.md},
});
