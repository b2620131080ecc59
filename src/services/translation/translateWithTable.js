import {uniq} from 'es-toolkit';
import {listBaseForms} from './listBaseForms';
import {extractAccents, splitUnits} from './splitUnits';

const MAX_PHRASE_WORD_COUNT = 5;
const MAX_PHRASE_CHARACTER_COUNT = 14;
const MAX_INFLECTED_WORD_COUNT = 3;
// Segmentation first leaves the fewest units unknown, then takes the longest phrases, then exact forms.
const UNKNOWN_COST = 10;
const INFLECTION_COST = 0.1;
// Folding would join a hiragana particle and the first letter of the next word, as in とラ.
const PARTICLE_BEFORE_KATAKANA_PATTERN = /^[\u3041-\u3096][\u30a1-\u30f6]$/;

/** Picks among the entries that share a folded key, by the accents that were typed. */
function findEnglishPhrase({index, grammar}, key, accents) {
  const entries = index.get(key) ?? [];
  const exactEntry = entries.find(([entryAccents]) => entryAccents === accents);
  if (grammar.hasLexicalAccents) {
    // Without accents every reading is possible, and the table lists the most useful one first.
    return (accents === '' ? entries[0] : exactEntry)?.[1];
  }
  return (exactEntry ?? entries[0])?.[1];
}

function matchPhrase(table, units) {
  const text = units.map(unit => unit.text).join('');
  if (PARTICLE_BEFORE_KATAKANA_PATTERN.test(text)) {
    return null;
  }
  const accents = extractAccents(text);
  const canInflect = units.length <= MAX_INFLECTED_WORD_COUNT;
  const keys = units.reduce(
    (starts, unit) =>
      starts.flatMap(start =>
        (canInflect ? unit.baseForms : [unit.key]).map(
          form => start + form + unit.separator,
        ),
      ),
    [''],
  );
  for (const [keyIndex, key] of keys.entries()) {
    const english = findEnglishPhrase(table, key, accents);
    if (english !== undefined) {
      return {units, english, isExact: keyIndex === 0};
    }
  }
  return null;
}

/** The cheapest division of `units` into table phrases and unknown units, whose `english` is null. */
function segmentUnits(table, units) {
  const bestFrom = [];
  bestFrom[units.length] = {cost: 0, segments: []};
  for (let start = units.length - 1; start >= 0; start--) {
    const prependSegment = (segment, cost) => {
      const rest = bestFrom[start + segment.units.length];
      return {cost: cost + rest.cost, segments: [segment, ...rest.segments]};
    };
    let best = prependSegment(
      {units: [units[start]], english: null},
      UNKNOWN_COST,
    );
    const maxLength = units[start].isUnspaced
      ? MAX_PHRASE_CHARACTER_COUNT
      : MAX_PHRASE_WORD_COUNT;
    for (
      let end = start + 1;
      end <= Math.min(units.length, start + maxLength);
      end++
    ) {
      const match = matchPhrase(table, units.slice(start, end));
      const candidate =
        match &&
        prependSegment(match, 1 + (match.isExact ? 0 : INFLECTION_COST));
      best = candidate && candidate.cost <= best.cost ? candidate : best;
    }
    bestFrom[start] = best;
  }
  return bestFrom[0].segments;
}

const isUnknownCharacter = segment =>
  segment?.english === null && segment.units[0].isUnspaced;
const isKatakana = segment =>
  /^[\u30a1-\u30fc]+$/.test(segment.units.map(unit => unit.text).join(''));

/** Without spaces, a short match beside an unknown character is probably a part of a longer, unknown word. */
function rejectWordFragments(segments) {
  return segments.map((segment, index) => {
    const neighbors = [segments[index - 1], segments[index + 1]].filter(
      isUnknownCharacter,
    );
    const isSingleCharacter =
      segment.units.length === 1 && segment.units[0].isUnspaced;
    const isFragment = neighbors.some(neighbor =>
      isKatakana(segment)
        ? isKatakana(neighbor)
        : isSingleCharacter && !isKatakana(neighbor),
    );
    const isWord =
      segment.english || (segment.english === '' && isKatakana(segment));
    return isWord && isFragment ? {...segment, english: null} : segment;
  });
}

/**
 * Translates `query` phrase by phrase. Filler words are dropped and unknown
 * words stay as typed. `hasExactMatch` is false when only affix rules matched.
 */
export function translateWithTable(table, query) {
  const units = splitUnits(query).map(unit => ({
    ...unit,
    baseForms: listBaseForms(unit.key, table.grammar),
  }));
  const segments = rejectWordFragments(segmentUnits(table, units));
  const words = [];
  segments.forEach((segment, index) => {
    const text =
      segment.english ?? segment.units.map(unit => unit.text).join('');
    const continuesWord =
      isUnknownCharacter(segment) && isUnknownCharacter(segments[index - 1]);
    words.push(continuesWord ? words.pop() + text : text);
  });
  return {
    englishQuery: uniq(words.filter(Boolean)).join(' '),
    matchedUnitCount: segments
      .filter(segment => segment.english !== null)
      .flatMap(segment => segment.units).length,
    hasMatch: segments.some(segment => segment.english),
    hasExactMatch: segments.some(segment => segment.english && segment.isExact),
  };
}
