export function createCleanupService() {
  return {};
}
