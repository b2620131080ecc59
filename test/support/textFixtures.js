import {createTextRepository} from '../../src/database/textRepository';
import {createLines} from '../../src/services/ocr/createTextService';
import {createTestServices} from './createTestServices';
import {createOcrRows} from './ocrRows';

/**
 * Creates an app whose photos already have text. `linesByAssetId` lists the photos from newest to oldest.
 * The result's `items` maps each assetId to its MediaItem.
 */
export async function createAppWithTexts(
  linesByAssetId,
  {isScored = true} = {},
) {
  const assetIds = Object.keys(linesByAssetId);
  const app = await createTestServices({
    assets: assetIds.map((assetId, index) => ({
      assetId,
      takenAt: Date.UTC(2024, 0, 31 - index),
    })),
  });
  await app.services.library.syncLibrary();
  app.items = {};
  for (const item of await app.services.library.getItems(assetIds)) {
    app.items[item.assetId] = item;
    const lines = createLines(createOcrRows(linesByAssetId[item.assetId]));
    await createTextRepository(app.services.database).replaceText(
      item.mediaId,
      {lines, lang: 'und-Latn'},
    );
    if (isScored) {
      await app.services.sensitive.scoreItem(item);
    }
  }
  return app;
}
