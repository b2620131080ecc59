import {startPhone} from './support/startPhone';

const TEMP_STORE_MEMORY = 2;

async function openConnection() {
  const {platform, hybridObjects} = await startPhone({os: 'ios'});
  const connection = await platform.database.open('test.sqlite');
  return {connection, sqlite: hybridObjects.NitroSQLite};
}

test('binds only the bytes of a subarray and reads them back as a Uint8Array', async () => {
  const {connection} = await openConnection();

  const {rows} = await connection.execute('SELECT ? AS bytes', [
    Uint8Array.of(1, 2, 3, 4).subarray(1, 3),
  ]);

  expect(rows).toEqual([{bytes: Uint8Array.of(2, 3)}]);
});

test('keeps temporary tables and journals in memory', async () => {
  const {connection} = await openConnection();

  const {rows} = await connection.execute('PRAGMA temp_store');

  expect(rows).toEqual([{temp_store: TEMP_STORE_MEMORY}]);
});

test('sends no empty parameter list in a batch', async () => {
  const {connection, sqlite} = await openConnection();

  await connection.executeBatch([{sql: 'CREATE TABLE items (id)', params: []}]);

  expect(sqlite.executeBatchAsync.mock.calls[0][1]).toStrictEqual([
    {query: 'CREATE TABLE items (id)', params: undefined},
  ]);
});

test('sends no empty batch', async () => {
  const {connection, sqlite} = await openConnection();

  await connection.executeBatch([]);

  expect(sqlite.executeBatchAsync).not.toHaveBeenCalled();
});

test.each([
  ['database disk image is malformed', 'DATABASE_CORRUPT'],
  ['file is not a database', 'DATABASE_CORRUPT'],
  ['database or disk is full', 'DISK_FULL'],
])('maps "%s" to %s', async (message, code) => {
  const {connection, sqlite} = await openConnection();
  sqlite.executeAsync.mockRejectedValue(
    new Error(`[SqlExecutionError] ${message}`),
  );

  await expect(connection.execute('SELECT 1')).rejects.toMatchObject({code});
});

test('finishes queued statements before closing', async () => {
  const {connection} = await openConnection();
  const query = connection.execute('SELECT 1 AS value');

  await connection.close();

  expect((await query).rows).toEqual([{value: 1}]);
});

test('keeps the database in a directory that is excluded from backups', async () => {
  const {platform, nativeModules} = await startPhone({os: 'ios'});

  await platform.database.open('test.sqlite');

  expect(nativeModules.RNFSManager.mkdir).toHaveBeenCalledWith(
    '/phone/documents/database',
    {
      NSURLIsExcludedFromBackupKey: true,
    },
  );
});
