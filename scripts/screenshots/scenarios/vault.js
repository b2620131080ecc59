import {minBy} from 'es-toolkit';

const PRO = {isPro: true};

const pressButton = (app, name) =>
  app.getByRole('button', {name, exact: true}).last().click();
const waitForText = (app, text) =>
  app.getByText(text, {exact: true}).last().waitFor();
const getTiles = (app, role) =>
  app.getByRole(role).and(app.getByTestId('media-tile'));

async function answerDialog(controls, kind, answer = 'confirm') {
  await controls.waitForDialog(kind);
  await controls.answerDialog(answer);
}

async function openVaultTab({app, t}) {
  await app.getByRole('tab', {name: t('tabs.Vault')}).click();
}

async function createVault({app, controls, t}) {
  await pressButton(app, t('vault.setup.create'));
  await answerDialog(controls, 'biometric');
  await waitForText(app, t('vault.empty.title'));
}

async function setUpVault(context) {
  const {app, t} = context;
  await openVaultTab(context);
  await pressButton(app, t('common.continue'));
  await app.getByText(t('vault.setup.codeSaved')).click();
  await createVault(context);
}

async function startMove(context, selectItems) {
  await setUpVault(context);
  const items = await context.callService('library.listItems', {
    limit: 200,
    offset: 0,
  });
  const assetIds = selectItems(items).map(item => item.assetId);
  await context.navigate('VaultMove', {assetIds});
}

function selectSmallestVideo(items) {
  const videos = items.filter(item => item.type === 'video');
  return [minBy(videos, video => video.bytes)];
}

async function selectTiles(app, tileCount) {
  for (let index = 0; index < tileCount; index++) {
    await getTiles(app, 'checkbox').nth(index).click();
  }
}

// The move button is the last one on the picker and the sweep; its label includes a size.
const pressMoveButton = app =>
  app.getByRole('button', {name: /·/}).last().click();

function addDamagedFile(app) {
  return app.evaluate(async () => {
    const {files} = (await window.preview.services).platform;
    await files.writeText(
      `${files.dataDirectory}/vault/items/damaged.vault`,
      'RSVAULT',
    );
  });
}

export default {
  vaultFree: {
    async run(context) {
      await openVaultTab(context);
      await waitForText(context.app, context.t('vault.offerTitle'));
      await context.capture('offer');
    },
  },

  vaultNoScreenLock: {
    options: {...PRO, hasScreenLock: false},
    async run(context) {
      await openVaultTab(context);
      await waitForText(context.app, context.t('vault.unavailable.title'));
      await context.capture('explanation');
    },
  },

  vaultAccess: {
    options: PRO,
    async run(context) {
      const {app, controls, t, capture} = context;
      await openVaultTab(context);
      await waitForText(app, t('vault.setup.title'));
      await capture('setup');
      await pressButton(app, t('common.continue'));
      await app.getByText(t('vault.setup.codeSaved')).click();
      await capture('recovery-code');
      await createVault(context);
      await capture('empty');

      await pressButton(app, t('vault.lock'));
      await capture('locked');
      await pressButton(app, t('vault.locked.unlock'));
      await answerDialog(controls, 'biometric', 'fail');
      await waitForText(app, t('vault.errors.AUTHENTICATION_FAILED'));
      await capture('authentication-failed');

      await controls.update({isKeyInvalidated: true});
      await pressButton(app, t('common.tryAgain'));
      await app
        .getByLabel(t('vault.code.title'))
        .fill('7K2M-9QXD-4HTB-W3RN-0000-0000-0000-0000');
      await pressButton(app, t('vault.locked.unlock'));
      await waitForText(app, t('vault.errors.RECOVERY_CODE_INVALID'));
      await capture('recovery');
      await pressButton(app, t('vault.recovery.lostCode'));
      await capture('erase');
    },
  },

  vaultItems: {
    options: PRO,
    async run(context) {
      const {app, controls, t, capture, callService} = context;
      await setUpVault(context);
      await pressButton(app, t('vault.add'));
      await selectTiles(app, 11);
      await capture('picker');
      await pressMoveButton(app);
      await controls.waitForDialog('trash');
      await capture('system-dialog');
      await controls.answerDialog('cancel');
      await waitForText(app, t('vault.move.nothingMoved'));
      await capture('move-cancelled');
      await pressButton(app, t('common.tryAgain'));
      await answerDialog(controls, 'trash');
      await waitForText(app, t('vault.move.trashNotice.android'));
      await capture('moved');
      await pressButton(app, t('common.done'));
      await capture('grid');

      await getTiles(app, 'button').nth(1).click();
      await capture('viewer');
      await pressButton(app, t('common.back'));
      await pressButton(app, t('common.select'));
      await selectTiles(app, 2);
      await capture('selection');
      await pressButton(app, t('common.delete'));
      await capture('delete');
      await pressButton(app, t('common.cancel'));
      await pressButton(app, t('vault.restore.button'));
      await capture('restore');
      await controls.update({freeBytes: 1e6});
      await pressButton(app, t('vault.restore.action'));
      await waitForText(app, t('vault.stillInVault'));
      await capture('restore-failed');
      await pressButton(app, t('common.done'));

      await controls.setPurchase(null);
      await callService('entitlement.refreshEntitlement');
      await waitForText(app, t('vault.addWithPro'));
      await capture('pro-lapsed');
      await pressButton(app, t('vault.options'));
      await pressButton(app, t('vault.code.show'));
      await capture('settings');
    },
  },

  vaultVideo: {
    options: PRO,
    async run(context) {
      const {app, controls, t, capture} = context;
      await startMove(context, selectSmallestVideo);
      await waitForText(app, t('vault.move.running'));
      await capture('moving');
      await answerDialog(controls, 'trash');
      await pressButton(app, t('common.done'));
      await getTiles(app, 'button').click();
      await capture('decrypting');
      await app.locator('video').waitFor();
      await capture('playing');
      await pressButton(app, t('vault.restore.button'));
      await pressButton(app, t('vault.restore.action'));
      await capture('restoring');
    },
  },

  vaultDamaged: {
    options: PRO,
    async run(context) {
      const {app, controls, t, capture} = context;
      await startMove(context, items => items.slice(0, 4));
      await answerDialog(controls, 'trash');
      await pressButton(app, t('common.done'));
      await pressButton(app, t('vault.lock'));
      await addDamagedFile(app);
      await pressButton(app, t('vault.locked.unlock'));
      await answerDialog(controls, 'biometric');
      await waitForText(app, t('vault.damaged'));
      await capture('grid');
      await pressButton(app, t('vault.damaged'));
      await capture('viewer');
    },
  },

  vaultTooLarge: {
    options: PRO,
    async run({app, controls, t, capture, navigate}) {
      const assetIds = await controls.addAssets([
        {fileName: 'Wedding.mp4', bytes: 3e9},
      ]);
      await navigate('VaultMove', {assetIds});
      await waitForText(app, t('vault.errors.FILE_TOO_LARGE'));
      await capture('refusal');
    },
  },

  sweepModelsMissing: {
    options: {...PRO, state: 'onboarded'},
    async run(context) {
      await setUpVault(context);
      await context.app.getByText(context.t('vault.sweep.title')).click();
      await waitForText(context.app, context.t('packs.message'));
      await context.capture();
    },
  },

  sweep: {
    options: PRO,
    async run(context) {
      const {app, controls, t, capture} = context;
      await setUpVault(context);
      await app.getByText(t('vault.sweep.title')).click();
      await app.getByRole('checkbox').first().click();
      await capture('list');
      await pressButton(app, t('vault.sweep.reveal'));
      await capture('revealed');
      await pressButton(app, t('common.done'));
      await pressButton(app, t('common.selectAll'));
      await pressMoveButton(app);
      await answerDialog(controls, 'trash');
      await pressButton(app, t('common.done'));
      await waitForText(app, t('vault.sweep.noneTitle'));
      await capture('none-found');

      await controls.update({isCharging: false});
      await controls.restoreAssets(await controls.listTrashedAssetIds());
      await waitForText(app, t('indexing.waitingForCharger'));
      await capture('still-indexing');
    },
  },
};
