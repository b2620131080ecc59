import {keepPreviousData} from '@tanstack/react-query';
import {useCallback, useRef, useState} from 'react';
import {GROUP_KINDS} from '../../services/cleanup/categories';
import {useServiceQuery} from '../useServiceQuery';

const PAGE_SIZE = 30;

/**
 * The groups of `category`, a page at a time. A group passed to `pinGroup` stays
 * listed after its last look-alike is kept, so that the user can revert that.
 */
export function useGroupList(category) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const pinnedGroupIds = useRef(new Set());
  const groupsQuery = useServiceQuery(
    ['groups', category, limit],
    ({cleanup}) =>
      cleanup.listGroups(GROUP_KINDS[category], {
        limit,
        pinnedGroupIds: [...pinnedGroupIds.current],
      }),
    {refreshOn: ['cleanupChanged'], placeholderData: keepPreviousData},
  );
  return {
    groupsQuery,
    loadMore: () =>
      groupsQuery.data.length === limit && setLimit(limit + PAGE_SIZE),
    unpinGroups() {
      pinnedGroupIds.current.clear();
      groupsQuery.refetch();
    },
    pinGroup: useCallback(groupId => pinnedGroupIds.current.add(groupId), []),
  };
}
