import {createDecisionRepository} from '../../database/decisionRepository';

/** Stores swipe reviews. A `deckId` is a category or a month such as '2026-05'. */
export function createSwipeService({platform, database, events, library}) {
  const repository = createDecisionRepository(database);

  async function announceChange(change) {
    await change;
    events.emit('cleanupChanged');
  }

  return {
    /** Returns the deck's `{assetId, bytes, decision}` entries: the swiped ones in order, then the rest without a decision. */
    async loadDeck(deckId) {
      const swipes = await repository.listSwipes(deckId);
      return swipes.concat(
        await repository.listUnswipedEntries(deckId, platform.clock.now()),
      );
    },

    /** `decision` is 'keep' or 'trash'. 'trash' only marks the item; the trash service removes it. */
    saveSwipe: (deckId, assetId, decision) =>
      announceChange(repository.saveSwipe(deckId, assetId, decision)),

    revertSwipe: (deckId, assetId) =>
      announceChange(repository.revertSwipe(deckId, assetId)),

    /** Ends the undo history. Kept items stay kept, and marks that were not trashed stay in the deck. */
    finishReview: deckId => announceChange(repository.removeKeepSwipes(deckId)),

    resetMonth: month => announceChange(repository.resetMonth(month)),

    /** Lists `{month, startsAt, itemCount, bytes, swipedCount, isReviewed, coverItem}`, newest first. */
    async listMonths() {
      const months = await repository.listMonths();
      const coverItems = await library.getItems(
        months.map(totals => totals.coverAssetId),
      );
      const itemsById = new Map(coverItems.map(item => [item.assetId, item]));
      return months.map(totals => ({
        month: totals.month,
        startsAt: totals.startsAt,
        itemCount: totals.itemCount,
        bytes: totals.bytes,
        swipedCount: totals.keptCount + totals.markedCount,
        isReviewed: totals.keptCount === totals.itemCount,
        coverItem: itemsById.get(totals.coverAssetId),
      }));
    },
  };
}
