import nodeCrypto from 'node:crypto';
import Database from 'better-sqlite3';

const toArrayBuffer = bytes => new Uint8Array(bytes).buffer;

/** nitro-sqlite's C++ side, over an in-memory database. BLOBs cross as ArrayBuffers. */
function createSqliteObject() {
  let database;

  function execute(query, params = []) {
    const statement = database.prepare(query);
    const values = params.map(value => {
      if (ArrayBuffer.isView(value)) {
        throw new TypeError('A BLOB parameter must be an ArrayBuffer');
      }
      if (value instanceof ArrayBuffer) {
        return Buffer.from(value);
      }
      return typeof value === 'boolean' ? Number(value) : value;
    });
    if (!statement.reader) {
      return {results: [], rowsAffected: statement.run(values).changes};
    }
    const results = statement
      .all(values)
      .map(row =>
        Object.fromEntries(
          Object.entries(row).map(([column, value]) => [
            column,
            Buffer.isBuffer(value) ? toArrayBuffer(value) : value,
          ]),
        ),
      );
    return {results, rowsAffected: 0};
  }

  return {
    open() {
      database = new Database(':memory:');
    },
    close: () => database.close(),
    executeAsync: jest.fn(async (name, query, params) =>
      execute(query, params),
    ),
    executeBatchAsync: jest.fn(async (name, commands) =>
      database.transaction(() =>
        commands.forEach(({query, params}) => execute(query, params)),
      )(),
    ),
  };
}

/** quick-crypto's C++ cipher, over node:crypto. */
function createCipherObject({isCipher, cipherType, cipherKey, iv}) {
  const create = isCipher
    ? nodeCrypto.createCipheriv
    : nodeCrypto.createDecipheriv;
  const cipher = create(cipherType, Buffer.from(cipherKey), Buffer.from(iv));
  return {
    update: data => toArrayBuffer(cipher.update(Buffer.from(data))),
    final: () => toArrayBuffer(cipher.final()),
    getAuthTag: () => toArrayBuffer(cipher.getAuthTag()),
    setAAD: data => Boolean(cipher.setAAD(Buffer.from(data))),
    setAuthTag: tag => Boolean(cipher.setAuthTag(Buffer.from(tag))),
  };
}

/** The Nitro objects that the tests call, by name. */
export const createHybridObjects = () => ({
  Cipher: {getCipherInfo: name => nodeCrypto.getCipherInfo(name)},
  CipherFactory: {createCipher: createCipherObject},
  Compressor: {image_compress: jest.fn()},
  NitroSQLite: createSqliteObject(),
});
