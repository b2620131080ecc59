import fs from 'node:fs';
import path from 'node:path';
import {createHeadlessApp} from '../../../dev/createHeadlessApp';
import {createGroupRepository} from '../../../src/database/groupRepository';

const FIRST_TIME = Date.UTC(2024, 0, 1);
const HOUR_MS = 60 * 60 * 1000;

/** Returns the labels of one set, each with an `asset` that was taken an hour after the previous one. */
export function readLabels(datasetDirectory, setName, firstTime = FIRST_TIME) {
  const directory = path.join(datasetDirectory, setName);
  const {items} = JSON.parse(
    fs.readFileSync(path.join(directory, 'labels.json'), 'utf8'),
  );
  return items.map((label, index) => ({
    ...label,
    asset: {
      assetId: `${setName}/${label.file}`,
      fileName: path.basename(label.file),
      path: path.join(directory, label.file),
      takenAt: firstTime + index * HOUR_MS,
    },
  }));
}

/** Returns every group as `{kind, reason, keeper, members}`, with assetIds. */
export async function readGroups({library, database}) {
  const items = await library.listItems();
  const assetIds = new Map(items.map(item => [item.mediaId, item.assetId]));
  const groups = await createGroupRepository(database).getGroupsByKeeper([
    ...assetIds.keys(),
  ]);
  return groups.map(group => ({
    kind: group.kind,
    reason: group.keeperReason,
    keeper: assetIds.get(group.keeperId),
    members: group.memberIds.map(mediaId => assetIds.get(mediaId)).sort(),
  }));
}

/** Runs the app's scan on a gallery of `assets`, and its indexing too if `packs` are given. */
export async function scanAssets(assets, {packs = []} = {}) {
  const {services, close} = await createHeadlessApp({assets, packs});
  try {
    await services.scan.runScan();
    if (services.scan.getStatus().phase !== 'done') {
      throw new Error(
        `The scan ended with status ${JSON.stringify(services.scan.getStatus())}`,
      );
    }
    if (packs.length > 0) {
      await services.indexing.runIndexing();
    }
    const items = await services.library.listItems();
    return {
      itemsByAssetId: new Map(items.map(item => [item.assetId, item])),
      groups: await readGroups(services),
    };
  } finally {
    await close();
  }
}
