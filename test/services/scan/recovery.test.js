import {range, sortBy} from 'es-toolkit';
import {createTestServices} from '../../support/createTestServices';
import {createPhoto, PHOTOS} from '../../support/images';
import {
  describeFiles,
  freezeTimeouts,
  readGroups,
  START_TIME,
} from '../../support/scanFixtures';

const KILL_POINT_COUNT = 12;

/** Calls `onStatement` before each database call, and returns a function that counts them. */
function interceptStatements(database, onStatement) {
  let statementCount = 0;
  for (const name of ['execute', 'executeBatch']) {
    const runStatement = database[name];
    jest.spyOn(database, name).mockImplementation((...args) => {
      onStatement(++statementCount);
      return runStatement(...args);
    });
  }
  return () => statementCount;
}

afterEach(() => jest.useRealTimers());

test('reaches the same groups wherever the process is killed', async () => {
  const assets = describeFiles({
    'original.jpg': await createPhoto(PHOTOS.deer, {width: 400}),
    'copy.jpg': await createPhoto(PHOTOS.deer, {width: 200}),
    'sharp.jpg': {
      data: await createPhoto(PHOTOS.city, {width: 400}),
      takenAt: START_TIME - 9000,
    },
    'soft.jpg': {
      data: await createPhoto(PHOTOS.city, {width: 400, blurSigma: 2}),
      takenAt: START_TIME - 8500,
    },
  });
  const readSortedGroups = async services =>
    sortBy(await readGroups(services), ['kind']);
  const reference = await createTestServices({assets});
  const getStatementCount = interceptStatements(
    reference.services.database,
    () => {},
  );
  await reference.services.scan.runScan();
  const statementCount = getStatementCount();
  const expectedGroups = await readSortedGroups(reference.services);
  expect(expectedGroups).toHaveLength(2);
  freezeTimeouts();

  for (const pointIndex of range(1, KILL_POINT_COUNT + 1)) {
    const killIndex = Math.floor(
      (statementCount * pointIndex) / (KILL_POINT_COUNT + 1),
    );
    const app = await createTestServices({assets});
    await new Promise(resolve => {
      interceptStatements(
        app.services.database,
        index => index === killIndex && resolve(app.kill()),
      );
      app.services.scan.runScan().then(resolve);
    });
    const {services} = await app.restart();
    await services.scan.runScan();

    expect(await readSortedGroups(services)).toEqual(expectedGroups);
  }
});
