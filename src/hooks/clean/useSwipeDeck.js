import {useMemo, useState} from 'react';
import {useServiceEvents} from '../useServiceEvents';
import {useServices} from '../useServices';
import {useToast} from '../useToast';

/**
 * The state of one swipe review. A decision shows at once and is saved behind
 * it. The order is fixed, so a running scan cannot replace the card being judged.
 */
export function useSwipeDeck(deckId, initialEntries) {
  const {swipe, platform} = useServices();
  const {showError} = useToast();
  const [entries, setEntries] = useState(initialEntries);
  const swipedEntries = useMemo(
    () => entries.filter(entry => entry.decision),
    [entries],
  );
  const markedEntries = useMemo(
    () => swipedEntries.filter(entry => entry.decision === 'trash'),
    [swipedEntries],
  );
  const unswipedIndex = entries.findIndex(entry => !entry.decision);
  const currentIndex = unswipedIndex === -1 ? entries.length : unswipedIndex;

  async function dropRemovedEntries() {
    const storedEntries = await swipe.loadDeck(deckId);
    const assetIds = new Set(storedEntries.map(entry => entry.assetId));
    setEntries(current => current.filter(entry => assetIds.has(entry.assetId)));
  }

  useServiceEvents(['libraryChanged'], ({removedMediaIds}) => {
    if (removedMediaIds.length > 0) {
      dropRemovedEntries().catch(showError);
    }
  });

  function showDecision(assetId, decision) {
    setEntries(current =>
      current.map(entry =>
        entry.assetId === assetId ? {...entry, decision} : entry,
      ),
    );
  }

  /** A null `decision` returns the entry to the deck. */
  async function setDecision(entry, decision) {
    platform.haptics.trigger(decision === 'trash' ? 'impact' : 'selection');
    showDecision(entry.assetId, decision);
    try {
      await (decision
        ? swipe.saveSwipe(deckId, entry.assetId, decision)
        : swipe.revertSwipe(deckId, entry.assetId));
    } catch (error) {
      showDecision(entry.assetId, entry.decision);
      showError(error);
    }
  }

  return {
    entries,
    swipedEntries,
    markedEntries,
    currentIndex,
    isComplete: currentIndex === entries.length,
    setDecision,
    undoSwipe: () => setDecision(entries[currentIndex - 1], null),
  };
}
