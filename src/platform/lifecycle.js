import {AppState} from 'react-native';

// AppState reports 'unknown' during an iOS launch.
const normalizeState = state =>
  state === 'active' || state === 'background' ? state : 'inactive';

export const lifecycle = {
  getState: () => normalizeState(AppState.currentState),

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(normalizeState(state)),
    );
    return () => subscription.remove();
  },
};
