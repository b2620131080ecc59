export function createScanService() {
  return {};
}
