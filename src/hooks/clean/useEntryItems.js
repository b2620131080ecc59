import {keepPreviousData} from '@tanstack/react-query';
import {useMemo, useState} from 'react';
import {useServiceQuery} from '../useServiceQuery';

const PAGE_SIZE = 120;

/** Loads the MediaItems of `entries`. The previous items remain while other ones load. */
export function useEntryItems(entries) {
  const assetIds = useMemo(
    () => entries.map(entry => entry.assetId),
    [entries],
  );
  return useServiceQuery(
    ['entryItems', assetIds],
    ({library}) => library.getItems(assetIds),
    {placeholderData: keepPreviousData},
  );
}

/** Like `useEntryItems`, a page at a time. */
export function usePagedItems(entries) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const visibleEntries = useMemo(
    () => entries.slice(0, limit),
    [entries, limit],
  );
  return {
    itemsQuery: useEntryItems(visibleEntries),
    loadMore: () => limit < entries.length && setLimit(limit + PAGE_SIZE),
  };
}
