import {createHeadlessApp} from '../../dev/createHeadlessApp';

const openApps = [];

afterEach(() => Promise.all(openApps.splice(0).map(app => app.close())));

/** The real services on a fresh simulated device, which is deleted after the test. See `createHeadlessApp`. */
export async function createTestServices(options) {
  const app = await createHeadlessApp(options);
  openApps.push(app);
  return app;
}
