import {startDriver} from '../../scripts/screenshots/startDriver';

// The first preview of a checkout generates and indexes the sample gallery.
jest.setTimeout(600000);

const openPreviews = [];
let driver;

beforeAll(async () => {
  driver = await startDriver();
});

afterEach(async () => {
  const previews = openPreviews.splice(0);
  const pageErrors = previews.flatMap(preview => preview.pageErrors);
  await Promise.all(previews.map(preview => preview.close()));
  expect(pageErrors).toEqual([]);
});

afterAll(() => driver?.close());

/** Opens the app in Chromium on a new simulated device. An error in the page fails the test. */
export async function openPreview(options) {
  const preview = await driver.openPreview(options);
  openPreviews.push(preview);
  return preview;
}
