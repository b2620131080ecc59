export default function CompressCards() {
  return null;
}
