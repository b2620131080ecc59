import {millisecondsInDay} from 'date-fns/constants';
import {createPhoto, PHOTOS} from './images';

const FIRST_TAKEN_AT = new Date(2023, 5, 15, 12).getTime();

/** One asset per name in PHOTOS, called `<name>.jpg` and taken a day apart. `overrides` are asset fields by name. */
export function createNamedAssets(names, overrides = {}) {
  return Promise.all(
    names.map(async (name, index) => ({
      fileName: `${name}.jpg`,
      data: await createPhoto(PHOTOS[name], {width: 500}),
      takenAt: FIRST_TAKEN_AT + index * millisecondsInDay,
      ...overrides[name],
    })),
  );
}

export async function scanAndIndex({services}) {
  await services.scan.runScan();
  await services.indexing.runIndexing();
}
