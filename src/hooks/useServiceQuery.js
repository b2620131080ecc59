import {hashKey, useQuery, useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {createSerialTask} from '../utils/createSerialTask';
import {useServiceEvents} from './useServiceEvents';
import {useServices} from './useServices';

function createRefreshTask(queryClient, queryHash) {
  const filters = {
    type: 'active',
    predicate: query => query.queryHash === queryHash,
  };
  return createSerialTask(async () => {
    // A load that is already running can predate the event, so it finishes first.
    if (queryClient.isFetching(filters)) {
      await queryClient.refetchQueries(filters, {cancelRefetch: false});
    }
    await queryClient.refetchQueries(filters);
  });
}

/** Loads `loadData(services)` as a TanStack query and reloads it after the events in `refreshOn`. */
export function useServiceQuery(
  queryKey,
  loadData,
  {refreshOn = [], ...options} = {},
) {
  const services = useServices();
  const queryClient = useQueryClient();
  const queryHash = hashKey(queryKey);
  const refreshTask = useMemo(
    () => createRefreshTask(queryClient, queryHash),
    [queryClient, queryHash],
  );
  useServiceEvents(refreshOn, refreshTask.run);
  return useQuery({
    queryKey,
    queryFn: async () => (await loadData(services)) ?? null,
    ...options,
  });
}
