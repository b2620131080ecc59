import {once} from 'node:events';
import fs from 'node:fs';
import WebSocket from 'ws';
import {createChannel} from '../../../dev/preview/createChannel';
import {startPreviewServer} from '../../../dev/preview/server/startPreviewServer';
import {
  createTestDevice,
  createTestDirectory,
} from '../../support/createTestDevice';

let device;
let server;

beforeEach(async () => {
  ({device} = createTestDevice());
  server = await startPreviewServer({
    device,
    bundleDirectory: createTestDirectory(),
  });
});

afterEach(() => server.close());

const openSocket = origin => new WebSocket(`${server.url}/app`, {origin});
const requestFile = path =>
  fetch(`${server.url}/file?${new URLSearchParams({path})}`);

async function connectPlatform() {
  const socket = openSocket(server.url);
  await once(socket, 'open');
  return (await createChannel(socket).callRoot({})).platform;
}

test('refuses a WebSocket from another origin', async () => {
  const [error] = await once(openSocket('http://127.0.0.1:1'), 'error');

  expect(error.message).toContain('401');
});

test('serves a file inside the state directory', async () => {
  const path = `${device.stateDirectory}/cache/a.txt`;
  fs.writeFileSync(path, 'content');

  expect(await (await requestFile(path)).text()).toBe('content');
});

test('refuses a file outside the state directory', async () => {
  const directory = createTestDirectory({'a.txt': 'content'});

  expect((await requestFile(`${directory}/a.txt`)).status).toBe(404);
});

test('keeps the code of a platform error across the channel', async () => {
  const platform = await connectPlatform();

  await expect(platform.gallery.getLocation('absent')).rejects.toMatchObject({
    code: 'ASSET_NOT_FOUND',
  });
});

test('carries an abort signal across the channel', async () => {
  const {files} = await connectPlatform();
  const controller = new AbortController();
  server.packServer.setFault('stall', {pattern: /manifest/});

  const download = files.download({
    url: `${server.packServer.url}/manifest.json`,
    path: `${files.cacheDirectory}/manifest.json`,
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(download).rejects.toMatchObject({code: 'CANCELLED'});
});
