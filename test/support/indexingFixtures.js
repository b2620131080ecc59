import {createTestServices} from './createTestServices';
import {createNamedAssets} from './indexedGallery';

export async function createIndexingApp({overrides, ...options} = {}) {
  return createTestServices({
    packs: ['search'],
    assets: await createNamedAssets(['bird', 'deer', 'city'], overrides),
    ...options,
  });
}

/** Runs `onItem(item)` before each embedding and returns the list of embedded file names. */
export function observeEmbeddings({services}, onItem) {
  const {indexItem} = services.content;
  const fileNames = [];
  jest.spyOn(services.content, 'indexItem').mockImplementation(async item => {
    fileNames.push(item.fileName);
    await onItem?.(item);
    return indexItem(item);
  });
  return fileNames;
}
