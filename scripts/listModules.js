import fs from 'node:fs';
import path from 'node:path';

/** The `{name, modulePath}` of the modules in `directory`; with `onlyNames`, of those modules. */
export function listModules(directory, onlyNames) {
  const names = fs
    .readdirSync(directory)
    .filter(fileName => fileName.endsWith('.js'))
    .map(fileName => path.parse(fileName).name);
  const unknownName = onlyNames?.find(name => !names.includes(name));
  if (unknownName !== undefined) {
    throw new Error(
      `--only takes one of ${names.join(', ')}; received "${unknownName}"`,
    );
  }
  return names
    .filter(name => onlyNames?.includes(name) ?? true)
    .map(name => ({name, modulePath: path.join(directory, `${name}.js`)}));
}
