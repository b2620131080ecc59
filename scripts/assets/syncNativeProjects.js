import fs from 'node:fs';
import path from 'node:path';
import {PROJECT_ROOT} from './projectFiles';
import {renderNativeFiles} from './renderNativeFiles';

for (const [file, content] of Object.entries(renderNativeFiles())) {
  const outputPath = path.join(PROJECT_ROOT, file);
  fs.mkdirSync(path.dirname(outputPath), {recursive: true});
  fs.writeFileSync(outputPath, content);
  console.log(file);
}
