import fs from 'node:fs/promises';
import path from 'node:path';
import {setImmediate} from 'node:timers/promises';
import Database from 'better-sqlite3';
import {memoize} from 'es-toolkit';
import {createError, ErrorCode} from '../../src/utils/errors';

const ERROR_CODES = [
  [/^SQLITE_(CORRUPT|NOTADB)/, ErrorCode.DATABASE_CORRUPT],
  [/^SQLITE_FULL/, ErrorCode.DISK_FULL],
];

// better-sqlite3 compiles these in; nitro-sqlite does not.
const ABSENT_MODULE_PATTERN = /\busing\s+(fts\d|rtree|geopoly)/i;
const ABSENT_FUNCTION_PATTERN =
  /\b(a?(cos|sin|tan)h?|atan2|ceil|ceiling|degrees|exp|floor|ln|log|log2|log10|median|mod|percentile\w*|pi|pow|power|radians|soundex|sqrt|trunc)\(/i;

// nitro-sqlite binds whole numbers as INTEGER; better-sqlite3 does so only for a BigInt.
function toBindValue(value, index) {
  if (typeof value === 'boolean' || Number.isSafeInteger(value)) {
    return BigInt(value);
  }
  if (
    value === null ||
    ['string', 'number'].includes(typeof value) ||
    value instanceof Uint8Array
  ) {
    return value;
  }
  throw new Error(
    `Unsupported SQL parameter at index ${index}: ${Object.prototype.toString.call(value)}`,
  );
}

// better-sqlite3 treats ?1 as a named parameter.
function toBindings(sql, params) {
  const values = params.map(toBindValue);
  return /\?\d/.test(sql)
    ? Object.fromEntries(values.map((value, index) => [index + 1, value]))
    : values;
}

function convertBlobs(row) {
  for (const name in row) {
    if (Buffer.isBuffer(row[name])) {
      row[name] = new Uint8Array(row[name]);
    }
  }
  return row;
}

function createConnection(device, sqlite) {
  function prepareStatement(sql) {
    if (ABSENT_MODULE_PATTERN.test(sql)) {
      throw new Error(
        `The phone's SQLite lacks the module of statement "${sql}"`,
      );
    }
    if (ABSENT_FUNCTION_PATTERN.test(sql)) {
      throw new Error(
        `The phone's SQLite lacks a function of statement "${sql}"`,
      );
    }
    return sqlite.prepare(sql);
  }

  function runStatement(statement, params = []) {
    if (
      device.state.freeBytes <= 0 &&
      /^\s*(insert|update|replace)\b/i.test(statement.source)
    ) {
      throw createError('SQLITE_FULL', 'database or disk is full');
    }
    const bindings = toBindings(statement.source, params);
    if (!statement.reader) {
      return {rows: [], rowsAffected: statement.run(bindings).changes};
    }
    const rows = Array.from(statement.all(bindings), convertBlobs);
    return {rows, rowsAffected: statement.readonly ? 0 : rows.length};
  }

  // As on the phone, a result arrives in a later task, in the order of the calls.
  async function runInLaterTask(operation) {
    await setImmediate();
    const startTime = performance.now();
    try {
      return operation();
    } catch (error) {
      const code = ERROR_CODES.find(([pattern]) =>
        pattern.test(error.code),
      )?.[1];
      throw createError(code, error.message);
    } finally {
      device.nativeBusyMs += performance.now() - startTime;
    }
  }

  return {
    execute: (sql, params) =>
      runInLaterTask(() => runStatement(prepareStatement(sql), params)),
    executeBatch: commands =>
      runInLaterTask(() => {
        const getStatement = memoize(prepareStatement);
        sqlite.transaction(() =>
          commands.forEach(({sql, params}) =>
            runStatement(getStatement(sql), params),
          ),
        )();
      }),
    close: () => runInLaterTask(() => void sqlite.close()),
  };
}

/** Stands in for nitro-sqlite. Database files are in `files.dataDirectory`. */
export function createDatabase(device, {files, onExit}) {
  const openDatabases = new Map();
  onExit(() => openDatabases.forEach(sqlite => sqlite.close()));

  function requireClosed(name) {
    if (openDatabases.get(name)?.open) {
      throw new Error(`Database "${name}" is already open`);
    }
    return path.join(files.dataDirectory, name);
  }

  return {
    async open(name) {
      const sqlite = new Database(requireClosed(name));
      // better-sqlite3 enables foreign keys at build time; the phone's SQLite does not.
      sqlite.exec('PRAGMA foreign_keys = OFF');
      sqlite.exec('PRAGMA temp_store = MEMORY');
      openDatabases.set(name, sqlite);
      return createConnection(device, sqlite);
    },

    async delete(name) {
      const filePath = requireClosed(name);
      await Promise.all(
        ['', '-wal', '-shm', '-journal'].map(suffix =>
          fs.rm(filePath + suffix, {force: true}),
        ),
      );
    },
  };
}
