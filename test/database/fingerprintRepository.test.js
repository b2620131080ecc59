import {createSyntheticLibrary} from '../../scripts/benchmark/createSyntheticLibrary';
import {seedSyntheticLibrary} from '../../scripts/benchmark/seedSyntheticLibrary';
import {
  createFingerprintRepository,
  MAX_HAMMING_DISTANCE,
} from '../../src/database/fingerprintRepository';
import {
  computeHammingDistance,
  computeSignatureDistance,
} from '../../src/services/scan/computeFingerprint';
import {createTestServices} from '../support/createTestServices';

async function seedPhotos() {
  const {services} = await createTestServices();
  // As JPEG files, so that the shortcut for lossless screenshots hides no pair.
  const entries = createSyntheticLibrary(1500)
    .filter(entry => entry.measurements)
    .map(entry => ({
      ...entry,
      asset: {...entry.asset, mimeType: 'image/jpeg'},
    }));
  const mediaIds = await seedSyntheticLibrary(services.database, entries);
  const photos = entries.map((entry, index) => ({
    mediaId: mediaIds[index],
    ...entry.measurements.fingerprint,
  }));
  const listNeighbors = photo =>
    photos.filter(
      other =>
        other !== photo &&
        computeHammingDistance(photo, other) <= MAX_HAMMING_DISTANCE,
    );
  return {
    repository: createFingerprintRepository(services.database),
    mediaIds,
    photos,
    listNeighbors,
  };
}

test('finds the same pairs as an exhaustive comparison', async () => {
  const {repository, mediaIds, photos, listNeighbors} = await seedPhotos();
  const expectedPairs = photos.flatMap(photo =>
    listNeighbors(photo).map(other => `${photo.mediaId},${other.mediaId}`),
  );

  const pairs = await repository.findHashNeighbors(mediaIds, -1);

  expect(expectedPairs.length).toBeGreaterThan(1000);
  expect(pairs.map(String).sort()).toEqual(expectedPairs.sort());
});

test('limits the neighbours to those with the nearest signatures', async () => {
  const {repository, photos, listNeighbors} = await seedPhotos();
  const photo = photos.find(candidate => listNeighbors(candidate).length > 10);
  const neighbors = listNeighbors(photo).sort(
    (first, second) =>
      computeSignatureDistance(photo, first) -
      computeSignatureDistance(photo, second),
  );

  const pairs = await repository.findHashNeighbors([photo.mediaId], 3);

  expect(pairs).toEqual(
    neighbors.slice(0, 3).map(other => [photo.mediaId, other.mediaId]),
  );
});

test('pairs a lossless screenshot with a near hash only across sizes or formats', async () => {
  const {services} = await createTestServices();
  const {asset, measurements} = createSyntheticLibrary(100).find(
    entry => entry.asset.isScreenshot,
  );
  const {fingerprint} = measurements;
  const nearFingerprint = {...fingerprint, hashHigh: fingerprint.hashHigh ^ 1};
  const createEntry = (assetId, changes, entryFingerprint) => ({
    asset: {...asset, assetId, ...changes},
    measurements: {...measurements, fingerprint: entryFingerprint},
  });
  const [ownId, , ...expectedIds] = await seedSyntheticLibrary(
    services.database,
    [
      createEntry('own', {}, fingerprint),
      createEntry('sameSize', {}, nearFingerprint),
      createEntry('identical', {}, fingerprint),
      createEntry('smaller', {width: 540}, nearFingerprint),
      createEntry('larger', {width: 2160}, nearFingerprint),
      createEntry('jpeg', {mimeType: 'image/jpeg'}, nearFingerprint),
    ],
  );

  const pairs = await createFingerprintRepository(
    services.database,
  ).findHashNeighbors([ownId], -1);

  expect(pairs).toEqual(expectedIds.map(mediaId => [ownId, mediaId]));
});
