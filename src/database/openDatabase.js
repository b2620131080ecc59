import {MIGRATIONS} from './migrations';

export const DATABASE_NAME = 'rollsift.sqlite';

// secure_delete zeroes freed pages, because recognised text can contain secrets.
const PRAGMAS = ['journal_mode = WAL', 'synchronous = NORMAL', 'foreign_keys = ON', 'secure_delete = ON'];

async function applyMigrations(connection) {
  const {rows} = await connection.execute('PRAGMA user_version');
  const schemaVersion = rows[0].user_version;
  if (schemaVersion > MIGRATIONS.length) {
    throw new Error(`Database schema version ${schemaVersion} is newer than the supported version ${MIGRATIONS.length}`);
  }
  for (let index = schemaVersion; index < MIGRATIONS.length; index++) {
    const statements = [...MIGRATIONS[index], `PRAGMA user_version = ${index + 1}`];
    await connection.executeBatch(statements.map(sql => ({sql})));
  }
}

/** Opens the app's database and migrates it to the current schema version. */
export async function openDatabase(platform) {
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
