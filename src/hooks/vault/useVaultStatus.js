import {useCallback, useSyncExternalStore} from 'react';
import {subscribeToEvents} from '../../utils/subscribeToEvents';
import {useServices} from '../useServices';

/** The vault's `{phase, items}`. It bypasses the query cache so that a lock empties every screen in the same render. */
export function useVaultStatus() {
  const {events, vault} = useServices();
  const subscribe = useCallback(
    listener => subscribeToEvents(events, ['vaultChanged'], listener),
    [events],
  );
  return useSyncExternalStore(subscribe, vault.getStatus);
}
