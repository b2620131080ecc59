import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {sumBy} from 'es-toolkit';
import {DESCRIPTOR_NAME} from '../../src/services/packs/packSchemas';

export const computeSha256 = data =>
  createHash('sha256').update(data).digest('hex');

/**
 * Runs `buildFiles(outputDirectory)`, stores the result under
 * `packsDirectory/id/version` and returns the pack's manifest entry. The
 * version is derived from the content, so an unchanged pack keeps its version.
 */
export async function writePack(packsDirectory, id, buildFiles) {
  fs.mkdirSync(path.join(packsDirectory, id), {recursive: true});
  const stagingDirectory = fs.mkdtempSync(
    path.join(packsDirectory, '.staging-'),
  );
  try {
    const {metadata} = await buildFiles(stagingDirectory);
    const files = fs
      .readdirSync(stagingDirectory)
      .sort()
      .map(name => {
        const data = fs.readFileSync(path.join(stagingDirectory, name));
        return {name, bytes: data.length, sha256: computeSha256(data)};
      });
    const descriptor = JSON.stringify({formatVersion: 1, files, metadata});
    fs.writeFileSync(path.join(stagingDirectory, DESCRIPTOR_NAME), descriptor);

    const sha256 = computeSha256(descriptor);
    const version = sha256.slice(0, 12);
    const packDirectory = path.join(packsDirectory, id, version);
    if (!fs.existsSync(packDirectory)) {
      fs.chmodSync(stagingDirectory, 0o755);
      fs.renameSync(stagingDirectory, packDirectory);
    }
    const bytes = sumBy(files, file => file.bytes);
    return {
      id,
      version,
      bytes,
      url: `${id}/${version}/${DESCRIPTOR_NAME}`,
      sha256,
    };
  } finally {
    fs.rmSync(stagingDirectory, {recursive: true, force: true});
  }
}
