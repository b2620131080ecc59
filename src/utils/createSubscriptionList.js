/** Collects a service's unsubscribe functions between `start` and `stop`. */
export function createSubscriptionList() {
  const unsubscribeFunctions = [];
  return {
    add: (...functions) => unsubscribeFunctions.push(...functions),
    clear: () =>
      unsubscribeFunctions.splice(0).forEach(unsubscribe => unsubscribe()),
  };
}
