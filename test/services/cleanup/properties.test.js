import {sumBy} from 'es-toolkit';
import fc from 'fast-check';
import {FREE_QUOTA_BYTES} from '../../../src/services/cleanup/quota';
import {
  createCopies,
  createListedApp,
  createScannedApp,
  createScreenshots,
  getFreedBytes,
  killDuringTrashDialog,
  listSuggestedIds,
  MB,
} from '../../support/cleanupFixtures';
import {PHOTOS} from '../../support/images';

const SEED = 20240515;
const TIMEOUT_MS = 120e3;
const ITEM_COUNT = 8;

const createSteps = (actions, argument) =>
  fc.array(fc.tuple(fc.constantFrom(...Object.keys(actions)), argument), {
    minLength: 6,
    maxLength: 14,
  });

const QUOTA_ACTIONS = {
  trash: ({services}, assetIds) => services.trash.trashItems(assetIds),

  trashConcurrently: ({services}, assetIds) =>
    Promise.all(assetIds.map(assetId => services.trash.trashItems([assetId]))),

  async cancel({services, controls}, assetIds) {
    controls.setDialogAnswer('trash', 'cancel');
    await services.trash.trashItems(assetIds);
    controls.setDialogAnswer('trash', 'confirm');
  },

  async confirmAndKill(app, assetIds) {
    const plan = await app.services.trash.planTrash(assetIds);
    if (plan.allowedItems.length > 0) {
      await killDuringTrashDialog(app, assetIds, 'confirm');
      await app.restart();
      await app.services.trash.start();
    }
  },

  async restore({services: {trash}}) {
    for (const {actionId} of await trash.listActions()) {
      await trash.restoreAction(actionId);
    }
  },
};

test(
  'no sequence of actions lets a free user trash more than the quota',
  async () => {
    const sizes = fc.array(fc.integer({min: 1, max: 300}), {
      minLength: ITEM_COUNT,
      maxLength: ITEM_COUNT,
    });
    const selection = fc.uniqueArray(fc.nat(ITEM_COUNT - 1), {minLength: 1});
    const property = fc.asyncProperty(
      sizes,
      createSteps(QUOTA_ACTIONS, selection),
      async (megabytes, steps) => {
        const assets = createScreenshots(megabytes.map(size => size * MB));
        const app = await createListedApp({assets});
        let trashedBytes = 0;
        for (const [name, indexes] of steps) {
          const idsBefore = app.controls.listTrashedAssetIds();
          const selectedIds = indexes.map(index => app.assetIds[index]);
          await QUOTA_ACTIONS[name](app, selectedIds);
          const newIds = app.controls
            .listTrashedAssetIds()
            .filter(assetId => !idsBefore.includes(assetId));
          trashedBytes += sumBy(
            assets.filter(asset => newIds.includes(asset.fileName)),
            asset => asset.bytes,
          );
          expect(trashedBytes).toBeLessThanOrEqual(FREE_QUOTA_BYTES);
          expect(await getFreedBytes(app)).toBe(trashedBytes);
        }
      },
    );
    await fc.assert(property, {seed: SEED, numRuns: 25});
  },
  TIMEOUT_MS,
);

const GROUP_NAMES = ['deer', 'city'];
const listPresentGroups = ({controls}) =>
  GROUP_NAMES.filter(name =>
    controls.listAssetIds().some(assetId => assetId.startsWith(name)),
  );

// `screen.assetIds` is the selection on screen, which the other actions make stale.
const GROUP_ACTIONS = {
  async openReview(app, assetId, screen) {
    screen.assetIds = await listSuggestedIds(app, 'duplicates');
  },

  async trashLookAlikes(app, assetId, screen) {
    const groupsBefore = listPresentGroups(app);
    await app.services.trash.trashItems(screen.assetIds, {
      category: 'duplicates',
    });
    expect(listPresentGroups(app)).toEqual(groupsBefore);
  },

  async chooseKeeper({services: {cleanup}}, assetId) {
    for (const {groupId} of await cleanup.listGroups('duplicate')) {
      await cleanup.setKeeper(groupId, assetId);
    }
  },

  deleteElsewhere: ({controls}, assetId) =>
    controls.removeAssets(controls.listAssetIds().filter(id => id === assetId)),
  trashFromSearch: ({services}, assetId) =>
    services.trash.trashItems([assetId]),
  keep: ({services}, assetId) => services.cleanup.setKept([assetId], true),
  rescan: ({services}) => services.scan.runScan(),
};

test(
  'no sequence of actions lets "Trash look-alikes" remove a whole group',
  async () => {
    const groups = await Promise.all(
      GROUP_NAMES.map(name => createCopies(3, {photo: PHOTOS[name], name})),
    );
    const assets = groups.flat();
    const assetIds = assets.map(asset => asset.fileName);
    const property = fc.asyncProperty(
      createSteps(GROUP_ACTIONS, fc.constantFrom(...assetIds)),
      async steps => {
        const app = await createScannedApp({assets});
        const screen = {};
        const allSteps = [['openReview'], ...steps, ['trashLookAlikes']];
        for (const [name, assetId] of allSteps) {
          await GROUP_ACTIONS[name](app, assetId, screen);
        }
        await app.services.grouping.regroupPending();
      },
    );
    await fc.assert(property, {seed: SEED, numRuns: 25});
  },
  TIMEOUT_MS,
);
