import fs from 'node:fs';
import path from 'node:path';
import {compileTable} from './compileTable';

const TABLE_FILE = 'table.json';

const getTablePath = language =>
  path.join(__dirname, 'tables', `${language}.txt`);

export async function buildTranslationPack(language, outputDirectory) {
  const table = compileTable(fs.readFileSync(getTablePath(language), 'utf8'));
  fs.writeFileSync(
    path.join(outputDirectory, TABLE_FILE),
    JSON.stringify(table),
  );
  return {metadata: {tableFile: TABLE_FILE}};
}
