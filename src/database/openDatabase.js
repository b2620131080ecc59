import {ErrorCode} from '../utils/errors';
import {MIGRATIONS} from './migrations';

export const DATABASE_NAME = 'rollsift.sqlite';

// secure_delete zeroes freed pages, because recognised text can contain secrets.
const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = NORMAL',
  'foreign_keys = ON',
  'secure_delete = ON',
  'cache_size = -16000',
];

async function applyMigrations(connection) {
  const {rows} = await connection.execute('PRAGMA user_version');
  const schemaVersion = rows[0].user_version;
  if (schemaVersion > MIGRATIONS.length) {
    throw new Error(
      `Database schema version ${schemaVersion} is newer than the supported version ${MIGRATIONS.length}`,
    );
  }
  for (let index = schemaVersion; index < MIGRATIONS.length; index++) {
    const statements = [
      ...MIGRATIONS[index],
      `PRAGMA user_version = ${index + 1}`,
    ];
    await connection.executeBatch(statements.map(sql => ({sql})));
  }
}

async function openConnection(platform) {
  const connection = await platform.database.open(DATABASE_NAME);
  try {
    for (const pragma of PRAGMAS) {
      await connection.execute(`PRAGMA ${pragma}`);
    }
    await applyMigrations(connection);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/**
 * Opens the app's database at the current schema version. A file that is
 * corrupt at opening is replaced and sets `wasReset`. Corruption that a later
 * statement finds calls `onCorruption`, whose caller then uses `reset`.
 */
export async function openDatabase(platform, onCorruption = () => {}) {
  let connection;

  async function replaceFile() {
    await platform.database.delete(DATABASE_NAME);
    connection = await openConnection(platform);
    database.wasReset = true;
  }

  function reportCorruption(error) {
    if (error.code === ErrorCode.DATABASE_CORRUPT) {
      onCorruption();
    }
    throw error;
  }

  const database = {
    wasReset: false,
    execute: (sql, params) =>
      connection.execute(sql, params).catch(reportCorruption),
    executeBatch: commands =>
      connection.executeBatch(commands).catch(reportCorruption),
    close: () => connection.close(),
    async reset() {
      await connection.close();
      await replaceFile();
    },
  };

  try {
    connection = await openConnection(platform);
  } catch (error) {
    if (error.code !== ErrorCode.DATABASE_CORRUPT) {
      throw error;
    }
    await replaceFile();
  }
  return database;
}
