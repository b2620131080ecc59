import {
  ACTION_PATTERN,
  CONNECTOR_PATTERN,
  WIFI_PATTERN,
} from '../vocabulary/passwordPhrases';
import {classifyValue} from './classifyValue';

const MAX_LABEL_COUNT = 12;
const MAX_SIGN_SEGMENT_COUNT = 6;
const MAX_PLACEHOLDER_CONTRAST_RATIO = 0.65;
// Buttons and menu entries are capitalized words.
const CAPTION_PATTERN = /^[A-Z][a-z]+(?: |$)|^[A-Z ]+$/;
const MENU_CONTROL_PATTERN = /^(?:on|off|edit|change|set|>)$/;
// As in "password sharing".
const TOPIC_PATTERN = /(?:ing|ed|ions?|ments?|ity|less)$/;

const isAlphabetic = kind => kind === 'word' || kind === 'phrase';

function findRightNeighbor(page, label) {
  const row = page.rows[label.rowIndex];
  return row[row.indexOf(label) + 1];
}

function findLowerNeighbor(page, label) {
  return page.rows
    .slice(label.rowIndex + 1, label.rowIndex + 4)
    .flat()
    .find(
      segment =>
        segment.y - label.y < 3.5 * Math.max(label.height, segment.height) &&
        segment.left < label.left + label.width + label.height &&
        segment.left + segment.width > label.left,
    );
}

/** Classifies the `text` that follows a label and its `connector` words in the same segment. */
function classifyInlineValue(text, connector, hasColon) {
  const kind = classifyValue(text);
  if (kind && (hasColon || !isAlphabetic(kind))) {
    return kind;
  }
  if (kind === 'word' && !TOPIC_PATTERN.test(text)) {
    return kind;
  }
  // After a colon or "is", the rest of a sentence can follow the value.
  const firstWordKind =
    hasColon || connector !== '' ? classifyValue(text.split(' ')[0]) : null;
  return isAlphabetic(firstWordKind) ? null : firstWordKind;
}

/** Tells a password of letters alone from a button, a menu entry or the faint placeholder of an empty field. */
function isInterfaceText(page, label, neighbor, hasColon) {
  const isWifiSign =
    page.segments.length <= MAX_SIGN_SEGMENT_COUNT &&
    WIFI_PATTERN.test(page.foldedText);
  const isCaption =
    !hasColon && !isWifiSign && CAPTION_PATTERN.test(neighbor.text);
  const isPlaceholder =
    neighbor.rowIndex !== label.rowIndex &&
    neighbor.contrast < MAX_PLACEHOLDER_CONTRAST_RATIO * label.contrast;
  // A label with a switch or a button beside it is a menu entry, and the text below is the next entry.
  const isNextEntry =
    !hasColon &&
    neighbor.rowIndex !== label.rowIndex &&
    MENU_CONTROL_PATTERN.test(findRightNeighbor(page, label)?.folded ?? '');
  return isCaption || isPlaceholder || isNextEntry;
}

function readNeighborValue(page, label, hasColon) {
  for (const neighbor of [
    findRightNeighbor(page, label),
    findLowerNeighbor(page, label),
  ].filter(Boolean)) {
    const kind = classifyValue(neighbor.text.replace(/^[:=] ?/, ''));
    if (
      kind &&
      !(isAlphabetic(kind) && isInterfaceText(page, label, neighbor, hasColon))
    ) {
      return {kind, hasSeparator: hasColon};
    }
  }
  return null;
}

function readLabeledValue(page, label, match) {
  const prefix = label.folded.slice(0, match.index);
  const suffix = label.folded.slice(match.index + match[0].length);
  const [connector] = CONNECTOR_PATTERN.exec(suffix);
  const remainder = suffix.slice(connector.length);
  const hasColon = /^\s*[:=]/.test(remainder);
  if (!hasColon && (ACTION_PATTERN.test(prefix) || remainder.trim() === '?')) {
    return null;
  }
  const inlineText = remainder.replace(/^[\s:=-]+/, '');
  if (inlineText.length > 1) {
    const kind = classifyInlineValue(inlineText, connector, hasColon);
    return kind && {kind, hasSeparator: hasColon || connector !== ''};
  }
  // A sentence that happens to end in "password" labels nothing.
  const endsSentence =
    !hasColon &&
    connector === '' &&
    (prefix.split(' ').length > 4 || inlineText === '.');
  return endsSentence ? null : readNeighborValue(page, label, hasColon);
}

/**
 * Finds the values that follow a label matching `labelPattern`: in its segment, to its right or below it.
 * Returns `{kind, hasSeparator}` for each, never the value.
 */
export function findLabeledValues(page, labelPattern) {
  return page.segments
    .map(segment => ({
      segment,
      match: labelPattern.exec(segment.folded.replace(/0/g, 'o')),
    }))
    .filter(({match}) => match)
    .slice(0, MAX_LABEL_COUNT)
    .map(({segment, match}) => readLabeledValue(page, segment, match))
    .filter(Boolean);
}
