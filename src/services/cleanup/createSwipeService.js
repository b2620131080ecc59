export function createSwipeService() {
  return {};
}
