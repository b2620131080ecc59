import {
  extractAccents,
  foldText,
  splitUnits,
} from '../../../src/services/translation/splitUnits';

const FILLER_KEY = '@fillers';

function parseLines(source) {
  return source
    .split('\n')
    .filter(line => line.trim() !== '' && !line.startsWith('#'))
    .map(line => {
      const [, key, values] = /^([^:]+):(.+)$/.exec(line) ?? [];
      if (!key) {
        throw new Error(
          `Invalid table line "${line}": expected "key: value, value"`,
        );
      }
      return {
        key: key.trim(),
        values: values
          .split(',')
          .map(value => value.trim())
          .filter(Boolean),
      };
    });
}

function parseGrammar(lines) {
  const getValues = key =>
    lines.filter(line => line.key === key).flatMap(line => line.values);
  return {
    prefixes: getValues('@prefixes').map(foldText),
    suffixes: getValues('@suffixes').map(rule => {
      const [suffix, replacement = ''] = foldText(rule).split('>');
      return [suffix, replacement];
    }),
    suffixDepth: Number(getValues('@suffixDepth')[0] ?? 1),
    minStemLength: Number(getValues('@minStemLength')[0] ?? 3),
    hasLexicalAccents: getValues('@hasLexicalAccents')[0] === 'true',
  };
}

/**
 * Compiles a table's source, whose format docs/languages.md describes. `index`
 * maps a folded phrase to its `[accents, english]` readings in
 * source order; a filler's English is empty.
 */
export function compileTable(source) {
  const lines = parseLines(source);
  const conceptLines = lines.filter(({key}) => !key.startsWith('@'));
  const index = new Map();
  for (const {key, values} of lines.filter(
    line => line.key === FILLER_KEY || !line.key.startsWith('@'),
  )) {
    for (const phrase of values) {
      const phraseKey = splitUnits(phrase)
        .map(unit => unit.key + unit.separator)
        .join('');
      index.set(phraseKey, [
        ...(index.get(phraseKey) ?? []),
        [extractAccents(phrase), key === FILLER_KEY ? '' : key],
      ]);
    }
  }
  const labels = new Map(
    conceptLines.toReversed().map(({key, values}) => [key, values[0]]),
  );
  return {grammar: parseGrammar(lines), index: [...index], labels: [...labels]};
}
