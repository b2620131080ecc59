export function createCompressionService() {
  return {};
}
