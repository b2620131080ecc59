import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {millisecondsInMinute} from 'date-fns/constants';
import {createServices} from '../src/services/createServices';
import {createDevice} from './device/createDevice';
import {createNodePlatform} from './platform/createNodePlatform';
import {startPackServer} from './startPackServer';

const BACKGROUND_TASK_DURATION_MS = 10 * millisecondsInMinute;

/**
 * Installs the app on a simulated device and creates its services, without
 * screens. `deviceState` is applied last, so an offline device can have packs.
 * Without `stateDirectory`, a temporary one lasts until `close`.
 */
export async function createHeadlessApp({
  stateDirectory,
  galleryDirectory,
  packsDirectory,
  assets = [],
  packs = [],
  settings = {},
  isPro = false,
  isStarted = false,
  time,
  ...deviceState
} = {}) {
  const directory =
    stateDirectory ?? fs.mkdtempSync(path.join(os.tmpdir(), 'rollsift-'));
  const device = createDevice({stateDirectory: directory, galleryDirectory});
  const {controls} = device;
  const packServer = await startPackServer({directory: packsDirectory});
  let launch = null;

  async function launchApp() {
    launch = createNodePlatform(device, {packBaseUrl: packServer.url});
    app.platform = launch.platform;
    app.services = await createServices(launch.platform);
  }

  const app = {
    device,
    controls,
    packServer,
    assetIds: [],
    /** Ends the process without `services.stop()`: pending platform calls never settle. */
    kill: () => launch.kill(),

    /** Kills the app and creates new services from what is on disk. */
    async restart({
      isStarted: shouldStart = isStarted,
      lifecycleState = 'active',
    } = {}) {
      await launch.kill();
      controls.update({lifecycleState});
      await launchApp();
      if (shouldStart) {
        await app.services.start();
      }
      return app;
    },

    /** Launches the closed app for its scheduled task. Resolves to false when the system would not run it. */
    async runBackgroundTask({
      durationMs = BACKGROUND_TASK_DURATION_MS,
      signal,
    } = {}) {
      const {scheduledTask, isCharging} = device.state;
      if (!scheduledTask || (scheduledTask.requiresCharging && !isCharging)) {
        return false;
      }
      await app.restart({isStarted: false, lifecycleState: 'background'});
      await app.services.runBackgroundTask({
        deadlineAt: device.getTime() + durationMs,
        signal,
      });
      return true;
    },

    async close() {
      await Promise.all([launch.kill(), packServer.close()]);
      if (stateDirectory) {
        device.save();
      } else {
        fs.rmSync(directory, {recursive: true, force: true, maxRetries: 3});
      }
    },
  };

  try {
    if (time !== undefined) {
      controls.setTime(time);
    }
    controls.setPurchase(isPro ? 'yearly' : null);
    app.assetIds = controls.addAssets(assets);
    await launchApp();
    await app.services.settings.updateSettings({
      isOnboarded: true,
      ...settings,
    });
    await app.services.entitlement.refreshEntitlement();
    for (const packId of packs) {
      await app.services.packs.downloadPack(packId);
    }
    device.networkLog.length = 0;
    controls.update(deviceState);
    return await app.restart({lifecycleState: deviceState.lifecycleState});
  } catch (error) {
    await app.close();
    throw error;
  }
}
