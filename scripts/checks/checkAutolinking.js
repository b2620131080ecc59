import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {dependencies} from '../../package.json';
import {PROJECT_ROOT} from '../assets/projectFiles';

/** Returns the systems for which the package ships native code. */
function listNativeSystems(packageName) {
  const packageDirectory = path.join(PROJECT_ROOT, 'node_modules', packageName);
  const names = fs.readdirSync(packageDirectory);
  return [
    names.includes('android') && 'android',
    names.some(name => name.endsWith('.podspec')) && 'ios',
  ].filter(Boolean);
}

/** Runs the command that Gradle and CocoaPods use to find native dependencies. */
export function checkAutolinking() {
  const config = JSON.parse(
    execFileSync('npx', ['react-native', 'config'], {cwd: PROJECT_ROOT}),
  );
  const unlinkedPackages = Object.keys(dependencies)
    .filter(packageName => packageName !== 'react-native')
    .flatMap(packageName =>
      listNativeSystems(packageName)
        .filter(system => !config.dependencies[packageName]?.platforms[system])
        .map(system => `${packageName} is not linked on ${system}`),
    );
  const linkedToolPackages = Object.keys(config.dependencies)
    .filter(packageName => !(packageName in dependencies))
    .map(packageName => `${packageName} is linked but is not in dependencies`);

  return [...unlinkedPackages, ...linkedToolPackages];
}
