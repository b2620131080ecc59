import {mapValues, noop} from 'es-toolkit';
import RNFS from 'react-native-fs';
import {open} from 'react-native-nitro-sqlite';
import {createError, ErrorCode} from '../utils/errors';
import {createPrivateDirectory, files} from './files';

// nitro-sqlite resolves `location` against the document directory.
const LOCATION = 'database';
const DIRECTORY = `${RNFS.DocumentDirectoryPath}/${LOCATION}`;
const FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

/** nitro-sqlite reports SQLite's message, but not its result code. */
function rethrowWithCode(error) {
  if (
    /disk image is malformed|not a database|malformed database/.test(
      error.message,
    )
  ) {
    throw createError(ErrorCode.DATABASE_CORRUPT, error.message, error);
  }
  if (/database or disk is full/.test(error.message)) {
    throw createError(ErrorCode.DISK_FULL, error.message, error);
  }
  throw error;
}

const encodeValue = value =>
  value instanceof Uint8Array ? new Uint8Array(value).buffer : value;

const decodeValue = value =>
  value instanceof ArrayBuffer ? new Uint8Array(value) : value;

// In a batch, an empty array can be read as zero parameter sets, which skips the statement.
const encodeParams = params =>
  params?.length > 0 ? params.map(encodeValue) : undefined;

function createConnection(sqlite) {
  // nitro-sqlite runs operations in order, and refuses to close while one is queued.
  let lastOperation = Promise.resolve();

  function trackOperation(operation) {
    lastOperation = operation.catch(noop);
    return operation.catch(rethrowWithCode);
  }

  return {
    async execute(sql, params) {
      const {rows, rowsAffected} = await trackOperation(
        sqlite.executeAsync(sql, encodeParams(params)),
      );
      return {
        rows: rows._array.map(row => mapValues(row, decodeValue)),
        rowsAffected,
      };
    },

    async executeBatch(statements) {
      if (statements.length === 0) {
        return;
      }
      const commands = statements.map(({sql, params}) => ({
        query: sql,
        params: encodeParams(params),
      }));
      await trackOperation(sqlite.executeBatchAsync(commands));
    },

    async close() {
      await lastOperation;
      sqlite.close();
    },
  };
}

export const database = {
  async open(name) {
    await createPrivateDirectory(DIRECTORY);
    const connection = createConnection(open({name, location: LOCATION}));
    // Up to Android 12, SQLite finds no temporary directory, so a large sort or transaction fails with an I/O error.
    await connection.execute('PRAGMA temp_store = MEMORY');
    return connection;
  },

  async delete(name) {
    for (const suffix of FILE_SUFFIXES) {
      await files.remove(`${DIRECTORY}/${name}${suffix}`);
    }
  },
};
