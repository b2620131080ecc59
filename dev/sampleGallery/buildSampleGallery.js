import fs from 'node:fs';
import path from 'node:path';
import {computeSha256} from '../../scripts/packs/writePack';

const GALLERIES_DIRECTORY = path.resolve(
  __dirname,
  '../../build/sampleGallery',
);

/** Returns the sample gallery's directory, and generates it when a file beside this one has changed. */
export async function buildSampleGallery() {
  const sources = fs
    .readdirSync(__dirname)
    .map(name => fs.readFileSync(path.join(__dirname, name)));
  const galleryDirectory = path.join(
    GALLERIES_DIRECTORY,
    computeSha256(Buffer.concat(sources)).slice(0, 12),
  );
  if (!fs.existsSync(galleryDirectory)) {
    console.error('Generating the sample gallery');
    fs.mkdirSync(GALLERIES_DIRECTORY, {recursive: true});
    const stagingDirectory = fs.mkdtempSync(`${galleryDirectory}.staging-`);
    try {
      await require('./writeSampleGallery').writeSampleGallery(
        stagingDirectory,
      );
      // Another process may have finished the same gallery first.
      if (!fs.existsSync(galleryDirectory)) {
        fs.renameSync(stagingDirectory, galleryDirectory);
      }
    } finally {
      fs.rmSync(stagingDirectory, {recursive: true, force: true});
    }
  }
  return galleryDirectory;
}

if (require.main === module) {
  buildSampleGallery().then(console.log);
}
