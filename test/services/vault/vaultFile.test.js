import {randomBytes} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {
  KEY_RECORD_BYTES,
  TAG_BYTES,
} from '../../../src/services/vault/keyRecord';
import {
  openVaultFile,
  writeVaultFile,
} from '../../../src/services/vault/vaultFile';
import {createTestServices} from '../../support/createTestServices';
import {
  corruptFile,
  getVaultFilePath,
  hashData,
  listVaultItems,
  PROMPT,
  readVaultItem,
} from '../../support/vaultFixtures';

const CHUNK_BYTES = 16;
const RECORD_BYTES = CHUNK_BYTES + TAG_BYTES;
const INTEGRITY_ERROR = {code: 'INTEGRITY_FAILED'};
const FIXTURE_DIRECTORY = path.join(__dirname, '../../fixtures/vault');

async function createFile(byteCount = 3 * CHUNK_BYTES) {
  const {platform} = await createTestServices();
  const [sourcePath, vaultPath, outputPath] = ['source', 'vault', 'output'].map(
    name => `${platform.files.cacheDirectory}/${name}`,
  );
  const data = randomBytes(byteCount);
  const keys = {
    dataKey: randomBytes(32),
    keyRecord: randomBytes(KEY_RECORD_BYTES),
  };
  const sources = [
    {
      path: sourcePath,
      role: 'primary',
      bytes: byteCount,
      sha256: hashData(data),
    },
  ];
  fs.writeFileSync(sourcePath, data);

  const writeFile = () =>
    writeVaultFile(platform, {
      path: vaultPath,
      keys,
      metadata: {},
      sources,
      chunkBytes: CHUNK_BYTES,
    });
  async function readFile(dataKey = keys.dataKey) {
    const file = await openVaultFile(platform, {path: vaultPath, dataKey});
    await file.extractSection(file.metadata.sections[0], outputPath);
    return fs.readFileSync(outputPath);
  }
  await writeFile();
  return {
    data,
    vaultPath,
    writeFile,
    readFile,
    encrypted: fs.readFileSync(vaultPath),
  };
}

test.each([
  0,
  1,
  CHUNK_BYTES - 1,
  CHUNK_BYTES,
  CHUNK_BYTES + 1,
  3 * CHUNK_BYTES,
])('round-trips a section of %i bytes', async byteCount => {
  const {data, readFile} = await createFile(byteCount);

  expect(await readFile()).toEqual(data);
});

test('rejects a change to any single byte', async () => {
  const {vaultPath, encrypted, readFile} = await createFile();

  for (let offset = 0; offset < encrypted.length; offset++) {
    fs.writeFileSync(vaultPath, encrypted);
    corruptFile(vaultPath, offset);
    await expect(readFile()).rejects.toMatchObject(INTEGRITY_ERROR);
  }
});

test('rejects truncation at any length', async () => {
  const {vaultPath, encrypted, readFile} = await createFile();

  for (let length = 0; length < encrypted.length; length++) {
    fs.writeFileSync(vaultPath, encrypted.subarray(0, length));
    await expect(readFile()).rejects.toMatchObject(INTEGRITY_ERROR);
  }
});

test('rejects appended bytes', async () => {
  const {vaultPath, encrypted, readFile} = await createFile();

  fs.appendFileSync(vaultPath, encrypted.subarray(-RECORD_BYTES));

  await expect(readFile()).rejects.toMatchObject(INTEGRITY_ERROR);
});

test('rejects reordered chunks', async () => {
  const {vaultPath, encrypted, readFile} = await createFile();
  const [secondLastRecord, lastRecord] = [
    encrypted.subarray(-2 * RECORD_BYTES, -RECORD_BYTES),
    encrypted.subarray(-RECORD_BYTES),
  ];

  fs.writeFileSync(
    vaultPath,
    Buffer.concat([
      encrypted.subarray(0, -2 * RECORD_BYTES),
      lastRecord,
      secondLastRecord,
    ]),
  );

  await expect(readFile()).rejects.toMatchObject(INTEGRITY_ERROR);
});

test('rejects a chunk from another file with the same content and data key', async () => {
  const {vaultPath, encrypted, writeFile, readFile} = await createFile();
  await writeFile();
  const otherRecord = fs.readFileSync(vaultPath).subarray(-RECORD_BYTES);

  fs.writeFileSync(
    vaultPath,
    Buffer.concat([encrypted.subarray(0, -RECORD_BYTES), otherRecord]),
  );

  await expect(readFile()).rejects.toMatchObject(INTEGRITY_ERROR);
});

test('rejects another data key', async () => {
  const {readFile} = await createFile();

  await expect(readFile(randomBytes(32))).rejects.toMatchObject(
    INTEGRITY_ERROR,
  );
});

test('opens the version 1 fixture with only its recovery code', async () => {
  const expected = JSON.parse(
    fs.readFileSync(`${FIXTURE_DIRECTORY}/version1.json`, 'utf8'),
  );
  const app = await createTestServices();
  fs.cpSync(
    `${FIXTURE_DIRECTORY}/version1.vault`,
    getVaultFilePath(app, 'fixture'),
  );

  await app.services.vault.recover(expected.recoveryCode, PROMPT);

  expect(listVaultItems(app)).toMatchObject([expected.metadata]);
  expect((await readVaultItem(app, 'fixture')).toString()).toBe(
    expected.content,
  );
});
