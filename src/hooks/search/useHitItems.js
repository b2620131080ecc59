import {keepPreviousData} from '@tanstack/react-query';
import {useMemo, useState} from 'react';
import {useServiceQuery} from '../useServiceQuery';

const PAGE_SIZE = 120;
const NO_ITEMS = [];

/** Loads the items of ranked `hits` a page at a time. */
export function useHitItems(hits) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleHits = useMemo(
    () => hits.slice(0, visibleCount),
    [hits, visibleCount],
  );
  const hitsKey = useMemo(
    () => visibleHits.map(hit => `${hit.mediaId}:${hit.matchedLine}`).join(),
    [visibleHits],
  );
  const {data} = useServiceQuery(
    ['hitItems', hitsKey],
    ({search}) => search.getHitItems(visibleHits),
    {placeholderData: keepPreviousData},
  );
  return {
    items: data ?? NO_ITEMS,
    loadMore: () =>
      setVisibleCount(count =>
        count < hits.length ? count + PAGE_SIZE : count,
      ),
  };
}
