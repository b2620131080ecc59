export function createContentService() {
  return {};
}
