import cardValidator from 'card-validator';

// Letters that OCR returns for the square digits of embossed cards.
const DIGIT_REPLACEMENTS = {
  O: 0,
  o: 0,
  D: 0,
  Q: 0,
  U: 0,
  口: 0,
  I: 1,
  l: 1,
  L: 1,
  i: 1,
  J: 1,
  Z: 2,
  z: 2,
  E: 3,
  H: 4,
  Y: 4,
  y: 4,
  S: 5,
  s: 5,
  b: 6,
  G: 6,
  T: 7,
  '?': 7,
  B: 8,
  g: 9,
  q: 9,
};
const CARD_LAYOUTS = ['4,4,4,4', '4,6,5', '4,6,4', '4,4,4,4,3', '6,13'];
/** The lowest layout score of a complete number in groups. */
export const GROUPED_LAYOUT_SCORE = 0.9;
const MIN_DIGIT_COUNT = 8;

/** Returns `word` as digits when it is a number with OCR errors, otherwise null. */
function restoreDigits(word) {
  const digits = word.replace(
    /\D/g,
    character => DIGIT_REPLACEMENTS[character] ?? character,
  );
  return /^\d+$/.test(digits) &&
    word.replace(/\D/g, '').length >= word.length / 4
    ? digits
    : null;
}

/** Lists the runs of consecutive digit groups in `segments` as `{groups, segments}`. */
function findDigitRuns(segments) {
  const words = segments.flatMap(segment =>
    segment.text
      .split(/[\s:-]+|[.,'](?=\d{4}|$)/)
      .filter(word => word !== '')
      .map(word => ({segment, digits: restoreDigits(word)})),
  );
  const runs = [[]];
  for (const word of words) {
    if (word.digits) {
      runs[runs.length - 1].push(word);
    } else {
      runs.push([]);
    }
  }
  return runs.map(run => ({
    groups: run.map(word => word.digits),
    segments: [...new Set(run.map(word => word.segment))],
  }));
}

/** Finds numbers printed as a column of digit groups, as on upright cards. */
function findStackedRuns(page) {
  const blocks = page.segments.filter(segment =>
    /^\d{3,6}$|^\d{4} ?\d{4}$/.test(segment.text),
  );
  if (blocks.length > 6) {
    return [];
  }
  return blocks.flatMap(first => {
    const column = blocks.filter(
      block =>
        block.y >= first.y &&
        block.y - first.y < 6 * first.height &&
        Math.abs(block.left - first.left) < first.height,
    );
    const groups = column.flatMap(block => block.text.split(' '));
    return groups.length > 1 && rateLayout(groups) >= GROUPED_LAYOUT_SCORE
      ? [{groups, segments: column}]
      : [];
  });
}

/** Rates 0–1 how well `groups` match a card's layout, allowing for lost spaces and digits. */
function rateLayout(groups) {
  const lengths = groups.map(group => group.length);
  const digitCount = groups.join('').length;
  if (CARD_LAYOUTS.includes(lengths.join())) {
    return 1;
  }
  if (digitCount === 16 && lengths.every(length => length % 4 === 0)) {
    return groups.length > 1 ? GROUPED_LAYOUT_SCORE : 0.7;
  }
  if (digitCount >= 14 && digitCount <= 19) {
    return digitCount <= 17 || lengths.includes(4) ? 0.55 : 0.35;
  }
  return digitCount < 14 &&
    lengths.filter(length => length === 4 || length === 8).length >= 2
    ? 0.35
    : 0;
}

function describeRun(run) {
  const digits = run.groups.join('');
  const {card, isValid} = cardValidator.number(digits, {
    luhnValidateUnionPay: true,
  });
  const hasIssuer = Boolean(cardValidator.number(digits.slice(0, 6)).card);
  return {
    ...run,
    layoutScore: rateLayout(run.groups),
    hasIssuer,
    isValid: isValid && card !== null,
  };
}

const MAX_CANDIDATE_COUNT = 20;

/** Lists possible card numbers, best first, as `{groups, segments, layoutScore, hasIssuer, isValid}`. */
export function findCardNumbers(page) {
  const numericRows = page.rows.filter(
    (row, index) => page.rowTexts[index].replace(/\D/g, '').length >= 5,
  );
  const segmentLists = numericRows.flatMap(row =>
    row.length > 1 ? [row, ...row.map(segment => [segment])] : [row],
  );
  const rankCandidate = ({layoutScore, isValid, hasIssuer}) =>
    layoutScore + Number(isValid) + Number(hasIssuer) / 10;
  return [...segmentLists.flatMap(findDigitRuns), ...findStackedRuns(page)]
    .filter(
      run =>
        run.groups.join('').length >= MIN_DIGIT_COUNT &&
        rateLayout(run.groups) > 0,
    )
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(describeRun)
    .sort((first, second) => rankCandidate(second) - rankCandidate(first));
}
