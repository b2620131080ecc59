import {execFile} from 'node:child_process';
import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';
import {extract} from 'tar';

const SOURCES_DIRECTORY = path.resolve(__dirname, '../../build/sources');

/**
 * Downloads a pinned npm tarball without installing it, checks its sha512
 * `integrity` and returns the directory of its files.
 */
export async function extractNpmPackage({name, version, integrity}) {
  const packageDirectory = path.join(
    SOURCES_DIRECTORY,
    `${name.replace('/', '+')}@${version}`,
  );
  if (fs.existsSync(packageDirectory)) {
    return packageDirectory;
  }
  fs.mkdirSync(SOURCES_DIRECTORY, {recursive: true});
  const stagingDirectory = fs.mkdtempSync(`${packageDirectory}.staging-`);
  try {
    await promisify(execFile)(
      'npm',
      ['pack', `${name}@${version}`, '--silent'],
      {cwd: stagingDirectory},
    );
    const tarballPath = path.join(
      stagingDirectory,
      fs.readdirSync(stagingDirectory)[0],
    );
    const digest = createHash('sha512')
      .update(fs.readFileSync(tarballPath))
      .digest('base64');
    if (`sha512-${digest}` !== integrity) {
      throw new Error(
        `Integrity mismatch for ${name}@${version}: expected ${integrity}, received sha512-${digest}`,
      );
    }
    const outputDirectory = path.join(stagingDirectory, 'files');
    fs.mkdirSync(outputDirectory);
    await extract({file: tarballPath, cwd: outputDirectory, strip: 1});
    fs.renameSync(outputDirectory, packageDirectory);
    return packageDirectory;
  } finally {
    fs.rmSync(stagingDirectory, {recursive: true});
  }
}
