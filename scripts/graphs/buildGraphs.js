import fs from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../src/assets/graphs');
const SOURCE_SUFFIX = 'Graph.js';

/** Writes each small ONNX graph that ships inside the app as a base64 module. `only` is a name prefix. */
async function buildGraphs({only = ''}) {
  fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  const sourceNames = fs
    .readdirSync(__dirname)
    .filter(name => name.startsWith(only) && name.endsWith(SOURCE_SUFFIX));
  for (const sourceName of sourceNames) {
    const modelBytes = await require(`./${sourceName}`).default();
    fs.writeFileSync(
      path.join(
        OUTPUT_DIRECTORY,
        sourceName.replace(SOURCE_SUFFIX, '.generated.js'),
      ),
      `// Generated from scripts/graphs/${sourceName} by \`npm run build:graphs\`.\n` +
        `export default '${Buffer.from(modelBytes).toString('base64')}';\n`,
    );
    console.log(`Built ${sourceName}: ${modelBytes.length} bytes`);
  }
}

buildGraphs(parseArgs({options: {only: {type: 'string'}}}).values);
