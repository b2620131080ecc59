import {useEffect, useEffectEvent} from 'react';
import {subscribeToEvents} from '../utils/subscribeToEvents';
import {useServices} from './useServices';

/** Calls `listener` for each of the named service events while the component is mounted. */
export function useServiceEvents(eventNames, listener) {
  const {events} = useServices();
  const handleEvent = useEffectEvent(listener);
  const joinedNames = eventNames.join();
  useEffect(
    () =>
      subscribeToEvents(events, joinedNames.split(','), payload =>
        handleEvent(payload),
      ),
    [events, joinedNames],
  );
}
