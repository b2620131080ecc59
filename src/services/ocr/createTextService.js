export function createTextService() {
  return {};
}
