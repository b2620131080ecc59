/** Calls `listener` each time the app becomes active; returns the unsubscribe function. */
export function subscribeToForeground(lifecycle, listener) {
  return lifecycle.subscribe(state => {
    if (state === 'active') {
      listener();
    }
  });
}
