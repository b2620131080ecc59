import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {createTestServices} from './createTestServices';

export const PROMPT = {title: 'Unlock', cancel: 'Cancel'};
export const TAKEN_AT = Date.UTC(2024, 4, 17, 12);

export const hashData = data => createHash('sha256').update(data).digest('hex');

/** A gallery asset description. Noise makes every photo distinct; a `side` of 640 spans two chunks. */
export async function createNoisePhoto({side = 48, ...fields} = {}) {
  const noise = {type: 'gaussian', mean: 128, sigma: 60};
  const data = await sharp({
    create: {width: side, height: side, channels: 3, noise},
  })
    .jpeg({quality: 95})
    .toBuffer();
  return {data, takenAt: TAKEN_AT, ...fields};
}

/** Sets the vault up and leaves it unlocked. Resolves to the recovery code. */
export async function setUpVault({services: {vault, library}}) {
  await library.syncLibrary();
  const recoveryCode = await vault.createRecoveryCode();
  await vault.setUp(recoveryCode, PROMPT);
  return recoveryCode;
}

/** A Pro user's unlocked vault, without screens. With `isMoved`, every one of `assets` is already in it. */
export async function createVaultApp({isMoved = false, ...options} = {}) {
  const app = await createTestServices({isPro: true, ...options});
  await app.services.vault.start();
  app.recoveryCode = await setUpVault(app);
  if (isMoved) {
    await app.services.vault.moveAssets(app.assetIds);
  }
  return app;
}

/** Kills the app and starts the vault service again from what is on disk. */
export async function restartVault(app) {
  await app.restart();
  await app.services.vault.start();
  return app.services.vault;
}

export const listVaultItems = app => app.services.vault.getStatus().items;
export const listVaultItemIds = app => listVaultItems(app).map(item => item.id);
export const getVaultFilePath = (app, itemId) =>
  `${app.platform.files.dataDirectory}/vault/items/${itemId}.vault`;

export async function readVaultItem(app, itemId) {
  const {uri, release} = await app.services.vault.openItem(itemId);
  const data = fs.readFileSync(new URL(uri));
  await release();
  return data;
}

export function listFiles(directory) {
  const entries = fs.existsSync(directory)
    ? fs.readdirSync(directory, {recursive: true, withFileTypes: true})
    : [];
  return entries
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}

export const listCacheFiles = app =>
  listFiles(app.platform.files.cacheDirectory);

/** The app's private files, database included, that contain `content`. */
export function findFilesContaining(app, content) {
  const paths = [
    ...listFiles(app.platform.files.dataDirectory),
    ...listCacheFiles(app),
  ];
  return paths.filter(filePath => fs.readFileSync(filePath).includes(content));
}

/** Inverts the byte at `offset`, which counts from the end when negative. */
export function corruptFile(filePath, offset) {
  const data = fs.readFileSync(filePath);
  data[(data.length + offset) % data.length] ^= 0xff;
  fs.writeFileSync(filePath, data);
}
