export function createGroupingService() {
  return {};
}
