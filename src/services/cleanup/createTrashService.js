export function createTrashService() {
  return {};
}
