import CompressCard from './CompressCard';

export default function CompressCards() {
  return (
    <>
      <CompressCard kind="video" />
      <CompressCard kind="photo" />
    </>
  );
}
