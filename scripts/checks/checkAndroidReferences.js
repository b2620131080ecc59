import path from 'node:path';
import {
  hasProjectFile,
  listProjectFiles,
  readProjectFile,
} from '../assets/projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

/** Returns every resource as "type/name". */
function listResources() {
  return listProjectFiles(`${MAIN_DIRECTORY}/res`, /\.(xml|png)$/).flatMap(
    file => {
      const [resourceType] = path.basename(path.dirname(file)).split('-');
      if (resourceType !== 'values') {
        return [`${resourceType}/${path.parse(file).name}`];
      }
      const elements = readProjectFile(file).matchAll(
        /<(color|string|style) name="(\w+)"/g,
      );
      return [...elements].map(([, type, name]) => `${type}/${name}`);
    },
  );
}

/** Finds the resources and manifest classes that the build would fail to resolve. */
export function checkAndroidReferences() {
  const resources = new Set(listResources());
  const unresolvedResources = listProjectFiles(
    MAIN_DIRECTORY,
    /\.xml$/,
  ).flatMap(file =>
    [...readProjectFile(file).matchAll(/[">]@(\w+\/\w+)/g)]
      .map(match => match[1])
      // AppCompat supplies the resources that start with abc_.
      .filter(name => !resources.has(name) && !name.includes('/abc_'))
      .map(name => `${file} refers to the absent resource @${name}`),
  );

  const manifest = readProjectFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
  const unresolvedClasses = [...manifest.matchAll(/android:name="(\.[\w.]+)"/g)]
    .map(
      match =>
        `${MAIN_DIRECTORY}/java/app/rollsift${match[1].replaceAll('.', '/')}.kt`,
    )
    .filter(file => !hasProjectFile(file))
    .map(file => `The manifest needs the absent file ${file}`);

  return [...unresolvedResources, ...unresolvedClasses];
}
