import fs from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const XCODE_PROJECT_FILE = 'ios/Rollsift.xcodeproj/project.pbxproj';

export const readProjectFile = file =>
  fs.readFileSync(path.join(PROJECT_ROOT, file), 'utf8');

export const hasProjectFile = file =>
  fs.existsSync(path.join(PROJECT_ROOT, file));

/** Returns the sorted, project-relative paths under `directory` that match `pattern`. */
export const listProjectFiles = (directory, pattern) =>
  fs
    .readdirSync(path.join(PROJECT_ROOT, directory), {recursive: true})
    .map(name => path.posix.join(directory, name))
    .filter(file => pattern.test(file))
    .sort();
