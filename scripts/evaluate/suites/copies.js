import {range, uniqBy} from 'es-toolkit';
import {COPY_VARIANTS, createPaymentScreen} from '../scan/imageVariants';
import {readLabels, scanAssets} from '../scan/scanAssets';

const COPIED_PHOTO_COUNT = 200;
const PAYMENT_SCREEN_COUNT = 30;
const MINUTE_MS = 60 * 1000;

/** One file for each distinct subject: photos, receipts, screens, and screens that differ in one or two digits. */
async function readDistinctAssets(datasetDirectory) {
  const readAssets = (setName, year) =>
    uniqBy(
      readLabels(datasetDirectory, setName, Date.UTC(year, 0)),
      label => label.group ?? label.file,
    ).map(label => label.asset);
  const paymentScreens = [];
  for (const index of range(PAYMENT_SCREEN_COUNT)) {
    const format = index % 2 === 0 ? 'png' : 'jpeg';
    const fileName = `Screenshot_${index}.${format}`;
    const data = await createPaymentScreen(`${10 + index}.50`, format);
    paymentScreens.push({
      assetId: fileName,
      fileName,
      data,
      takenAt: Date.UTC(2020, 0, index + 1),
    });
  }
  return {
    photos: readAssets('search', 2021),
    others: [...readAssets('text', 2022), ...readAssets('similar', 2023)],
    paymentScreens,
  };
}

/** Copies have neutral names, and half of each variant are dated before their original. */
async function createCopies(originals) {
  const variants = Object.keys(COPY_VARIANTS);
  const copies = [];
  for (const [index, original] of originals.entries()) {
    const variant = variants[index % variants.length];
    const isEarlier = Math.floor(index / variants.length) % 2 === 1;
    const extension =
      {exact: original.fileName.split('.').pop(), webp: 'webp'}[variant] ??
      'jpg';
    const asset = {
      assetId: `copy-${index}`,
      fileName: `${index}.${extension}`,
      data: await COPY_VARIANTS[variant](original.path),
      takenAt: original.takenAt + (isEarlier ? -10 : 10) * MINUTE_MS,
    };
    copies.push({asset, variant, isEarlier, originalId: original.assetId});
  }
  return copies;
}

export default async function evaluateCopies({datasetDirectory}) {
  const {photos, others, paymentScreens} =
    await readDistinctAssets(datasetDirectory);
  const distinctAssets = [...photos, ...others, ...paymentScreens];
  const copies = await createCopies([
    ...photos.slice(0, COPIED_PHOTO_COUNT),
    ...others,
  ]);
  const {groups} = await scanAssets([
    ...distinctAssets,
    ...copies.map(copy => copy.asset),
  ]);

  const findGroup = ({asset, originalId}) =>
    groups.find(
      ({kind, members}) =>
        kind === 'duplicate' &&
        members.includes(asset.assetId) &&
        members.includes(originalId),
    );
  const keptCopies = copies.filter(
    copy =>
      copy.variant !== 'exact' &&
      findGroup(copy)?.keeper === copy.asset.assetId,
  );
  const isFullQuality = copy => /^(enlarged|quality(85|98))/.test(copy.variant);
  const countBackdated = predicate => {
    const isCounted = copy =>
      copy.isEarlier && copy.variant !== 'exact' && predicate(copy);
    return `${keptCopies.filter(isCounted).length} of ${copies.filter(isCounted).length}`;
  };
  const originalIds = new Map(
    copies.map(copy => [copy.asset.assetId, copy.originalId]),
  );
  const mixedGroups = groups.filter(
    group =>
      new Set(group.members.map(id => originalIds.get(id) ?? id)).size > 1,
  );

  return [
    {
      metric: `copies grouped with their original (of ${copies.length})`,
      value: copies.filter(findGroup).length / copies.length,
      min: 0.98,
    },
    {
      metric: 'copies that beat their original',
      value: keptCopies.filter(copy => !copy.isEarlier).length,
      max: 0,
    },
    {
      metric: 'the same, for shrunken or compressed copies dated before it',
      value: countBackdated(copy => !isFullQuality(copy)),
    },
    {
      metric: 'the same, for enlarged or high-quality copies dated before it',
      value: countBackdated(isFullQuality),
    },
    {
      metric: `groups that mix distinct files (of ${distinctAssets.length} files)`,
      value: mixedGroups.length,
      max: 0,
    },
  ];
}
