import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import {useSwipeDeck} from '../../../hooks/clean/useSwipeDeck';
import {useBackAction} from '../../../hooks/useBackAction';
import {useServiceQuery} from '../../../hooks/useServiceQuery';
import NothingLeft from '../NothingLeft';
import SwipeStage from './SwipeStage';
import SwipeSummary from './SwipeSummary';

function SwipeReview({deckId, initialEntries}) {
  const deck = useSwipeDeck(deckId, initialEntries);
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);
  const closeSummary = () => setIsSummaryOpen(false);
  useBackAction(isSummaryOpen && !deck.isComplete, closeSummary);

  return isSummaryOpen || deck.isComplete ? (
    <SwipeSummary deckId={deckId} deck={deck} onContinue={closeSummary} />
  ) : (
    <SwipeStage
      deck={deck}
      isUntouched={deck.entries === initialEntries}
      onFinish={() => setIsSummaryOpen(true)}
    />
  );
}

export default function SwipeReviewScreen({route}) {
  const {deckId} = route.params;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const deckQuery = useServiceQuery(['swipeDeck', deckId], ({swipe}) =>
    swipe.loadDeck(deckId),
  );
  // The stack's swipe-back gesture would compete with a swipe to keep.
  useLayoutEffect(
    () => navigation.setOptions({gestureEnabled: false}),
    [navigation],
  );

  return (
    <Screen>
      {deckQuery.data?.length > 0 ? (
        <SwipeReview deckId={deckId} initialEntries={deckQuery.data} />
      ) : (
        <>
          <ScreenHeader title={t('clean.swipe.title')} />
          <QueryView query={deckQuery} skeletonHeights={[480]}>
            {() => <NothingLeft />}
          </QueryView>
        </>
      )}
    </Screen>
  );
}
