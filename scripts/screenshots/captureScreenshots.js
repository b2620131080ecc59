import path from 'node:path';
import {parseArgs} from 'node:util';
import {DEFAULT_PHONE_SIZE, PHONE_SIZES} from '../../dev/preview/phoneSizes';
import {listModules} from '../listModules';
import {buildPacks} from '../packs/buildPacks';
import {runCommand} from '../runCommand';
import {startDriver} from './startDriver';
import {writeContactSheets} from './writeContactSheets';
import {writeStrip} from './writeStrip';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');
const TRANSITION_MS = 600;
const POLL_INTERVAL_MS = 100;
const MAX_ASSET_WAIT_MS = 5000;
const OPTIONS = {
  only: {type: 'string'},
  size: {type: 'string', default: DEFAULT_PHONE_SIZE},
  language: {type: 'string', default: 'en'},
  'text-scale': {type: 'string', default: '1'},
  strip: {type: 'string'},
  reset: {type: 'boolean'},
  'keep-packs': {type: 'boolean'},
};

/** Returns the live set of the page's unfinished image and font requests. */
function trackAssetRequests(page) {
  const requests = new Set();
  page.on(
    'request',
    request =>
      ['image', 'font'].includes(request.resourceType()) &&
      requests.add(request),
  );
  page.on('requestfinished', request => requests.delete(request));
  page.on('requestfailed', request => requests.delete(request));
  return requests;
}

// An image that exceeds MAX_ASSET_WAIT_MS is missing from the screenshot.
async function waitForStableScreen(page, assetRequests) {
  await page.waitForTimeout(TRANSITION_MS);
  const deadline = Date.now() + MAX_ASSET_WAIT_MS;
  while (assetRequests.size > 0 && Date.now() < deadline) {
    await page.waitForTimeout(POLL_INTERVAL_MS);
  }
  assetRequests.clear();
  await page.waitForTimeout(POLL_INTERVAL_MS);
}

/** Returns the paths of the screenshots. A failure adds one of the screen at that moment. */
async function runScenario(driver, {options, run}, display, pathPrefix) {
  const preview = await driver.openPreview({...display, ...options});
  const assetRequests = trackAssetRequests(preview.page);
  const imagePaths = [];

  async function capture(stepName) {
    const imagePath = `${[pathPrefix, stepName].filter(Boolean).join('-')}.png`;
    await waitForStableScreen(preview.page, assetRequests);
    await preview.page.screenshot({path: imagePath});
    imagePaths.push(imagePath);
  }

  const errors = preview.pageErrors;
  try {
    await run({...preview, capture});
  } catch (error) {
    errors.push(error.message);
    await capture('FAILED');
  }
  await preview.close();
  if (errors.length > 0) {
    console.error(
      `Scenario ${path.basename(pathPrefix)} failed:\n${errors.join('\n')}`,
    );
    process.exitCode = 1;
  }
  return imagePaths;
}

async function captureScreenshots() {
  const {
    only,
    size,
    language,
    reset,
    strip: stripPath,
    'text-scale': textScale,
    'keep-packs': keepsCachedPacks,
  } = parseArgs({options: OPTIONS}).values;
  if (!PHONE_SIZES[size]) {
    throw new Error(
      `--size takes one of ${Object.keys(PHONE_SIZES).join(', ')}; received "${size}"`,
    );
  }
  const selectors = only?.split(',');
  const features = listModules(
    path.join(__dirname, 'scenarios'),
    selectors?.map(selector => selector.split('/')[0]),
  );
  const outputDirectory = path.join(
    OUTPUT_DIRECTORY,
    `${size}-${language}-${textScale}`,
  );
  if (!keepsCachedPacks) {
    await buildPacks();
  }
  const driver = await startDriver({shouldReset: reset, keepsCachedPacks});
  const allImagePaths = [];
  try {
    for (const {name: feature, modulePath} of features) {
      const imagePaths = [];
      for (const [name, scenario] of Object.entries(
        require(modulePath).default,
      )) {
        if (
          !selectors ||
          selectors.includes(feature) ||
          selectors.includes(`${feature}/${name}`)
        ) {
          imagePaths.push(
            ...(await runScenario(
              driver,
              scenario,
              {size, language, textScale},
              path.join(outputDirectory, feature, name),
            )),
          );
        }
      }
      allImagePaths.push(...imagePaths);
      console.log(
        (
          await writeContactSheets(
            imagePaths,
            PHONE_SIZES[size],
            path.join(outputDirectory, feature),
          )
        ).join('\n'),
      );
    }
  } finally {
    await driver.close();
  }
  if (stripPath) {
    await writeStrip(allImagePaths, PHONE_SIZES[size], stripPath);
  }
}

runCommand(captureScreenshots);
