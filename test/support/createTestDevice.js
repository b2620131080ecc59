import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {createDevice} from '../../dev/device/createDevice';
import {createNodePlatform} from '../../dev/platform/createNodePlatform';

const cleanupHandlers = [];

afterEach(async () => {
  for (const handler of cleanupHandlers.splice(0).reverse()) {
    await handler();
  }
});

/** A directory with `files` (content by relative path), deleted after the test. */
export function createTestDirectory(files = {}) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'rollsift-'));
  cleanupHandlers.push(() =>
    fs.rmSync(directory, {recursive: true, force: true}),
  );
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    fs.mkdirSync(path.dirname(filePath), {recursive: true});
    fs.writeFileSync(filePath, content);
  }
  return directory;
}

/** A simulated device and a platform on it, without the app's services. */
export function createTestDevice(options) {
  const device = createDevice({
    stateDirectory: createTestDirectory(),
    ...options,
  });
  const {platform, kill} = createNodePlatform(device, {packBaseUrl: ''});
  cleanupHandlers.push(kill);
  return {device, controls: device.controls, platform, kill};
}
