export default function VaultScreen() {
  return null;
}
