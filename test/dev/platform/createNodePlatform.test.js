import fs from 'node:fs';
import {setTimeout} from 'node:timers/promises';
import {createTestDevice} from '../../support/createTestDevice';

const PROMPT = {title: 'Unlock', cancel: 'Cancel'};

test('runs no platform call after a kill', async () => {
  const {platform, kill} = createTestDevice();
  await kill();

  platform.files.writeText(`${platform.files.dataDirectory}/a.txt`, 'text');
  await setTimeout(50);

  expect(fs.readdirSync(platform.files.dataDirectory)).toEqual([]);
});

test('never settles a call that was pending at a kill', async () => {
  const {platform, controls, kill} = createTestDevice();
  controls.setDialogAnswer('trash', null);
  const request = platform.gallery.requestTrash(controls.addAssets([{}]));

  await kill();

  expect(await Promise.race([request, setTimeout(50, 'pending')])).toBe(
    'pending',
  );
});

test.each([
  ['android', 'background'],
  ['ios', 'inactive'],
])(
  'on %s reports the lifecycle state %s under a system dialog',
  async (os, expectedState) => {
    const {platform, controls} = createTestDevice({os});
    controls.setDialogAnswer('purchase', null);

    platform.billing.purchase('yearly');
    await controls.waitForDialog('purchase');

    expect(platform.lifecycle.getState()).toBe(expectedState);
  },
);

test('invalidates the Android key when the screen lock is removed', async () => {
  const {platform, controls} = createTestDevice();
  await platform.keychain.storeKey(new Uint8Array(32), PROMPT);

  controls.update({hasScreenLock: false});
  controls.update({hasScreenLock: true});

  await expect(platform.keychain.readKey(PROMPT)).rejects.toMatchObject({
    code: 'KEY_INVALIDATED',
  });
});

test('ends a subscription at its expiry', async () => {
  const {platform, controls} = createTestDevice();
  const {entitlement} = await platform.billing.purchase('monthly');

  controls.setTime(entitlement.expiresAt + 1);

  expect(await platform.billing.getEntitlement()).toMatchObject({isPro: false});
});
