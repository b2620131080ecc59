import {sumBy} from 'es-toolkit';
import {useMemo, useState} from 'react';
import {useServiceQuery} from '../useServiceQuery';
import {useTrashFlow} from '../useTrashFlow';

const NO_ENTRIES = [];

export const sumBytes = entries => sumBy(entries, entry => entry.bytes);

/** The `{assetId, bytes}` entries of every suggestion in `category`, and the flow that trashes some of them. */
export function useCategoryReview(category) {
  const entriesQuery = useServiceQuery(
    ['categoryEntries', category],
    ({cleanup}) => cleanup.listCategoryEntries(category),
    {refreshOn: ['cleanupChanged']},
  );
  const entries = entriesQuery.data ?? NO_ENTRIES;
  const {requestTrash, confirmationSheet} = useTrashFlow();
  const [hasTrashed, setHasTrashed] = useState(false);

  /** Resolves to whether any item went to the Trash. */
  async function trashEntries(selectedEntries) {
    const {trashedAssetIds} = await requestTrash(selectedEntries, {category});
    if (trashedAssetIds.length > 0) {
      setHasTrashed(true);
    }
    return trashedAssetIds.length > 0;
  }

  return {
    entriesQuery,
    entries,
    totalBytes: useMemo(() => sumBytes(entries), [entries]),
    hasTrashed,
    trashEntries,
    confirmationSheet,
  };
}
