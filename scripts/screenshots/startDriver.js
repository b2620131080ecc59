import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {memoize} from 'es-toolkit';
import {createDevice} from '../../dev/device/createDevice';
import {DEFAULT_PHONE_SIZE, PHONE_SIZES} from '../../dev/preview/phoneSizes';
import {buildBundle} from '../../dev/preview/server/buildBundle';
import {startPreviewServer} from '../../dev/preview/server/startPreviewServer';
import {buildSampleGallery} from '../../dev/sampleGallery/buildSampleGallery';
import {activateLanguage, createI18n} from '../../src/languages/i18n';
import {createStateTemplate} from './createStateTemplate';
import {launchChromium} from './launchChromium';

const ACTION_TIMEOUT_MS = 30000;
const TAB_NAMES = ['Clean', 'Search', 'Vault', 'Settings'];
const PANEL_VIEWPORT = {width: 1280, height: 1000};

async function waitForApp(page) {
  const app = await (await page.waitForSelector('iframe')).contentFrame();
  await app.waitForFunction(() => window.preview && document.body.innerText);
  return app;
}

async function navigate(app, routeName, params) {
  const route = TAB_NAMES.includes(routeName)
    ? ['Tabs', {screen: routeName, params}, {pop: true}]
    : [routeName, params];
  await app.waitForFunction(() => window.preview.navigation);
  await app.evaluate(
    args => window.preview.navigation.navigate(...args),
    route,
  );
}

/** Calls a service in the page, for example `callService(app, 'library.countItems')`. */
function callService(app, methodPath, args) {
  return app.evaluate(
    async ([[serviceName, methodName], values]) =>
      (await window.preview.services)[serviceName][methodName](...values),
    [methodPath.split('.'), args],
  );
}

/** Replaces the service or platform method at `methodPath` with one that rejects with `errorCode`, resolves to `value`, or else never settles. */
function stubMethod(app, methodPath, outcome = {}) {
  return app.evaluate(
    async ([keys, {errorCode, value}]) => {
      const methodName = keys.pop();
      const owner = keys.reduce(
        (parent, key) => parent[key],
        await window.preview.services,
      );
      owner[methodName] = () =>
        new Promise((resolve, reject) => {
          if (errorCode) {
            reject(Object.assign(new Error(errorCode), {code: errorCode}));
          } else if (value !== undefined) {
            resolve(value);
          }
        });
    },
    [methodPath.split('.'), outcome],
  );
}

/** Bundles the preview once and starts Chromium. Each `openPreview` call gets its own device, server and page. */
export async function startDriver(cacheOptions) {
  const workDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'rollsift-'));
  const bundleDirectory = path.join(workDirectory, 'bundle');
  const [sampleDirectory] = await Promise.all([
    buildSampleGallery(),
    buildBundle(bundleDirectory),
  ]);
  const browser = await launchChromium();
  const getStateTemplate = memoize(name =>
    createStateTemplate(name, path.join(workDirectory, name), {
      galleryDirectory: sampleDirectory,
      ...cacheOptions,
    }),
  );

  async function openDevice({
    state = 'indexed',
    isPro = false,
    assets = [],
    ...deviceState
  }) {
    const stateDirectory = fs.mkdtempSync(path.join(workDirectory, 'device-'));
    fs.cpSync(await getStateTemplate(state), stateDirectory, {recursive: true});
    const device = createDevice({
      stateDirectory,
      galleryDirectory: state === 'empty' ? undefined : sampleDirectory,
      libraryAccess: state === 'fresh' ? 'undetermined' : 'granted',
      ...deviceState,
    });
    device.controls.addAssets(assets);
    if (isPro) {
      device.controls.setPurchase('yearly');
    }
    return device;
  }

  async function openPreview({
    size = DEFAULT_PHONE_SIZE,
    textScale = 1,
    language = 'en',
    hasPanel = false,
    ...deviceOptions
  } = {}) {
    const device = await openDevice({
      languageTags: [language],
      ...deviceOptions,
    });
    const server = await startPreviewServer({device, bundleDirectory});
    const {width, height} = hasPanel ? PANEL_VIEWPORT : PHONE_SIZES[size];
    const page = await browser.newPage({
      viewport: {width, height},
      deviceScaleFactor: 1.5,
    });
    const pageErrors = [];
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.on('pageerror', error =>
      pageErrors.push(error.stack ?? String(error)),
    );
    // React reports an error that a boundary caught only to the console.
    page.on(
      'console',
      message =>
        message.type() === 'error' &&
        /^\w*Error\b/.test(message.text()) &&
        pageErrors.push(message.text()),
    );
    const i18n = createI18n();
    await activateLanguage(i18n, [language]);
    await page.goto(
      `${server.url}/?${new URLSearchParams({size, textScale, ...(!hasPanel && {frameless: 1})})}`,
    );
    const app = await waitForApp(page).catch(error => {
      throw new Error(
        `The app did not render. Page errors: ${pageErrors.join('\n')}`,
        {cause: error},
      );
    });

    return {
      page,
      app,
      pageErrors,
      t: i18n.t,
      controls: device.controls,
      packServer: server.packServer,
      navigate: (routeName, params) => navigate(app, routeName, params),
      callService: (methodPath, ...args) => callService(app, methodPath, args),
      stubMethod: (methodPath, outcome) => stubMethod(app, methodPath, outcome),
      async restartApp() {
        await app.goto(app.url());
        await waitForApp(page);
      },
      async close() {
        await page.close();
        await server.close();
        fs.rmSync(device.stateDirectory, {
          recursive: true,
          force: true,
          maxRetries: 3,
        });
      },
    };
  }

  return {
    openPreview,
    async close() {
      await browser.close();
      fs.rmSync(workDirectory, {recursive: true, force: true, maxRetries: 3});
    },
  };
}
