import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {PROJECT_ROOT} from '../assets/projectFiles';
import {runChecks} from './runChecks';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/bundles');
const TOOLING_PATTERN = /^(dev|scripts|test)\//;
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(system, bundlePath) {
  const options = [
    ['--platform', system],
    ['--dev', 'false'],
    // As in a release build: hermesc does the minification.
    ['--minify', 'false'],
    ['--entry-file', 'index.js'],
    ['--bundle-output', bundlePath],
    ['--sourcemap-output', `${bundlePath}.map`],
  ];
  execFileSync('npx', ['react-native', 'bundle', ...options.flat()], {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function compileBytecode(bundlePath) {
  const hermesc = path.join(
    path.dirname(require.resolve('hermes-compiler/package.json')),
    'hermesc',
    HERMESC_BY_HOST[process.platform],
  );
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    hermesc,
    ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
  return fs.statSync(bytecodePath).size;
}

function checkBundle(system) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${system}.bundle`);
  fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  buildBundle(system, bundlePath);
  const bytecodeBytes = compileBytecode(bundlePath);

  const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  console.log(
    `${system}: ${sources.length} modules, ${(bytecodeBytes / 1e6).toFixed(1)} MB of bytecode`,
  );
  return sources
    .map(source =>
      path.relative(PROJECT_ROOT, path.resolve(PROJECT_ROOT, source)),
    )
    .filter(file => TOOLING_PATTERN.test(file))
    .map(file => `The bundle contains ${file}`);
}

runChecks({
  'Android release bundle': () => checkBundle('android'),
  'iOS release bundle': () => checkBundle('ios'),
});
