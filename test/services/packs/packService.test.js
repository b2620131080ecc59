import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {writePack} from '../../../scripts/packs/writePack';
import {createTestServices} from '../../support/createTestServices';
import {waitUntil} from '../../support/waitUntil';

const MODEL_PATTERN = /model\.bin/;
let packsDirectory;

beforeEach(() => {
  packsDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'rollsift-packs-'));
});
afterEach(() => fs.rmSync(packsDirectory, {recursive: true}));

function writeManifest(entry) {
  fs.writeFileSync(
    path.join(packsDirectory, 'manifest.json'),
    JSON.stringify({packs: [entry]}),
  );
}

async function publishPack(content = 'first') {
  const entry = await writePack(packsDirectory, 'search', directory => {
    fs.writeFileSync(path.join(directory, 'labels.txt'), 'labels');
    fs.writeFileSync(path.join(directory, 'model.bin'), content.repeat(1000));
    return {metadata: {content}};
  });
  writeManifest(entry);
  return entry;
}

async function createApp(options) {
  const entry = await publishPack();
  const app = await createTestServices({packsDirectory, ...options});
  return Object.assign(app, {
    entry,
    download: () => app.services.packs.downloadPack('search'),
  });
}

const countRequests = (app, pattern) =>
  app.packServer.requestLog.filter(url => pattern.test(url)).length;

test('keeps a downloaded pack installed after a restart', async () => {
  const app = await createApp();
  await app.download();
  await app.restart();
  expect(app.services.packs.getInstalledPack('search')).toMatchObject({
    version: app.entry.version,
    metadata: {content: 'first'},
  });
});

test('downloads a file again after a checksum mismatch', async () => {
  const app = await createApp();
  app.packServer.setFault('alteredByte', {pattern: MODEL_PATTERN, count: 1});
  await app.download();
  expect(app.services.packs.getPackStatus('search').state).toBe('ready');
});

test('marks the pack corrupt after three checksum mismatches', async () => {
  const app = await createApp();
  app.packServer.setFault('alteredByte', {pattern: MODEL_PATTERN});
  await expect(app.download()).rejects.toMatchObject({
    code: 'CHECKSUM_MISMATCH',
  });
  expect(countRequests(app, MODEL_PATTERN)).toBe(3);
  expect(app.services.packs.getPackStatus('search')).toMatchObject({
    state: 'corrupt',
    isInstalled: false,
  });
});

test('reports NETWORK_UNAVAILABLE while offline', async () => {
  const app = await createApp({isOnline: false});
  await expect(app.download()).rejects.toMatchObject({
    code: 'NETWORK_UNAVAILABLE',
  });
  expect(app.services.packs.getPackStatus('search')).toMatchObject({
    state: 'missing',
    errorCode: 'NETWORK_UNAVAILABLE',
  });
});

test.each(['cutOff', 'stall'])(
  'installs nothing after the fault %s',
  async fault => {
    const app = await createApp({downloadStallTimeoutMs: 500});
    app.packServer.setFault(fault, {pattern: MODEL_PATTERN});
    await expect(app.download()).rejects.toMatchObject({
      code: 'NETWORK_UNAVAILABLE',
    });
    expect(app.services.packs.getInstalledPack('search')).toBeNull();
  },
);

test('reuses the files that an interrupted download completed', async () => {
  const app = await createApp();
  app.packServer.setFault('cutOff', {pattern: MODEL_PATTERN, count: 1});
  await Promise.allSettled([app.download()]);
  await app.download();
  expect(countRequests(app, /labels\.txt/)).toBe(1);
});

test('has no pack after a kill in mid-download', async () => {
  const app = await createApp();
  app.packServer.setFault('stall', {pattern: MODEL_PATTERN});
  app.download();
  await waitUntil(() => expect(countRequests(app, MODEL_PATTERN)).toBe(1));
  await app.restart();
  expect(app.services.packs.getPackStatus('search').state).toBe('missing');
});

test('shows no error after the user cancels a download', async () => {
  const app = await createApp();
  app.packServer.setFault('stall', {pattern: MODEL_PATTERN});
  const outcome = Promise.allSettled([app.download()]);
  await waitUntil(() => expect(countRequests(app, MODEL_PATTERN)).toBe(1));
  await app.services.packs.cancelDownload('search');
  await outcome;
  expect(app.services.packs.getPackStatus('search')).toMatchObject({
    state: 'missing',
    errorCode: null,
  });
});

test('rejects a captive portal page in place of the manifest', async () => {
  const app = await createApp();
  app.packServer.setFault('captivePage', {pattern: /manifest/});
  await expect(app.download()).rejects.toMatchObject({
    code: 'INVALID_RESPONSE',
  });
});

test.each([{version: '../../vault'}, {url: '../other/pack.json'}, {sha256: 7}])(
  'rejects a manifest entry with %j',
  async changes => {
    const app = await createApp();
    writeManifest({...app.entry, ...changes});
    await expect(app.download()).rejects.toMatchObject({
      code: 'INVALID_RESPONSE',
    });
  },
);

test('refuses a pack that exceeds the free space', async () => {
  const app = await createApp();
  jest.spyOn(app.platform.files, 'getFreeBytes').mockResolvedValue(10);
  await expect(app.download()).rejects.toMatchObject({code: 'DISK_FULL'});
});

test('refuses a pack host without HTTPS in a release build', async () => {
  const app = await createApp();
  app.platform.config.isRelease = true;
  await expect(app.download()).rejects.toThrow('must use HTTPS');
});

test('keeps the installed version when its replacement fails', async () => {
  const app = await createApp({packs: ['search']});
  await publishPack('second');
  app.packServer.setFault('cutOff', {pattern: MODEL_PATTERN});
  await Promise.allSettled([app.download()]);
  await app.restart();
  expect(app.services.packs.getInstalledPack('search').metadata.content).toBe(
    'first',
  );
});

test('removes the previous version after an update', async () => {
  const app = await createApp({packs: ['search']});
  const {directory} = app.services.packs.getInstalledPack('search');
  await publishPack('second');
  await app.download();
  expect(fs.existsSync(directory)).toBe(false);
});

test('marks a pack with a deleted file as corrupt at launch', async () => {
  const app = await createApp({packs: ['search']});
  fs.rmSync(
    `${app.services.packs.getInstalledPack('search').directory}/model.bin`,
  );
  await app.restart();
  expect(app.services.packs.getPackStatus('search')).toMatchObject({
    state: 'corrupt',
    isInstalled: false,
  });
});
