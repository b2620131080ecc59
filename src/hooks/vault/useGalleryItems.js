import {keepPreviousData} from '@tanstack/react-query';
import {useState} from 'react';
import {useServiceQuery} from '../useServiceQuery';

const PAGE_SIZE = 300;

/** The newest gallery items, with `loadMore` to extend the list. */
export function useGalleryItems() {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useServiceQuery(
    ['galleryItems', limit],
    ({library}) => library.listItems({limit, offset: 0}),
    {
      refreshOn: ['libraryChanged'],
      placeholderData: keepPreviousData,
    },
  );
  return {
    query,
    loadMore: () => query.data?.length === limit && setLimit(limit + PAGE_SIZE),
  };
}
