import {setMaxListeners} from 'node:events';
import {mapValues, once} from 'es-toolkit';
import {version as appVersion} from '../../package.json';
import {createFakeBilling} from '../fakeBilling';
import {createCrypto} from './crypto';
import {createDatabase} from './database';
import {createFiles} from './files';
import {createGallery} from './gallery';
import {createImageCompressor} from './imageCompressor';
import {createInference} from './inference';
import {createKeychain} from './keychain';
import {createSystemServices} from './systemServices';
import {createVideoTranscoder} from './videoTranscoder';

const SYNC_FUNCTION_NAMES = [
  'now',
  'getState',
  'getLanguageTags',
  'getImageUri',
  'getUri',
  'trigger',
  'subscribe',
];

/** After `exitSignal` aborts, the functions of `member` neither run nor settle, so the calling code freezes. */
function freezeOnExit(member, exitSignal) {
  const waitIfExited = () =>
    exitSignal.aborted ? new Promise(() => {}) : undefined;
  return mapValues(member, (value, name) =>
    typeof value === 'function' && !SYNC_FUNCTION_NAMES.includes(name)
      ? (...args) => waitIfExited() ?? value(...args).finally(waitIfExited)
      : value,
  );
}

/**
 * Builds the platform object (docs/platform.md) for one launch of the app on
 * `device`. `kill()` ends that launch as the system would, with no notice to the app.
 */
export function createNodePlatform(device, {packBaseUrl}) {
  const {os} = device.state;
  const exitController = new AbortController();
  const exitSignal = exitController.signal;
  setMaxListeners(0, exitSignal);
  const exitHandlers = [];
  const onExit = handler => exitHandlers.push(handler);

  function subscribe(eventName, listener) {
    const handleEvent = value => exitSignal.aborted || listener(value);
    device.events.on(eventName, handleEvent);
    return () => device.events.off(eventName, handleEvent);
  }

  const files = createFiles(device, {exitSignal});
  const database = createDatabase(device, {files, onExit});
  const inference = createInference(device, {onExit});
  const members = {
    ...createSystemServices(device, {files, subscribe}),
    files,
    database: {
      ...database,
      open: async name => freezeOnExit(await database.open(name), exitSignal),
    },
    inference: {
      createSession: async model =>
        freezeOnExit(await inference.createSession(model), exitSignal),
    },
    gallery: createGallery(device, {files, subscribe}),
    crypto: createCrypto(),
    keychain: createKeychain(device),
    billing: createFakeBilling(device, {subscribe}),
    imageCompressor: createImageCompressor({
      os,
      cacheDirectory: files.cacheDirectory,
    }),
    videoTranscoder: createVideoTranscoder({os, exitSignal}),
  };

  return {
    platform: {
      ...mapValues(members, member => freezeOnExit(member, exitSignal)),
      os,
      config: {
        packBaseUrl,
        appVersion,
        isRelease: false,
        termsUrl: '',
        privacyPolicyUrl: '',
      },
      // A host component name: Node draws nothing, and screen tests can read the player's props.
      views: {VideoPlayer: 'VideoPlayer'},
    },

    kill: once(async () => {
      exitController.abort();
      device.controls.cancelDialogs();
      device.update({isCaptureProtected: false, keepAliveNotice: null});
      await Promise.all(exitHandlers.map(handler => handler()));
    }),
  };
}
