import fs from 'node:fs';
import {
  createNoisePhoto,
  createVaultApp,
  findFilesContaining,
  hashData,
  listCacheFiles,
  listFiles,
  listVaultItemIds,
  PROMPT,
  readVaultItem,
  restartVault,
} from '../../support/vaultFixtures';

// Only these calls change storage, so a fault between two of them equals a fault before the second.
const STEP_NAMES = {
  files: ['writeBytes', 'writeText', 'appendBytes', 'move', 'remove'],
  gallery: [
    'exportOriginal',
    'exportThumbnail',
    'requestTrash',
    'importOriginal',
  ],
};
const FILE_NAME = 'secret-name.jpg';
const AMPLE_FREE_BYTES = 1e9;

const OPERATIONS = {
  move: {
    isMoved: false,
    run: (app, signal) => app.services.vault.moveAssets(app.assetIds, {signal}),
  },
  restore: {
    isMoved: true,
    run: (app, signal) =>
      app.services.vault.restoreItems(listVaultItemIds(app), {signal}),
  },
};
const FAULTS = {
  'a kill': ({app, onKilled}) => app.kill().then(onKilled),
  'a full disk': ({app}) => app.controls.update({freeBytes: 0}),
  cancellation: ({controller}) => controller.abort(),
  'a lock': ({app}) => app.services.vault.lock(),
};

/** Runs the operation with the fault injected before step `faultIndex`. Resolves to false if it has fewer steps. */
async function runWithFault(app, {operation, injectFault, faultIndex}) {
  const controller = new AbortController();
  let onKilled;
  const exit = new Promise(resolve => (onKilled = resolve));
  let stepCount = 0;
  for (const [memberName, functionNames] of Object.entries(STEP_NAMES)) {
    for (const functionName of functionNames) {
      const runStep = app.platform[memberName][functionName];
      app.platform[memberName][functionName] = (...args) => {
        if (stepCount++ === faultIndex) {
          injectFault({app, controller, onKilled});
        }
        return runStep(...args);
      };
    }
  }
  await Promise.race([
    Promise.allSettled([operation.run(app, controller.signal)]),
    exit,
  ]);
  return stepCount > faultIndex;
}

async function inspectAfterRestart(app, photo) {
  app.controls.update({freeBytes: AMPLE_FREE_BYTES});
  const vault = await restartVault(app);
  const galleryCopies = app.controls
    .listAssetIds()
    .map(assetId => fs.readFileSync(app.controls.getAssetPath(assetId)));
  const leftoverFiles = [
    ...listCacheFiles(app),
    ...listFiles(`${app.platform.files.dataDirectory}/vault/staging`),
    ...findFilesContaining(app, photo.data.subarray(-64)),
    ...(galleryCopies.length === 0 ? findFilesContaining(app, FILE_NAME) : []),
  ];
  await vault.unlock(PROMPT);
  const vaultCopies = await Promise.all(
    listVaultItemIds(app).map(itemId => readVaultItem(app, itemId)),
  );
  return {
    leftoverFiles,
    distinctHashes: [
      ...new Set([...galleryCopies, ...vaultCopies].map(hashData)),
    ],
  };
}

const CASES = Object.keys(OPERATIONS).flatMap(operationName =>
  Object.keys(FAULTS).map(faultName => [faultName, operationName]),
);

test.each(CASES)(
  '%s at any step of a %s leaves an intact copy and no plaintext',
  async (faultName, operationName) => {
    const photo = await createNoisePhoto({
      side: 640,
      fileName: FILE_NAME,
      assetId: '7',
    });
    const operation = OPERATIONS[operationName];
    let faultIndex = 0;
    let wasInjected;

    do {
      const app = await createVaultApp({
        assets: [photo],
        isMoved: operation.isMoved,
      });
      wasInjected = await runWithFault(app, {
        operation,
        injectFault: FAULTS[faultName],
        faultIndex,
      });
      expect({faultIndex, ...(await inspectAfterRestart(app, photo))}).toEqual({
        faultIndex,
        leftoverFiles: [],
        distinctHashes: [hashData(photo.data)],
      });
      faultIndex++;
    } while (wasInjected);

    expect(faultIndex).toBeGreaterThan(5);
  },
);
