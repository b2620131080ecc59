import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {subscribeToEvents} from '../utils/subscribeToEvents';
import {SERVICE_SLICES, toastSlice} from './slices';

export function createStore(services) {
  return configureStore({
    reducer: combineSlices(
      toastSlice,
      ...SERVICE_SLICES.map(({slice}) => slice),
    ),
    preloadedState: Object.fromEntries(
      SERVICE_SLICES.map(({slice, readState}) => [
        slice.name,
        readState(services),
      ]),
    ),
  });
}

/** Keeps the store equal to the services' state until the returned function is called. */
export function connectStore(store, services) {
  const unsubscribeFunctions = SERVICE_SLICES.map(
    ({slice, eventName, readState}) => {
      const copyState = () =>
        store.dispatch(slice.actions.set(readState(services)));
      copyState();
      return subscribeToEvents(services.events, [eventName], copyState);
    },
  );
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
}
