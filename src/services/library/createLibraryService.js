export function createLibraryService() {
  return {};
}
