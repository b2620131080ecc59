/** Adds `listener` for each event name and returns the function that removes it again. */
export function subscribeToEvents(events, eventNames, listener) {
  eventNames.forEach(eventName => events.on(eventName, listener));
  return () => eventNames.forEach(eventName => events.off(eventName, listener));
}
