import fs from 'node:fs';
import {createTestDevice} from '../../support/createTestDevice';

async function openDatabase() {
  const {platform, controls} = createTestDevice();
  const connection = await platform.database.open('test.sqlite');
  await connection.execute('CREATE TABLE items (id INTEGER PRIMARY KEY)');
  return {connection, controls};
}

test.each([
  [7, 'integer'],
  [true, 'integer'],
  [0.5, 'real'],
  [new Uint8Array(2), 'blob'],
])('binds %p as %s', async (value, expectedType) => {
  const {connection} = await openDatabase();

  const {rows} = await connection.execute('SELECT typeof(?1) AS type', [value]);

  expect(rows[0].type).toBe(expectedType);
});

test('rejects an FTS5 table', async () => {
  const {connection} = await openDatabase();

  await expect(
    connection.execute('CREATE VIRTUAL TABLE words USING fts5(word)'),
  ).rejects.toThrow('lacks the module');
});

test('rejects a math function', async () => {
  const {connection} = await openDatabase();

  await expect(connection.execute('SELECT sqrt(4)')).rejects.toThrow(
    'lacks a function',
  );
});

test('rolls back a batch whose later statement fails', async () => {
  const {connection} = await openDatabase();
  const insert = {sql: 'INSERT INTO items VALUES (1)'};

  await expect(connection.executeBatch([insert, insert])).rejects.toThrow(
    'UNIQUE',
  );

  expect((await connection.execute('SELECT * FROM items')).rows).toEqual([]);
});

test('rejects a write with DISK_FULL when no bytes are free', async () => {
  const {connection, controls} = await openDatabase();
  controls.update({freeBytes: 0});

  await expect(
    connection.execute('INSERT INTO items VALUES (1)'),
  ).rejects.toMatchObject({code: 'DISK_FULL'});
});

test('rejects with DATABASE_CORRUPT when the file is not a database', async () => {
  const {platform} = createTestDevice();
  fs.writeFileSync(
    `${platform.files.dataDirectory}/test.sqlite`,
    'x'.repeat(4096),
  );
  const connection = await platform.database.open('test.sqlite');

  await expect(connection.execute('PRAGMA user_version')).rejects.toMatchObject(
    {code: 'DATABASE_CORRUPT'},
  );
});
