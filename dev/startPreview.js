import fs from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {throttle} from 'es-toolkit';
import {buildPacks} from '../scripts/packs/buildPacks';
import {computeSha256} from '../scripts/packs/writePack';
import {resolveArgumentPath, runCommand} from '../scripts/runCommand';
import {createDevice} from './device/createDevice';
import {buildBundle, watchSources} from './preview/server/buildBundle';
import {startPreviewServer} from './preview/server/startPreviewServer';
import {buildSampleGallery} from './sampleGallery/buildSampleGallery';

const PREVIEWS_DIRECTORY = path.resolve(__dirname, '../build/preview');
const SAVE_INTERVAL_MS = 500;
const OPTIONS = {
  gallery: {type: 'string'},
  port: {type: 'string', default: '5173'},
  os: {type: 'string'},
  reset: {type: 'boolean'},
};

function openDevice({stateDirectory, galleryDirectory, os, reset}) {
  if (reset) {
    fs.rmSync(stateDirectory, {recursive: true, force: true});
  }
  const isFirstLaunch = !fs.existsSync(stateDirectory);
  const device = createDevice({
    stateDirectory,
    galleryDirectory,
    inferenceThreadCount: 2,
    ...(isFirstLaunch && {libraryAccess: 'undetermined'}),
    ...(os && {os}),
  });
  device.save();
  device.events.on('*', throttle(device.save, SAVE_INTERVAL_MS));
  return device;
}

async function startPreview() {
  const {gallery, port, os, reset} = parseArgs({options: OPTIONS}).values;
  if (os && !['android', 'ios'].includes(os)) {
    throw new Error(`--os must be android or ios, received "${os}"`);
  }
  await buildPacks();
  const galleryDirectory = gallery
    ? resolveArgumentPath(gallery)
    : await buildSampleGallery();
  // Each gallery and port has its own simulated phone, so previews can run side by side.
  const previewDirectory = path.join(
    PREVIEWS_DIRECTORY,
    `${computeSha256(galleryDirectory).slice(0, 8)}-${port}`,
  );
  const bundleDirectory = path.join(previewDirectory, 'bundle');
  const device = openDevice({
    stateDirectory: path.join(previewDirectory, 'device'),
    galleryDirectory,
    os,
    reset,
  });
  const server = await startPreviewServer({
    device,
    bundleDirectory,
    port: Number(port),
  });

  await buildBundle(bundleDirectory);
  watchSources(bundleDirectory, () => device.events.emit('bundleBuilt'));
  console.log(`Rollsift preview: ${server.url}\nGallery: ${galleryDirectory}`);

  await new Promise(resolve =>
    ['SIGINT', 'SIGTERM'].forEach(name => process.once(name, resolve)),
  );
  await server.close();
  device.save();
}

runCommand(startPreview);
