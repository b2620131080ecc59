export function createSensitiveService() {
  return {};
}
