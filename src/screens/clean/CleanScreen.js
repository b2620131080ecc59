export default function CleanScreen() {
  return null;
}
