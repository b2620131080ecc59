import fs from 'node:fs';
import path from 'node:path';

const BUILD_DIRECTORY = path.resolve(__dirname, '../build');

export const SUITE_OPTIONS = {
  only: {type: 'string'},
  'dataset-directory': {
    type: 'string',
    default: path.resolve(__dirname, '../../shared/datasets'),
  },
};

const formatValue = value =>
  typeof value === 'number' && !Number.isInteger(value)
    ? value.toFixed(Math.abs(value) < 10 ? 3 : 1)
    : String(value);
const isTargetMet = ({value, min, max}) =>
  (min === undefined || value >= min) && (max === undefined || value <= max);

function formatRow(row) {
  const {metric, value, unit, min, max} = row;
  const target = [
    min !== undefined && `≥ ${formatValue(min)}`,
    max !== undefined && `≤ ${formatValue(max)}`,
  ]
    .filter(Boolean)
    .join(', ');
  const result = target && (isTargetMet(row) ? 'met' : 'MISSED');
  return `| ${metric} | ${[formatValue(value), unit].filter(Boolean).join(' ')} | ${target} | ${result} |`;
}

/**
 * Calls a suite module with `context`, prints its rows as a Markdown table and
 * stores them in build/<commandName>/<name>.json. An error or a missed target sets the exit code.
 */
export async function runSuite(commandName, {name, modulePath}, context) {
  const workDirectory = path.join(BUILD_DIRECTORY, commandName, name);
  fs.mkdirSync(workDirectory, {recursive: true});
  console.log(`\n## ${name}\n`);
  try {
    const rows = await require(modulePath).default({...context, workDirectory});
    console.log(
      [
        '| Metric | Value | Target | Result |',
        '| --- | --- | --- | --- |',
        ...rows.map(formatRow),
      ].join('\n'),
    );
    fs.writeFileSync(`${workDirectory}.json`, JSON.stringify(rows, null, 2));
    if (!rows.every(isTargetMet)) {
      process.exitCode = 1;
    }
  } catch (error) {
    console.error(error);
    process.exitCode = 1;
  }
}
